import { MINUTE_MS } from '@/domain/dates/wallClock';
import { listTimerAlerts } from '@/domain/timers/timerAlerts';
import { pauseTimer, resumeTimer } from '@/domain/timers/transitions';
import { TEST_NOW } from '@test/fakes/createFakeClock';

import { createTimer, POMODORO, SINGLE, toInstant } from './timerFixtures';

const listAlertMinutes = (timer, minute) =>
  listTimerAlerts(timer, toInstant(minute)).map(({ fireAt }) => (fireAt - TEST_NOW) / MINUTE_MS);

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

test('a paused timer has no alerts', () => {
  expect(listAlertMinutes(pauseTimer(createTimer(SINGLE), toInstant(10)), 5)).toEqual([]);
});

test('resuming moves the alert by the length of the pause', () => {
  const timer = resumeTimer(pauseTimer(createTimer(SINGLE), toInstant(10)), toInstant(17));
  expect(listAlertMinutes(timer, 17)).toEqual([32]);
});

test('a sleep session ends silently', () => {
  expect(listAlertMinutes(createTimer({ mode: 'sleep', wakeAt: toInstant(480) }), 0)).toEqual([]);
});
