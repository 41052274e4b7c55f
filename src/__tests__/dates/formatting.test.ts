import { formatDuration, formatLocalTime, formatRelativeDate } from '@/domain/dates/formatting';

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['15:30', '3:30 PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  expect(formatLocalTime(time, false)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2h'],
  [75, '1h 15m'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-15', 'Fri 15 Jan'],
])('formats %s as %s on 12 January', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});
