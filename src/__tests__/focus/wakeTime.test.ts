import { getWakeAt, suggestWakeTime } from '@/domain/focus/wakeTime';
import { TEST_NOW } from '@test/fakes/createFakeClock';

import { toInstant } from '../timers/timerFixtures';

test.each([
  ['21:00', toInstant(720)],
  ['21:01', null],
  ['09:00', null],
])('%s seen from 09:00 is %s', (wakeTime, expected) => {
  expect(getWakeAt(wakeTime, TEST_NOW, 'Europe/London')).toBe(expected);
});

test('the wake time follows the wall clock over a daylight saving change', () => {
  const evening = Date.parse('2027-03-13T23:00:00-05:00');
  expect(getWakeAt('07:00', evening, 'America/New_York')).toBe(Date.parse('2027-03-14T07:00:00-04:00'));
});

test('the last wake time is suggested while it is within 12 hours', () => {
  expect(suggestWakeTime('06:45', Date.parse('2027-01-12T22:00:00Z'), 'Europe/London')).toBe('06:45');
});

test('8 hours from now is suggested when the last wake time is more than 12 hours away', () => {
  expect(suggestWakeTime('06:45', toInstant(7), 'Europe/London')).toBe('17:15');
});
