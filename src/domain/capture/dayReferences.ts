import { TOMORROW_NAMES, WEEKDAY_NAMES } from './matchDay';

const TOMORROW = `(?:${TOMORROW_NAMES.join('|')})`;
const FULL_WEEKDAY = `(?:${WEEKDAY_NAMES.map(([fullName]) => fullName).join('|')})`;
// "sun" is excluded, because alone it is usually the noun.
const WEEKDAY = `(?:${WEEKDAY_NAMES.flat()
  .filter((name) => name !== 'sun')
  .join('|')})`;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';

const DATES = [
  `\\d\\d?${ORDINAL_SUFFIX}? (?:of )?${MONTH}`,
  `${MONTH} \\d\\d?${ORDINAL_SUFFIX}?`,
  '\\d{4}-\\d\\d-\\d\\d',
  '\\d\\d?\\.\\d\\d\\.(?:\\d{2,4})?',
];

/** These name a day at any position in a title. */
const UNAMBIGUOUS_REFERENCES = [
  ...DATES,
  TOMORROW,
  `^${FULL_WEEKDAY}`,
  `(?:on|this|next|every) ${WEEKDAY}s?`,
  `${WEEKDAY} (?:morning|afternoon|evening|night)`,
  'in (?:\\d{1,3}|a|one|two|three|four|five|six) (?:day|week|month)s?',
];

/** Elsewhere in a title these usually describe a noun, as in "the Friday demo" and "1/2 inch screws". */
const FINAL_REFERENCES = [
  `${WEEKDAY}s?`,
  '(?:next|every) (?:day|week|month)s?',
  '(?:this|next|every) weekend',
  `the \\d\\d?${ORDINAL_SUFFIX}`,
  '\\d\\d?/\\d\\d?(?:/\\d{2,4})?',
];

/** Unlike `\b`, it rejects the possessive of "tomorrow’s lesson". */
const WORD_END = '(?:[ ).,:;]|$)';
const TITLE_END = '[).,:;]*$';

const DAY_REFERENCE = new RegExp(
  `(?:^|[ (])(?:(?:${UNAMBIGUOUS_REFERENCES.join('|')})${WORD_END}|(?:${FINAL_REFERENCES.join('|')})${TITLE_END})`,
  'i',
);
const FINAL_WEEK_REFERENCE = new RegExp(`(?:^| )(?:(?:next|a) week|${DATES.join('|')}),?$`, 'i');
const WEEKDAY_PHRASE = new RegExp(` (?:${WEEKDAY}|sun)\\b`, 'i');

/** True for "Dentist next Friday" and "Gym tomorrow morning", whose day the shorthand does not resolve. */
export function hasDayReference(title: string): boolean {
  return DAY_REFERENCE.test(title);
}

/** True when `phrase` is a weekday whose week `precedingText` names, as in "next week on Friday". */
export function isWeekdayOfNamedWeek(precedingText: string, phrase: string): boolean {
  return WEEKDAY_PHRASE.test(phrase) && FINAL_WEEK_REFERENCE.test(precedingText);
}
