import { formatDays } from '@/domain/routines/routineDays';
import { routineFormSchema } from '@/domain/routines/routineForm';
import { formatLastRun } from '@/domain/routines/routineLabels';
import { listRoutineOccurrences } from '@/domain/routines/routineOccurrences';
import { STARTER_ROUTINES } from '@/domain/routines/starterRoutines';

import { TEST_TODAY } from '../../../test/fakes/createFakeClock';
import { createRoutineFields } from './createRoutineFields';

describe('occurrences', () => {
  test('span the steps from the start time', () => {
    const routine = createRoutineFields({ startTime: '07:30' });
    expect(listRoutineOccurrences([routine], TEST_TODAY, 'Europe/London')).toMatchObject([
      { start: Date.parse('2027-01-12T07:30:00Z'), end: Date.parse('2027-01-12T07:43:00Z') },
    ]);
  });

  test.each([
    ['without a start time', { startTime: null }, TEST_TODAY],
    ['on another weekday', { startTime: '07:30', days: [0, 1] }, TEST_TODAY],
    ['before the routine existed', { startTime: '07:30' }, '2027-01-11'],
  ])('there are none %s', (_name, fields, date) => {
    expect(listRoutineOccurrences([createRoutineFields(fields)], date, 'Europe/London')).toEqual([]);
  });

  test('keep their wall-clock time on a 23-hour day', () => {
    const routine = createRoutineFields({ startTime: '15:00' });
    const [{ start }] = listRoutineOccurrences([routine], '2027-03-14', 'America/New_York');
    expect(start).toBe(Date.parse('2027-03-14T15:00:00-04:00'));
  });
});

describe('form', () => {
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
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0, 1, 3], 'Mon, Wed, Sun'],
  [[], 'Whenever you like'],
])('the days %j read "%s"', (days, expected) => {
  expect(formatDays(days)).toBe(expected);
});

test.each([
  [null, 'Not run yet'],
  ['2027-01-11', 'Last run yesterday'],
  ['2027-01-08', 'Last run 4 days ago'],
  ['2026-12-01', 'Last run 1 Dec 2026'],
])('a last run on %s reads "%s"', (lastRunDate, expected) => {
  expect(formatLastRun(lastRunDate, TEST_TODAY)).toBe(expected);
});
