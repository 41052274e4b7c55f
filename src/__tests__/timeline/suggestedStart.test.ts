import { getSuggestedIntervals, getSuggestedStart } from '@/domain/timeline/suggestedStart';

import { axis, toInstant, toInterval } from './fixtures';

test('suggests the earliest free window that holds the duration', () => {
  const freeWindows = ['09:00-09:30', '11:00-12:00'].map(toInterval);
  expect(getSuggestedStart({ axis, freeWindows }, 60, toInstant('09:00'))).toBe(toInstant('11:00'));
});

test('suggests the next grid step when today has no free window', () => {
  expect(getSuggestedStart({ axis, freeWindows: [] }, 60, toInstant('22:20'))).toBe(toInstant('22:30'));
});

test('suggests the start of the working hours when another day has no free window', () => {
  const now = toInstant('15:00', '2027-01-11');
  expect(getSuggestedStart({ axis, freeWindows: [] }, 60, now)).toBe(axis.workingInterval.start);
});

describe('getSuggestedIntervals', () => {
  const report = { id: 'report', durationMinutes: 60 };
  const call = { id: 'call', durationMinutes: 20 };

  test('gives each item its own interval', () => {
    expect(getSuggestedIntervals([report, call], [toInterval('09:00-12:00')])).toEqual({
      report: toInterval('09:00-10:00'),
      call: toInterval('10:00-10:30'),
    });
  });

  test('omits an item that fits no window', () => {
    expect(getSuggestedIntervals([report, call], [toInterval('09:00-09:45')])).toEqual({
      call: toInterval('09:00-09:30'),
    });
  });
});
