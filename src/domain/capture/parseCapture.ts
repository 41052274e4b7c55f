import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/contracts/limits';
import { truncateText } from '@/domain/text/truncateText';
import { splitLines, type SourceLine } from '@/domain/text/splitLines';

import { fitAgenda } from './fitAgenda';
import { groupLines, type ListItem } from './groupLines';
import { parseListLines } from './listMarkers';
import { createLineParser, type LineParser } from './parseLine';
import type { CaptureOptions, ShorthandFields, ShorthandPart } from './shorthand';

export const MAX_CAPTURE_LINE_COUNT = 1000;
/** A long line is kept whole in the notes. */
export const MAX_CAPTURE_LINE_LENGTH = MAX_NOTES_LENGTH;

export interface ParsedTaskDraft extends ShorthandFields {
  title: string;
  notes?: string;
  isDone?: boolean;
  /** The titles of the steps, in order. */
  steps?: string[];
}

export interface SkippedHeading {
  id: string;
  text: string;
}

export type CaptureLimitError =
  | { reason: 'tooManyLines'; lineCount: number }
  | { reason: 'lineTooLong'; lineNumber: number; length: number };

export interface Capture {
  drafts: ParsedTaskDraft[];
  /** The shorthand of each draft, at the draft's index. */
  draftParts: ShorthandPart[][];
  skippedHeadings: SkippedHeading[];
  /** When set, there are no drafts. */
  limitError?: CaptureLimitError;
}

function findLimitError(lines: readonly SourceLine[]): CaptureLimitError | undefined {
  if (lines.length > MAX_CAPTURE_LINE_COUNT) return { reason: 'tooManyLines', lineCount: lines.length };
  const longLine = lines.find((line) => line.text.length > MAX_CAPTURE_LINE_LENGTH);
  return longLine && { reason: 'lineTooLong', lineNumber: longLine.lineNumber, length: longLine.text.length };
}

function parseItem(
  item: ListItem,
  parseLine: LineParser,
): { draft: ParsedTaskDraft; parts: ShorthandPart[] } {
  const text = item.heading ?? item.text;
  const { title, fields, parts } = parseLine({ ...item, text });
  const draft: ParsedTaskDraft = { ...fields, title: truncateText(title, MAX_TITLE_LENGTH) };
  if (draft.title !== title) draft.notes = item.notes ? `${text}\n${item.notes}` : text;
  else if (item.notes) draft.notes = item.notes;
  if (item.isDone) draft.isDone = true;
  return { draft, parts };
}

/** Turns typed or pasted text into one draft for each task. It is pure, and linear in the length of `text`. */
export function parseCapture(text: string, options: CaptureOptions): Capture {
  const lines = splitLines(text);
  const capture: Capture = { drafts: [], draftParts: [], skippedHeadings: [] };
  const limitError = findLimitError(lines);
  if (limitError) return { ...capture, limitError };

  const parseLine = createLineParser(options);
  const literalIdSet = new Set(options.literalIds);
  for (const item of groupLines(parseListLines(lines))) {
    const headingId = `${item.lineNumber}:heading`;
    if (item.heading !== undefined && !literalIdSet.has(headingId)) {
      capture.skippedHeadings.push({ id: headingId, text: item.heading });
    } else {
      const { draft, parts } = parseItem(item, parseLine);
      capture.drafts.push(draft);
      capture.draftParts.push(parts);
    }
  }
  return { ...capture, drafts: fitAgenda(capture.drafts) };
}
