import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/support/interactions';
import { readStoredRecords, renderApp } from '../../../test/support/renderApp';
import { seedTask, seedTimebox } from '../../../test/support/seeds';

const YESTERDAY = '2027-01-11';

function openYesterdayOfCarriedOverTask() {
  return renderApp({
    link: `today?date=${YESTERDAY}`,
    seed(context) {
      const taskId = seedTask(context, { title: 'Report', status: 'done' });
      seedTimebox(context, { taskId, date: YESTERDAY, time: '10:00', durationMin: 60 });
    },
  });
}

it('leaves yesterday’s timebox unchecked when its task is done today', async () => {
  await openYesterdayOfCarriedOverTask();
  expect(screen.getByLabelText('Done: Report')).not.toBeChecked();
});

it('does not reopen today’s task from yesterday’s timebox', async () => {
  const services = await openYesterdayOfCarriedOverTask();
  await pressControl('Done: Report');
  expect((await readStoredRecords(services)).listAll('task')).toMatchObject([{ status: 'done' }]);
});

it('does not offer a timebox that another device added for a done task', async () => {
  await renderApp({
    seed: (context) =>
      seedTimebox(context, { taskId: seedTask(context, { title: 'Report', status: 'done' }), time: '10:00' }),
  });
  expect(screen.getByText('No timebox ahead')).toBeOnTheScreen();
});
