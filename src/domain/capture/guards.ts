import {
  ADD_REQUEST,
  BY_VERBS,
  DANGLING_WORDS,
  DAY_NAME_PREFIXES,
  DETERMINERS,
  LENGTH_PREFIXES,
  LENGTH_SUFFIXES,
  LEVEL_TASK,
  MEDIA_TASK,
  NUMBERED_NOUNS,
  OBJECT_VERBS,
  ON_VERBS,
  PLANNING_VERBS,
  PREPARATION,
  PROGRAMME_TASK,
  PUBLICATION_PREFIXES,
  SALE_TASK,
  SCHEDULED_NOUNS,
  SCHEDULING_REQUEST,
  TASK_VERBS,
  TIME_ZONES,
  TIMED_NOUNS,
} from './contextWords';
import type { Phrase } from './grammar/rule';
import { WEEKDAY } from './grammar/vocabulary';
import type { PhraseContext } from './phraseContext';

/** A phrase is applied, offered, or left as the title's own words. */
export type Verdict = 'sure' | 'plausible' | 'text';

export interface GuardInput extends PhraseContext {
  phrase: Phrase;
  /** The character after the phrase. */
  nextCharacter: string;
  /** Tests the whole line, once for each `pattern`. */
  matchesLine: (pattern: RegExp) => boolean;
  /** The line has a time that is more than a bare number. */
  hasTime: boolean;
}

/** "4H" and "3M" are names. */
const UPPER_CASE_UNIT_LETTER = /\d ?[HM](?![A-Za-z])/;
const VERSE_REFERENCE = /\b(?:read|study|memori[sz]e|bible|verse|mix|video|lap|mile)\b/i;
const LOWER_CASE_LETTER = /[a-z]/;
/** Unlike weekdays and months, these have a capital only in a name or in Title Case. */
const CAPITALIZED_COMMON_WORD =
  /\b(?:To(?:day|night|morrow)|Minutes|Hours|Days|First|Fourth|Fifth|Midnight|Noon)\b/;
/** In "Lose 5 kg in 2 months" the offset is a target. */
const GOAL = /^(?:lose|gain|save|learn|reach) .* in /i;
const QUESTION = /^(?:is|was|are) .*\?$/i;
const WEEKDAY_NAME = new RegExp(`\\b(?:${WEEKDAY}s?|weekdays?|mwf|tth)\\b`, 'i');

function toVerdict(isSure: boolean): Verdict {
  return isSure ? 'sure' : 'plausible';
}

function isNextToDay({ adjacentKinds }: GuardInput): boolean {
  return adjacentKinds.includes('day') || adjacentKinds.includes('recurrence');
}

/** False when the word before the phrase needs it, as in "slides for tomorrow" and "until 5pm". */
function isDetachable({ previousWord, matchesLine, isLeading, adjacentKinds }: GuardInput): boolean {
  const hasDayAndTime = adjacentKinds.some(
    (kind) => kind === 'time' || kind === 'day' || kind === 'recurrence',
  );
  if (previousWord === 'for' && hasDayAndTime) return !matchesLine(PREPARATION);
  if (previousWord === 'to') return matchesLine(ADD_REQUEST);
  if (['for', 'of', 'starting'].includes(previousWord)) return isLeading || matchesLine(SCHEDULING_REQUEST);
  return previousWord === 'on' || previousWord === 'at' || !DANGLING_WORDS.has(previousWord);
}

export function isDeadline({ previousWord, secondPreviousWord }: PhraseContext): boolean {
  if (previousWord === 'by') return !BY_VERBS.has(secondPreviousWord);
  return /^(?:due|deadline):?$/.test(previousWord === 'on' ? secondPreviousWord : previousWord);
}

/** True for the "Sat" of "Sat nav", which an ambiguous phrase is unless its context says otherwise. */
function isOrdinaryWord({ phrase, text, previousWord, matchesLine }: GuardInput): boolean {
  const isExam = text === 'SAT' && previousWord !== 'on' && matchesLine(LOWER_CASE_LETTER);
  const isNamedDay =
    phrase.clarity !== 'explicit' && DAY_NAME_PREFIXES.has(previousWord) && /^[a-z]+days?\b/i.test(text);
  const isNumbered = NUMBERED_NOUNS.has(previousWord) && phrase.clarity !== 'contextual' && /^\d/.test(text);
  return isExam || isNamedDay || isNumbered || DETERMINERS.has(previousWord);
}

