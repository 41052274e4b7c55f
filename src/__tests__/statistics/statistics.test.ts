import { getDayRange } from '@/domain/statistics/dayRange';
import { getCompletionPercent } from '@/domain/statistics/statistics';
import { getStatistics } from '@/repositories/statistics';
import { carryOverTasks, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedSession } from '@test/support/proSeeds';
import { seedTask } from '@test/support/seeds';

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});

afterEach(disposePhones);

function readStatistics(firstDate, dayCount = 1, timeZone = 'Europe/London') {
  return getStatistics(phone.records, getDayRange(firstDate, dayCount, timeZone));
}

function getFocusedHourMinutes({ focusMinutesByHour }) {
  return Object.fromEntries(
    Object.entries(focusMinutesByHour).filter(([, focusMinutes]) => focusMinutes > 0),
  );
}

describe('focus by hour', () => {
  test('splits a session over the hours that it spans', () => {
    seedSession(phone, '2027-01-11T09:40', 100);
    expect(getFocusedHourMinutes(readStatistics('2027-01-11'))).toEqual({ 9: 20, 10: 60, 11: 20 });
  });

  test('excludes a pause', () => {
    const getTime = (time) => Date.parse(`2027-01-11T${time}Z`);
    const focusIntervals = [
      { start: getTime('09:00'), end: getTime('09:10') },
      { start: getTime('10:30'), end: getTime('10:45') },
    ];
    seedSession(phone, '2027-01-11T09:00', 25, { focusIntervals });
    expect(getFocusedHourMinutes(readStatistics('2027-01-11'))).toEqual({ 9: 10, 10: 15 });
  });

  test('keeps the minutes after the last midnight of the period', () => {
    seedSession(phone, '2027-01-11T23:30', 50);
    expect(getFocusedHourMinutes(readStatistics('2027-01-11'))).toEqual({ 23: 30, 0: 20 });
  });

  test.each([
    ['Asia/Kolkata', '2027-01-11T09:45+05:30', { 9: 15, 10: 15 }],
    ['America/New_York', '2027-03-14T01:45-05:00', { 1: 15, 3: 15 }],
    ['America/New_York', '2027-03-14T15:00-04:00', { 15: 30 }],
    ['America/New_York', '2027-11-07T01:45-04:00', { 1: 30 }],
    ['America/New_York', '2027-11-07T15:00-05:00', { 15: 30 }],
    ['Europe/Berlin', '2027-03-28T01:45+01:00', { 1: 15, 3: 15 }],
  ])('follows the wall clock in %s from %s', (timeZone, startTime, expectedHours) => {
    seedSession(phone, startTime, 30);
    expect(getFocusedHourMinutes(readStatistics(startTime.slice(0, 10), 1, timeZone))).toEqual(expectedHours);
  });
});

test.each([
  ['Europe/London', '+00:00'],
  ['America/Los_Angeles', '-08:00'],
  ['Asia/Tokyo', '+09:00'],
])('a session on Sunday 10 January at 23:00 in %s counts in 4-10 January only', (timeZone, offset) => {
  seedSession(phone, `2027-01-10T23:00${offset}`, 90);
  expect(readStatistics('2027-01-04', 7, timeZone)).toMatchObject({
    focusMinutes: 90,
    sessionCount: 1,
    focusMinutesByDay: [0, 0, 0, 0, 0, 0, 90],
  });
  expect(readStatistics('2027-01-11', 7, timeZone)).toMatchObject({ focusMinutes: 0, sessionCount: 0 });
});

test('an abandoned session counts as focus', () => {
  seedSession(phone, '2027-01-11T09:00', 12, { state: 'abandoned' });
  expect(readStatistics('2027-01-11')).toMatchObject({ focusMinutes: 12, sessionCount: 1 });
});

test('a sleep session adds blocked attempts but no focus', () => {
  seedSession(phone, '2027-01-11T09:00', 25, { blockedAttempts: 2 });
  seedSession(phone, '2027-01-11T22:00', 480, { mode: 'sleep', blockedAttempts: 3 });
  expect(readStatistics('2027-01-11')).toMatchObject({
    focusMinutes: 25,
    sessionCount: 1,
    blockedAttempts: 5,
  });
});

test('a task that is carried over still lowers the completion rate of its first day', () => {
  seedTask(phone, { title: 'Done', date: '2027-01-11', status: 'done' });
  moveTasks(phone, [seedTask(phone, { title: 'Carried', date: '2027-01-11' })], '2027-01-12');
  expect(getCompletionPercent(readStatistics('2027-01-11'))).toBe(50);
});

describe('the counts of a week', () => {
  const MONDAY = '2027-01-04';
  const readWeek = () => readStatistics(MONDAY, 7);
  let taskIds;

  beforeEach(() => {
    taskIds = [seedTask(phone, { title: 'Carried', date: MONDAY })];
  });

  test('include a task once, however often it was carried over', () => {
    carryOverTasks(phone, taskIds, '2027-01-05');
    carryOverTasks(phone, taskIds, '2027-01-06');
    setTaskStatus(phone, taskIds, 'done');
    expect(readWeek()).toMatchObject({ plannedCount: 1, doneCount: 1 });
  });

  test.each(['2027-01-11', null])('keep a task that left the week for the list %s', (date) => {
    carryOverTasks(phone, taskIds, '2027-01-05');
    carryOverTasks(phone, taskIds, date);
    expect(readWeek()).toMatchObject({ plannedCount: 1, doneCount: 0 });
  });

  test('include a task that returned to its first day', () => {
    carryOverTasks(phone, taskIds, '2027-01-05');
    carryOverTasks(phone, taskIds, MONDAY);
    expect(readWeek()).toMatchObject({ plannedCount: 1, doneCount: 0 });
  });

  test('are restored by the Undo of a carry-over', () => {
    const undoCarryOver = carryOverTasks(phone, taskIds, '2027-01-05');
    undoCarryOver();
    carryOverTasks(phone, taskIds, null);
    expect(readWeek()).toMatchObject({ plannedCount: 1, doneCount: 0 });
  });
});

test('a day without tasks has no completion rate', () => {
  expect(getCompletionPercent(readStatistics('2027-01-11'))).toBeNull();
});

describe('estimated and actual time', () => {
  test('includes the sessions of a done task from earlier days', () => {
    const taskId = seedTask(phone, { title: 'Essay', date: '2027-01-11', status: 'done', estimateMin: 60 });
    seedSession(phone, '2027-01-08T09:00', 50, { taskId });
    seedSession(phone, '2027-01-11T09:00', 30, { taskId });
    expect(readStatistics('2027-01-11')).toMatchObject({ estimatedMinutes: 60, actualMin: 80 });
  });

  test('excludes open tasks and tasks that were not timed', () => {
    seedSession(phone, '2027-01-11T09:00', 10, {
      taskId: seedTask(phone, { title: 'Open', date: '2027-01-11' }),
    });
    seedTask(phone, { title: 'Not timed', date: '2027-01-11', status: 'done' });
    expect(readStatistics('2027-01-11')).toMatchObject({ estimatedMinutes: 0, actualMin: 0, taskTimes: [] });
  });
});
