import { getWeekStart } from '@/domain/dates/calendarDates';
import { formatDuration, formatLocalTime, formatRelativeDate } from '@/domain/dates/formatting';
import { getDurationMin } from '@/domain/dates/intervals';
import { getDayInterval, getInstant, getLocalDate, getMinuteOfDay } from '@/domain/dates/wallClock';

it('takes the date from the time zone, not from UTC', () => {
  expect(getLocalDate(Date.parse('2027-02-04T04:30:00Z'), 'America/Los_Angeles')).toBe('2027-02-03');
});

it('accepts a UTC offset as the time zone', () => {
  expect(getMinuteOfDay(Date.parse('2027-01-12T09:00:00Z'), '+05:30')).toBe(14 * 60 + 30);
});

it.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('gives %s in New York %d hours', (date, hourCount) => {
  expect(getDurationMin(getDayInterval(date, 'America/New_York'))).toBe(hourCount * 60);
});

it.each([
  ['America/Santiago', '2027-09-05'],
  ['America/Havana', '2027-03-14'],
  ['Asia/Beirut', '2027-03-28'],
])('starts the day in %s on %s, although the clocks skip midnight', (timeZone, date) => {
  expect(getLocalDate(getDayInterval(date, timeZone).start, timeZone)).toBe(date);
});

it('puts a minute past 1440 on the next day', () => {
  expect(getInstant('2027-01-12', 25 * 60, 'UTC')).toBe(Date.parse('2027-01-13T01:00:00Z'));
});

it('puts Sunday at the end of its week', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['15:30', '3:30 PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  expect(formatLocalTime(time, false)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [120, '2h'],
  [75, '1h 15m'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-15', 'Fri 15 Jan'],
])('names %s as %s on 12 January', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});
