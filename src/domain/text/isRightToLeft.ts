/** The Unicode blocks from Hebrew to Arabic Extended, and their presentation forms. */
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Whether the first letter of `text` is from a right-to-left script. */
export function isRightToLeft(text: string): boolean {
  return RTL_LETTER_PATTERN.test(/\p{L}/u.exec(text)?.[0] ?? '');
}
