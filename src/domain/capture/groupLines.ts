import { MAX_NOTES_LENGTH } from '@/contracts/limits';

import type { ListLine } from './listMarkers';

/** An empty line, a horizontal rule or a code fence. */
const NON_CONTENT_LINE = /^[-*_=—–─⸻` ]*$/;
const MARKDOWN_HEADING = /^(#{1,6}) (.+)$/;
const COLON_HEADING = /^[*_]{0,2}(.{1,60}?)[*_]{0,2} ?[:：][*_]{0,2}$/;
const BOLD_HEADING = /^\*{1,2}([^*]{1,60})\*{1,2}$/;
const BOLD_MARKUP = /(^|\s)\*\*([^*\s/](?:[^*]*[^*\s])?)\*\*/g;
/** One space is padding, as before the "9." of a list that reaches "10.". */
const MIN_NESTING_WIDTH = 2;

export interface ListItem extends ListLine {
  notes?: string;
  /** Set when the line has the form of a heading: its text without the markup. */
  heading?: string;
  /** The number of "#" before a Markdown heading. */
  markdownLevel?: number;
  isDayHeading: boolean;
  /** The items under a heading, or indented under any line. */
  children: ListItem[];
}

type DayTest = (text: string) => boolean;

function removeBoldMarkup(text: string): string {
  return text.includes('**') ? text.replace(BOLD_MARKUP, '$1$2') : text;
}

function createItem(line: ListLine, nextLine: ListLine | undefined, isDay: DayTest): ListItem {
  const item: ListItem = { ...line, text: removeBoldMarkup(line.text), isDayHeading: false, children: [] };
  if (line.hasMarker) return item;
  const [, hashes, markdownText] = MARKDOWN_HEADING.exec(line.text) ?? [];
  const plainText = markdownText ?? line.text;
  const boldText = BOLD_HEADING.exec(plainText)?.[1];
  const colonText = COLON_HEADING.exec(plainText)?.[1];
  const heading = removeBoldMarkup(colonText ?? boldText ?? plainText).trim();
  if (heading === '') return item;
  const isDayHeading = nextLine !== undefined && isDay(heading);
  const isHeading = hashes || colonText || isDayHeading || (boldText && nextLine?.hasMarker);
  return isHeading ? { ...item, heading, markdownLevel: hashes?.length, isDayHeading } : item;
}

/** A long item's own text also goes into its notes. A line that does not fit becomes an item instead. */
function canAppendToNotes(item: ListItem, line: ListLine): boolean {
  const length = item.text.length + (item.notes?.length ?? 0) + line.text.length + '\n\n'.length;
  return (
    item.hasMarker && !line.hasMarker && line.indentWidth > item.indentWidth && length <= MAX_NOTES_LENGTH
  );
}

function isIndentedUnder(parent: ListItem, item: ListItem): boolean {
  return item.indentWidth - parent.indentWidth >= MIN_NESTING_WIDTH;
}

/** A heading without "#" has no explicit end, so its list ends where the form of its first item does. */
function continuesList(heading: ListItem, item: ListItem, lineGap: number): boolean {
  const [firstChild] = heading.children;
  if (firstChild && isIndentedUnder(heading, firstChild)) return false;
  if (item.heading !== undefined) {
    const hasOnlyHeadings = !firstChild || firstChild.heading !== undefined;
    return heading.isDayHeading && !item.isDayHeading && hasOnlyHeadings;
  }
  if (!firstChild || item.hasMarker) return true;
  return !firstChild.hasMarker && lineGap <= firstChild.lineNumber - heading.lineNumber;
}

/** `lineGap` is 1 when no blank line precedes `item`. */
function isChildOf(parent: ListItem, item: ListItem, lineGap: number): boolean {
  if (parent.markdownLevel) return (item.markdownLevel ?? Infinity) > parent.markdownLevel;
  if (item.markdownLevel) return false;
  if (parent.heading !== undefined)
    return isIndentedUnder(parent, item) || continuesList(parent, item, lineGap);
  // An unmarked line that is indented after a blank line is only padded.
  const isAttached = item.hasMarker || lineGap === 1 || parent.children.length > 0;
  return isIndentedUnder(parent, item) && isAttached && (item.hasMarker || !parent.hasMarker);
}

/**
 * Builds the outline of a text from its headings and indentation. An indented line with no marker becomes the
 * notes of the marked item above it. `isDay` tells whether a text is a day and nothing else.
 */
export function groupLines(allLines: readonly ListLine[], isDay: DayTest): ListItem[] {
  const lines = allLines.filter((line) => !NON_CONTENT_LINE.test(line.text));
  const rootItems: ListItem[] = [];
  const ancestors: ListItem[] = [];
  lines.forEach((line, index) => {
    const previousItem = ancestors.at(-1);
    if (previousItem && canAppendToNotes(previousItem, line)) {
      previousItem.notes = previousItem.notes ? `${previousItem.notes}\n${line.text}` : line.text;
      return;
    }
    const item = createItem(line, lines[index + 1], isDay);
    const lineGap = line.lineNumber - (lines[index - 1]?.lineNumber ?? 0);
    while (ancestors.length > 0 && !isChildOf(ancestors.at(-1)!, item, lineGap)) ancestors.pop();
    (ancestors.at(-1)?.children ?? rootItems).push(item);
    ancestors.push(item);
  });
  return rootItems;
}

export function listDescendants(item: ListItem): ListItem[] {
  const descendants: ListItem[] = [];
  function addChildren({ children }: ListItem): void {
    for (const child of children) {
      descendants.push(child);
      addChildren(child);
    }
  }
  addChildren(item);
  return descendants;
}
