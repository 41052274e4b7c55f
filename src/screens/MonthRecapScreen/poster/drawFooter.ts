import { ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import type { RecapFigure } from '@/domain/habits/recapFigures';
import { recapColors } from '@/theme/recapColors';

import { createFill } from './paints';
import { POSTER_HEIGHT, POSTER_MARGIN, POSTER_WIDTH, type PosterContext } from './PosterContext';

const WAVE_TOP = 490;
const WAVE_LENGTH = 240;
const WAVE_AMPLITUDE = 13;
const FIGURES_Y = 545;
const BRAND_Y = 606;
const BRAND_X = 138;
const ICON_SIZE = 22;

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

export function drawFigures({ canvas, drawText }: PosterContext, figures: readonly RecapFigure[]): void {
  const width = (POSTER_WIDTH - 2 * POSTER_MARGIN) / figures.length;
  const column = { width, align: 'Center' } as const;
  figures.forEach(({ value, label }, index) => {
    const x = POSTER_MARGIN + index * width;
    drawText(canvas, value, x, FIGURES_Y, {
      ...column,
      size: 32,
      color: recapColors.footerText,
      weight: 'extraBold',
    });
    drawText(canvas, label, x, FIGURES_Y + 25, {
      ...column,
      size: 11.5,
      color: recapColors.footerTextSecondary,
    });
  });
}

export function drawBrand({ canvas, drawText, appIcon }: PosterContext): void {
  const source = Skia.XYWHRect(0, 0, appIcon.width(), appIcon.height());
  const frame = Skia.XYWHRect(BRAND_X, BRAND_Y - ICON_SIZE / 2, ICON_SIZE, ICON_SIZE);
  canvas.save();
  canvas.clipRRect(Skia.RRectXY(frame, ICON_SIZE / 4, ICON_SIZE / 4), ClipOp.Intersect, true);
  canvas.drawImageRectOptions(appIcon, source, frame, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
  drawText(canvas, 'Tidebox', BRAND_X + ICON_SIZE + 6, BRAND_Y + 0.5, {
    width: 80,
    size: 15,
    color: recapColors.brand,
    weight: 'extraBold',
  });
}
