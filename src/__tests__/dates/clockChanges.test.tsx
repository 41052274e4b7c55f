import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/repositories/settings';
import { createTasks } from '@/repositories/taskCapture';
import { createServicesAt } from '@test/support/createServicesAt';
import { readStoredRecords, renderApp, suspendApp } from '@test/support/renderApp';
import { DAILY } from '@test/support/series';
import { listTimeboxLabels } from '@test/support/timeline';

/** The London dates whose night is an hour shorter and an hour longer. */
const SPRING_DATE = '2027-03-27';
const AUTUMN_DATE = '2027-10-30';

/** Opens Today at 11:00 UTC on `date`, with working hours from 10:00 to 02:00. */
function renderNightHours(date, drafts = []) {
  return renderApp({
    services: createServicesAt(`${date}T11:00`, 'Europe/London'),
    seed: (context) => {
      updateSettings(context, { workingHours: { start: '10:00', end: '02:00' } });
      createTasks(context, drafts, date);
    },
  });
}

test.each([
  [SPRING_DATE, '14h free'],
  [AUTUMN_DATE, '15h free'],
])('the gap that spans the clock change after %s reads %s', async (date, expectedLabel) => {
  await renderNightHours(date, [{ title: 'Lecture', startTime: '10:00' }]);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('the free time counts from the second pass of a repeated hour', async () => {
  const services = await renderNightHours(AUTUMN_DATE, [{ title: 'Lecture', startTime: '10:00' }]);
  await suspendApp(services, 14 * 3_600_000);
  expect(screen.getByText('1h free')).toBeOnTheScreen();
});

test('a repeat at a skipped time stays in the coming night', async () => {
  const services = await renderNightHours(SPRING_DATE, [
    { title: 'Pills', recurrence: DAILY, startTime: '01:30' },
  ]);
  expect((await readStoredRecords(services)).listAll('timebox')).toContainEqual(
    expect.objectContaining({ date: SPRING_DATE, start: Date.parse('2027-03-28T01:30Z') }),
  );
});

test('after a flight to New York a repeat keeps its wall-clock time and a single timebox its instant', async () => {
  const services = await renderNightHours('2027-01-12', [
    { title: 'Call', startTime: '23:00' },
    { title: 'Pills', recurrence: DAILY, startTime: '01:00' },
  ]);
  services.clock.setTimeZone('America/New_York');
  await suspendApp(services, 9 * 3_600_000);
  expect(listTimeboxLabels()).toEqual([
    'Call, 18:00 – 18:30, planned, fixed time',
    'Pills, 01:00 – 01:30, planned, fixed time',
  ]);
});
