import { formatDays } from '@/domain/routines/routineDays';
import { formatLastRun } from '@/domain/routines/routineLabels';
import { TEST_TODAY } from '@test/fakes/createFakeClock';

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
