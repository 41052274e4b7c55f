import type { LocalDate, Task } from '@/contracts/records';
import { countDaysBetween } from '@/domain/dates/calendarDates';
import { formatDate } from '@/domain/dates/formatting';

import { formatLengthProgress, getEstimateMinutes, isLongTask, MAX_SITTING_MINUTES } from './taskLength';
import { formatTaskNames } from './taskMessages';

/** A later deadline is shown as a date. */
const MAX_COUNTDOWN_DAYS = 14;
const NEAR_DEADLINE_DAYS = 3;

/** "Fri 15 Jan", or "15 Jan 2028" in another year. */
export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  const isCurrentYear = dueDate.slice(0, 4) === today.slice(0, 4);
  return formatDate(dueDate, isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Due today", "Due in 6 days", "Due Fri 12 Feb" or "Was due yesterday". */
export function formatDeadline(dueDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < -1) return `Was due ${formatDueDate(dueDate, today)}`;
  if (dayCount === -1) return 'Was due yesterday';
  if (dayCount === 0) return 'Due today';
  if (dayCount === 1) return 'Due tomorrow';
  return dayCount <= MAX_COUNTDOWN_DAYS ? `Due in ${dayCount} days` : `Due ${formatDueDate(dueDate, today)}`;
}

/** "Due in 6 days · 2h of 10h", or the part that is set. Null without either. Only an open task shows its deadline. */
export function formatDeadlineAndLength(task: Task, focusedMinutes: number, today: LocalDate): string | null {
  const deadline = task.status === 'open' && task.dueDate && formatDeadline(task.dueDate, today);
  return [deadline, formatLengthProgress(task, focusedMinutes)].filter(Boolean).join(' · ') || null;
}

/** "“Essay” · Due in 2 days" or "3 deadlines to plan for". */
export function describeDueTasks(tasks: readonly Task[], today: LocalDate): string {
  const dueDate = tasks.length === 1 && tasks[0]?.dueDate;
  return dueDate
    ? `${formatTaskNames(tasks)} · ${formatDeadline(dueDate, today)}`
    : `${tasks.length} deadlines to plan for`;
}

/** The nearest deadline first, and the tasks without one last. */
export function compareByDeadline(first: Pick<Task, 'dueDate'>, second: Pick<Task, 'dueDate'>): number {
  if (!first.dueDate || !second.dueDate) return Number(!first.dueDate) - Number(!second.dueDate);
  return Number(first.dueDate > second.dueDate) - Number(first.dueDate < second.dueDate);
}

/** True from three days before the deadline, and one day earlier for each further sitting that a long task needs. */
export function isDeadlineNear(task: Task, focusedMinutes: number, date: LocalDate): boolean {
  if (!task.dueDate) return false;
  const remainingMinutes = isLongTask(task) ? getEstimateMinutes(task) - focusedMinutes : 0;
  const extraSittingCount = Math.max(0, Math.ceil(remainingMinutes / MAX_SITTING_MINUTES) - 1);
  return countDaysBetween(date, task.dueDate) <= NEAR_DEADLINE_DAYS + extraSittingCount;
}