function judgeAmbiguousDay(input: GuardInput, hasPreposition: boolean): Verdict {
  const { text, isComplete, isLeading, hasTime, nextCharacter, adjacentKinds, nextWord } = input;
  const isWeekday = /^[a-z]+$/i.test(text);
  if (!isComplete) {
    if (isLeading && hasPreposition && TASK_VERBS.has(nextWord)) return 'sure';
    // "Sat football 10am", but not "Sun salutations 7am".
    if (isLeading && isWeekday && hasTime) return toVerdict(text.toLowerCase() !== 'sun');
    if (isLeading && isWeekday && TASK_VERBS.has(nextWord)) return 'plausible';
    return isWeekday && hasTime && !/^(?:sun|sat)$/i.test(text) ? 'plausible' : 'text';
  }
  const isHeading = isLeading && isWeekday && nextCharacter === ':';
  const isScheduled = adjacentKinds.includes('time') || adjacentKinds.includes('recurrence');
  return toVerdict(hasPreposition || isHeading || isScheduled || (isWeekday && hasTime));
}

function judgeContextualDay(input: GuardInput, hasPreposition: boolean): Verdict {
  const { text, previousWord, nextWord, isComplete, isLeading, hasTime, matchesLine, adjacentKinds } = input;
  if (PLANNING_VERBS.has(previousWord) && /^(?:next|this) /i.test(text)) return toVerdict(hasTime);
  if (/^in /i.test(text) && matchesLine(GOAL)) return 'plausible';
  if (isComplete || hasPreposition || adjacentKinds.includes('time')) return 'sure';
  // "May 5" and "March 10" can be a name or a verb with a count.
  const isDate =
    /\d/.test(text) && !/^(?:(?:may|mar|march) \d+|may the 4th|\d+ may|4th of july|july 4th)$/i.test(text);
  if (isLeading) return toVerdict(isDate || hasTime || TASK_VERBS.has(nextWord) || /^in /i.test(text));
  return toVerdict((isDate || hasTime) && matchesLine(SCHEDULING_REQUEST));
}

function judgeDay(input: GuardInput): Verdict {
  const { phrase, previousWord, secondPreviousWord, isComplete, isInSeries, matchesLine } = input;
  if (phrase.isPossessive || DETERMINERS.has(previousWord)) {
    // "Remind me about tomorrow’s meeting at 10" is tomorrow, and "Plan tomorrow’s lesson at 3" is not.
    const isEventDay =
      phrase.clarity !== 'ambiguous' && phrase.clarity !== 'suggested' && matchesLine(SCHEDULING_REQUEST);
    const isSubject =
      phrase.isPossessive === true &&
      /^(?:me|reminder) (?:about|of|for)$/.test(`${secondPreviousWord} ${previousWord}`);
    return isEventDay ? toVerdict(input.hasTime || isSubject) : 'text';
  }
  if (isOrdinaryWord(input)) return 'text';
  const hasByParticle = previousWord === 'by' && !isDeadline(input);
  const isIntroduced = isDeadline(input) || previousWord === 'on' || previousWord === 'for';
  const hasPreposition = isIntroduced && (isComplete || !ON_VERBS.has(secondPreviousWord));
  const verdicts = {
    // In "USA Today subscription" the capital marks a name.
    explicit: () => toVerdict(isComplete || input.isLeading || !/^To[a-z]+$/.test(input.text)),
    contextual: () => judgeContextualDay(input, hasPreposition),
    ambiguous: () => judgeAmbiguousDay(input, hasPreposition),
    suggested: () => (isComplete || input.hasTime ? ('plausible' as const) : ('text' as const)),
  };
  const verdict = verdicts[phrase.clarity]();
  if (verdict !== 'sure') return verdict;
  return toVerdict(
    (isDeadline(input) || hasByParticle || isDetachable(input)) && !isInSeries && !matchesLine(QUESTION),
  );
}

function judgeRecurrence(input: GuardInput): Verdict {
  const { phrase, text, previousWord, nextWord, isComplete, isLeading, hasTime } = input;
  if (phrase.clarity === 'explicit') return toVerdict(previousWord === 'for' || isDetachable(input));
  if (phrase.clarity === 'contextual' && /^(?:reminder|alarm|alert|event)s?$/.test(nextWord)) return 'sure';
  if (isOrdinaryWord(input)) return 'text';
  if (phrase.clarity === 'suggested' || !isDetachable(input) || OBJECT_VERBS.has(previousWord))
    return 'plausible';
  // "Weekly review" is a title, and "Mondays gym 7am" a repeat.
  const isPlural = text.toLowerCase().endsWith('s');
  return toVerdict(isComplete || (isPlural && (previousWord === 'on' || (isLeading && hasTime))));
}

