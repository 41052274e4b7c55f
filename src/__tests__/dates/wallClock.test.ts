import { getDurationMinutes } from '@/domain/dates/intervals';
import {
  getDayInterval,
  getInstant,
  getLocalDate,
  getLocalTime,
  getMinuteOfDay,
} from '@/domain/dates/wallClock';

test('takes the date from the time zone, not from UTC', () => {
  expect(getLocalDate(Date.parse('2027-02-04T04:30:00Z'), 'America/Los_Angeles')).toBe('2027-02-03');
});

test('accepts a UTC offset as the time zone', () => {
  expect(getMinuteOfDay(Date.parse('2027-01-12T09:00:00Z'), '+05:30')).toBe(14 * 60 + 30);
});

test.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('gives %s in New York %d hours', (date, hourCount) => {
  expect(getDurationMinutes(getDayInterval(date, 'America/New_York'))).toBe(hourCount * 60);
});

test.each([
  ['America/Santiago', '2027-09-05'],
  ['America/Havana', '2027-03-14'],
  ['Asia/Beirut', '2027-03-28'],
])('starts the day in %s on %s, although the clocks skip midnight', (timeZone, date) => {
  expect(getLocalDate(getDayInterval(date, timeZone).start, timeZone)).toBe(date);
});

test('puts a minute past 1440 on the next day', () => {
  expect(getInstant('2027-01-12', 25 * 60, 'UTC')).toBe(Date.parse('2027-01-13T01:00:00Z'));
});

test.each([
  ['Europe/London', '2027-10-31', '2027-10-31T00:30:00Z'],
  ['America/New_York', '2027-11-07', '2027-11-07T05:30:00Z'],
])('takes the first 01:30 in %s on %s, when the clocks go back', (timeZone, date, expected) => {
  expect(getInstant(date, 90, timeZone)).toBe(Date.parse(expected));
});

test.each([
  'Europe/London',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Africa/Casablanca',
])('agrees with Intl on the wall clock in %s throughout a year', (timeZone) => {
  const formatter = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const instants = Array.from({ length: 14_300 }, (_, index) => Date.UTC(2027, 0) + index * 37 * 60_000);
  const formatWallClock = (instant) =>
    `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`;
  expect(instants.filter((instant) => formatWallClock(instant) !== formatter.format(instant))).toEqual([]);
});
