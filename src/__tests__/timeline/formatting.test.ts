import { formatHour, formatMinuteRange } from '@/domain/timeline/formatting';

test.each([
  [570, 645, true, '09:30 – 10:45'],
  [570, 645, false, '9:30 – 10:45 AM'],
  [690, 735, false, '11:30 AM – 12:15 PM'],
  [1410, 1470, true, '23:30 – 00:30'],
])(
  'formats minutes %i to %i (24-hour clock: %s) as %s',
  (startMinute, endMinute, is24HourClock, expected) => {
    expect(formatMinuteRange({ startMinute, endMinute }, is24HourClock)).toBe(expected);
  },
);

test.each([
  [1440, true, '00:00'],
  [900, false, '3 PM'],
])('labels minute %i (24-hour clock: %s) as %s', (minute, is24HourClock, expected) => {
  expect(formatHour(minute, is24HourClock)).toBe(expected);
});
