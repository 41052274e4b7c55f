import { addMonthsToDate, countDaysBetween, getWeekStart } from '@/domain/dates/calendarDates';

test('puts Sunday at the end of its week', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('counts calendar days across a clock change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test('clamps the day to the length of the target month', () => {
  expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
});
