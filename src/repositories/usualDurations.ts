import type { Task } from '@/contracts/records';
import { getSimilarityKey, getUsualDurationMinutes } from '@/domain/arrange/usualDuration';
import { getEstimateMinutes, isLongTask } from '@/domain/tasks/taskLength';
import type { RecordIndex, RecordReader } from '@/storage/records/RecordStore';

import { getNextSittingMinutes } from './taskProgress';

export const completedSessionsByTitle: RecordIndex<'focusSession'> = {
  type: 'focusSession',
  getKey: ({ state, mode, taskId, title }) =>
    state === 'completed' && mode !== 'sleep' && taskId && title ? getSimilarityKey(title) : null,
};

/** Sets `durationMinutes` to each task's usual duration, or to its estimate if it has no similar sessions. A long task gets one sitting. */
export function addUsualDurations(
  records: RecordReader,
  tasks: readonly Task[],
): (Task & { durationMinutes: number })[] {
  const keys = new Set(tasks.map(({ title }) => getSimilarityKey(title)));
  const durationByKey = new Map(
    [...keys].map((key) => [
      key,
      getUsualDurationMinutes(records.listByIndex(completedSessionsByTitle, key)),
    ]),
  );
  return tasks.map((task) => ({
    ...task,
    durationMinutes: isLongTask(task)
      ? getNextSittingMinutes(records, task)
      : (durationByKey.get(getSimilarityKey(task.title)) ?? getEstimateMinutes(task)),
  }));
}
