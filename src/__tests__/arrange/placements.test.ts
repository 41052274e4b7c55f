import fc from 'fast-check';

import { arrangeTasksLocally, selectValidPlacements } from '@/domain/arrange/placements';
import { isOverlapping } from '@/domain/dates/intervals';
import { getFreeWindows } from '@/domain/scheduling/freeWindows';
import { getRemainingInterval } from '@/domain/dates/workingHours';

const MINUTE_MS = 60_000;
const MIDNIGHT = Date.parse('2027-01-12T00:00:00Z');

function getTime(time) {
  return Date.parse(`2027-01-12T${time}:00Z`);
}

function createInterval(start, end) {
  return { start: getTime(start), end: getTime(end) };
}

function createPlacement(taskId, start, end) {
  return { taskId, ...createInterval(start, end) };
}

const WINDOWS = [createInterval('09:00', '10:00'), createInterval('11:00', '13:00')];

describe('selectValidPlacements', () => {
  test('keeps adjacent placements and sorts them by start', () => {
    const placements = [createPlacement('a', '09:30', '10:00'), createPlacement('b', '09:00', '09:30')];
    expect(selectValidPlacements(placements, ['a', 'b'], WINDOWS)).toEqual([placements[1], placements[0]]);
  });

  test.each([
    ['outside every window', createPlacement('b', '10:00', '10:30')],
    ['partly outside a window', createPlacement('b', '09:45', '10:15')],
    ['spanning two windows', createPlacement('b', '09:30', '11:30')],
    ['overlapping an earlier one', createPlacement('b', '09:15', '09:45')],
    ['shorter than 15 minutes', createPlacement('b', '11:00', '11:14')],
    ['ending before it starts', createPlacement('b', '12:00', '11:00')],
    ['for a task that is already placed', createPlacement('a', '11:00', '11:30')],
    ['for an unknown task', createPlacement('unknown', '11:00', '11:30')],
  ])('drops a placement %s', (_name, invalidPlacement) => {
    const validPlacement = createPlacement('a', '09:00', '09:30');
    expect(selectValidPlacements([validPlacement, invalidPlacement], ['a', 'b'], WINDOWS)).toEqual([
      validPlacement,
    ]);
  });

  test('moves a placement onto the grid, as the stored timebox will be', () => {
    expect(selectValidPlacements([createPlacement('a', '11:05', '11:25')], ['a'], WINDOWS)).toEqual([
      createPlacement('a', '11:15', '11:45'),
    ]);
  });

  test('drops a placement that leaves its window once it is on the grid', () => {
    expect(selectValidPlacements([createPlacement('a', '09:40', '10:00')], ['a'], WINDOWS)).toEqual([]);
  });
});

test('arrangeTasksLocally gives each task in order the earliest window that fits', () => {
  const tasks = [
    { id: 'long', durationMinutes: 90 },
    { id: 'short', durationMinutes: 30 },
    { id: 'tooLong', durationMinutes: 120 },
  ];
  expect(arrangeTasksLocally(tasks, WINDOWS)).toEqual([
    createPlacement('long', '11:00', '12:30'),
    createPlacement('short', '09:00', '09:30'),
  ]);
});

test('no response produces an overlap, a repeated task or a timebox in the past', () => {
  const taskIds = ['a', 'b', 'c', 'd', 'e', 'f'];
  const workingInterval = createInterval('08:00', '22:00');
  const instantArbitrary = fc
    .integer({ min: 6 * 60, max: 24 * 60 })
    .map((minute) => MIDNIGHT + minute * MINUTE_MS);
  const createIntervalArbitrary = (minDurationMinutes) =>
    fc
      .tuple(instantArbitrary, fc.integer({ min: minDurationMinutes, max: 150 }))
      .map(([start, durationMinutes]) => ({ start, end: start + durationMinutes * MINUTE_MS }));
  const responseArbitrary = fc.array(
    fc
      .tuple(fc.constantFrom(...taskIds, 'unknown'), createIntervalArbitrary(-30))
      .map(([taskId, interval]) => ({ taskId, ...interval })),
    { maxLength: 40, size: 'max' },
  );
  let keptCount = 0;

  fc.assert(
    fc.property(
      fc.array(createIntervalArbitrary(1), { maxLength: 6 }),
      instantArbitrary,
      responseArbitrary,
      (busyIntervals, now, response) => {
        const freeWindows = getFreeWindows(getRemainingInterval(workingInterval, now), busyIntervals);
        const placements = selectValidPlacements(response, taskIds, freeWindows);
        keptCount += placements.length;
        for (const placement of placements) {
          const others = placements.filter((other) => other !== placement);
          expect([...busyIntervals, ...others].filter((other) => isOverlapping(other, placement))).toEqual(
            [],
          );
          expect(others.map(({ taskId }) => taskId)).not.toContain(placement.taskId);
          expect(taskIds).toContain(placement.taskId);
          expect(placement.start).toBeGreaterThanOrEqual(Math.max(now, workingInterval.start));
          expect(placement.end).toBeLessThanOrEqual(workingInterval.end);
          expect(placement.end - placement.start).toBeGreaterThanOrEqual(15 * MINUTE_MS);
        }
      },
    ),
    { numRuns: 1000 },
  );
  // Dropping everything would satisfy the property too.
  expect(keptCount).toBeGreaterThan(300);
});
