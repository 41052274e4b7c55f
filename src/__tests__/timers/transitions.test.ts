import fc from 'fast-check';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import {
  getAutoEndAt,
  getElapsedMs,
  getCountdownPosition,
  isCompleted,
  listPhaseIntervals,
  sumIntervalsMs,
} from '@/domain/timers/countdown';
import { timerSchema } from '@/domain/timers/timer';
import {
  endPhase,
  endTimer,
  endTimerIfDue,
  extendPhase,
  pauseTimer,
  resumeTimer,
} from '@/domain/timers/transitions';
import { TEST_NOW } from '@test/fakes/createFakeClock';

import { createTimer, POMODORO, SINGLE, toInstant } from './timerFixtures';

test('extending lengthens only the current phase', () => {
  const { phases } = extendPhase(createTimer(POMODORO), toInstant(31), 5);
  expect(phases.map(({ durationMs }) => durationMs / MINUTE_MS)).toEqual([25, 5, 30, 5, 25, 5, 25]);
});

test('skipping a break starts the next phase in full', () => {
  const timer = endPhase(createTimer(POMODORO), toInstant(27), { phaseIndex: 1, isSkipped: true });
  expect(getCountdownPosition(timer, toInstant(27))).toMatchObject({
    phaseIndex: 2,
    remainingMs: 25 * MINUTE_MS,
  });
});

test('skipping a paused phase runs the next', () => {
  const pausedTimer = pauseTimer(createTimer(POMODORO), toInstant(26));
  const timer = endPhase(pausedTimer, toInstant(50), { phaseIndex: 1, isSkipped: true });
  expect(getCountdownPosition(timer, toInstant(51))).toMatchObject({
    phaseIndex: 2,
    remainingMs: 24 * MINUTE_MS,
  });
});

test('skipping a phase that has just ended leaves the next one alone', () => {
  const timer = createTimer(POMODORO);
  expect(endPhase(timer, toInstant(30), { phaseIndex: 1, isSkipped: true })).toBe(timer);
});

test('an overdue timer completes at the end of its last phase', () => {
  const timer = endTimerIfDue(createTimer(SINGLE), toInstant(40));
  expect([timer.endedAt, isCompleted(timer)]).toEqual([toInstant(25), true]);
});

test('a pause of just under 2 hours keeps the timer', () => {
  const timer = pauseTimer(createTimer(SINGLE), toInstant(10));
  expect(endTimerIfDue(timer, toInstant(130) - 1).endedAt).toBeNull();
});

test('a pause of 2 hours ends the timer at the start of the pause', () => {
  const timer = endTimerIfDue(pauseTimer(createTimer(SINGLE), toInstant(10)), toInstant(130));
  expect([timer.endedAt, isCompleted(timer)]).toEqual([toInstant(10), false]);
});

test('an ended timer cannot be resumed', () => {
  const timer = endTimer(createTimer(SINGLE), toInstant(10));
  expect(resumeTimer(timer, toInstant(11))).toBe(timer);
});

describe('after any transitions', () => {
  const transitions = [
    pauseTimer,
    resumeTimer,
    (timer, now) => extendPhase(timer, now, 5),
    (timer, now) =>
      endPhase(timer, now, { phaseIndex: getCountdownPosition(timer, now).phaseIndex, isSkipped: true }),
  ];
  const delaysMs = fc.integer({ min: -MINUTE_MS, max: 20 * MINUTE_MS });
  const endedTimers = fc.array(fc.tuple(fc.constantFrom(...transitions), delaysMs)).map((steps) => {
    let timer = createTimer(POMODORO);
    let now = TEST_NOW;
    for (const [transition, delayMs] of steps) {
      now += delayMs;
      if (now >= getAutoEndAt(timer)) break;
      timer = transition(timer, now);
    }
    return { timer: endTimer(timer, now), now };
  });

  test('the timer is storable', () => {
    fc.assert(
      fc.property(endedTimers, ({ timer }) => {
        expect(timerSchema.safeParse(timer).success).toBe(true);
      }),
    );
  });

  test('the phase intervals add up to the elapsed time', () => {
    fc.assert(
      fc.property(endedTimers, ({ timer, now }) => {
        expect(sumIntervalsMs(listPhaseIntervals(timer))).toBe(getElapsedMs(timer, now));
      }),
    );
  });
});
