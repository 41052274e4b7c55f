import { needsFollowingPhrase } from './danglingWords';
import { hasDayReference, isWeekdayOfNamedWeek } from './dayReferences';
import { trimPhrase, type PhraseMatcher } from './matchPhrase';
import { matchLeadingTime } from './matchTime';
import type { ShorthandFields, ShorthandKind, ShorthandMatch } from './shorthand';

/** "for 1 hour and 30 minutes" and "from 9 am to 10 am". */
const MAX_PHRASE_WORD_COUNT = 6;
/** A fast precondition: every leading time and every phrase of several words starts with one of these. */
const PHRASE_PREFIX = /^\(?(?:[\d@~]|(?:for|half|on|at|from) )/i;
const SEPARATORS = new Set('-–—|·:,');
const FULL_WIDTH_ASCII = /[！-～]/g;

/** A recognised phrase with the space and separator that join it to the title, as offsets into the line. */
export interface ShorthandSpan {
  kind: ShorthandKind;
  fields: ShorthandFields;
  start: number;
  end: number;
}

function getWordBefore(line: string, end: number): string {
  return line.slice(line.lastIndexOf(' ', end - 1) + 1, end);
}

/**
 * Only the longest match counts, so that "9h 30m" is refused whole and never read as "30m". `start` is the
 * offset of the space before the phrase, or -1 at the start of the line.
 */
function findLongestSuffix(
  line: string,
  end: number,
  matchPhrase: PhraseMatcher,
): { match: ShorthandMatch; start: number } | null {
  let suffix = null;
  let start = end;
  for (let wordCount = 1; wordCount <= MAX_PHRASE_WORD_COUNT && start > 0; wordCount += 1) {
    start = line.lastIndexOf(' ', start - 1);
    const phrase = line.slice(start + 1, end);
    const match = wordCount === 1 || PHRASE_PREFIX.test(phrase) ? matchPhrase(phrase) : null;
    if (match) suffix = { match, start };
  }
  return suffix;
}

function findLeadingTime(line: string): ShorthandSpan | null {
  if (!PHRASE_PREFIX.test(line)) return null;
  const words = line.split(' ', MAX_PHRASE_WORD_COUNT + 1);
  for (let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT); wordCount > 0; wordCount -= 1) {
    const phrase = words.slice(0, wordCount).join(' ');
    const match = matchLeadingTime(trimPhrase(phrase));
    if (!match) continue;
    const end = phrase.length + (SEPARATORS.has(words[wordCount] ?? '') ? ' - ' : ' ').length;
    return match.fields && end < line.length ? { kind: 'time', fields: match.fields, start: 0, end } : null;
  }
  return null;
}

/** True for the last phrase of "Monday, Friday", "2pm - 3pm" and "20 - 30 min". */
function continuesSeries(line: string, span: ShorthandSpan, matchPhrase: PhraseMatcher): boolean {
  const followsSeparator = SEPARATORS.has(line.charAt(span.start + 1));
  if (!followsSeparator && line[span.start - 1] !== ',') return false;
  const isNumeric = span.kind === 'duration' || span.kind === 'time';
  if (followsSeparator && isNumeric && /^[\d:]+$/.test(getWordBefore(line, span.start))) return true;
  return findLongestSuffix(line, span.start, matchPhrase)?.match.kind === span.kind;
}

function findTrailingSpan(
  line: string,
  titleStart: number,
  end: number,
  matchPhrase: PhraseMatcher,
): ShorthandSpan | null {
  const suffix = findLongestSuffix(line, end, matchPhrase);
  if (!suffix?.match.fields) return null;
  const followsSeparator = SEPARATORS.has(getWordBefore(line, suffix.start));
  const start = followsSeparator ? suffix.start - ' -'.length : suffix.start;
  const span = { kind: suffix.match.kind, fields: suffix.match.fields, start, end };
  const phrase = line.slice(start, end);
  const isAmbiguous =
    start <= titleStart ||
    needsFollowingPhrase(getWordBefore(line, start), phrase, span.kind) ||
    (span.kind === 'day' && isWeekdayOfNamedWeek(line.slice(titleStart, start), phrase)) ||
    continuesSeries(line, span, matchPhrase);
  return isAmbiguous ? null : span;
}

/** Lists the shorthand at the start and at the end of `text`, whose words are separated by single spaces. */
export function findShorthand(text: string, matchPhrase: PhraseMatcher): ShorthandSpan[] {
  const line = text.replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'));
  const leadingTime = findLeadingTime(line);
  const titleStart = leadingTime?.end ?? 0;
  const matchedKinds = new Set<ShorthandKind>();
  if (leadingTime) matchedKinds.add('time');
  if (leadingTime?.fields.estimateMin) matchedKinds.add('duration');

  const spans: ShorthandSpan[] = [];
  let titleEnd = line.length;
  for (;;) {
    const span = findTrailingSpan(line, titleStart, titleEnd, matchPhrase);
    if (!span || matchedKinds.has(span.kind)) break;
    matchedKinds.add(span.kind);
    spans.unshift(span);
    titleEnd = span.start;
  }
  if (leadingTime) spans.unshift(leadingTime);

  // The time in "Dentist next Friday at 3pm" would otherwise land on the day being planned.
  const isDayUnresolved =
    matchedKinds.has('time') && !matchedKinds.has('day') && hasDayReference(line.slice(titleStart, titleEnd));
  return isDayUnresolved ? spans.filter(({ kind }) => kind !== 'time') : spans;
}
