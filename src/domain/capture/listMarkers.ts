import type { SourceLine } from '@/domain/text/splitLines';

const TAB_WIDTH = 4;
/** Such as a quote, a bullet and a checkbox. */
const MAX_MARKER_COUNT = 4;

const CHECKED_BOXES = [
  /^\[\s?[xXvV✓✔√-]\s?\](?!\()/,
  /^(?:[☑☒✅✓✔]|🗹)[\ufe0e\ufe0f]?/,
  /^:(?:white_check_mark|heavy_check_mark|ballot_box_with_check):/,
];

const OPEN_MARKERS = [
  // Empty checkboxes, with Obsidian's variants for tasks in progress.
  /^\[(?:\s{0,2}|[/>!?])\](?!\()/,
  /^(?:[☐□▢❏❑◻◽▫⬜]|🔲|🔳)[\ufe0e\ufe0f]?/,
  /^:(?:white_(?:large_|medium_|small_)?square|black_square_button):/,
  // Bullets that mean nothing else. U+F0xx are the glyphs of Word's symbol fonts.
  /^(?:[•◦‣⁃∙⦁·・･●○◯▪■◾◆◇❖▸►▶➡➢➤\uf000-\uf0ff]|🔹|🔸|👉)[\ufe0e\ufe0f]?/,
  // Characters that are bullets only before a space, or, in Word's lists, before a tab.
  /^(?:[-*+>‐‑‒–—−－＊→]|->)(?=\s|$|\[[ xX]?\])/,
  /^[o§Øüv]\t/,
];

/** On one line these may be text, as in "-v flag" or "e. coli"; on several they are a list. */
const REPEATED_MARKERS = [
  /^-(?=[^\s\d.,$£€-])/,
  /^\*(?=[^\s*][^*]*$)/,
  /^(?:[a-z]|[ivx]{2,4})\.(?=\s)/,
  /^\(?(?:[A-Za-z]|[ivx]{2,4})\)(?=\s)/,
  /^(?:[A-Z]\.|[IVX]{1,4}\.|[1-9]\.[1-9](?:\.\d)*\.?)\t/,
  /^(?:[①-⑳]|🔟|\d\ufe0f?\u20e3)/,
];

/** "1. ", "1- ", "1.Stamps", "1)", "(1)" and "１．". Before three digits, "(02)" is an area code. */
const ITEM_NUMBER =
  /^(?:\d{1,4}(?:[.-](?=\s|$)|\.(?=[A-Za-z]{4})|\))|\(\d\d?\)(?=\s+(?!\d{3}))|（?[\d０-９]{1,3}(?:）|[．、](?![\d０-９])))\s*/;
/** A day with a full stop, as German and other languages write it: "15. Jan" or "3. März". */
const DAY_AND_MONTH =
  /^\d\d?\.\s*(?:jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|märz?|apr(?:il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(?:ust)?|sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?)(?![a-z])/i;
/** Allows for an item that was deleted from the list. */
const NEIGHBOUR_OFFSETS = [-2, -1, 1, 2];

const STRIKETHROUGH = /^(~~?)([^~\s][^~]*)\1$/;

export interface ListLine extends SourceLine {
  indentWidth: number;
  hasMarker: boolean;
  isDone: boolean;
}

/** Joins anchored patterns, because one alternation is several times faster than a loop over them. */
function joinPatterns(patterns: readonly RegExp[]): RegExp {
  return new RegExp(`^(?:${patterns.map(({ source }) => source.slice('^'.length)).join('|')})\\s*`);
}

const CHECKED_BOX = joinPatterns(CHECKED_BOXES);

function toListLine({ lineNumber, text }: SourceLine): ListLine {
  const content = text.trimStart();
  const indentWidth = text.slice(0, -content.length).replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
  return { lineNumber, text: content, indentWidth, hasMarker: false, isDone: false };
}

function removeMarkers(line: ListLine, markerPattern: RegExp): ListLine {
  let { text, isDone, hasMarker } = line;
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount += 1) {
    const marker = markerPattern.exec(text)?.[0];
    if (marker === undefined) break;
    isDone ||= CHECKED_BOX.test(marker);
    hasMarker = true;
    text = text.slice(marker.length);
  }
  return text === line.text ? line : { ...line, text, isDone, hasMarker };
}

function getItemNumber({ text }: ListLine): number | undefined {
  const marker = ITEM_NUMBER.exec(text)?.[0];
  return marker === undefined ? undefined : Number(marker.normalize('NFKC').replace(/\D/g, ''));
}

/** Removes a line's number only if the other lines show that it numbers a list. */
function removeNumbering(lines: readonly ListLine[], markerPattern: RegExp): ListLine[] {
  const itemNumbers = lines.map(getItemNumber);
  const listNumbers = lines.flatMap((line, index) =>
    itemNumbers[index] === undefined || DAY_AND_MONTH.test(line.text) ? [] : itemNumbers[index],
  );
  const listNumberSet = new Set(listNumbers);
  // Markdown lets every item be "1.".
  const isOneRepeated = listNumbers.indexOf(1) !== listNumbers.lastIndexOf(1);
  const listLines = lines.filter((line, index) => line.hasMarker || itemNumbers[index] !== undefined);
  const isList = lines.length > 1 && 2 * listLines.length >= lines.length;

  return lines.map((line, index) => {
    const itemNumber = itemNumbers[index];
    if (itemNumber === undefined) return line;
    const item = { ...line, text: line.text.replace(ITEM_NUMBER, ''), hasMarker: true };
    const isInSequence =
      NEIGHBOUR_OFFSETS.some((offset) => listNumberSet.has(itemNumber + offset)) ||
      (itemNumber === 1 && isOneRepeated);
    const isItemIndex = isList && listNumberSet.has(itemNumber) && listLines[itemNumber - 1] === line;
    const hasCheckbox = item.text.startsWith('[') && markerPattern.test(item.text);
    return isInSequence || isItemIndex || hasCheckbox ? removeMarkers(item, markerPattern) : line;
  });
}

function normalizeText(line: ListLine): ListLine {
  const struckText = STRIKETHROUGH.exec(line.text)?.[2];
  const text = (struckText ?? line.text).replace(/\s\s+|\t/g, ' ').trim();
  return { ...line, text, isDone: line.isDone || struckText !== undefined };
}

/** Separates each line's text from its indentation, bullet, number and checkbox. */
export function parseListLines(sourceLines: readonly SourceLine[]): ListLine[] {
  const lines = sourceLines.map(toListLine);
  const repeatedMarkers = REPEATED_MARKERS.filter(
    (pattern) => lines.filter(({ text }) => pattern.test(text)).length > 1,
  );
  const markerPattern = joinPatterns([...CHECKED_BOXES, ...OPEN_MARKERS, ...repeatedMarkers]);
  const unmarkedLines = lines.map((line) => removeMarkers(line, markerPattern));
  return removeNumbering(unmarkedLines, markerPattern).map(normalizeText);
}
