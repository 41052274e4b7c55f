import type { Instant, LocalDate, Task } from '@/contracts/records';
import type { ArrangeTask } from '@/domain/arrange/arrangeTasks';
import type { Placement } from '@/domain/arrange/placements';
import { countDaysBetween } from '@/domain/dates/calendarDates';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { getTypedEstimateMinutes, isLongTask } from '@/domain/tasks/taskLength';
import type { Undo } from '@/storage/records/RecordStore';

import { isPassedAppointment } from './passedAppointments';
import { getCreateTimeboxChange, listUnplacedTasks } from './timeboxes';
import { addUsualDurations } from './usualDurations';
import type { WriteContext } from './WriteContext';

function getDifferingEstimate(task: Task & { durationMinutes: number }): number | undefined {
  const typedMinutes = getTypedEstimateMinutes(task);
  if (!typedMinutes || isLongTask(task)) return undefined;
  return roundUpDuration(typedMinutes) === roundUpDuration(task.durationMinutes) ? undefined : typedMinutes;
}

/** The unplaced tasks of `date` except passed appointments, in the same order and without their notes. */
export function listScheduleTasks(context: WriteContext, date: LocalDate, now: Instant): ArrangeTask[] {
  const { records } = context;
  const priorityTaskIds = getPriorityTaskIds(records.listByDate('task', date));
  const tasks = listUnplacedTasks(records, date, now).filter(
    (task) => !isPassedAppointment(context, task, now),
  );
  return addUsualDurations(records, tasks).map((task) => ({
    id: task.id,
    title: task.title,
    priority: priorityTaskIds.includes(task.id) ? priorityTaskIds.indexOf(task.id) + 1 : null,
    durationMinutes: roundUpDuration(task.durationMinutes),
    dueInDays: task.dueDate ? countDaysBetween(date, task.dueDate) : null,
    typedMinutes: getDifferingEstimate(task),
  }));
}

export function acceptPlacements(context: WriteContext, placements: readonly Placement[]): Undo {
  return context.records.write(
    placements.map((placement) =>
      getCreateTimeboxChange(context, {
        taskId: placement.taskId,
        start: placement.start,
        durationMinutes: getDurationMinutes(placement),
        isFixed: false,
        source: 'ai',
      }),
    ),
  );
}
