import type { ScheduleTask } from '@/contracts/aiSchedule';
import type { Instant, LocalDate } from '@/contracts/records';
import type { Placement } from '@/domain/arrange/placements';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import type { RecordReader, Undo } from '@/storage/records/RecordStore';

import { getCreateTimeboxChange, listUnplacedTasks } from './timeboxes';
import { addUsualDurations } from './usualDurations';
import type { WriteContext } from './WriteContext';

/** The unplaced tasks of `date`, with only the fields that may leave the device for the model. */
export function listScheduleTasks(records: RecordReader, date: LocalDate, now: Instant): ScheduleTask[] {
  const tasks = listUnplacedTasks(records, date, now);
  const priorityTaskIds = getPriorityTaskIds(records.listByDate('task', date));
  return addUsualDurations(records, tasks).map(({ id, title, durationMinutes }) => ({
    id,
    title,
    priority: priorityTaskIds.includes(id) ? priorityTaskIds.indexOf(id) + 1 : null,
    durationMinutes: roundUpDuration(durationMinutes),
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
