import { isDateEditable } from '@/domain/habits/editableDays';
import { getCheckedFraction, getDayState, summarizeMonth } from '@/domain/habits/monthBoard';
import { sumRecapTotals } from '@/domain/habits/recapTotals';

const TODAY = '2027-01-20';

describe('getDayState', () => {
  const habit = {
    createdDate: '2027-01-05',
    archivedPeriods: [{ startDate: '2027-01-10', endDate: '2027-01-15' }],
  };

  test.each([
    ['before the habit existed', '2027-01-04', 'untracked'],
    ['on which it was created', '2027-01-05', 'unchecked'],
    ['on which it was archived', '2027-01-10', 'untracked'],
    ['on which it was restored', '2027-01-15', 'unchecked'],
    ['after today', '2027-01-21', 'future'],
  ])('a day without a check %s (%s) is %s', (_, date, expectedState) => {
    expect(getDayState(habit, date, false, TODAY)).toBe(expectedState);
  });

  test('a check from before the habit was created is drawn', () => {
    expect(getDayState(habit, '2027-01-04', true, TODAY)).toBe('checked');
  });
});

describe('summarizeMonth', () => {
  test('counts neither untracked nor future days as misses', () => {
    const summary = summarizeMonth(['untracked', 'checked', 'checked', 'unchecked', 'checked', 'future']);
    expect(summary).toEqual({ checkedCount: 3, trackedCount: 4, longestStreak: 2 });
  });

  test('a month without tracked days has a fraction of 0', () => {
    expect(getCheckedFraction(summarizeMonth(['untracked']))).toBe(0);
  });
});

describe('sumRecapTotals', () => {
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
});

test.each([
  ['2027-01-12', false],
  ['2027-01-13', true],
  [TODAY, true],
  ['2027-01-21', false],
])('isDateEditable(%s) is %s on 20 January', (date, expected) => {
  expect(isDateEditable(date, TODAY)).toBe(expected);
});
