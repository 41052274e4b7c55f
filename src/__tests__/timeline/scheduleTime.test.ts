import fc from 'fast-check';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { ceilToGrid } from '@/domain/scheduling/grid';
import { getScheduleTime } from '@/domain/scheduling/scheduleTime';

import { toInstant } from './fixtures';

test('is the same in every minute of a quarter hour', () => {
  expect(getScheduleTime(toInstant('09:14'), [])).toBe(getScheduleTime(toInstant('09:01'), []));
});

test('has the grid step and the ended instants of `now`', () => {
  const instant = fc.integer({ min: 0, max: 120 }).map((step) => toInstant('09:00') + (step * HOUR_MS) / 120);
  fc.assert(
    fc.property(instant, fc.array(instant), (now, endInstants) => {
      const scheduleTime = getScheduleTime(now, endInstants);
      expect(ceilToGrid(scheduleTime)).toBe(ceilToGrid(now));
      expect(endInstants.filter((end) => end <= scheduleTime)).toEqual(
        endInstants.filter((end) => end <= now),
      );
    }),
  );
});
