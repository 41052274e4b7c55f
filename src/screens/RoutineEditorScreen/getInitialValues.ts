import type { Routine } from '@/contracts/records';
import { EVERY_DAY } from '@/domain/routines/routineDays';
import { DEFAULT_STEP_MINUTES, type RoutineForm } from '@/domain/routines/routineForm';
import { STARTER_ROUTINES } from '@/domain/routines/starterRoutines';

const BLANK_ROUTINE = {
  name: '',
  startTime: null,
  days: EVERY_DAY,
  steps: [{ title: '', minutes: DEFAULT_STEP_MINUTES }],
};

export function getInitialValues(
  routine: Routine | undefined,
  starterId: string | undefined,
  createId: () => string,
): RoutineForm {
  if (routine) {
    const { name, startTime = null, isReminderOn, days, steps } = routine;
    return { name, startTime, isReminderOn, days, steps };
  }
  const { name, startTime, days, steps } =
    STARTER_ROUTINES.find(({ id }) => id === starterId) ?? BLANK_ROUTINE;
  return {
    name,
    startTime,
    days,
    isReminderOn: false,
    steps: steps.map((step) => ({ ...step, id: createId() })),
  };
}
