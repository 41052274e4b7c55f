import { MAX_NAME_LENGTH } from '@/contracts/limits';
import { mergeSteps } from '@/domain/routines/mergeSteps';
import type { RoutineForm, RoutineStep } from '@/domain/routines/routineForm';
import { truncateText } from '@/domain/text/truncateText';
import { moveItem } from '@/utils/moveItem';
import { pickEditedValues } from '@/utils/pickEditedValues';

import { updateRoutine } from './routines';
import type { WriteContext } from './WriteContext';

/**
 * Writes only what differs between `baseValues` and `values`, so another device's edits survive. Without a
 * stored routine `id`, such as after another device's delete, it creates one. Returns the saved routine's id.
 */
export function saveRoutine(
  { records, clock, createId }: WriteContext,
  id: string | undefined,
  baseValues: RoutineForm,
  values: RoutineForm,
): string {
  const routine = id === undefined ? undefined : records.getRecord('routine', id);
  if (!routine) {
    const newId = createId();
    const fields = { ...values, createdAt: clock.getNow() };
    records.write([{ operation: 'upsert', type: 'routine', id: newId, fields }]);
    return newId;
  }
  const steps = mergeSteps(baseValues.steps, values.steps, routine.steps);
  const fields = { ...pickEditedValues(baseValues, values), steps };
  records.write([{ operation: 'update', type: 'routine', id: routine.id, fields, seenFields: baseValues }]);
  return routine.id;
}

/** Inserts a removed `step` at `index`, unless the routine has it. `step.title` can be unvalidated input. */
export function restoreRoutineStep(
  context: WriteContext,
  routineId: string,
  step: RoutineStep,
  index: number,
): void {
  const steps = context.records.getRecord('routine', routineId)?.steps;
  if (!steps || steps.some(({ id }) => id === step.id)) return;
  const title = truncateText(step.title.trim(), MAX_NAME_LENGTH);
  updateRoutine(context, routineId, { steps: moveItem([{ ...step, title }, ...steps], 0, index) });
}
