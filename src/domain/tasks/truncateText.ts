import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';

/** Limits `text` to `maxLength` UTF-16 code units, ellipsis included, without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (length + grapheme.length + ELLIPSIS.length > maxLength) break;
    length += grapheme.length;
  }
  return text.slice(0, length).trimEnd() + ELLIPSIS;
}
