import type { Instant } from '@/contracts/records';

import { formatLocalTime } from '../dates/formatting';
import type { Interval } from '../dates/intervals';
import { getLocalTime } from '../dates/wallClock';
import { getAutoEndAt, getCountdownPosition, getOpenInterval, getPhaseEndAt } from '../timers/countdown';
import { getTimerTitle } from '../timers/formatting';
import { getLastAlertId, listTimerAlerts, TIMER_LINKS } from '../timers/timerAlerts';
import type { NotificationSources } from './NotificationSources';

export interface TimerDisplay {
  label: string;
  /** The system counts down through it and stops at zero. Null shows no countdown. */
  countdown: Interval | null;
}

/** The timer on the lock screen. The app cannot update it from the background, so each text has its own clock time. */
export interface TimerStatus {
  /** The id of the timer's last alert, which therefore replaces the status on Android. */
  id: string;
  title: string;
  link: string;
  /** One line that stays true after the timer's end. */
  summary: string;
  hasEndAlert: boolean;
  current: TimerDisplay;
  /** The end of the current phase, or of the pause limit. */
  staleAt: Instant;
  /** Replaces `current` at `staleAt`. */
  stale: TimerDisplay;
}

/** Null unless a timer is running or paused at `now`. */
export function getTimerStatus(
  { timer, timeZone, is24HourClock }: Pick<NotificationSources, 'timer' | 'timeZone' | 'is24HourClock'>,
  now: Instant,
): TimerStatus | null {
  if (timer === null || now >= getAutoEndAt(timer)) return null;
  const formatTime = (instant: Instant): string =>
    formatLocalTime(getLocalTime(instant, timeZone), is24HourClock);
  const endAt = getAutoEndAt(timer);
  const { phase, phaseIndex } = getCountdownPosition(timer, now);
  const phaseEndAt = getPhaseEndAt(timer, phaseIndex);
  const identity = { id: getLastAlertId(timer), title: getTimerTitle(timer), link: TIMER_LINKS[timer.kind] };

  if (phaseEndAt === null) {
    const summary = `Paused until ${formatTime(endAt)} at the latest`;
    return {
      ...identity,
      summary,
      hasEndAlert: false,
      current: { label: summary, countdown: null },
      staleAt: endAt,
      stale: { label: 'Ended after a long pause', countdown: null },
    };
  }

  const summary = `${timer.kind === 'routine' ? 'Routine' : 'Session'} until ${formatTime(endAt)}`;
  return {
    ...identity,
    summary,
    hasEndAlert: listTimerAlerts(timer, now).length > 0,
    current: {
      label: `${phase.title} until ${formatTime(phaseEndAt)}`,
      countdown: { start: phaseEndAt - phase.durationMs, end: phaseEndAt },
    },
    staleAt: phaseEndAt,
    stale:
      phaseEndAt < endAt
        ? { label: summary, countdown: getOpenInterval(timer) }
        : { label: `Ended at ${formatTime(endAt)}`, countdown: null },
  };
}
