import { screen } from '@testing-library/react-native';

import { STORAGE_RETRY_DELAY_MS } from '@/utils/createRetryingOperation';
import { relaunchApp, renderApp, settleApp } from '@test/support/renderApp';
import { seedTasks } from '@test/support/seedTasks';
import { listTimeboxLabels, seedTaskWithTimebox } from '@test/support/timeline';

const OLD_DATE = '2026-11-02';

let services;

beforeEach(async () => {
  services = await renderApp({
    seed(context) {
      seedTaskWithTimebox(context, 'Report', '10:00', { date: OLD_DATE });
      // Fills the first segment, because a launch always reads the last one.
      seedTasks(context, 40, { date: '2026-12-01' });
    },
  });
  services.storage.setReadsFailing((key) => key.endsWith('dated-0'));
  await relaunchApp(services, { link: `today?date=${OLD_DATE}` });
});

test('a day that has not loaded shows the skeleton instead of the empty state', () => {
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing was planned')).toBeNull();
});

test('a toast says why the day has not loaded', () => {
  expect(screen.getByText('Your earlier days haven’t loaded yet.')).toBeOnTheScreen();
});

test('the timeboxes replace the skeleton once the day has loaded', async () => {
  services.storage.setReadsFailing(false);
  await settleApp(STORAGE_RETRY_DELAY_MS);
  expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 10:30, missed']);
  expect(screen.queryByLabelText('Loading')).toBeNull();
});
