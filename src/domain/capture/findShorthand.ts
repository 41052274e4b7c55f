import type { LocalDate } from '@/contracts/records';

import { needsFollowingPhrase } from './danglingWords';
import { endsWithDayReference } from './matchDay';
import { matchDuration } from './matchDuration';
import { matchLeadingTime, matchTrailingTime } from './matchTime';
import type { ShorthandFields, ShorthandKind, ShorthandMatch } from './shorthand';

/** "for 1 hour and 30 minutes" and "from 9 am to 10 am". */
const MAX_PHRASE_WORD_COUNT = 6;
const SEPARATOR_WORD = /^[-–—|·:,]$/;
const FULL_WIDTH_ASCII = /[！-～]/g;

/** A recognised phrase, as the word indexes from `start` up to and excluding `end`. */
export interface ShorthandSpan {
  kind: ShorthandKind;
  fields: ShorthandFields;
  start: number;
  end: number;
}

type DayPhrases = ReadonlyMap<string, LocalDate>;

/** Drops what may surround a phrase: "(45m)", "tomorrow," and the full stop that dictation adds. */
function getPhrase(words: readonly string[], start: number, end: number): string {
  return words
    .slice(start, end)
    .join(' ')
    .replace(/(.)[.,;:]$/, '$1')
    .replace(/^\((.+)\)$/, '$1');
}

function matchTrailingPhrase(phrase: string, dayPhrases: DayPhrases): ShorthandMatch | null {
  if (phrase === '!') return { kind: 'star', fields: { isStarred: true } };
  const date = dayPhrases.get(phrase.toLowerCase());
  if (date) return { kind: 'day', fields: { date } };
  return matchDuration(phrase) ?? matchTrailingTime(phrase);
}

/** Only the longest match counts, so that "9h 30m" is refused whole and never read as "30m". */
function findLongestSuffix(
  words: readonly string[],
  titleStart: number,
  end: number,
  dayPhrases: DayPhrases,
): (ShorthandMatch & { start: number }) | null {
  for (let start = Math.max(titleStart, end - MAX_PHRASE_WORD_COUNT); start < end; start += 1) {
    const match = matchTrailingPhrase(getPhrase(words, start, end), dayPhrases);
    if (match) return { ...match, start };
  }
  return null;
}

function findLeadingTime(words: readonly string[]): ShorthandSpan | null {
  for (let end = Math.min(words.length, MAX_PHRASE_WORD_COUNT); end > 0; end -= 1) {
    const match = matchLeadingTime(getPhrase(words, 0, end));
    if (!match) continue;
    const titleStart = SEPARATOR_WORD.test(words[end] ?? '') ? end + 1 : end;
    const { kind, fields } = match;
    return fields && titleStart < words.length ? { kind, fields, start: 0, end: titleStart } : null;
  }
  return null;
}

/** True for the last phrase of "Monday, Friday", "2pm - 3pm" and "20 - 30 min". */
function continuesSeries(
  words: readonly string[],
  kind: ShorthandKind,
  start: number,
  dayPhrases: DayPhrases,
): boolean {
  const followsSeparator = SEPARATOR_WORD.test(words[start] ?? '');
  const previousWord = words[start - 1] ?? '';
  if (!followsSeparator && !previousWord.endsWith(',')) return false;
  if (followsSeparator && kind !== 'day' && kind !== 'star' && /^[\d:]+$/.test(previousWord)) return true;
  return findLongestSuffix(words, 0, start, dayPhrases)?.kind === kind;
}

function findTrailingSpan(
  words: readonly string[],
  titleStart: number,
  end: number,
  dayPhrases: DayPhrases,
): ShorthandSpan | null {
  const match = findLongestSuffix(words, titleStart, end, dayPhrases);
  if (!match?.fields) return null;
  const { kind, fields } = match;
  const start = SEPARATOR_WORD.test(words[match.start - 1] ?? '') ? match.start - 1 : match.start;
  const previousWord = (words[start - 1] ?? '').toLowerCase().replace(/:$/, '');
  const isDoubtful =
    start <= titleStart ||
    needsFollowingPhrase(previousWord, kind) ||
    continuesSeries(words, kind, start, dayPhrases);
  return isDoubtful ? null : { kind, fields, start, end };
}

function setsSameField(first: ShorthandSpan, second: ShorthandSpan): boolean {
  return Object.keys(first.fields).some((name) => name in second.fields);
}

/** Lists the shorthand at the start and at the end of a line, in reading order. */
export function findShorthand(typedWords: readonly string[], dayPhrases: DayPhrases): ShorthandSpan[] {
  const words = typedWords.map((word) =>
    word.replace(FULL_WIDTH_ASCII, (letter) => letter.normalize('NFKC')),
  );
  const leadingTime = findLeadingTime(words);
  const spans = leadingTime ? [leadingTime] : [];
  const titleStart = leadingTime?.end ?? 0;
  let titleEnd = words.length;
  for (;;) {
    const span = findTrailingSpan(words, titleStart, titleEnd, dayPhrases);
    if (!span || spans.some((other) => setsSameField(span, other))) break;
    spans.push(span);
    titleEnd = span.start;
  }
  // The time in "Dentist next Friday at 3pm" would otherwise land on the day being planned.
  const isDayUnresolved =
    spans.some(({ kind }) => kind === 'time') &&
    !spans.some(({ kind }) => kind === 'day') &&
    endsWithDayReference(getPhrase(words, titleStart, titleEnd));
  return spans
    .filter(({ kind }) => !(isDayUnresolved && kind === 'time'))
    .sort((first, second) => first.start - second.start);
}
