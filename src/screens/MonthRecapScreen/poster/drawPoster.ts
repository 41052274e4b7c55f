import { countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '@/domain/dates/calendarDates';
import { getCheckedFraction } from '@/domain/habits/monthBoard';
import type { MonthRecap } from '@/domain/habits/MonthRecap';
import { listRecapFigures } from '@/domain/habits/recapFigures';
import { sumRecapTotals } from '@/domain/habits/recapTotals';
import { layOutTiles } from '@/domain/habits/tileGrid';

import { drawBrand, drawFigures, drawWaves } from './drawFooter';
import { drawHabitTile } from './drawHabitTile';
import { drawBackground, drawRing, drawTitle } from './drawHeader';
import { POSTER_MARGIN, POSTER_WIDTH, type PosterContext } from './PosterContext';

const BOARD_AREA = { x: POSTER_MARGIN, y: 148, width: POSTER_WIDTH - 2 * POSTER_MARGIN, height: 322 };
const TILE_GAP = 6;
/** The height of a tile's name, in weeks. */
const TILE_HEADER_WEEK_COUNT = 1.5;

function drawBoard(context: PosterContext, { monthStart, habits, dayCount }: MonthRecap): void {
  const leadingCellCount = countDaysBetween(getWeekStart(monthStart), monthStart);
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  const aspectRatio = DAYS_PER_WEEK / (weekCount + TILE_HEADER_WEEK_COUNT);
  layOutTiles(habits.length, BOARD_AREA, aspectRatio, TILE_GAP).forEach((frame, index) => {
    const habit = habits[index];
    if (habit) drawHabitTile(context, habit, frame, { leadingCellCount, weekCount });
  });
}

/** Draws one frame of the replay, `width` wide. The shared image is its last frame. */
export function drawPoster(context: PosterContext, recap: MonthRecap, width: number): void {
  const dayCount = Math.ceil(context.progress);
  const totals = sumRecapTotals(recap.habits, dayCount);
  const { trackedCount } = sumRecapTotals(recap.habits, recap.elapsedDayCount);
  context.canvas.scale(width / POSTER_WIDTH, width / POSTER_WIDTH);
  drawBackground(context);
  drawTitle(context, recap);
  drawRing(context, getCheckedFraction({ ...totals, trackedCount }));
  drawBoard(context, recap);
  drawWaves(context);
  drawFigures(context, listRecapFigures(recap, dayCount));
  drawBrand(context);
}
