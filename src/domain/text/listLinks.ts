const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[\p{L}\p{N}][^\s<>"“”]*/giu;
const TRAILING_PUNCTUATION = ".,;:!?'’*…]";

export interface Link {
  url: string;
  /** The address without its scheme and `www.`. */
  label: string;
}

/** Removes the punctuation of the surrounding sentence. A `)` that closes a `(` of `address` stays. */
function trimAddress(address: string): string {
  let unmatchedCount = address.split(')').length - address.split('(').length;
  let end = address.length;
  for (; ; end -= 1) {
    const character = address.charAt(end - 1);
    if (character === ')' && unmatchedCount > 0) unmatchedCount -= 1;
    else if (!TRAILING_PUNCTUATION.includes(character)) return address.slice(0, end);
  }
}

/** The distinct web addresses in `text`, in order. */
export function listLinks(text: string): Link[] {
  const urls = (text.match(LINK_PATTERN) ?? [])
    .map(trimAddress)
    // Android matches only a lower-case scheme.
    .map((address) => address.replace(/^https?:/i, (scheme) => scheme.toLowerCase()))
    .map((address) => (address.startsWith('http') ? address : `https://${address}`));
  return [...new Set(urls)].map((url) => ({ url, label: url.replace(/^https?:\/\/(www\.)?|\/$/gi, '') }));
}
