import fc from 'fast-check';

import { createFocusTimer } from '@/domain/focus/focusTimer';
import { getBlockingIntervals } from '@/domain/timers/blockingIntervals';
import {
  getAutoEndAt,
  getElapsedMs,
  getPosition,
  getTickDelayMs,
  isCompleted,
  listPhaseIntervals,
  sumIntervalsMs,
} from '@/domain/timers/countdown';
import { formatCountdown } from '@/domain/timers/formatting';
import { timerSchema } from '@/domain/timers/timer';
import { listTimerAlerts } from '@/domain/timers/timerAlerts';
import {
  endPhase,
  endTimer,
  endTimerIfDue,
  extendPhase,
  pauseTimer,
  resumeTimer,
} from '@/domain/timers/transitions';

import { TEST_NOW } from '../../../test/fakes/createFakeClock';

const MINUTE_MS = 60_000;
const SINGLE = { mode: 'single', minutes: 25 };
const POMODORO = { mode: 'pomodoro', pomodoro: { work: 25, break: 5, cycles: 4 } };

const toInstant = (minute) => TEST_NOW + minute * MINUTE_MS;
const createTimer = (plan, options) =>
  createFocusTimer('timer', { plan, blockEnabled: false, ...options }, TEST_NOW);
const listAlertMinutes = (timer, minute) =>
  listTimerAlerts(timer, toInstant(minute)).map(({ fireAt }) => (fireAt - TEST_NOW) / MINUTE_MS);

describe('position', () => {
  test.each([
    [0, 'Focus 1 of 4', 25],
    [25, 'Break', 5],
    [40, 'Focus 2 of 4', 15],
    [114, 'Focus 4 of 4', 1],
    [500, 'Focus 4 of 4', 0],
  ])('a pomodoro at minute %i is in "%s" with %i minutes left', (minute, title, remainingMin) => {
    expect(getPosition(createTimer(POMODORO), toInstant(minute))).toMatchObject({
      phase: { title },
      remainingMs: remainingMin * MINUTE_MS,
    });
  });

  test('a pause does not count', () => {
    const timer = resumeTimer(pauseTimer(createTimer(SINGLE), toInstant(10)), toInstant(40));
    expect(getPosition(timer, toInstant(45)).remainingMs).toBe(10 * MINUTE_MS);
  });

  test('a clock set back before the start shows the full length', () => {
    expect(getPosition(createTimer(SINGLE), toInstant(-60)).remainingMs).toBe(25 * MINUTE_MS);
  });

  test('the next tick is due when the displayed second changes', () => {
    expect(getTickDelayMs(createTimer(SINGLE), TEST_NOW + 1300)).toBe(700);
  });
});

describe('transitions', () => {
  test('extending lengthens only the current phase', () => {
    const { phases } = extendPhase(createTimer(POMODORO), toInstant(31), 5);
    expect(phases.map(({ durationMs }) => durationMs / MINUTE_MS)).toEqual([25, 5, 30, 5, 25, 5, 25]);
  });

  test('skipping a break starts the next phase in full', () => {
    const timer = endPhase(createTimer(POMODORO), toInstant(27), { phaseIndex: 1, isSkipped: true });
    expect(getPosition(timer, toInstant(27))).toMatchObject({ phaseIndex: 2, remainingMs: 25 * MINUTE_MS });
  });

  test('skipping a paused phase runs the next', () => {
    const pausedTimer = pauseTimer(createTimer(POMODORO), toInstant(26));
    const timer = endPhase(pausedTimer, toInstant(50), { phaseIndex: 1, isSkipped: true });
    expect(getPosition(timer, toInstant(51))).toMatchObject({ phaseIndex: 2, remainingMs: 24 * MINUTE_MS });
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

  test('after any transitions the timer is storable and its phase intervals add up to its elapsed time', () => {
    const transitions = [
      pauseTimer,
      resumeTimer,
      (timer, now) => extendPhase(timer, now, 5),
      (timer, now) =>
        endPhase(timer, now, { phaseIndex: getPosition(timer, now).phaseIndex, isSkipped: true }),
    ];
    const actions = fc.array(
      fc.tuple(fc.constantFrom(...transitions), fc.integer({ min: -MINUTE_MS, max: 20 * MINUTE_MS })),
    );
    fc.assert(
      fc.property(actions, (steps) => {
        let timer = createTimer(POMODORO);
        let now = TEST_NOW;
        for (const [transition, delayMs] of steps) {
          now += delayMs;
          if (now >= getAutoEndAt(timer)) break;
          timer = transition(timer, now);
        }
        timer = endTimer(timer, now);
        expect(timerSchema.safeParse(timer).success).toBe(true);
        expect(sumIntervalsMs(listPhaseIntervals(timer))).toBe(getElapsedMs(timer, now));
      }),
    );
  });
});

describe('alerts', () => {
  test('every phase end of a pomodoro is listed from the start', () => {
    expect(listAlertMinutes(createTimer(POMODORO), 0)).toEqual([25, 30, 55, 60, 85, 90, 115]);
  });

  test('each alert names what comes next', () => {
    const plan = { mode: 'pomodoro', pomodoro: { work: 25, break: 5, cycles: 2 } };
    expect(listTimerAlerts(createTimer(plan, { title: 'Essay' }), TEST_NOW)).toMatchObject([
      { title: 'Time for a break', body: 'Step away for 5 minutes.', link: 'focus' },
      { title: 'Back to focus', body: 'Essay · 25 minutes' },
      { title: 'Session complete', body: 'Essay' },
    ]);
  });

  test('a paused timer has none', () => {
    expect(listAlertMinutes(pauseTimer(createTimer(SINGLE), toInstant(10)), 5)).toEqual([]);
  });

  test('resuming moves the alert by the length of the pause', () => {
    const timer = resumeTimer(pauseTimer(createTimer(SINGLE), toInstant(10)), toInstant(17));
    expect(listAlertMinutes(timer, 17)).toEqual([32]);
  });

  test('a sleep session ends silently', () => {
    expect(listAlertMinutes(createTimer({ mode: 'sleep', wakeAt: toInstant(480) }), 0)).toEqual([]);
  });
});

describe('blocking intervals', () => {
  test('cover a pomodoro with its breaks', () => {
    const timer = createTimer(POMODORO, { blockEnabled: true });
    expect(getBlockingIntervals(timer)).toEqual([{ start: TEST_NOW, end: toInstant(115) }]);
  });

  test('are empty during a pause', () => {
    expect(
      getBlockingIntervals(pauseTimer(createTimer(SINGLE, { blockEnabled: true }), toInstant(1))),
    ).toEqual([]);
  });

  test('are empty with blocking off', () => {
    expect(getBlockingIntervals(createTimer(SINGLE))).toEqual([]);
  });
});

test.each([
  [9, '00:09'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [43_200, '12:00:00'],
])('%i seconds are shown as %s', (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});
