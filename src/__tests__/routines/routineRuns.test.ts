import { DEFAULT_SETTINGS } from '@/contracts/defaultSettings';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { formatTodayRun } from '@/domain/routines/routineLabels';
import { createTimeAxis } from '@/domain/timeline/timeAxis';
import { endTimer } from '@/domain/timers/transitions';
import { getDaySchedule } from '@/repositories/daySchedule';
import { deleteRoutine, findRoutineRun, updateRoutine } from '@/repositories/routines';
import { updateSettings } from '@/repositories/settings';
import { startRoutineRun, updateTimer } from '@/repositories/timers';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedRecord } from '@test/support/seeds';

import { createRoutineFields, REMOVED_STEPS } from './createRoutineFields';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});

afterEach(disposePhones);

const seedRoutine = (fields) => seedRecord(phone, 'routine', createRoutineFields(fields));
const getRoutine = () => phone.records.getRecord('routine', 'morning');

function runRoutine(dateTime, { durationMinutes = 13, occurrenceDate } = {}) {
  phone.clock.setNow(Date.parse(`${dateTime}Z`));
  startRoutineRun(phone, getRoutine(), occurrenceDate);
  phone.clock.setNow(phone.clock.getNow() + durationMinutes * MINUTE_MS);
  updateTimer(phone, endTimer);
}

function listEntries(date) {
  const axis = createTimeAxis(date, DEFAULT_SETTINGS.workingHours, 'Europe/London');
  return getDaySchedule(phone.records, axis, [], phone.clock.getNow()).entries;
}

describe('the date of a run', () => {
  test.each([
    ['23:45', `${WEDNESDAY}T00:03`, TUESDAY],
    ['00:30', `${TUESDAY}T23:00`, WEDNESDAY],
    ['23:45', `${WEDNESDAY}T09:00`, WEDNESDAY],
  ])('of a %s routine started at %s is %s', (startTime, dateTime, date) => {
    seedRoutine({ startTime });
    runRoutine(dateTime);
    expect(phone.records.listAll('routineRun')).toMatchObject([{ date }]);
  });

  test('is that of the tapped occurrence', () => {
    seedRoutine({ startTime: '23:45' });
    runRoutine(`${WEDNESDAY}T00:03`, { occurrenceDate: WEDNESDAY });
    expect(phone.records.listAll('routineRun')).toMatchObject([{ date: WEDNESDAY }]);
  });

  test.each([null, '01:00'])('with a start time of %s is found on the planning date', (startTime) => {
    updateSettings(phone, { workingHours: { start: '16:00', end: '03:00' } });
    seedRoutine({ startTime });
    runRoutine(`${WEDNESDAY}T01:00`);
    expect(findRoutineRun(phone.records, getRoutine(), TUESDAY)).toMatchObject({ completedSteps: 3 });
  });
});

describe('a past run', () => {
  const expectedEntry = {
    title: 'Morning',
    start: Date.parse(`${TUESDAY}T09:00Z`),
    run: { completedSteps: 3 },
  };

  test.each([
    ['edited', () => updateRoutine(phone, 'morning', { name: 'Dawn', days: [0], startTime: '06:00' })],
    ['deleted', () => deleteRoutine(phone, 'morning')],
  ])('stays on its day after the routine is %s', (_name, changeRoutine) => {
    seedRoutine({ startTime: '09:00' });
    runRoutine(`${TUESDAY}T09:10`);
    changeRoutine();
    expect(listEntries(TUESDAY)).toMatchObject([expectedEntry]);
  });

  test('of format 1 stays after the routine’s days are edited', () => {
    seedRoutine({ startTime: '09:00', days: [0] });
    const run = { routineId: 'morning', date: TUESDAY, completedSteps: 3, totalSteps: 3, endedAt: 0 };
    seedRecord(phone, 'routineRun', run);
    expect(listEntries(TUESDAY)).toMatchObject([expectedEntry]);
  });

  test('of a routine without a start time is drawn when it ran', () => {
    seedRoutine();
    runRoutine(`${TUESDAY}T09:00`);
    expect(listEntries(TUESDAY)).toMatchObject([expectedEntry]);
  });
});

test('a run with 1 of 3 steps does not read as done', () => {
  seedRoutine();
  runRoutine(`${TUESDAY}T09:00`, { durationMinutes: 2 });
  expect(formatTodayRun(findRoutineRun(phone.records, getRoutine(), TUESDAY))).toBe('1 of 3 steps today');
});

test('a shorter second run does not replace a complete one', () => {
  seedRoutine();
  runRoutine(`${TUESDAY}T09:00`);
  runRoutine(`${TUESDAY}T10:00`, { durationMinutes: 2 });
  expect(formatTodayRun(findRoutineRun(phone.records, getRoutine(), TUESDAY))).toBe('Done today');
});

test('a routine with no steps is not on the timeline', () => {
  seedRoutine({ startTime: '09:00', steps: REMOVED_STEPS });
  expect(listEntries(TUESDAY)).toEqual([]);
});

test('a routine with 40 steps runs to its end', () => {
  seedRoutine({
    steps: Array.from({ length: 40 }, (_, index) => ({ id: `step${index}`, title: 'Step', minutes: 1 })),
  });
  runRoutine(`${TUESDAY}T09:00`, { durationMinutes: 40 });
  expect(phone.records.listAll('routineRun')).toMatchObject([{ completedSteps: 40, totalSteps: 40 }]);
});
