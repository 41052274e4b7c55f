import { TEST_NOW } from '@test/fakes/createFakeClock';

/** A removed step is stored with an empty title, so this is a routine whose last step a merge removed. */
export const REMOVED_STEPS = [{ id: 'water', title: '', minutes: 1 }];

export function createRoutineFields(fields) {
  return {
    id: 'morning',
    name: 'Morning',
    startTime: null,
    isReminderOn: false,
    days: [0, 1, 2, 3, 4, 5, 6],
    steps: [
      { id: 'water', title: 'Water', minutes: 1 },
      { id: 'stretch', title: 'Stretch', minutes: 2 },
      { id: 'dress', title: 'Dress', minutes: 10 },
    ],
    createdAt: TEST_NOW,
    ...fields,
  };
}
