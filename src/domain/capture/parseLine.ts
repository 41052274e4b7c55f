import type { LocalDate } from '@/contracts/records';

import { findShorthand } from './findShorthand';
import { createPhraseMatcher } from './matchPhrase';
import type { CaptureOptions, ShorthandFields, ShorthandPart } from './shorthand';

/** The comma of "Call the bank, 20m" is removed with the shorthand. */
const FINAL_COMMA = /(\S)[,;，]$/;

interface LineInput {
  /** Its words are separated by single spaces. */
  text: string;
  lineNumber: number;
  isDone?: boolean;
  /** The day that the line's heading names. A time on the line is on that day, even if it has passed today. */
  headingDate?: LocalDate | null;
}

interface ParsedLine {
  title: string;
  /** The fields of the applied parts. */
  fields: ShorthandFields;
  parts: ShorthandPart[];
}

export type LineParser = (line: LineInput) => ParsedLine;

/** One parser serves all lines of a text, because it caches the phrases that a list repeats. */
export function createLineParser({ today, literalIds = [] }: CaptureOptions): LineParser {
  const matchPhrase = createPhraseMatcher(today);
  return ({ text, lineNumber }) => {
    const line: ParsedLine = { title: '', fields: {}, parts: [] };
    let offset = 0;
    for (const { kind, fields, start, end } of findShorthand(text, matchPhrase)) {
      const id = `${lineNumber}:${text.slice(start, end)}`;
      if (literalIds.includes(id)) continue;
      line.parts.push({ id, kind, fields });
      Object.assign(line.fields, fields);
      line.title += text.slice(offset, start);
      offset = end;
    }
    line.title =
      offset === text.length ? line.title.replace(FINAL_COMMA, '$1') : line.title + text.slice(offset);
    return line;
  };
}
