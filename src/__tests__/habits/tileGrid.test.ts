import { layOutTiles } from '@/domain/habits/tileGrid';

const AREA = { x: 20, y: 150, width: 320, height: 320 };
const TILE_COUNTS = [1, 2, 3, 7, 20, 45];

function isIntersecting(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

test('one tile fills the area', () => {
  expect(layOutTiles(1, AREA, 1, 6)).toEqual([AREA]);
});

test.each(TILE_COUNTS)('%i tiles stay inside the area', (tileCount) => {
  const tiles = layOutTiles(tileCount, AREA, 1, 6);
  expect(tiles).toHaveLength(tileCount);
  for (const { x, y, width, height } of tiles) {
    expect(Math.round(x)).toBeGreaterThanOrEqual(AREA.x);
    expect(Math.round(y)).toBeGreaterThanOrEqual(AREA.y);
    expect(Math.round(x + width)).toBeLessThanOrEqual(AREA.x + AREA.width);
    expect(Math.round(y + height)).toBeLessThanOrEqual(AREA.y + AREA.height);
  }
});

test.each(TILE_COUNTS)('%i tiles do not overlap', (tileCount) => {
  const tiles = layOutTiles(tileCount, AREA, 1, 6);
  const overlapping = tiles.filter((tile) =>
    tiles.some((other) => other !== tile && isIntersecting(tile, other)),
  );
  expect(overlapping).toEqual([]);
});

test('an incomplete last row is centred', () => {
  const { x, width } = layOutTiles(3, AREA, 1, 6)[2];
  expect(x + width / 2).toBe(AREA.x + AREA.width / 2);
});
