const DIGIT = /\p{Nd}/u;

/** Unicode stores the digits of each script in order, from zero to nine. */
function toAsciiDigit(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) precedingDigitCount += 1;
  return String(precedingDigitCount % 10);
}

/** On Android, expo-calendar writes its ISO dates in the digits of the phone's locale. */
export function parseEventDate(date: string | Date): number {
  const instant = new Date(
    typeof date === 'string' ? date.replace(/\p{Nd}/gu, toAsciiDigit) : date,
  ).getTime();
  if (!date || Number.isNaN(instant)) throw new RangeError('The date of a calendar event is not an ISO date');
  return instant;
}
