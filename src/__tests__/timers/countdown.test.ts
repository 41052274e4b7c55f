import { MINUTE_MS } from '@/domain/dates/wallClock';
import { getCountdownPosition, getTickDelayMs } from '@/domain/timers/countdown';
import { pauseTimer, resumeTimer } from '@/domain/timers/transitions';
import { TEST_NOW } from '@test/fakes/createFakeClock';

import { createTimer, POMODORO, SINGLE, toInstant } from './timerFixtures';

test.each([
  [0, 'Focus 1 of 4', 25],
  [25, 'Break', 5],
  [40, 'Focus 2 of 4', 15],
  [114, 'Focus 4 of 4', 1],
  [500, 'Focus 4 of 4', 0],
])('a pomodoro at minute %i is in "%s" with %i minutes left', (minute, title, remainingMinutes) => {
  expect(getCountdownPosition(createTimer(POMODORO), toInstant(minute))).toMatchObject({
    phase: { title },
    remainingMs: remainingMinutes * MINUTE_MS,
  });
});

test('a pause does not count', () => {
  const timer = resumeTimer(pauseTimer(createTimer(SINGLE), toInstant(10)), toInstant(40));
  expect(getCountdownPosition(timer, toInstant(45)).remainingMs).toBe(10 * MINUTE_MS);
});

test('a clock set back before the start shows the full length', () => {
  expect(getCountdownPosition(createTimer(SINGLE), toInstant(-60)).remainingMs).toBe(25 * MINUTE_MS);
});

test('the next tick is due when the displayed second changes', () => {
  expect(getTickDelayMs(createTimer(SINGLE), TEST_NOW + 1300)).toBe(700);
});
