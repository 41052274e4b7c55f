import type { Phrase } from './grammar/rule';
import { isDeadline, judgePhrase, type GuardInput } from './guards';
import { listPhraseContexts } from './phraseContext';
import type { Span } from './removeSpans';

/** A phrase that can become a part. Its offsets include its preposition. */
export interface Candidate extends Phrase {
  isSure: boolean;
  /** The offsets of a recurrence's "until 1 March", which a time can separate from it. */
  endDateSpan?: Span;
}

const PREPOSITIONS = new Set(['on', 'at', 'for', 'of', 'from', 'to', 'starting']);
/** In "Turn the heating on tomorrow" the title keeps "on". */
const PARTICLE_VERB = /\b(?:turn|switch|put|try|log|sign|move|carry)\b/i;
const DEADLINE_PREFIX = /(?:is )?(?:due:? (?:on |by )?|deadline:? |by )$/i;
const START_PREFIX = /(?:(?:starting|beginning) (?:on |from )?|from )$/i;
const END_PREFIX = /(?:until|till?|through|ending) $/i;
const MAX_PREFIX_LENGTH = 16;

/** The offset at which `prefix` starts before `phrase`, or undefined. */
function findPrefix(line: string, phrase: Phrase, prefix: RegExp): number | undefined {
  const length = prefix.exec(line.slice(Math.max(0, phrase.start - MAX_PREFIX_LENGTH), phrase.start))?.[0]
    .length;
  return length === undefined ? undefined : phrase.start - length;
}

function getStartWithPreposition({ phrase, previousWord, text, matchesLine }: GuardInput): number {
  const isParticle =
    previousWord === 'on' &&
    /^(?:to|this|next|at|in|every|\d)/i.test(text) &&
    matchesLine(PARTICLE_VERB) &&
    !/^\d.*[a-z]{3}/i.test(text);
  const hasPreposition =
    PREPOSITIONS.has(previousWord) &&
    !phrase.isPossessive &&
    !isParticle &&
    phrase.kind !== 'label' &&
    phrase.kind !== 'star';
  return phrase.start - (hasPreposition ? previousWord.length + 1 : 0);
}

function toDeadline(phrase: Phrase, start: number, isSure: boolean): Candidate {
  const dueDate = phrase.fields?.date;
  const alternativeDate = phrase.alternative?.date;
  return {
    ...phrase,
    kind: 'deadline',
    fields: dueDate ? { dueDate } : null,
    alternative: alternativeDate ? { dueDate: alternativeDate } : undefined,
    dayPart: undefined,
    start,
    isSure,
  };
}

/** Applies the guards to `phrases`, and turns a day into a deadline or a repeat's bound where its preposition says so. */
export function listCandidates(line: string, phrases: readonly Phrase[]): Candidate[] {
  const contexts = listPhraseContexts(line, phrases);
  const hasTime = phrases.some(
    ({ kind, clarity }) => kind === 'time' && (clarity === 'explicit' || clarity === 'contextual'),
  );
  const candidates: Candidate[] = [];
  const lineMatches = new Map<RegExp, boolean>();
  function matchesLine(pattern: RegExp): boolean {
    if (!lineMatches.has(pattern)) lineMatches.set(pattern, pattern.test(line));
    return lineMatches.get(pattern)!;
  }

  let recurrenceCandidate: Candidate | undefined;
  phrases.forEach((phrase, index) => {
    const context = contexts[index]!;
    const nextCharacter = line.charAt(phrase.end);
    const input: GuardInput = Object.assign(context, { phrase, hasTime, matchesLine, nextCharacter });
    const last = candidates.at(-1);
    const followsDeadline =
      index > 0 && phrases[index - 1]!.end === phrase.start - 1 && isDeadline(contexts[index - 1]!);

    if (phrase.kind === 'day' && recurrenceCandidate) {
      const endDate = phrase.fields?.date;
      const recurrence = recurrenceCandidate.fields?.recurrence;
      const prefixStart = findPrefix(line, phrase, END_PREFIX);
      if (endDate && recurrence && last && prefixStart === last.end + 1) {
        recurrenceCandidate.fields = { recurrence: { ...recurrence, endDate } };
        recurrenceCandidate.endDateSpan = { start: prefixStart, end: phrase.end };
        return;
      }
      const start = findPrefix(line, phrase, START_PREFIX);
      if (start !== undefined) {
        candidates.push({ ...phrase, start, isSure: phrase.clarity !== 'suggested' });
        return;
      }
    }

    const verdict = judgePhrase(input);
    // A deadline has no time, so the title keeps "by 5pm" of "by Friday 5pm" and "by 5pm Friday".
    if (phrase.kind === 'time' && (followsDeadline || isDeadline(context))) {
      if (last?.kind === 'deadline' && followsDeadline) last.start = phrases[index - 1]!.start;
      return;
    }
    if (verdict === 'text') return;
    const isSure = verdict === 'sure';
    if (phrase.kind === 'day' && (followsDeadline || isDeadline(context))) {
      candidates.push(toDeadline(phrase, findPrefix(line, phrase, DEADLINE_PREFIX) ?? phrase.start, isSure));
    } else {
      candidates.push({ ...phrase, start: getStartWithPreposition(input), isSure });
      if (phrase.kind === 'recurrence' && isSure) recurrenceCandidate = candidates.at(-1);
    }
  });
  return candidates;
}
