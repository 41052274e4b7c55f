import fc from 'fast-check';

import { isOverlapping } from '@/domain/dates/intervals';
import { listOverlaps } from '@/domain/scheduling/busyIntervals';
import { fillFreeWindows } from '@/domain/scheduling/fillFreeWindows';
import { getFreeWindows } from '@/domain/scheduling/freeWindows';
import { getRemainingInterval, getWorkingInterval } from '@/domain/dates/workingHours';

import { createEvent, formatInterval, toInstant, toInterval } from './fixtures';

function listFreeTimes(range, busyTimes) {
  return getFreeWindows(toInterval(range), busyTimes.map(toInterval)).map(formatInterval);
}

function fillTimes(durations, windowTimes) {
  const items = durations.map((durationMinutes) => ({ durationMinutes }));
  return fillFreeWindows(items, windowTimes.map(toInterval));
}

describe('getFreeWindows', () => {
  test('subtracts unordered and nested busy intervals', () => {
    expect(listFreeTimes('08:00-14:00', ['12:00-13:00', '09:00-11:00', '09:30-10:00'])).toEqual([
      '08:00-09:00',
      '11:00-12:00',
      '13:00-14:00',
    ]);
  });

  test('shrinks a window to the 15-minute grid', () => {
    expect(listFreeTimes('08:07-12:00', ['09:20-10:05'])).toEqual(['08:15-09:15', '10:15-12:00']);
  });

  test('omits a window that holds no grid step', () => {
    expect(listFreeTimes('09:00-11:00', ['09:00-10:05', '10:25-11:00'])).toEqual([]);
  });

  test('finds nothing after the working hours', () => {
    const range = getRemainingInterval(toInterval('08:00-22:00'), toInstant('22:30'));
    expect(getFreeWindows(range, [])).toEqual([]);
  });
});

describe('fillFreeWindows', () => {
  test('gives each item the earliest window that fits it', () => {
    const placements = fillTimes([60, 30], ['09:00-09:30', '10:00-12:00']);
    expect(placements.map(formatInterval)).toEqual(['10:00-11:00', '09:00-09:30']);
  });

  test('rounds a duration up to 15 minutes', () => {
    expect(fillTimes([5, 20], ['09:00-12:00']).map(formatInterval)).toEqual(['09:00-09:15', '09:15-09:45']);
  });

  test('omits an item that fits in no window', () => {
    expect(fillTimes([90, 30], ['09:00-10:00'])).toEqual([
      { durationMinutes: 30, ...toInterval('09:00-09:30') },
    ]);
  });

  test('places two hours in working hours of 21:00-02:00 when arranged at 20:00', () => {
    const workingInterval = getWorkingInterval(
      '2027-01-12',
      { start: '21:00', end: '02:00' },
      'Europe/London',
    );
    const windows = getFreeWindows(getRemainingInterval(workingInterval, toInstant('20:00')), []);
    const placements = fillFreeWindows([{ durationMinutes: 60 }, { durationMinutes: 60 }], windows);
    expect(workingInterval.end).toBe(toInstant('02:00', '2027-01-13'));
    expect(placements.map(formatInterval)).toEqual(['21:00-22:00', '22:00-23:00']);
  });

  test('never places an item on a busy interval or on another item', () => {
    const day = toInterval('08:00-22:00');
    const busyInterval = fc
      .tuple(fc.integer({ min: -60, max: 900 }), fc.integer({ min: 1, max: 180 }))
      .map(([offset, length]) => ({
        start: day.start + offset * 60_000,
        end: day.start + (offset + length) * 60_000,
      }));
    const item = fc.record({ durationMinutes: fc.integer({ min: 5, max: 240 }) });
    fc.assert(
      fc.property(fc.array(busyInterval), fc.array(item), (busyIntervals, items) => {
        const placements = fillFreeWindows(items, getFreeWindows(day, busyIntervals));
        const overlappingPlacements = placements.filter((placement) =>
          [...busyIntervals, ...placements].some(
            (other) => other !== placement && isOverlapping(other, placement),
          ),
        );
        expect(overlappingPlacements).toEqual([]);
      }),
    );
  });
});

describe('listOverlaps', () => {
  const meeting = createEvent('Meeting', '10:00-11:00');

  test('does not count intervals that only touch', () => {
    expect(listOverlaps(toInterval('11:00-12:00'), [meeting])).toEqual([]);
  });

  test('omits an overlap that the moved timebox already has', () => {
    expect(listOverlaps(toInterval('10:15-11:15'), [meeting], toInterval('10:30-11:30'))).toEqual([]);
  });
});
