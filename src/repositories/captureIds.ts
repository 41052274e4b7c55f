import { z } from 'zod';

import { MAX_CAPTURE_LINE_COUNT } from '@/domain/capture/captureLimits';
import type { LocalValue } from '@/storage/values/LocalValueStore';

import type { WriteContext } from './WriteContext';

/**
 * The prefix of the ids of the tasks that the unsent text becomes, stored with that text. Process death during
 * a submit can leave the text and some of its tasks, and the next submit then finds those tasks by id.
 */
export const captureIdValue: LocalValue<string | null> = {
  key: 'captureId',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** The task id for each of `drafts`. It is that of a stored task if an interrupted submit added the same title. */
export function listCaptureTaskIds(
  { records, localValues, createId }: WriteContext,
  drafts: readonly { title: string }[],
): string[] {
  const captureId = localValues.getValue(captureIdValue) ?? createId();
  const ids = Array.from({ length: MAX_CAPTURE_LINE_COUNT }, (_, index) => `${captureId}-${index}`);
  const unmatchedTasks = ids.flatMap((id) => records.getRecord('task', id) ?? []);
  return drafts.map(({ title }, draftIndex) => {
    // By title, because the user can have edited the text since.
    const taskIndex = unmatchedTasks.findIndex((task) => task.title === title);
    const [storedTask] = taskIndex === -1 ? [] : unmatchedTasks.splice(taskIndex, 1);
    if (storedTask) return storedTask.id;
    const id = ids[draftIndex];
    // The id of an undone task is not reused, because its record keeps its old fields.
    return id !== undefined && !records.isStored('task', id) ? id : createId();
  });
}

/** True for a timebox that an interrupted submit of the unsent text added. */
export function isCapturedTimebox({ records, localValues }: WriteContext, timeboxId: string): boolean {
  const captureId = localValues.getValue(captureIdValue);
  return (
    captureId !== null && Boolean(records.getRecord('timebox', timeboxId)?.taskId?.startsWith(captureId))
  );
}
