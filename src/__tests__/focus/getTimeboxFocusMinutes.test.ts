import { getTimeboxFocusMinutes } from '@/domain/focus/focusSessions';
import { TEST_NOW } from '@test/fakes/createFakeClock';

import { toInstant } from '../timers/timerFixtures';

test.each([
  ['running', -17, 28, 28],
  ['not started', 60, 105, 45],
  ['over', -60, -30, 30],
  ['almost over', -28, 2, 5],
  ['longer than 180 minutes', 0, 240, 180],
])('a timebox that is %s fills in its minutes', (_name, startMinute, endMinute, expected) => {
  expect(getTimeboxFocusMinutes({ start: toInstant(startMinute), end: toInstant(endMinute) }, TEST_NOW)).toBe(
    expected,
  );
});
