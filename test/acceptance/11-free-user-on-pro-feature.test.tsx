import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../support/interactions';
import { registerInsightFunction, seedSession } from '../support/proSeeds';
import { renderApp, settleApp } from '../support/renderApp';

test('Insights details open the Paywall for a free user, and unlock after a purchase', async () => {
  const services = createFakeServices();
  registerInsightFunction(services);
  await renderApp({
    services,
    account: 'free',
    link: 'insights',
    seed: (context) => seedSession(context, '2027-01-08T10:00', 50),
  });
  expect(screen.queryByText('Focus by hour')).toBeNull();

  await pressControl('Unlock details');
  expect(screen.getByText('Tidebox Pro')).toBeOnTheScreen();

  await pressControl('Subscribe for $29.99 a year');
  await settleApp();
  expect(screen.getByText('Focus by hour')).toBeOnTheScreen();
  expect(screen.getByText('week 2027-01-04 had 50 minutes')).toBeOnTheScreen();
});
