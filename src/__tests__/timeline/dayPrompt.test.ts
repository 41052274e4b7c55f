import { getDayPrompt } from '@/domain/timeline/dayPrompt';

import { axis, toInstant } from './fixtures';

const defaultState = {
  axis,
  now: toInstant('10:00'),
  isClosed: false,
  canShift: false,
  hasPendingTimeboxes: true,
  unplacedCount: 0,
  unfinishedCount: 0,
  plannedCount: 3,
  doneCount: 1,
};

test.each([
  ['nothing while every open task has a pending timebox', {}, null],
  ['the unplaced tasks', { unplacedCount: 2 }, 'unplaced'],
  ['the unfinished tasks of earlier days', { unfinishedCount: 2 }, 'unfinished'],
  ['the shift before the unplaced tasks', { unplacedCount: 2, canShift: true }, 'shift'],
  ['the reflection in the evening', { now: toInstant('19:00') }, 'reflect'],
  [
    'the reflection, not the shift, in the last working hour',
    { now: toInstant('21:00'), canShift: true },
    'reflect',
  ],
  ['the reflection once everything is done', { doneCount: 3 }, 'reflect'],
  ['tomorrow once the day is closed', { isClosed: true }, 'planTomorrow'],
  [
    'the reflection for an earlier day that is not closed',
    { now: toInstant('10:00', '2027-01-13') },
    'reflect',
  ],
  ['no reflection for a later day', { now: toInstant('21:30', '2027-01-11') }, null],
])('offers %s', (_name, overrides, expected) => {
  expect(getDayPrompt({ ...defaultState, ...overrides })).toBe(expected);
});
