import { listRecapFigures } from '@/domain/habits/recapFigures';

/** Each row has one character a day from Friday 1 January, where "x" is a check. */
function listFigures(...rows) {
  const habits = rows.map((row) => ({
    dayStates: [...row].map((day) => (day === 'x' ? 'checked' : 'unchecked')),
  }));
  const elapsedDayCount = rows[0].length;
  const figures = listRecapFigures({ monthStart: '2027-01-01', habits, elapsedDayCount }, elapsedDayCount);
  return figures.map(({ value, label }) => `${value} ${label}`);
}

test('several habits show their ticks, longest streak and perfect days', () => {
  expect(listFigures('xxx-', '-x-x')).toEqual(['5 ticks', '3 days in a row', '1 perfect day']);
});

test('a single habit shows its best weekday instead of perfect days', () => {
  expect(listFigures('-xx------x')[2]).toBe('Sun best day');
});

test('a month without a perfect day shows its best weekday instead of a zero', () => {
  expect(listFigures('x--', '-x-', '-x-')[2]).toBe('Sat best day');
});

test('equal weekdays have no best day', () => {
  expect(listFigures('xxx-')[2]).toBe('4 days in all');
});
