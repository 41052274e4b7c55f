import type { TaskStep } from '@/contracts/records/task';
import type { LaunchReader, RecordChange, Undo } from '@/storage/records/RecordStore';
import { moveItem } from '@/utils/moveItem';

import { getTaskChange } from './tasks';
import type { WriteContext } from './WriteContext';

export function listTaskSteps(records: LaunchReader, taskId: string): TaskStep[] {
  return records.getRecord('task', taskId)?.steps ?? [];
}

/** A write of `steps` removes the ones that it lacks, so `update` gets the stored list and not a rendered one. */
function updateSteps(
  { records }: WriteContext,
  taskId: string,
  update: (steps: TaskStep[]) => TaskStep[],
): Undo {
  return records.write([getTaskChange(taskId, { steps: update(listTaskSteps(records, taskId)) })]);
}

export function addSteps(context: WriteContext, taskId: string, titles: readonly string[]): Undo {
  const addedSteps = titles.map((title) => ({ id: context.createId(), title }));
  return updateSteps(context, taskId, (steps) => [...steps, ...addedSteps]);
}

export function setStepDone(context: WriteContext, taskId: string, stepId: string, isDone: boolean): Undo {
  return updateSteps(context, taskId, (steps) =>
    steps.map((step) => (step.id === stepId ? { ...step, isDone } : step)),
  );
}

export function moveStep(context: WriteContext, taskId: string, stepId: string, toIndex: number): Undo {
  return updateSteps(context, taskId, (steps) => {
    const fromIndex = steps.findIndex(({ id }) => id === stepId);
    return fromIndex === -1 ? steps : moveItem(steps, fromIndex, toIndex);
  });
}

export function removeStep(context: WriteContext, taskId: string, stepId: string): Undo {
  return updateSteps(context, taskId, (steps) => steps.filter(({ id }) => id !== stepId));
}

/** The name of the stored field that holds a step's title. */
export function getStepTitleField(stepId: string): string {
  return `steps.${stepId}.title`;
}

/** A stored title other than `seenTitle` that another device wrote is kept as an other version. */
export function renameStep(
  { records }: WriteContext,
  taskId: string,
  stepId: string,
  { title, seenTitle }: { title: string; seenTitle: string },
): void {
  const field = getStepTitleField(stepId);
  records.write([
    {
      operation: 'update',
      type: 'task',
      id: taskId,
      fields: { [field]: title },
      seenFields: { [field]: seenTitle },
    } as RecordChange,
  ]);
}
