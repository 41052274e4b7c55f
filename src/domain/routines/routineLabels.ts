import type { LocalDate, RoutineRun } from '@/contracts/records';
import { countDaysBetween } from '@/domain/dates/calendarDates';
import { formatDate, formatDuration } from '@/domain/dates/formatting';
import { formatCount } from '@/domain/text/formatCount';

import { sumStepMinutes } from './routineOccurrences';
import { isRunComplete } from './routineRuns';

/** "25 min · 4 steps". */
export function formatStepTotals(steps: readonly { minutes: number }[]): string {
  if (steps.length === 0) return 'No steps';
  return `${formatDuration(sumStepMinutes(steps))} · ${formatCount(steps.length, 'step')}`;
}

/** "1 of 3 steps". */
export function formatRunProgress({ completedSteps, totalSteps }: RoutineRun): string {
  return `${completedSteps} of ${formatCount(totalSteps, 'step')}`;
}

export function formatTodayRun(run: RoutineRun): string {
  return isRunComplete(run) ? 'Done today' : `${formatRunProgress(run)} today`;
}

export function formatLastRun(lastRunDate: LocalDate | null | undefined, today: LocalDate): string {
  if (!lastRunDate) return 'Not run yet';
  const dayCount = countDaysBetween(lastRunDate, today);
  if (dayCount <= 0) return 'Last run today';
  if (dayCount === 1) return 'Last run yesterday';
  if (dayCount < 7) return `Last run ${dayCount} days ago`;
  return `Last run ${formatDate(lastRunDate, 'd MMM yyyy')}`;
}
