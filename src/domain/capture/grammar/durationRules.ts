import { MAX_ESTIMATE_MINUTES, MIN_ESTIMATE_MINUTES } from '@/contracts/limits';
import { MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';

import { createRule, type Clarity, type PhraseValue, type Rule } from './rule';
import { NUMBER_WORD, parseCount } from './vocabulary';

/** Above it, "400m" is more likely a distance. */
const MAX_BARE_MINUTES = 90;
const HOUR_UNIT = '(?:hours?|hrs?|h)';
const MINUTE_UNIT = '(?:minutes?|mins?|m)';
/** Captures the hours, a half, the minutes after hours in two forms, and minutes alone. */
const LENGTH = `(?:(\\d{1,3}(?:[.,]\\d\\d?)? ?|(?:${NUMBER_WORD}|an) )${HOUR_UNIT}(?:( and a half)|(\\d\\d)|,? ?(?:and )?(\\d\\d?) ?${MINUTE_UNIT})?|(\\d{1,4} ?|(?:five|ten) )${MINUTE_UNIT}|half an hour)`;
const LENGTH_START = `\\d|an|half|${NUMBER_WORD}`;
/** As in "24h pharmacy" and "48 hours". */
const WHOLE_DAY_MINUTES = [1, 2, 3].map((dayCount) => dayCount * MINUTES_PER_DAY);

/** `groups` are the captures of `LENGTH`. NaN for "1h75". */
function parseLength([hours, half, attachedMinutes, unitMinutes, minutes]: (string | undefined)[]): number {
  if (minutes) return parseCount(minutes.trim());
  if (!hours) return 30;
  const extraMinutes = half ? 30 : Number(attachedMinutes ?? unitMinutes ?? 0);
  return extraMinutes < 60 ? Math.round(parseCount(hours.trim().replace(',', '.')) * 60) + extraMinutes : NaN;
}

function getClarity(phrase: string, totalMinutes: number, hasPrefix: boolean): Clarity {
  if (hasPrefix) return 'explicit';
  if (WHOLE_DAY_MINUTES.includes(totalMinutes) || /^(?:an|\d\d) hour$/.test(phrase)) return 'suggested';
  // "10m rope", "5 min rice" and "40 hours training" name a thing.
  const canNameThing =
    /(?:minute|[^1] hour)$/.test(phrase) ||
    totalMinutes < 10 ||
    totalMinutes > 8 * 60 ||
    (/^\d+ ?m$/.test(phrase) && totalMinutes % 15 !== 0);
  return canNameThing ? 'ambiguous' : 'contextual';
}

function parseDuration([phrase = '', prefix, ...groups]: (string | undefined)[]): PhraseValue {
  const estimateMin = parseLength(groups);
  const isDistance = /^\D*\d+ ?m$/.test(phrase) && estimateMin > MAX_BARE_MINUTES;
  const isValid = estimateMin >= MIN_ESTIMATE_MINUTES && estimateMin <= MAX_ESTIMATE_MINUTES && !isDistance;
  return {
    kind: 'duration',
    fields: isValid ? { estimateMin } : null,
    clarity: getClarity(phrase, estimateMin, prefix !== undefined),
  };
}

export const DURATION_RULES: Rule[] = [
  createRule(
    `in|${LENGTH_START}`,
    `(?:in |(?=.{1,20} from now))${LENGTH}(?: from now|['’]?s? time)?`,
    ([, ...groups], { timeOfDay }) => {
      const delayMinutes = parseLength(groups);
      if (!timeOfDay || !(delayMinutes < MINUTES_PER_DAY))
        return { kind: 'duration', fields: null, clarity: 'contextual' };
      const startTime = toLocalTime((toMinuteOfDay(timeOfDay) + delayMinutes) % MINUTES_PER_DAY);
      return { kind: 'time', fields: { startTime }, clarity: 'contextual', isFromNow: true };
    },
  ),
  createRule('\\d', `\\d{1,3}(?: ?[-–] ?| to )\\d{1,3} ?(?:${MINUTE_UNIT}|${HOUR_UNIT})`, () => ({
    kind: 'duration',
    fields: null,
    clarity: 'contextual',
  })),
  createRule(`for|~|${LENGTH_START}`, `(for (?:about )?|~ ?)?${LENGTH}`, parseDuration),
];
