import { MAX_NOTES_LENGTH } from '@/contracts/limits';
import type { SourceLine } from '@/domain/text/splitLines';

export const MAX_CAPTURE_LINE_COUNT = 1000;
/** A long line is kept whole in the notes. */
export const MAX_CAPTURE_LINE_LENGTH = MAX_NOTES_LENGTH;
/** The unsent text is one stored value, and Android cannot read back a value over 2 MB. */
export const MAX_CAPTURE_TEXT_LENGTH = 500_000;

export type CaptureLimitError =
  | { reason: 'textTooLong'; length: number }
  | { reason: 'tooManyLines'; lineCount: number }
  | { reason: 'lineTooLong'; lineNumber: number; length: number };

/** Reads only `text.length`, so it is safe to call before `text` is split or stored. */
export function findTextLimitError({ length }: string): CaptureLimitError | undefined {
  return length > MAX_CAPTURE_TEXT_LENGTH ? { reason: 'textTooLong', length } : undefined;
}

export function findLineLimitError(lines: readonly SourceLine[]): CaptureLimitError | undefined {
  if (lines.length > MAX_CAPTURE_LINE_COUNT) return { reason: 'tooManyLines', lineCount: lines.length };
  const longLine = lines.find((line) => line.text.length > MAX_CAPTURE_LINE_LENGTH);
  return longLine && { reason: 'lineTooLong', lineNumber: longLine.lineNumber, length: longLine.text.length };
}
