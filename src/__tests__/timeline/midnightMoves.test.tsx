import { screen } from '@testing-library/react-native';

import { formatInterval } from '@/domain/dates/formatting';
import { createTimebox } from '@/repositories/timeboxEdits';
import { createServicesAt } from '@test/support/createServicesAt';
import { pressControl } from '@test/support/interactions';
import { readStoredRecords, relaunchApp, renderApp } from '@test/support/renderApp';
import { seedTask, seedTimebox } from '@test/support/seeds';
import { seedTaskWithTimebox } from '@test/support/timeline';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const TIMEBOX_STEP_LINK = 'plan?step=timebox';

async function readEssayTimebox(services) {
  return (await readStoredRecords(services)).getRecord('timebox', 'Essay');
}

async function pickMoveTime(hour, minute) {
  for (const label of [/^Essay, /, /^Move, /, `Hour ${hour}`, `Minute ${minute}`]) await pressControl(label);
}

test('moving a 22:00 timebox to 00:30 means the coming night, and names its day', async () => {
  const services = await renderApp({
    link: TIMEBOX_STEP_LINK,
    seed: (context) => seedTaskWithTimebox(context, 'Essay', '22:00'),
  });
  await pickMoveTime('00', '30');
  await pressControl('Move to Wed 00:30');
  expect(screen.getByText('Moved “Essay” to Wed 00:30')).toBeOnTheScreen();
  expect(await readEssayTimebox(services)).toMatchObject({
    start: Date.parse(`${WEDNESDAY}T00:30Z`),
    date: TUESDAY,
  });
});

test('a timebox that is moved past midnight stays on its day’s timeline', async () => {
  await renderApp({
    link: TIMEBOX_STEP_LINK,
    seed: (context) => seedTaskWithTimebox(context, 'Essay', '22:00'),
  });
  await pickMoveTime('00', '30');
  await pressControl('Move to Wed 00:30');
  await pressControl('Close');
  expect(screen.getByLabelText('Essay, 00:30 – 01:00, planned')).toBeOnTheScreen();
});

test('a timebox that crosses midnight keeps its day when it is moved from the next day', async () => {
  const services = await renderApp({
    link: `${TIMEBOX_STEP_LINK}&date=${WEDNESDAY}`,
    seed: (context) => seedTaskWithTimebox(context, 'Essay', '23:30', { durationMinutes: 60 }),
  });
  await pickMoveTime('23', '45');
  await pressControl('Move to Tue 23:45');
  expect(await readEssayTimebox(services)).toMatchObject({
    start: Date.parse(`${TUESDAY}T23:45Z`),
    date: TUESDAY,
  });
});

describe('an overlap past midnight', () => {
  test('is shown in the move sheet', async () => {
    await renderApp({
      link: TIMEBOX_STEP_LINK,
      seed(context) {
        seedTaskWithTimebox(context, 'Essay', '22:00', { durationMinutes: 60 });
        seedTimebox(context, { title: 'Call', date: WEDNESDAY, time: '00:15' });
      },
    });
    await pickMoveTime('23', '30');
    expect(screen.getByText('Overlaps “Call”')).toBeOnTheScreen();
  });

  test('with an event is asked about when a timebox is lengthened', async () => {
    const services = createServicesAt(`${TUESDAY}T09:00`);
    await services.calendar.requestPermission();
    const start = Date.parse(`${WEDNESDAY}T00:00Z`);
    services.calendar.addTimedEvent({ title: 'Release', start, end: start + 3_600_000 });
    await renderApp({
      services,
      link: TIMEBOX_STEP_LINK,
      seed: (context) => seedTaskWithTimebox(context, 'Essay', '23:30'),
    });
    await pressControl(/^Essay, /);
    await pressControl(/^Increase timebox length/);
    expect(screen.getByText('That time is taken')).toBeOnTheScreen();
  });
});

test('after travel from London to Los Angeles, checking a timebox completes its task', async () => {
  const start = Date.parse(`${WEDNESDAY}T07:00Z`);
  const services = await renderApp({
    seed(context) {
      const taskId = seedTask(context, { id: 'essay', title: 'Essay', date: WEDNESDAY });
      createTimebox(context, { taskId }, { start, end: start + 1_800_000 });
    },
  });
  services.clock.setTimeZone('America/Los_Angeles');
  await relaunchApp(services);
  await pressControl('Done: Essay');
  expect((await readStoredRecords(services)).getRecord('task', 'essay').status).toBe('done');
});

describe('30 minutes at 01:30 on New York’s 25-hour day', () => {
  test('read as a start and a length on the timeline', async () => {
    await renderApp({
      services: createServicesAt('2027-11-07T04:30', 'America/New_York'),
      seed: (context) => seedTaskWithTimebox(context, 'Essay', '05:30', { date: '2027-11-07' }),
    });
    expect(screen.getByLabelText('Essay, 01:30 for 30 min, planned')).toBeOnTheScreen();
  });

  test('read the same in reminders and sheets', () => {
    const interval = { start: Date.parse('2027-11-07T05:30Z'), end: Date.parse('2027-11-07T06:00Z') };
    expect(formatInterval(interval, 'America/New_York', true)).toBe('01:30 for 30 min');
  });
});
