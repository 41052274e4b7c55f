import fc from 'fast-check';

import { addDaysToDate, listDates } from '@/domain/dates/calendarDates';
import { countStreak } from '@/domain/habits/streaks';

function createMonthLookup(dates) {
  return jest.fn((month) => dates.filter((date) => date.startsWith(month)).map((date) => ({ date })));
}

const MONDAY_TO_WEDNESDAY = listDates('2027-01-11', 3);

test('a streak survives the morning on which today is still unchecked', () => {
  expect(countStreak(createMonthLookup(MONDAY_TO_WEDNESDAY), '2027-01-14')).toBe(3);
});

test('a streak ends once a whole day is missed', () => {
  expect(countStreak(createMonthLookup(MONDAY_TO_WEDNESDAY), '2027-01-15')).toBe(0);
});

test('a streak includes today once it is checked', () => {
  expect(countStreak(createMonthLookup(MONDAY_TO_WEDNESDAY), '2027-01-13')).toBe(3);
});

test('a streak continues from the previous year on an unchecked 1 January', () => {
  expect(countStreak(createMonthLookup(listDates('2026-12-27', 5)), '2027-01-01')).toBe(5);
});

test('a missed leap day ends a streak', () => {
  const dates = [...listDates('2028-02-01', 28), '2028-03-01'];
  expect(countStreak(createMonthLookup(dates), '2028-03-01')).toBe(1);
});

test('a five-year streak takes one lookup a month', () => {
  const listMonthChecks = createMonthLookup(listDates('2022-01-13', 1826));
  expect(countStreak(listMonthChecks, '2027-01-12')).toBe(1826);
  expect(listMonthChecks).toHaveBeenCalledTimes(61);
});

test('the count equals a day-by-day walk for any missed days', () => {
  const allDates = listDates('2027-11-01', 200);
  const dayIndex = fc.nat({ max: allDates.length - 1 });
  fc.assert(
    fc.property(fc.array(dayIndex, { maxLength: 4 }), dayIndex, (missedIndexes, todayIndex) => {
      const dates = allDates.filter((_, index) => !missedIndexes.includes(index));
      const today = allDates[todayIndex];
      const lastDate = dates.includes(today) ? today : addDaysToDate(today, -1);
      let expectedStreak = 0;
      while (dates.includes(addDaysToDate(lastDate, -expectedStreak))) expectedStreak += 1;
      expect(countStreak(createMonthLookup(dates), today)).toBe(expectedStreak);
    }),
  );
});
