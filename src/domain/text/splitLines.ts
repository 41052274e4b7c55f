/** Word ends a soft line with U+000B, and Apple Notes with U+2028. */
const LINE_ENDING = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Terminal colour codes, controls, soft hyphens, zero-width spaces, direction marks and attachment placeholders. */
const INVISIBLE_CHARACTERS =
  /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;
const SPACE_VARIANTS = /[\u00a0\u1680\u2000-\u200a\u202f\u205f\u2800\u3000\u3164]/g;
/** U+200C and U+200D shape emoji, Persian and Indic text, and have no effect after ASCII. */
const REDUNDANT_JOINERS = /(^|[\t -~])[\u200c\u200d]+/g;

export interface SourceLine {
  /** Counts from 1, blank lines included. */
  lineNumber: number;
  /** Keeps its indentation and tabs. */
  text: string;
}

function removeInvisibleCharacters(line: string): string {
  return line.replace(INVISIBLE_CHARACTERS, '').replace(SPACE_VARIANTS, ' ').replace(REDUNDANT_JOINERS, '$1');
}

/** Lists the lines that hold visible text. */
export function splitLines(text: string): SourceLine[] {
  const lines: SourceLine[] = [];
  text.split(LINE_ENDING).forEach((line, index) => {
    const visibleText = line && removeInvisibleCharacters(line).trimEnd();
    if (visibleText !== '') lines.push({ lineNumber: index + 1, text: visibleText });
  });
  return lines;
}

/** Includes blank lines. */
export function countLines(text: string): number {
  return text === '' ? 0 : text.split(LINE_ENDING).length;
}

/** The visible words of `text`, separated by single spaces. */
export function toSingleLine(text: string): string {
  return splitLines(text)
    .flatMap((line) => line.text.trim().split(/\s+/))
    .join(' ');
}
