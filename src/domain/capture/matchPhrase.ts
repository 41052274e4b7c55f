import type { LocalDate } from '@/contracts/records';

import { createDayPhrases } from './matchDay';
import { matchDuration } from './matchDuration';
import { matchTrailingTime } from './matchTime';
import type { ShorthandMatch } from './shorthand';

export type PhraseMatcher = (phrase: string) => ShorthandMatch | null;

/** Drops what may surround a phrase: "(45m)", "tomorrow," and the full stop that dictation adds. */
export function trimPhrase(phrase: string): string {
  const text = phrase.length > 1 && '.,;:'.includes(phrase.slice(-1)) ? phrase.slice(0, -1) : phrase;
  return text.startsWith('(') && text.endsWith(')') ? text.slice(1, -1) : text;
}

/** Matches the phrases that can end a line. The results are cached, because a list repeats its phrases. */
export function createPhraseMatcher(today: LocalDate): PhraseMatcher {
  const dayPhrases = createDayPhrases(today);
  const matches = new Map<string, ShorthandMatch | null>();

  function matchTrimmedPhrase(phrase: string): ShorthandMatch | null {
    if (phrase === '!') return { kind: 'star', fields: { isStarred: true } };
    const date = dayPhrases.get(phrase.toLowerCase());
    if (date) return { kind: 'day', fields: { date } };
    return matchDuration(phrase) ?? matchTrailingTime(phrase);
  }

  return (phrase) => {
    let match = matches.get(phrase);
    if (match === undefined) {
      match = matchTrimmedPhrase(trimPhrase(phrase));
      matches.set(phrase, match);
    }
    return match;
  };
}
