import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/contracts/limits';
import type { LocalDate } from '@/contracts/records';
import { truncateText } from '@/domain/text/truncateText';
import { splitLines, type SourceLine } from '@/domain/text/splitLines';

import { findShorthand } from './findShorthand';
import { groupLines, type ListItem } from './groupLines';
import { parseListLines } from './listMarkers';
import { createPhraseMatcher, type PhraseMatcher } from './matchPhrase';
import type { ShorthandFields, ShorthandKind } from './shorthand';

export const MAX_CAPTURE_LINE_COUNT = 1000;
/** A long line is kept whole in the notes. */
export const MAX_CAPTURE_LINE_LENGTH = MAX_NOTES_LENGTH;

/** The comma of "Call the bank, 20m" is removed with the shorthand. */
const FINAL_COMMA = /(\S)[,;，]$/;

export interface ParsedTaskDraft extends ShorthandFields {
  title: string;
  notes?: string;
  isDone?: boolean;
}

/** A phrase that was removed from the title. */
export interface ShorthandPart {
  id: string;
  kind: ShorthandKind;
  fields: ShorthandFields;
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

export interface CaptureOptions {
  today: LocalDate;
  /** The ids of the parts and headings that stay text. */
  literalIds?: readonly string[];
}

function findLimitError(lines: readonly SourceLine[]): CaptureLimitError | undefined {
  if (lines.length > MAX_CAPTURE_LINE_COUNT) return { reason: 'tooManyLines', lineCount: lines.length };
  const longLine = lines.find((line) => line.text.length > MAX_CAPTURE_LINE_LENGTH);
  return longLine && { reason: 'lineTooLong', lineNumber: longLine.lineNumber, length: longLine.text.length };
}

function parseItem(
  item: ListItem,
  matchPhrase: PhraseMatcher,
  literalIds: ReadonlySet<string>,
): { draft: ParsedTaskDraft; parts: ShorthandPart[] } {
  const text = item.heading ?? item.text;
  const draft: ParsedTaskDraft = { title: '' };
  const parts: ShorthandPart[] = [];
  let title = '';
  let offset = 0;
  for (const { kind, fields, start, end } of findShorthand(text, matchPhrase)) {
    const id = `${item.lineNumber}:${text.slice(start, end)}`;
    if (literalIds.has(id)) continue;
    parts.push({ id, kind, fields });
    Object.assign(draft, fields);
    title += text.slice(offset, start);
    offset = end;
  }
  title = offset === text.length ? title.replace(FINAL_COMMA, '$1') : title + text.slice(offset);

  draft.title = truncateText(title, MAX_TITLE_LENGTH);
  if (draft.title !== title) draft.notes = item.notes ? `${text}\n${item.notes}` : text;
  else if (item.notes) draft.notes = item.notes;
  if (item.isDone) draft.isDone = true;
  return { draft, parts };
}

/** Turns typed or pasted text into one draft for each task. It is pure, and linear in the length of `text`. */
export function parseCapture(text: string, { today, literalIds = [] }: CaptureOptions): Capture {
  const lines = splitLines(text);
  const capture: Capture = { drafts: [], draftParts: [], skippedHeadings: [] };
  const limitError = findLimitError(lines);
  if (limitError) return { ...capture, limitError };

  const matchPhrase = createPhraseMatcher(today);
  const literalIdSet = new Set(literalIds);
  for (const item of groupLines(parseListLines(lines))) {
    const headingId = `${item.lineNumber}:heading`;
    if (item.heading !== undefined && !literalIdSet.has(headingId)) {
      capture.skippedHeadings.push({ id: headingId, text: item.heading });
    } else {
      const { draft, parts } = parseItem(item, matchPhrase, literalIdSet);
      capture.drafts.push(draft);
      capture.draftParts.push(parts);
    }
  }
  return capture;
}
