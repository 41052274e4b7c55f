import {
  formatPeriodDates,
  formatRelativePeriod,
  getComparedRanges,
  getPeriod,
} from '@/domain/insights/periods';

const TODAY = '2027-01-12';

function listRangeDates({ days }) {
  return days.map(({ date }) => date);
}

test('a Sunday belongs to the week that began on Monday', () => {
  expect(getPeriod('week', '2027-01-10')).toEqual({ unit: 'week', start: '2027-01-04' });
});

test('the week in progress is compared with the same days of the week before', () => {
  const { range, previousRange } = getComparedRanges(getPeriod('week', TODAY), TODAY, 'UTC');
  expect(listRangeDates(range)).toEqual(['2027-01-11', '2027-01-12']);
  expect(listRangeDates(previousRange)).toEqual(['2027-01-04', '2027-01-05']);
});

test('a finished week is compared with a whole week', () => {
  const { range, previousRange } = getComparedRanges(getPeriod('week', '2027-01-04'), TODAY, 'UTC');
  expect([range.days.length, previousRange.days.length]).toEqual([7, 7]);
});

test.each([
  ['2027-01-11', '11 – 17 January'],
  ['2027-01-04', '4 – 10 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('the week of %s has the dates "%s"', (start, expectedDates) => {
  expect(formatPeriodDates({ unit: 'week', start })).toBe(expectedDates);
});

test.each([
  ['2027-01-11', 'This week'],
  ['2027-01-04', 'Last week'],
  ['2026-12-28', '2 weeks ago'],
])('the week of %s has the relative name "%s"', (start, expectedName) => {
  expect(formatRelativePeriod({ unit: 'week', start }, TODAY)).toBe(expectedName);
});
