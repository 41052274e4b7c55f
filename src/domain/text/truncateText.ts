import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';
/** A longer final word, such as a link, is cut instead of dropped. */
const MAX_DROPPED_WORD_LENGTH = 20;

/** Limits `text` to `maxLength` UTF-16 code units, ellipsis included, at a word or grapheme boundary. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength - ELLIPSIS.length);
  const endsAtWord = spaceIndex > 0 && maxLength - ELLIPSIS.length - spaceIndex <= MAX_DROPPED_WORD_LENGTH;
  if (endsAtWord) return text.slice(0, spaceIndex) + ELLIPSIS;
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (length + grapheme.length + ELLIPSIS.length > maxLength) break;
    length += grapheme.length;
  }
  return text.slice(0, length) + ELLIPSIS;
}
