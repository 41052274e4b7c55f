import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { openLink, readStoredRecords, renderApp, setAppState, settleApp } from '../support/renderApp';

test('opening a chosen app during a 25-minute session shows the reminder and counts one attempt', async () => {
  const services = await renderApp({ account: 'pro' });
  await pressControl('Start focus');
  await pressControl('Block distracting apps');
  await pressControl('Block list, Choose apps');
  await pressControl('Videos');
  await pressControl('Back');
  await pressControl('Start');
  expect(screen.getByText('Blocking 1 app')).toBeOnTheScreen();

  await setAppState('background');
  const reminder = services.blocker.openApp('example.videos');
  expect(reminder).toEqual({ title: 'Focus time', focusUrl: 'tidebox://focus' });
  await openLink('focus');
  await setAppState('active');
  await settleApp();

  expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  expect((await readStoredRecords(services)).listAll('focusSession')).toMatchObject([
    { plannedMin: 25, blockEnabled: true, blockedAttempts: 1 },
  ]);
});
