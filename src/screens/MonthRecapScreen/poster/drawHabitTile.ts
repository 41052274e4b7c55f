import { Skia } from '@shopify/react-native-skia';

import { DAYS_PER_WEEK } from '@/domain/dates/calendarDates';
import { summarizeMonth } from '@/domain/habits/monthBoard';
import type { RecapHabit } from '@/domain/habits/MonthRecap';
import type { Frame } from '@/domain/habits/tileGrid';
import { getHabitTone } from '@/theme/habitColors';
import { recapColors } from '@/theme/recapColors';
import { clamp } from '@/utils/clamp';

import { createFill, createStroke } from './paints';
import type { PosterContext } from './PosterContext';

/** Smaller days have no room for their number. */
const MIN_NUMBERED_DAY_SIZE = 16;

export interface WeekLayout {
  /** The empty cells before the first day. Weeks start on Monday. */
  leadingCellCount: number;
  weekCount: number;
}

/** Consecutive checked days of a week join into one capsule. */
function drawDays(context: PosterContext, habit: RecapHabit, area: Frame, weeks: WeekLayout): void {
  const { canvas, drawText, progress } = context;
  const tone = getHabitTone(habit.color, true);
  const cellWidth = area.width / DAYS_PER_WEEK;
  const cellHeight = area.height / weeks.weekCount;
  const daySize = Math.min(cellWidth, cellHeight) * 0.82;
  const hasNumbers = daySize >= MIN_NUMBERED_DAY_SIZE;
  const trackFill = createFill(recapColors.track);
  const checkFill = createFill(tone.base);
  const streakStroke = createStroke(tone.base, daySize);

  const days = habit.dayStates.map((state, index) => {
    const cellIndex = weeks.leadingCellCount + index;
    const column = cellIndex % DAYS_PER_WEEK;
    return {
      state,
      x: area.x + (column + 0.5) * cellWidth,
      y: area.y + (Math.floor(cellIndex / DAYS_PER_WEEK) + 0.5) * cellHeight,
      checkFraction: state === 'checked' ? clamp(progress - index, 0, 1) : 0,
      continuesStreak: column > 0 && habit.dayStates[index - 1] === 'checked',
    };
  });

  for (const { state, x, y, checkFraction, continuesStreak } of days) {
    if (state !== 'untracked' && state !== 'future') canvas.drawCircle(x, y, daySize / 2, trackFill);
    else if (!hasNumbers) canvas.drawCircle(x, y, daySize / 6, trackFill);
    if (checkFraction === 0) continue;
    if (continuesStreak)
      canvas.drawLine(x - cellWidth, y, x - cellWidth * (1 - checkFraction), y, streakStroke);
    else canvas.drawCircle(x, y, (daySize / 2) * checkFraction, checkFill);
  }

  if (!hasNumbers) return;
  days.forEach(({ x, y, checkFraction }, index) => {
    const color = checkFraction > 0.5 ? tone.onBase : recapColors.textMuted;
    const style = { width: cellWidth, size: daySize * 0.45, color, align: 'Center' } as const;
    drawText(canvas, String(index + 1), x - cellWidth / 2, y, style);
  });
}

/** A habit's name and count above its calendar, scaled to `frame`. */
export function drawHabitTile(
  context: PosterContext,
  habit: RecapHabit,
  frame: Frame,
  weeks: WeekLayout,
): void {
  const { canvas, drawText, progress } = context;
  const shortSide = Math.min(frame.width, frame.height);
  const padding = 2 + shortSide * 0.045;
  const textSize = 5 + shortSide * 0.046;
  const outline = Skia.RRectXY(frame, padding * 1.6, padding * 1.6);
  canvas.drawRRect(outline, createFill(recapColors.tile));
  canvas.drawRRect(outline, createStroke(recapColors.tileBorder, 0.5));

  const x = frame.x + padding;
  const width = frame.width - 2 * padding;
  const textInset = padding * 0.25;
  const textY = frame.y + padding + textSize * 0.5;
  const countWidth = textSize * 1.8;
  const { checkedCount } = summarizeMonth(habit.dayStates.slice(0, Math.ceil(progress)));
  drawText(canvas, habit.name, x + textInset, textY, {
    width: width - 2 * textInset - countWidth,
    size: textSize,
    color: recapColors.text,
  });
  drawText(canvas, String(checkedCount), x + width - textInset - countWidth, textY, {
    width: countWidth,
    size: textSize,
    color: getHabitTone(habit.color, true).base,
    weight: 'extraBold',
    align: 'Right',
  });

  const y = textY + textSize * 0.5 + padding * 0.6;
  drawDays(context, habit, { x, y, width, height: frame.y + frame.height - padding - y }, weeks);
}
