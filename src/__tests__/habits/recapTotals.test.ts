import { sumRecapTotals } from '@/domain/habits/recapTotals';

const habits = [
  { dayStates: ['untracked', 'checked', 'checked', 'checked'] },
  { dayStates: ['untracked', 'untracked', 'unchecked', 'checked'] },
];

test('a perfect day has a check for every habit that was tracked on it', () => {
  expect(sumRecapTotals(habits, 4).perfectDayCount).toBe(2);
});

test('sums only the days that the replay has reached', () => {
  expect(sumRecapTotals(habits, 3)).toMatchObject({ checkedCount: 2, trackedCount: 3, longestStreak: 2 });
});
