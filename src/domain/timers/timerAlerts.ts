import type { Instant } from '@/contracts/records';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { formatCount } from '@/domain/text/formatCount';

import { listPhaseIntervals } from './countdown';
import type { Phase, Timer } from './timer';

export interface TimerAlert {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  link: string;
}

export const TIMER_LINKS = { focus: 'focus', routine: 'routine-runner' } as const;

function getAlertText(timer: Timer, nextPhase: Phase | undefined): Pick<TimerAlert, 'title' | 'body'> {
  if (!nextPhase) {
    return timer.kind === 'routine'
      ? { title: 'Routine finished', body: timer.title }
      : { title: 'Session complete', body: timer.title ?? 'Well done. Take a breather.' };
  }
  const length = formatCount(Math.round(nextPhase.durationMs / MINUTE_MS), 'minute');
  if (nextPhase.kind === 'break') return { title: 'Time for a break', body: `Step away for ${length}.` };
  return {
    title: nextPhase.kind === 'step' ? `Next: ${nextPhase.title}` : 'Back to focus',
    body: `${timer.title ?? nextPhase.title} · ${length}`,
  };
}

export function getTimerAlertId(timer: Timer, phaseIndex: number): string {
  return `timer-${timer.id}-${phaseIndex}`;
}

export function getLastAlertId(timer: Timer): string {
  return getTimerAlertId(timer, timer.phases.length - 1);
}

/** One alert for each phase that ends after `now`. A paused timer and a sleep session have none. */
export function listTimerAlerts(timer: Timer | null, now: Instant): TimerAlert[] {
  if (timer === null || timer.resumedAt === null) return [];
  const earliestEnd = Math.max(now, timer.resumedAt);
  return listPhaseIntervals(timer)
    .filter(({ phase, end }) => phase.kind !== 'sleep' && end > earliestEnd)
    .map(({ phaseIndex, end }) => ({
      id: getTimerAlertId(timer, phaseIndex),
      fireAt: end,
      ...getAlertText(timer, timer.phases[phaseIndex + 1]),
      link: TIMER_LINKS[timer.kind],
    }));
}
