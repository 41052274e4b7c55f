import { getDayPrompt } from '@/domain/timeline/dayPrompt';

import { axis, toInstant } from './fixtures';

const defaultState = {
  axis,
  now: toInstant('10:00'),
  isClosed: false,
  isBehind: false,
  timeboxStart: null,
  hasAnytimeTask: true,
  focusedMinutes: 0,
  firstTaskCreatedAt: toInstant('08:00'),
  plannedCount: 3,
  doneCount: 0,
};
const evening = { now: toInstant('19:00') };
const emptyDay = { plannedCount: 0, hasAnytimeTask: false, firstTaskCreatedAt: Infinity };
const lateAxis = {
  ...axis,
  workingInterval: { start: toInstant('16:00'), end: toInstant('03:00', '2027-01-13') },
};

test.each([
  ['the top task without a timebox', {}, 'task'],
  ['the next timebox before a task', { timeboxStart: toInstant('11:00') }, 'timebox'],
  ['the shift before the next timebox', { isBehind: true, timeboxStart: toInstant('11:00') }, 'shift'],
  ['the current timebox before the shift', { isBehind: true, timeboxStart: toInstant('09:30') }, 'timebox'],
  ['closing the day in the evening', evening, 'closeDay'],
  ['a remaining timebox in the evening', { ...evening, timeboxStart: toInstant('20:00') }, 'timebox'],
  ['no shift in the last working hour', { now: toInstant('21:00'), isBehind: true }, 'closeDay'],
  ['closing the day once everything is done', { doneCount: 3 }, 'closeDay'],
  ['tomorrow once the day is closed', { isClosed: true }, 'planTomorrow'],
  ['focus on an empty evening', { ...evening, ...emptyDay }, 'focus'],
  ['closing a day that had only focus', { ...evening, ...emptyDay, focusedMinutes: 25 }, 'closeDay'],
  ['a task that was captured this evening', { ...evening, firstTaskCreatedAt: toInstant('18:55') }, 'task'],
  ['a task early in working hours that end at night', { ...evening, axis: lateAxis }, 'task'],
])('offers %s', (_name, overrides, expected) => {
  expect(getDayPrompt({ ...defaultState, ...overrides })).toBe(expected);
});
