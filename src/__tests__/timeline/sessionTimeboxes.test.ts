import { planDayShift } from '@/domain/scheduling/shiftDay';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import { endTimer } from '@/domain/timers/transitions';
import { setTaskStatus } from '@/repositories/tasks';
import { applyDayShift, moveTimebox } from '@/repositories/timeboxEdits';
import { startFocusSession, updateTimer } from '@/repositories/timers';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { seedTask, seedTimebox } from '@test/support/seeds';

import { toInstant, toInterval } from './fixtures';
import { describeTimeboxes, listEntries } from './timeboxSupport';

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
  seedTask(phone, { id: 'report', title: 'Report' });
  seedTimebox(phone, { id: 'box', taskId: 'report', time: '14:00', durationMinutes: 120 });
});
afterEach(disposePhones);

/** Runs a session over `times`. It completes unless `plannedMinutes` is longer. */
function runSession(times, { plannedMinutes, ...options } = {}) {
  const { start, end } = toInterval(times);
  const plan = { mode: 'single', minutes: plannedMinutes ?? (end - start) / 60_000 };
  phone.clock.setNow(start);
  startFocusSession(phone, { taskId: 'report', timeboxId: 'box', blockEnabled: false, plan, ...options });
  phone.clock.setNow(end);
  updateTimer(phone, endTimer);
}

function shiftDay(time) {
  phone.clock.setNow(toInstant(time));
  const timing = { now: toInstant(time), dayEnd: toInstant('22:00'), timerInterval: null, timerTaskId: null };
  applyDayShift(phone, planDayShift({ entries: listEntries(phone), unplacedTaskIds: ['report'], ...timing }));
}

test.each([
  ['hours early leaves the timebox', '09:00-09:15', ['14:00-16:00 planned']],
  ['31 minutes early leaves the timebox', '13:29-13:59', ['14:00-16:00 planned']],
  ['30 minutes early belongs to the timebox', '13:30-13:55', ['14:00-14:30 done', '14:30-16:00 planned']],
  ['early and of the full length leaves no remainder', '13:40-15:40', ['14:00-16:00 done']],
  ['on time leaves the remainder planned', '14:00-14:25', ['14:00-14:30 done', '14:30-16:00 planned']],
  ['15 minutes short leaves a remainder', '14:00-15:45', ['14:00-15:45 done', '15:45-16:00 planned']],
  ['14 minutes short leaves no remainder', '14:00-15:46', ['14:00-16:00 done']],
  ['after the end leaves the timebox missed', '17:00-17:25', ['14:00-16:00 missed']],
])('a completed session %s', (_name, times, expected) => {
  runSession(times);
  expect(describeTimeboxes(phone)).toEqual(expected);
});

test('an early session belongs to the task', () => {
  runSession('09:00-09:15');
  expect(phone.records.listAll('focusSession')).toMatchObject([{ taskId: 'report', timeboxId: null }]);
});

test('a second session from the done part belongs to the remainder', () => {
  runSession('14:00-14:25');
  runSession('14:30-16:00');
  expect(describeTimeboxes(phone)).toEqual(['14:00-14:30 done', '14:30-16:00 done']);
});

test('the remainder is done once the task is checked', () => {
  runSession('14:00-14:25');
  setTaskStatus(phone, ['report'], 'done');
  expect(describeTimeboxes(phone)).toEqual(['14:00-14:30 done', '14:30-16:00 done']);
});

test('the remainder of a timebox with no task keeps its title', () => {
  const timeboxId = seedTimebox(phone, { title: 'Reading', time: '10:00', durationMinutes: 60 });
  runSession('10:00-10:30', { taskId: null, timeboxId });
  expect(listEntries(phone)[1]).toMatchObject({ title: 'Reading', ...toInterval('10:30-11:00') });
});

test('a completed session leaves the last timebox of an open task unchecked', () => {
  runSession('14:00-16:00');
  expect(isTimeboxChecked(listEntries(phone)[0])).toBe(false);
});

test('a session of 0 minutes does not prevent a miss', () => {
  runSession('14:00-14:00', { plannedMinutes: 25 });
  phone.clock.setNow(toInstant('16:00'));
  expect(describeTimeboxes(phone)).toEqual(['14:00-16:00 missed']);
});

test('a timebox that a session completed can be missed after a move', () => {
  runSession('14:00-16:00');
  moveTimebox(phone, 'box', toInterval('17:00-18:00'));
  phone.clock.setNow(toInstant('18:00'));
  expect(describeTimeboxes(phone)).toEqual(['17:00-18:00 missed']);
});

test('two shifts subtract the focused minutes once', () => {
  runSession('15:30-16:00', { plannedMinutes: 60 });
  shiftDay('16:00');
  shiftDay('17:30');
  expect(describeTimeboxes(phone)).toEqual(['17:30-19:00 planned']);
});
