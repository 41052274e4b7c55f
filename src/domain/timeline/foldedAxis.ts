import { GRID_MINUTES } from '@/domain/scheduling/grid';

import { containsMinute, type MinuteRange } from './timeAxis';

// Heights are in points at the default font size.

const MIN_ROW_GAP_MINUTES = 45;
export const GAP_ROW_HEIGHT = 44;
const SHORT_GAP_MINUTE_HEIGHT = 0.15;
const BOX_MINUTE_HEIGHT = 0.3;
/** A box is this tall plus BOX_MINUTE_HEIGHT for each minute, so the shortest one holds a check. */
const BOX_BASE_HEIGHT = 45;
/** Leaves room for the now line under the text of the current box. */
const CURRENT_BOX_EXTRA_HEIGHT = 28;
/** The time labels of two overlapping boxes are at least this far apart. */
const MIN_LABEL_DISTANCE = 20;
/** The space on each side of a now line in free time. */
const NOW_LINE_MARGIN = 12;

interface AxisPoint {
  minute: number;
  y: number;
}

export interface GapRow extends MinuteRange {
  top: number;
}

/** A time axis whose scale varies: it is linear between two consecutive `points`. */
export interface FoldedAxis {
  points: AxisPoint[];
  gapRows: GapRow[];
}

interface FoldInput {
  /** The drawn ranges of the boxes, in order of start. */
  boxes: readonly MinuteRange[];
  endMinute: number;
  workingRange: MinuteRange;
  nowMinute: number | null;
  /** The font scale, by which each height is multiplied. */
  scale: number;
}

function getLength({ startMinute, endMinute }: MinuteRange): number {
  return endMinute - startMinute;
}

function splitRange(range: MinuteRange, minute: number | null): MinuteRange[] {
  if (minute === null || minute <= range.startMinute || minute >= range.endMinute) return [range];
  return [
    { startMinute: range.startMinute, endMinute: minute },
    { startMinute: minute, endMinute: range.endMinute },
  ];
}

/** The ranges that no box covers, split at the start and the end of the working hours. */
function listGaps({ boxes, endMinute, workingRange }: FoldInput): MinuteRange[] {
  const gaps: MinuteRange[] = [];
  let cursorMinute = 0;
  for (const box of [...boxes, { startMinute: endMinute, endMinute }]) {
    if (box.startMinute > cursorMinute) gaps.push({ startMinute: cursorMinute, endMinute: box.startMinute });
    cursorMinute = Math.max(cursorMinute, box.endMinute);
  }
  return gaps
    .flatMap((gap) => splitRange(gap, workingRange.startMinute))
    .flatMap((gap) => splitRange(gap, workingRange.endMinute));
}

/** The parts of `gap` on each side of `nowMinute`. A long gap keeps its row while a timebox still fits in it. */
function splitGapAtNow(gap: MinuteRange, nowMinute: number | null): (MinuteRange & { isRow: boolean })[] {
  return splitRange(gap, nowMinute).map((part) => {
    const isRestOfLongGap = part.startMinute === nowMinute && getLength(gap) >= MIN_ROW_GAP_MINUTES;
    return { ...part, isRow: getLength(part) >= (isRestOfLongGap ? GRID_MINUTES : MIN_ROW_GAP_MINUTES) };
  });
}

function getBoxHeight(box: MinuteRange, nowMinute: number | null): number {
  const extraHeight = containsMinute(box, nowMinute) ? CURRENT_BOX_EXTRA_HEIGHT : 0;
  return BOX_BASE_HEIGHT + getLength(box) * BOX_MINUTE_HEIGHT + extraHeight;
}

/** Each long gap becomes one row, and each box gets at least the height for its duration, also where boxes overlap. */
export function foldAxis(input: FoldInput): FoldedAxis {
  const { boxes, nowMinute, scale } = input;
  // Whole points, so that a row has the same height at any y.
  const scaleHeight = (height: number): number => Math.round(height * scale);
  const freeNowMinute = boxes.some((box) => containsMinute(box, nowMinute)) ? null : nowMinute;
  const gaps = listGaps(input).flatMap((gap) => splitGapAtNow(gap, nowMinute));
  const minutes = [...new Set([...boxes, ...gaps].flatMap((range) => [range.startMinute, range.endMinute]))];
  const yByMinute = new Map([[0, 0]]);
  const gapRows: GapRow[] = [];
  let startMinute = 0;
  let y = 0;

  for (const endMinute of minutes.sort((first, second) => first - second).slice(1)) {
    const gap = gaps.find((candidate) => candidate.endMinute === endMinute);
    if (gap) {
      const topMargin = startMinute === freeNowMinute ? scaleHeight(NOW_LINE_MARGIN) : 0;
      const margins = topMargin + (endMinute === freeNowMinute ? scaleHeight(NOW_LINE_MARGIN) : 0);
      // Beside the now line a short gap is only its margin, so that the boxes below do not move each minute.
      const shortGapHeight = margins > 0 ? 0 : getLength(gap) * SHORT_GAP_MINUTE_HEIGHT;
      if (gap.isRow) gapRows.push({ startMinute, endMinute, top: y + topMargin });
      y += margins + scaleHeight(gap.isRow ? GAP_ROW_HEIGHT : shortGapHeight);
    } else {
      const boxBottoms = boxes
        .filter((box) => box.endMinute === endMinute)
        .map((box) => (yByMinute.get(box.startMinute) ?? 0) + scaleHeight(getBoxHeight(box, nowMinute)));
      const segmentHeight = Math.max((endMinute - startMinute) * BOX_MINUTE_HEIGHT, MIN_LABEL_DISTANCE);
      y = Math.max(y + scaleHeight(segmentHeight), ...boxBottoms);
    }
    yByMinute.set(endMinute, y);
    startMinute = endMinute;
  }
  return { points: [...yByMinute].map(([minute, pointY]) => ({ minute, y: pointY })), gapRows };
}

/** A `minute` outside the axis is at its nearest end. */
export function getFoldedY({ points }: FoldedAxis, minute: number): number {
  const nextIndex = points.findIndex((point) => point.minute > minute);
  const previous = nextIndex === -1 ? points.at(-1) : points[nextIndex - 1];
  const next = points[nextIndex];
  if (!previous || !next) return previous?.y ?? 0;
  return previous.y + ((minute - previous.minute) / (next.minute - previous.minute)) * (next.y - previous.y);
}
