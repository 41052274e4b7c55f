import { getAutoScrollSpeed, getSnappedRange } from '@/domain/timeline/dragGeometry';

function snapDrag(mode, [startMinute, endMinute], deltaMinutes) {
  const range = getSnappedRange({ mode, startMinute, endMinute }, deltaMinutes, 1440);
  return [range.startMinute, range.endMinute];
}

test.each([
  ['a move snaps to the nearest 15 minutes', 'move', [600, 630], 38, [645, 675]],
  ['a move stops at 00:00', 'move', [60, 90], -200, [0, 30]],
  ['a move keeps its start inside the day', 'move', [1380, 1440], 200, [1425, 1485]],
  ['a long press alone keeps a typed time', 'move', [850, 880], 1, [850, 880]],
  ['a resize snaps its end', 'resize', [600, 630], 41, [600, 675]],
  ['a resize to 10 minutes snaps to 15', 'resize', [600, 630], -20, [600, 615]],
  ['a resize above the start leaves 15 minutes', 'resize', [600, 630], -90, [600, 615]],
  ['a resize stops at 24:00', 'resize', [1380, 1410], 200, [1380, 1440]],
])('%s', (_name, mode, origin, deltaMinutes, expected) => {
  expect(snapDrag(mode, origin, deltaMinutes)).toEqual(expected);
});

describe('getAutoScrollSpeed', () => {
  test('is zero away from the edges', () => {
    expect(getAutoScrollSpeed(200, 400)).toBe(0);
  });

  test('is upwards at the top edge', () => {
    expect(getAutoScrollSpeed(10, 400)).toBeLessThan(0);
  });

  test('grows towards the bottom edge', () => {
    expect(getAutoScrollSpeed(395, 400)).toBeGreaterThan(getAutoScrollSpeed(350, 400));
  });
});
