export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A tile is at most this much taller than `aspectRatio` suggests, so that a few tiles do not stretch. */
const MAX_HEIGHT_STRETCH = 1.15;

/**
 * Arranges `tileCount` equal tiles in `area`, with the column count that fits the largest content of
 * `aspectRatio` (width over height). The grid and an incomplete last row are centred.
 */
export function layOutTiles(tileCount: number, area: Frame, aspectRatio: number, gap: number): Frame[] {
  if (tileCount === 0) return [];
  const grids = Array.from({ length: tileCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(tileCount / columnCount);
    const width = (area.width + gap) / columnCount - gap;
    const availableHeight = (area.height + gap) / rowCount - gap;
    const height = Math.min(availableHeight, (width / aspectRatio) * MAX_HEIGHT_STRETCH);
    return { columnCount, rowCount, width, height, contentWidth: Math.min(width, height * aspectRatio) };
  });
  const { columnCount, rowCount, width, height } = grids.reduce((best, grid) =>
    grid.contentWidth > best.contentWidth ? grid : best,
  );
  const top = area.y + (area.height + gap - rowCount * (height + gap)) / 2;
  return Array.from({ length: tileCount }, (_, index) => {
    const row = Math.floor(index / columnCount);
    const rowTileCount = Math.min(columnCount, tileCount - row * columnCount);
    const left = area.x + ((columnCount - rowTileCount) * (width + gap)) / 2;
    return { x: left + (index % columnCount) * (width + gap), y: top + row * (height + gap), width, height };
  });
}
