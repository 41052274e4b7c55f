import { MINUTE_MS } from '@/domain/dates/wallClock';
import { createFocusTimer } from '@/domain/focus/focusTimer';
import { TEST_NOW } from '@test/fakes/createFakeClock';

export const SINGLE = { mode: 'single', minutes: 25 };
export const POMODORO = { mode: 'pomodoro', pomodoro: { work: 25, break: 5, cycles: 4 } };

/** `minute` counts from TEST_NOW, at which the timers of `createTimer` start. */
export const toInstant = (minute) => TEST_NOW + minute * MINUTE_MS;

export const createTimer = (plan, options) =>
  createFocusTimer('timer', { plan, blockEnabled: false, ...options }, TEST_NOW);
