import type { Task } from '@/contracts/records';
import { getSimilarityKey, getUsualDurationMin } from '@/domain/arrange/usualDuration';
import type { RecordIndex, RecordReader } from '@/storage/RecordStore';

export const completedSessionsByTitle: RecordIndex<'focusSession'> = {
  type: 'focusSession',
  getKey: ({ state, mode, taskId, title }) =>
    state === 'completed' && mode !== 'sleep' && taskId && title ? getSimilarityKey(title) : null,
};

/** Sets `durationMin` to each task's usual duration, or to its estimate if it has no similar sessions. */
export function addUsualDurations(
  records: RecordReader,
  tasks: readonly Task[],
): (Task & { durationMin: number })[] {
  const keys = new Set(tasks.map(({ title }) => getSimilarityKey(title)));
  const durationByKey = new Map(
    [...keys].map((key) => [key, getUsualDurationMin(records.listByIndex(completedSessionsByTitle, key))]),
  );
  return tasks.map((task) => ({
    ...task,
    durationMin: durationByKey.get(getSimilarityKey(task.title)) ?? task.estimateMin,
  }));
}
