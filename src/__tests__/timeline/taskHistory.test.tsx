import { screen } from '@testing-library/react-native';

import { pressControl } from '@test/support/interactions';
import { seedSession } from '@test/support/proSeeds';
import { readStoredRecords, renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';

const YESTERDAY = '2027-01-11';

function openYesterdayOfCarriedOverTask() {
  return renderApp({
    link: `today?date=${YESTERDAY}`,
    seed(context) {
      const taskId = seedTask(context, { title: 'Report', status: 'done' });
      seedTimebox(context, { taskId, date: YESTERDAY, time: '10:00', durationMinutes: 60 });
    },
  });
}

test('leaves yesterday’s timebox unchecked when its task is done today', async () => {
  await openYesterdayOfCarriedOverTask();
  expect(screen.getByLabelText('Done: Report')).not.toBeChecked();
});

test('does not reopen today’s task from yesterday’s timebox', async () => {
  const services = await openYesterdayOfCarriedOverTask();
  await pressControl('Done: Report');
  expect((await readStoredRecords(services)).listAll('task')).toMatchObject([{ status: 'done' }]);
});

test('leaves a timebox with a completed session unchecked when its open task moves to another day', async () => {
  await renderApp({
    seed(context) {
      const taskId = seedTask(context, { title: 'Report', date: '2027-01-13' });
      const timeboxId = seedTimebox(context, { taskId, time: '08:00', status: 'done' });
      seedSession(context, '2027-01-12T08:00', 30, { taskId, timeboxId });
    },
  });
  expect(screen.getByLabelText('Done: Report')).not.toBeChecked();
});

test('does not offer a timebox that another device added for a done task', async () => {
  await renderApp({
    seed: (context) =>
      seedTimebox(context, { taskId: seedTask(context, { title: 'Report', status: 'done' }), time: '10:00' }),
  });
  expect(screen.queryByLabelText('Start Report')).toBeNull();
});

test('a task in Later shows its fixed time', async () => {
  await renderApp({
    link: 'plan',
    seed: (context) => seedTask(context, { title: 'Call grandma', date: null, fixedTime: '16:00' }),
  });
  await pressControl(/^Later/);
  expect(screen.getByText('16:00 · 30 min')).toBeOnTheScreen();
});
