import { getAxisMaximumMinutes, listChartHours } from '@/domain/statistics/chartValues';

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
  expect(getAxisMaximumMinutes([0, minutes])).toBe(expectedMaximum);
});
