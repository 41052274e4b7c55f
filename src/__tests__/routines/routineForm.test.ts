import { routineFormSchema } from '@/domain/routines/routineForm';
import { STARTER_ROUTINES } from '@/domain/routines/starterRoutines';

import { createRoutineFields } from './createRoutineFields';

test.each([
  [{ name: '   ' }, 'Give the routine a name.'],
  [{ name: 'x'.repeat(81) }, 'Keep it to 80 characters.'],
  [{ steps: [{ id: 'a', title: '', minutes: 5 }] }, 'Name this step.'],
  [{ steps: [{ id: 'a', title: 'Read', minutes: 0 }] }, 'A step takes 1 to 120 minutes.'],
  [{ steps: [{ id: 'a', title: 'Read', minutes: 121 }] }, 'A step takes 1 to 120 minutes.'],
  [{ startTime: '08:00', days: [] }, 'Pick at least one day for the start time.'],
])('rejects %j', (fields, expected) => {
  const { error } = routineFormSchema.safeParse(createRoutineFields(fields));
  expect(error.issues.map(({ message }) => message)).toEqual([expected]);
});

test.each(STARTER_ROUTINES)('accepts the starter $name', (starter) => {
  const steps = starter.steps.map((step, index) => ({ ...step, id: `step-${index}` }));
  expect(routineFormSchema.safeParse(createRoutineFields({ ...starter, steps })).success).toBe(true);
});

test.each([0, 40])('a routine that a merge left with %i steps can be saved', (stepCount) => {
  const steps = Array.from({ length: stepCount }, (_, index) => ({
    id: `step-${index}`,
    title: 'Read',
    minutes: 5,
  }));
  expect(routineFormSchema.safeParse(createRoutineFields({ steps })).success).toBe(true);
});
