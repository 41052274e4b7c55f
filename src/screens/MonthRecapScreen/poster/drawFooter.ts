import { Skia } from '@shopify/react-native-skia';

import type { RecapTotals } from '@/domain/habits/recapTotals';
import { recapColors } from '@/theme/recapColors';

import { createFill, createStroke } from './paints';
import { POSTER_HEIGHT, POSTER_MARGIN, POSTER_WIDTH, type PosterContext } from './PosterContext';

const WAVE_TOP = 490;
const WAVE_LENGTH = 240;
const WAVE_AMPLITUDE = 13;
const TOTALS_Y = 549;
const BRAND_Y = 606;
const BRAND_X = 142;

/** Each layer drifts at its own speed while the replay runs. */
export function drawWaves({ canvas, progress }: PosterContext): void {
  recapColors.waves.forEach((color, layerIndex) => {
    const offset = (progress * (3 + layerIndex) + layerIndex * 85) % WAVE_LENGTH;
    const y = WAVE_TOP + layerIndex * 9;
    const crest = `q${WAVE_LENGTH / 4} ${-WAVE_AMPLITUDE} ${WAVE_LENGTH / 2} 0`;
    const followingHalfWaves = `t${WAVE_LENGTH / 2} 0`.repeat(4);
    const path = Skia.Path.MakeFromSVGString(
      `M${-offset} ${y}${crest}${followingHalfWaves}V${POSTER_HEIGHT}H${-offset}z`,
    );
    if (path) canvas.drawPath(path, createFill(color));
  });
}

export function drawTotals({ canvas, drawText }: PosterContext, totals: RecapTotals): void {
  const { checkedCount, longestStreak, perfectDayCount } = totals;
  const figures = [
    { count: checkedCount, label: checkedCount === 1 ? 'tick' : 'ticks' },
    { count: longestStreak, label: 'day best run' },
    { count: perfectDayCount, label: perfectDayCount === 1 ? 'perfect day' : 'perfect days' },
  ];
  const width = (POSTER_WIDTH - 2 * POSTER_MARGIN) / figures.length;
  figures.forEach(({ count, label }, index) => {
    const x = POSTER_MARGIN + index * width;
    const column = { width, align: 'Center' } as const;
    drawText(canvas, String(count), x, TOTALS_Y - 4, {
      ...column,
      size: 32,
      color: recapColors.shoreText,
      weight: 'extraBold',
    });
    drawText(canvas, label, x, TOTALS_Y + 21, {
      ...column,
      size: 11.5,
      color: recapColors.shoreTextSecondary,
    });
  });
}

export function drawBrand({ canvas, drawText }: PosterContext): void {
  const mark = Skia.RRectXY(Skia.XYWHRect(BRAND_X, BRAND_Y - 9, 18, 18), 5.5, 5.5);
  canvas.drawRRect(mark, createFill(recapColors.brand));
  canvas.drawCircle(BRAND_X + 9, BRAND_Y - 2.8, 2.6, createFill(recapColors.sun[0]));
  const wave = Skia.Path.MakeFromSVGString(`M${BRAND_X + 3.5} ${BRAND_Y + 3.5}q2.75 -2.6 5.5 0t5.5 0`);
  if (wave) canvas.drawPath(wave, createStroke(recapColors.text, 1.6));
  drawText(canvas, 'Tidebox', BRAND_X + 23, BRAND_Y + 0.5, {
    width: 80,
    size: 14,
    color: recapColors.brand,
    weight: 'extraBold',
  });
}
