import { screen } from '@testing-library/react-native';

import { seedBlockList } from '@/__tests__/blocker/blockingSeeds';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl } from '../support/interactions';
import { advanceTime, renderApp } from '../support/renderApp';

test('with accessibility off, the timer runs and a banner offers to turn blocking on', async () => {
  const services = createFakeServices();
  services.blocker.setServiceStatus('disabled');
  await renderApp({ services, account: 'pro', seed: seedBlockList });

  await pressControl('Start focus');
  await pressControl('Start');
  await advanceTime(services, 5000);

  expect(screen.getByText('24:55', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('Blocking is off — turn on in Accessibility settings')).toBeOnTheScreen();
});
