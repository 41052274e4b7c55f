import { MINUTE_MS } from '@/domain/dates/wallClock';
import { createFocusTimer } from '@/domain/focus/focusTimer';
import { getTimerStatus } from '@/domain/reminders/timerStatus';

export const START = Date.parse('2027-01-12T09:00Z');

export function createTimer(plan = { mode: 'single', minutes: 25 }) {
  return createFocusTimer('id', { plan, title: 'Write intro', blockEnabled: false }, START);
}

export function getStatusAfter(timer, elapsedMinutes) {
  return getTimerStatus({ timer, timeZone: 'UTC', is24HourClock: true }, START + elapsedMinutes * MINUTE_MS);
}
