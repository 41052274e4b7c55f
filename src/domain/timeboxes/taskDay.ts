import type { Task } from '@/contracts/records';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { getPlanningInterval, type WorkingHours } from '@/domain/dates/workingHours';

/** A task's day includes a timebox that crosses midnight, and working hours that end after midnight. */
export function isOnTaskDay(
  timebox: Interval,
  task: Task | undefined,
  workingHours: WorkingHours,
  timeZone: string,
): boolean {
  if (!task || task.date === null) return false;
  return isOverlapping(timebox, getPlanningInterval(task.date, workingHours, timeZone));
}