/** True for the bare range of "Stats every mon 9-10" and "Fri 9-10 Stats". That of "Tomorrow 2-3 apples" is a count. */
function isRangeOfDay({ phrase, precedingDayText, isComplete, isLeading }: GuardInput): boolean {
  if (!phrase.fields?.estimateMin || precedingDayText === '') return false;
  return isComplete || (isLeading && WEEKDAY_NAME.test(precedingDayText));
}

function judgeTime(input: GuardInput): Verdict {
  const { phrase, text, previousWord, nextWord, isComplete, isLeading, matchesLine } = input;
  const isTimetableEntry = isLeading && text.includes(':');
  const endsClause = isComplete || (/^at /i.test(text) && TASK_VERBS.has(nextWord));
  const isAnchored = isTimetableEntry || (isNextToDay(input) && (endsClause || isLeading));
  if (phrase.clarity !== 'explicit' && !isRangeOfDay(input)) {
    if (
      NUMBERED_NOUNS.has(previousWord) ||
      (!isComplete && !isAnchored && !(isLeading && /^(?:at|in) /i.test(text)))
    )
      return 'text';
    if (phrase.clarity === 'suggested')
      return toVerdict(isAnchored && previousWord === 'for' && SCHEDULED_NOUNS.has(input.secondPreviousWord));
    if (!isAnchored && (matchesLine(SALE_TASK) || matchesLine(LEVEL_TASK))) return 'plausible';
    // Alone, "3:16" and "12.30" are rarely times.
    if (phrase.clarity === 'ambiguous' && !isAnchored)
      return /^\d\d?(?:\.|:\d[^05])/.test(text) ? 'text' : 'plausible';
    if (!isAnchored && /^\d/.test(text) && matchesLine(VERSE_REFERENCE)) return 'plausible';
  }
  const namesNoun =
    DETERMINERS.has(previousWord) ||
    (!isLeading && !isAnchored && /^\d/.test(text) && TIMED_NOUNS.has(nextWord));
  const isAttached = !isDetachable(input) && previousWord !== 'from';
  return toVerdict(
    (!namesNoun || matchesLine(SCHEDULING_REQUEST)) &&
      !isAttached &&
      !input.isInSeries &&
      !TIME_ZONES.has(nextWord),
  );
}

function judgeDuration({
  phrase,
  text,
  previousWord,
  nextWord,
  isComplete,
  isLeading,
  isInSeries,
  matchesLine,
}: GuardInput): Verdict {
  const isQualified = [DETERMINERS, DANGLING_WORDS, LENGTH_PREFIXES].some((words) => words.has(previousWord));
  if (isQualified || isInSeries || LENGTH_SUFFIXES.has(nextWord)) return 'text';
  const canBeName = UPPER_CASE_UNIT_LETTER.test(text) && matchesLine(LOWER_CASE_LETTER);
  if (phrase.clarity === 'suggested' || canBeName) return isComplete ? 'plausible' : 'text';
  return toVerdict(
    isComplete ||
      (isLeading && (phrase.clarity !== 'ambiguous' || (/h$/i.test(text) && TASK_VERBS.has(nextWord)))),
  );
}

function isInName({ phrase, text, previousWord, adjacentKinds, matchesLine }: GuardInput): boolean {
  const isReadingLength = phrase.kind === 'duration' && previousWord === 'read';
  if (isReadingLength || adjacentKinds.includes('time')) return false;
  if (text === 'Today' && PUBLICATION_PREFIXES.has(previousWord)) return true;
  if (/^\d+ (?:minutes|hours)$/i.test(text) && matchesLine(PROGRAMME_TASK)) return true;
  return CAPITALIZED_COMMON_WORD.test(text) && matchesLine(MEDIA_TASK);
}

/** Decides from the words around a phrase whether it means what its form says. */
export function judgePhrase(input: GuardInput): Verdict {
  const { phrase, previousWord, nextWord, isLeading } = input;
  if (phrase.kind !== 'label' && isInName(input)) return 'plausible';
  switch (phrase.kind) {
    case 'day':
    case 'deadline':
      return judgeDay(input);
    case 'recurrence':
      return judgeRecurrence(input);
    case 'time':
      return judgeTime(input);
    case 'duration':
      return judgeDuration(input);
    case 'label':
      return toVerdict(!DETERMINERS.has(previousWord) && !DANGLING_WORDS.has(previousWord));
    case 'star':
      return nextWord === '' || isLeading ? 'sure' : 'text';
  }
}
