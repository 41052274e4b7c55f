import { getAxisMaximumMin, listChartHours } from '@/domain/statistics/chartValues';
import { describeEstimateError, formatAxisHour } from '@/domain/statistics/formatting';

test.each([
  [10, 6, 21],
  [2, 2, 21],
  [23, 6, 23],
])('focus in hour %i shows hours %i to %i', (focusedHour, expectedFirst, expectedLast) => {
  const hours = listChartHours(Array.from({ length: 24 }, (_, hour) => (hour === focusedHour ? 25 : 0)));
  expect([hours[0], hours.at(-1)]).toEqual([expectedFirst, expectedLast]);
});

test.each([
  [0, 30],
  [45, 60],
  [60, 60],
  [61, 120],
])('a tallest bar of %i minutes has an axis up to %i', (minutes, expectedMaximum) => {
  expect(getAxisMaximumMin([0, minutes])).toBe(expectedMaximum);
});

test('axis hours follow the 12-hour setting', () => {
  expect([0, 9, 12, 15].map((hour) => formatAxisHour(hour, false))).toEqual(['12am', '9am', '12pm', '3pm']);
});

test.each([
  [104, 'Your estimates were spot on'],
  [175, 'Tasks took 1h 15m longer than you estimated'],
  [80, 'Tasks took 20 min less than you estimated'],
])('%i minutes against an estimate of 100 read "%s"', (actualMin, expectedText) => {
  expect(describeEstimateError(100, actualMin)).toBe(expectedText);
});
