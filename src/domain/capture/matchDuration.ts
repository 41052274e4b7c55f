import { MAX_ESTIMATE_MINUTES, MIN_ESTIMATE_MINUTES } from '@/contracts/limits';

import type { ShorthandMatch } from './shorthand';

/** Above it, "400m" is more likely a distance. */
const MAX_BARE_MINUTES = 90;

const MINUTES = /^(?:for |~)?(\d{1,4}) ?(m|mins?|minutes?)$/i;
const HOURS = /^(?:for |~)?(\d{1,2}(?:[.,]\d\d?)?) ?(?:h|hrs?|hours?)$/i;
const HOURS_AND_MINUTES =
  /^(?:for |~)?(\d{1,2}) ?(?:h|hrs?|hours?)(?:(\d\d)|,? ?(?:and )?(\d\d?) ?(?:m|mins?|minutes?))$/i;
/** A fast precondition: every duration ends with a unit, or with the minutes of "1h30". */
const DURATION_ENDING = /[mnsehr](?:\d\d)?$/i;
/** "4H" and "3M" are names. */
const UPPER_CASE_UNIT_LETTER = /\d ?[HM](?![A-Za-z])/;
const WRITTEN_DURATIONS = new Map([
  ['half an hour', 30],
  ['for half an hour', 30],
  ['for an hour', 60],
]);

function isValidEstimate(totalMinutes: number): boolean {
  return totalMinutes >= MIN_ESTIMATE_MINUTES && totalMinutes <= MAX_ESTIMATE_MINUTES;
}

/** Returns undefined when `phrase` is not a duration, and NaN when it is an implausible one. */
function parseMinutes(phrase: string): number | undefined {
  const [, minutes, unit] = MINUTES.exec(phrase) ?? [];
  if (minutes) return unit === 'm' && Number(minutes) > MAX_BARE_MINUTES ? NaN : Number(minutes);
  const [, decimalHours] = HOURS.exec(phrase) ?? [];
  if (decimalHours) return Math.round(Number(decimalHours.replace(',', '.')) * 60);
  const [, hours, attachedMinutes, unitMinutes] = HOURS_AND_MINUTES.exec(phrase) ?? [];
  const extraMinutes = Number(attachedMinutes ?? unitMinutes);
  if (hours) return extraMinutes < 60 ? Number(hours) * 60 + extraMinutes : NaN;
  return WRITTEN_DURATIONS.get(phrase.toLowerCase());
}

export function matchDuration(phrase: string): ShorthandMatch | null {
  if (!DURATION_ENDING.test(phrase)) return null;
  const estimateMin = parseMinutes(phrase);
  if (estimateMin === undefined) return null;
  const isValid = isValidEstimate(estimateMin) && !UPPER_CASE_UNIT_LETTER.test(phrase);
  return { kind: 'duration', fields: isValid ? { estimateMin } : null };
}
