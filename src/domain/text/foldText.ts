const ASCII_ONLY = /^[ -~]*$/;
/** Finds a character other than ASCII, curly quotes, dashes, Chinese characters and emoji, which never decompose. */
const POSSIBLY_DECOMPOSABLE = /[^ -~‘’“”–—\u4e00-\u9fff\u{1f300}-\u{1faff}]/u;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]|[\u00ad\u200b-\u200f\u2060\ufeff]|\ufe0f/g;
/** Characters that Unicode does not decompose into the plain form that people type. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const PLAIN_FORM_KEYS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The form in which texts are compared: without case, accents or typographic variants. */
export function foldText(text: string): string {
  if (ASCII_ONLY.test(text)) return text.toLowerCase();
  // On Android, `normalize` crosses into Java.
  return (POSSIBLY_DECOMPOSABLE.test(text) ? text.normalize('NFKD') : text)
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(PLAIN_FORM_KEYS, (character) => PLAIN_FORMS[character] ?? character);
}

export function listFoldedWords(text: string): string[] {
  return foldText(text).split(/\s+/).filter(Boolean);
}
