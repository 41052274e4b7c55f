import { getCheckedFraction, getDayState, summarizeMonth } from '@/domain/habits/monthBoard';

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
    ['that is today', TODAY, 'pending'],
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

  test('a perfect record is fully kept before today’s check', () => {
    expect(getCheckedFraction(summarizeMonth(['checked', 'checked', 'pending']))).toBe(1);
  });

  test('a month without tracked days has a fraction of 0', () => {
    expect(getCheckedFraction(summarizeMonth(['untracked']))).toBe(0);
  });
});
