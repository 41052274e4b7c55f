import { useNow, useToday } from '@/context/TimeContext';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { isInSessionWindow } from '@/domain/timeboxes/timeboxSessions';
import type { FocusTimer } from '@/domain/timers/timer';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import type { FocusTargetIds } from '@/repositories/focusTarget';
import { isPassedAppointment } from '@/repositories/passedAppointments';
import { listUnplacedTasks } from '@/repositories/timeboxes';

/**
 * Today's work after that of `timer`: the next timebox, else the first unplaced task. A fixed timebox counts only
 * when it is about to start.
 */
export function useNextTarget(timer: FocusTimer): (FocusTargetIds & { title: string }) | undefined {
  const context = useWriteContext();
  const today = useToday();
  const now = useNow();
  const entry = listTimeboxEntries(useDaySchedule(today).entries).find(
    ({ id, status, end, task, timebox }) =>
      status === 'planned' &&
      end > now &&
      id !== timer.timeboxId &&
      (!task || (task.status === 'open' && task.id !== timer.taskId)) &&
      (!timebox.isFixed || isInSessionWindow(now, timebox)),
  );
  const unplacedTask = useDayRecords([today], (records) =>
    listUnplacedTasks(records, today, now).find(
      (task) => task.id !== timer.taskId && !isPassedAppointment(context, task, now),
    ),
  );
  if (entry) return { timeboxId: entry.id, title: entry.title };
  return unplacedTask ? { taskId: unplacedTask.id, title: unplacedTask.title } : undefined;
}
