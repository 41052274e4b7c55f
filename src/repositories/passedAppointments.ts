import type { Instant, Task } from '@/contracts/records';

import { listTaskTimeboxDetails } from './timeboxDetails';
import { getToday } from './today';
import type { WriteContext } from './WriteContext';

/** True for an open task whose fixed time on its day is over. A bulk move would book that time again. */
export function isPassedAppointment(context: WriteContext, task: Task, now: Instant): boolean {
  if (task.status !== 'open' || task.date === null) return false;
  const fixedTimeboxes = listTaskTimeboxDetails(context, task.id).filter(
    ({ isOnTaskDay, timebox }) => isOnTaskDay && timebox.isFixed,
  );
  // A dated task keeps `fixedTime` only if that time was over when the task arrived on its day.
  if (fixedTimeboxes.length === 0) return Boolean(task.fixedTime) && task.date <= getToday(context);
  return fixedTimeboxes.every(({ timebox }) => timebox.end <= now);
}
