import { describeEstimateError, formatAxisHour, formatChange } from '@/domain/statistics/formatting';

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

test.each([
  [3, '+3'],
  [-3, '−3'],
  [0, 'No change'],
])('a change of %i reads "%s"', (change, expectedText) => {
  expect(formatChange(change)).toBe(expectedText);
});
