import type { SourceLine } from '@/domain/text/splitLines';

const TAB_WIDTH = 4;
/** Such as a quote, a bullet, a number and a checkbox. */
const MAX_MARKER_COUNT = 4;

/** WhatsApp puts "[12/01, 09:15] Me: " before each copied message, and "12/01/27, 09:15 - Me: " in exports. */
const CHAT_HEADERS = [
  /^\[(?=[^\]]{0,20}\d:\d\d)(?=[^\]]{0,20}\d[/.-]\d)[\d/.,: apm-]{9,28}\] [^:]{1,40}: /i,
  /^\d{1,4}[/.-]\d\d?[/.-]\d{1,4},? \d\d?:\d\d(?: [ap]m)? - [^:]{1,40}: /i,
];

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
  /^(?:[o§Øüv]|[A-Z]\.|[a-z]\.|[IVX]{1,4}\.|\d+(?:\.\d+)+\.?)\t/,
  // Numbers and letters: "1. ", "1- ", "1.Stamps", "1)", "(1)", "a) ", "１．", "①" and keycaps.
  /^(?:\d{1,3}|1000)(?:[.-](?=\s|$)|\.(?=[A-Za-z]{4}))/,
  /^(?:\d{1,3}\)|\(\d{1,2}\)(?=\s)|\(?(?:[A-Za-z]|[ivx]{2,4})\)(?=\s))/,
  /^(?:（?[\d０-９]{1,3}(?:）|[．、](?![\d０-９]))|[①-⑳]|\d\ufe0f?\u20e3)/,
];

/** On one line these may be text, as in "-v flag" or "e. coli"; on several they are a list. */
const REPEATED_MARKERS = [/^-(?=[^\s\d.,$£€-])/, /^\*(?=[^\s*][^*]*$)/, /^(?:[a-z]|[ivx]{2,4})\.(?=\s)/];

const STRIKETHROUGH = /^(~~?)([^~\s][^~]*)\1$/;

export interface ListLine extends SourceLine {
  indentWidth: number;
  hasMarker: boolean;
  isDone: boolean;
}

/** Joins anchored patterns, because one alternation is several times faster than a loop over them. */
function joinPatterns(patterns: readonly RegExp[], flags = ''): RegExp {
  return new RegExp(`^(?:${patterns.map(({ source }) => source.slice('^'.length)).join('|')})\\s*`, flags);
}

const CHAT_HEADER = joinPatterns(CHAT_HEADERS, 'i');
const CHECKED_BOX = joinPatterns(CHECKED_BOXES);

function parseListLine({ lineNumber, text }: SourceLine, markerPattern: RegExp): ListLine {
  const unindentedText = text.trimStart();
  const indentWidth = text.slice(0, -unindentedText.length).replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
  let content = unindentedText.replace(CHAT_HEADER, '');
  let isDone = false;
  let markerCount = 0;
  while (markerCount < MAX_MARKER_COUNT) {
    const marker = markerPattern.exec(content)?.[0];
    if (marker === undefined) break;
    isDone ||= CHECKED_BOX.test(marker);
    content = content.slice(marker.length);
    markerCount += 1;
  }
  const struckText = STRIKETHROUGH.exec(content)?.[2];
  return {
    lineNumber,
    text: (struckText ?? content).replace(/\s\s+|\t/g, ' ').trim(),
    indentWidth,
    hasMarker: markerCount > 0,
    isDone: isDone || struckText !== undefined,
  };
}

/** Separates each line's text from its indentation, bullet, number and checkbox. */
export function parseListLines(lines: readonly SourceLine[]): ListLine[] {
  const unindentedTexts = lines.map((line) => line.text.trimStart());
  const repeatedMarkers = REPEATED_MARKERS.filter(
    (pattern) => unindentedTexts.filter((text) => pattern.test(text)).length > 1,
  );
  const markerPattern = joinPatterns([...CHECKED_BOXES, ...OPEN_MARKERS, ...repeatedMarkers]);
  return lines.map((line) => parseListLine(line, markerPattern));
}
