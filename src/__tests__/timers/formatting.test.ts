import { formatCountdown, formatSpokenCountdown } from '@/domain/timers/formatting';

test.each([
  [9, '00:09'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [43_200, '12:00:00'],
])('%i seconds are shown as %s', (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});

test('a screen reader gets the time left in words', () => {
  expect(formatSpokenCountdown(61)).toBe('1 minute 1 second left');
});
