import { Skia } from '@shopify/react-native-skia';

import { formatDate } from '@/domain/dates/formatting';
import type { MonthRecap } from '@/domain/habits/MonthRecap';
import { formatCount } from '@/domain/text/formatCount';
import { recapColors } from '@/theme/recapColors';

import { createFill, createStroke } from './paints';
import { POSTER_HEIGHT, POSTER_MARGIN, POSTER_WIDTH, type PosterContext } from './PosterContext';

export const RING_RADIUS = 37;
const RING_WIDTH = 8;
export const RING_X = POSTER_WIDTH - POSTER_MARGIN - RING_RADIUS - RING_WIDTH / 2;
export const RING_Y = 88;
const TITLE_WIDTH = RING_X - RING_RADIUS - RING_WIDTH - POSTER_MARGIN;

export function drawBackground({ canvas, shaders }: PosterContext): void {
  const bounds = Skia.XYWHRect(0, 0, POSTER_WIDTH, POSTER_HEIGHT);
  canvas.drawRect(bounds, createFill(shaders.background));
  canvas.drawRect(bounds, createFill(shaders.glow));
}

export function drawTitle({ canvas, drawText, progress }: PosterContext, recap: MonthRecap): void {
  const { monthStart, habits, dayCount } = recap;
  const day = Math.max(Math.ceil(progress), 1);
  const period = day === dayCount ? formatCount(dayCount, 'day') : `Day ${day} of ${dayCount}`;
  const secondary = { width: TITLE_WIDTH, color: recapColors.textSecondary };
  drawText(canvas, 'MY MONTH IN HABITS', POSTER_MARGIN, 55, {
    ...secondary,
    size: 10,
    weight: 'extraBold',
    letterSpacing: 2,
  });
  drawText(canvas, formatDate(monthStart, 'MMMM'), POSTER_MARGIN - 1, 87, {
    width: TITLE_WIDTH,
    size: 42,
    color: recapColors.text,
    weight: 'extraBold',
    letterSpacing: -1,
  });
  const details = [formatDate(monthStart, 'yyyy'), formatCount(habits.length, 'habit'), period];
  drawText(canvas, details.join('  ·  '), POSTER_MARGIN, 121, { ...secondary, size: 12 });
}

/** `fraction` is the share of the tracked days that were checked. */
export function drawRing({ canvas, drawText, shaders }: PosterContext, fraction: number): void {
  const left = RING_X - RING_RADIUS;
  const top = RING_Y - RING_RADIUS;
  const size = 2 * RING_RADIUS;
  canvas.drawCircle(RING_X, RING_Y, RING_RADIUS, createStroke(recapColors.track, RING_WIDTH));
  canvas.drawArc(
    Skia.XYWHRect(left, top, size, size),
    -90,
    360 * fraction,
    false,
    createStroke(shaders.ring, RING_WIDTH),
  );
  const centered = { width: size, align: 'Center', color: recapColors.text } as const;
  drawText(canvas, `${Math.round(fraction * 100)}%`, left, RING_Y - 4, {
    ...centered,
    size: 20,
    weight: 'extraBold',
  });
  drawText(canvas, 'kept', left, RING_Y + 13, { ...centered, size: 10 });
}
