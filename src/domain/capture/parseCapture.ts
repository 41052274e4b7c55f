import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/contracts/limits';
import type { LocalDate } from '@/contracts/records';
import { truncateText } from '@/domain/tasks/truncateText';

import { findShorthand } from './findShorthand';
import { groupLines, type ListItem } from './groupLines';
import { parseListLines } from './listMarkers';
import { createDayPhrases } from './matchDay';
import type { ShorthandFields, ShorthandKind } from './shorthand';
import { splitLines, type SourceLine } from './splitLines';

export const MAX_CAPTURE_LINE_COUNT = 1000;
/** A long line is kept whole in the notes. */
export const MAX_CAPTURE_LINE_LENGTH = MAX_NOTES_LENGTH;

export interface TaskDraft extends ShorthandFields {
  title: string;
  notes?: string;
  isDone?: boolean;
}

/** A phrase that left the title. */
export interface ShorthandPart {
  id: string;
  kind: ShorthandKind;
  fields: ShorthandFields;
}

export interface SkippedHeading {
  id: string;
  text: string;
}

export type CaptureRefusal =
  | { reason: 'tooManyLines'; lineCount: number }
  | { reason: 'lineTooLong'; lineNumber: number; length: number };

export interface Capture {
  drafts: TaskDraft[];
  /** The shorthand of each draft, at the draft's index. */
  draftParts: ShorthandPart[][];
  skippedHeadings: SkippedHeading[];
  /** When set, there are no drafts. */
  refusal?: CaptureRefusal;
}

export interface CaptureOptions {
  today: LocalDate;
  /** The ids of the parts and headings that stay text. */
  literalIds?: readonly string[];
}

function findRefusal(lines: readonly SourceLine[]): CaptureRefusal | undefined {
  if (lines.length > MAX_CAPTURE_LINE_COUNT) return { reason: 'tooManyLines', lineCount: lines.length };
  const longLine = lines.find((line) => line.text.length > MAX_CAPTURE_LINE_LENGTH);
  return longLine && { reason: 'lineTooLong', lineNumber: longLine.lineNumber, length: longLine.text.length };
}

function parseItem(
  item: ListItem,
  dayPhrases: ReadonlyMap<string, LocalDate>,
  literalIds: ReadonlySet<string>,
): { draft: TaskDraft; parts: ShorthandPart[] } {
  const words = item.text.split(' ');
  const spans = findShorthand(words, dayPhrases)
    .map((span) => ({ ...span, id: `${item.lineNumber}:${words.slice(span.start, span.end).join(' ')}` }))
    .filter(({ id }) => !literalIds.has(id));
  const titleText = words
    .filter((_, index) => !spans.some(({ start, end }) => index >= start && index < end))
    .join(' ');
  const hasTrailingPart = spans.some(({ end }) => end === words.length);
  const fullTitle = hasTrailingPart ? titleText.replace(/(.)[,;，]$/, '$1').trimEnd() : titleText;

  const draft: TaskDraft = { title: truncateText(fullTitle, MAX_TITLE_LENGTH) };
  const notes = [draft.title === fullTitle ? undefined : item.text, item.notes].filter(Boolean).join('\n');
  if (notes) draft.notes = notes;
  if (item.isDone) draft.isDone = true;
  for (const { fields } of spans) Object.assign(draft, fields);
  return { draft, parts: spans.map(({ id, kind, fields }) => ({ id, kind, fields })) };
}

/** Turns typed or pasted text into one draft for each task. It is pure, and linear in the length of `text`. */
export function parseCapture(text: string, { today, literalIds = [] }: CaptureOptions): Capture {
  const lines = splitLines(text);
  const capture: Capture = { drafts: [], draftParts: [], skippedHeadings: [] };
  const refusal = findRefusal(lines);
  if (refusal) return { ...capture, refusal };

  const dayPhrases = createDayPhrases(today);
  const literalIdSet = new Set(literalIds);
  for (const item of groupLines(parseListLines(lines))) {
    const headingId = `${item.lineNumber}:heading`;
    if (item.heading !== undefined && !literalIdSet.has(headingId)) {
      capture.skippedHeadings.push({ id: headingId, text: item.heading });
    } else {
      const { draft, parts } = parseItem(
        { ...item, text: item.heading ?? item.text },
        dayPhrases,
        literalIdSet,
      );
      capture.drafts.push(draft);
      capture.draftParts.push(parts);
    }
  }
  return capture;
}
