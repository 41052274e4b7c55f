import { pressControls } from '../../dev/playwright/pressControls';
import { openApp } from './support/openApp';
import {
  createMousePointer,
  getCenterPoint,
  getTimePoint,
  listTimeboxLabels,
  performDrag,
} from './support/timelineDrags';

const PLANNED_DAY = [
  'Write report, 10:00 – 11:00, planned, priority',
  'Call the bank, 11:15 – 11:45, planned',
  'Lunch, 11:45 – 12:15, planned, fixed time',
  'Gym, 17:30 – 18:15, planned',
];

test('a day is planned from an empty app, and is still on Today after a relaunch', async () => {
  const page = await openApp();
  const mouse = createMousePointer(page);
  async function dragTask(title, time) {
    const chipPoint = await getCenterPoint(page.getByLabel(new RegExp(`^Place ${title}`)));
    await performDrag(page, mouse, chipPoint, await getTimePoint(page, time));
  }

  await pressControls(page, 'Plan your day');
  for (const line of ['Write report 1h', 'Call the bank', 'Gym 45m']) {
    await page.getByLabel('Add a task', { exact: true }).fill(line);
    await pressControls(page, 'Add task');
  }
  await pressControls(page, 'Next: Prioritize', 'Star Write report', 'Next: Timebox');

  await dragTask('Write report', '10:00');
  await dragTask('Call the bank', '11:15');
  await pressControls(page, /^Add at 11:45/, 'Break or other', 'Lunch', 'Add timebox');
  await pressControls(page, /^Place Gym/, 'Hour 17', 'Minute 30', 'Place at 17:30');
  await pressControls(page, 'Next: Finish', 'Start my day');

  await page.getByText('0 of 3 done').waitFor();
  expect(await listTimeboxLabels(page)).toEqual(PLANNED_DAY);

  await page.reload();
  await page.getByText('0 of 3 done').waitFor();
  expect(await listTimeboxLabels(page)).toEqual(PLANNED_DAY);
});
