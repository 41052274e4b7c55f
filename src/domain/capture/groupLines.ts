import { MAX_NOTES_LENGTH } from '@/contracts/limits';

import type { ListLine } from './listMarkers';

/** An empty line, a horizontal rule or a code fence. */
const NON_CONTENT_LINE = /^[-*_=—–─⸻` ]*$/;
const MARKDOWN_HEADING = /^#{1,6} (.+)$/;
const COLON_HEADING = /^[*_]{0,2}(.{1,60}?)[*_]{0,2}[:：][*_]{0,2}$/;
const BOLD_HEADING = /^\*{1,2}([^*]{1,60})\*{1,2}$/;
const BOLD_MARKUP = /(^|\s)\*\*([^*\s/](?:[^*]*[^*\s])?)\*\*/g;

export interface ListItem extends ListLine {
  notes?: string;
  /** Set when the line reads as a heading: its text without the markup. */
  heading?: string;
}

function removeBoldMarkup(text: string): string {
  return text.includes('**') ? text.replace(BOLD_MARKUP, '$1$2') : text;
}

function getHeading(line: ListLine, nextLine: ListLine | undefined): string | undefined {
  if (line.hasMarker) return undefined;
  const match =
    MARKDOWN_HEADING.exec(line.text) ??
    (nextLine ? COLON_HEADING.exec(line.text) : null) ??
    (nextLine?.hasMarker ? BOLD_HEADING.exec(line.text) : null);
  return match?.[1] && removeBoldMarkup(match[1]);
}

/** A long item's own text also goes into its notes. A line that does not fit becomes an item instead. */
function canAppendToNotes(item: ListItem, line: ListLine): boolean {
  const length = item.text.length + (item.notes?.length ?? 0) + line.text.length + '\n\n'.length;
  return (
    item.hasMarker && !line.hasMarker && line.indentWidth > item.indentWidth && length <= MAX_NOTES_LENGTH
  );
}

/** Folds each indented line with no marker into the notes of the marked item above it, and finds the headings. */
export function groupLines(allLines: readonly ListLine[]): ListItem[] {
  const lines = allLines.filter((line) => !NON_CONTENT_LINE.test(line.text));
  const items: ListItem[] = [];
  lines.forEach((line, index) => {
    const item = items.at(-1);
    if (item && canAppendToNotes(item, line)) {
      item.notes = item.notes === undefined ? line.text : `${item.notes}\n${line.text}`;
    } else {
      items.push({ ...line, text: removeBoldMarkup(line.text), heading: getHeading(line, lines[index + 1]) });
    }
  });
  // With no task under it, a heading is what the user meant to add.
  const hasTask = items.some((item) => item.heading === undefined);
  return hasTask ? items : items.map((item) => ({ ...item, heading: undefined }));
}
