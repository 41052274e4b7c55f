import { listRoutineOccurrences } from '@/domain/routines/routineOccurrences';
import { TEST_TODAY } from '@test/fakes/createFakeClock';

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
