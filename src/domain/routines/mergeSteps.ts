import type { RoutineStep } from './routineForm';

function listIds(steps: readonly RoutineStep[]): string[] {
  return steps.map(({ id }) => id);
}

/** Adds each id that only `otherIds` has after the id that precedes it there. */
function mergeOrders(ids: readonly string[], otherIds: readonly string[]): string[] {
  const mergedIds = [...ids];
  otherIds.forEach((id, index) => {
    if (!mergedIds.includes(id)) mergedIds.splice(mergedIds.indexOf(otherIds[index - 1] ?? '') + 1, 0, id);
  });
  return mergedIds;
}

function mergeStep(base?: RoutineStep, edited?: RoutineStep, stored?: RoutineStep): RoutineStep | undefined {
  if (!base) return edited ?? stored;
  if (!edited) return undefined;
  const isRenamed = edited.title !== base.title;
  const isResized = edited.minutes !== base.minutes;
  // A step that another device removed returns only if it was edited here.
  if (!stored) return isRenamed || isResized ? edited : undefined;
  return {
    ...stored,
    title: isRenamed ? edited.title : stored.title,
    minutes: isResized ? edited.minutes : stored.minutes,
  };
}

/** Applies the changes from `baseSteps` to `editedSteps` to `storedSteps`, which another device can have changed. */
export function mergeSteps(
  baseSteps: readonly RoutineStep[],
  editedSteps: readonly RoutineStep[],
  storedSteps: readonly RoutineStep[],
): RoutineStep[] {
  const baseIds = listIds(baseSteps);
  const editedIds = listIds(editedSteps);
  const storedIds = listIds(storedSteps);
  const isReordered =
    baseIds.filter((id) => editedIds.includes(id)).join() !==
    editedIds.filter((id) => baseIds.includes(id)).join();
  const ids = isReordered ? mergeOrders(editedIds, storedIds) : mergeOrders(storedIds, editedIds);
  return ids.flatMap((id) => {
    const versions = [baseSteps, editedSteps, storedSteps].map((steps) =>
      steps.find((step) => step.id === id),
    );
    return mergeStep(...versions) ?? [];
  });
}
