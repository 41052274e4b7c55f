import type { DayPart } from './rule';

/** From Sunday on. Each also matches the misspellings in `FULL_WEEKDAY`. */
const WEEKDAY_PREFIXES = [/^sun/, /^mon/, /^te?u/, /^we/, /^th/, /^f/, /^sat/];
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const UNIT_ORDINALS = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth';

// Sources of regular expressions. Only DAY_PART_SUFFIX has a capture.
export const FULL_WEEKDAY =
  '(?:mon|tues?|te?us|wed(?:nes|ens|ns|es)|wen(?:d?e?s)|thur?s|thur|thrus|fri|fir|sat[ue]r|sun)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)`;
export const MONTH =
  '(?:jan(?:uary|urary)?|feb(?:r?uary|rary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:tember|t)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const TOMORROW = '(?:tomm?orr?ow|tmrw?|tmw)';
export const NUMBER_WORD = `(?:${NUMBER_WORDS.join('|')})`;
export const COUNT = `(?:\\d{1,3}|${NUMBER_WORD})`;
export const ORDINAL = `(?:\\d\\d?(?:st|nd|rd|th)|(?:(?:twenty|thirty)[ -])?(?:${UNIT_ORDINALS})|(?:ten|eleven|twelf|(?:thir|four|fif|six|seven|eigh|nine)teen|twentie|thirtie)th)`;
export const DAY_PART = '(?:morning|afternoon|evening|night)';
export const DAY_PART_SUFFIX = `(?: (?:in the |at |early |late )?(${DAY_PART}))?`;

/** 0 is Sunday. `name` is in lower case. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.findIndex((prefix) => prefix.test(name));
}

/** `text` matches `COUNT`, or is an article, which counts as 1. */
export function parseCount(text: string): number {
  return /^\d/.test(text) ? Number(text) : Math.max(1, NUMBER_WORDS.indexOf(text) + 1);
}

/** `text` is the capture of `DAY_PART_SUFFIX`. */
export function toDayPart(text: string | undefined): DayPart | undefined {
  return text as DayPart | undefined;
}
