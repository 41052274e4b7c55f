import { MAX_LABEL_LENGTH } from '@/contracts/records/task';

import type { CaptureOptions } from '../shorthand';
import { DATE_RULES } from './dateRules';
import { DAY_RULES } from './dayRules';
import { DURATION_RULES } from './durationRules';
import { RECURRENCE_RULES } from './recurrenceRules';
import { WORD_END, type Phrase, type PhraseValue, type Rule } from './rule';
import { RANGE_RULE, TIME_RULES } from './timeRules';
import { MONTH, NUMBER_WORD, ORDINAL, TOMORROW, WEEKDAY } from './vocabulary';

/** The first rule that matches wins, so a longer form precedes a form that it starts with. */
const RULES: Rule[] = [
  ...RECURRENCE_RULES,
  ...DATE_RULES,
  ...DAY_RULES,
  RANGE_RULE,
  ...TIME_RULES,
  ...DURATION_RULES,
];

/** Every rule starts with a digit, a symbol or one of these words. Other words skip the rules. */
const FIRST_WORD = new RegExp(
  `^(?:[\\d@~]|(?:${WEEKDAY}s?|${MONTH}|${NUMBER_WORD}|${ORDINAL}|${TOMORROW}|twenty|thirty|an?|the|at|in|on|of|for|from|over|around|between|this|next|last|later|(?:up)?coming|every|each|once|day|end|eod|some|someday|today|toni(?:ght|te)|yesterday|half|quarter|noon|midday|midnight|everyday|week(?:day|end)s|(?:dai|night|(?:bi)?week|fortnight|month|quarter|year|annual)ly)(?![a-z]))`,
  'i',
);
/** The comma of "1,500" does not end a word. */
const WORD = /(?:[^ (,]|,(?=\d))+/g;
/** "#42" is a number and "#ff8800" a colour. */
const LABEL = new RegExp(
  `#(?!\\d|(?=[a-f]*\\d)[\\da-f]{3,8}\\b)([^ #.,;:!?()"”]{1,${MAX_LABEL_LENGTH}})${WORD_END}`,
  'iy',
);

export type PhraseFinder = (line: string) => Phrase[];

function matchSymbol(line: string, word: string, start: number): Phrase | null {
  if (word === '!')
    return { kind: 'star', fields: { isStarred: true }, clarity: 'contextual', start, end: start + 1 };
  if (!word.startsWith('#')) return null;
  LABEL.lastIndex = start;
  const label = LABEL.exec(line)?.[1];
  return label
    ? { kind: 'label', fields: { label }, clarity: 'explicit', start, end: LABEL.lastIndex }
    : null;
}

/** The finder lists a line's phrases by their form alone. It caches their values, because a list repeats them. */
export function createPhraseFinder(options: CaptureOptions): PhraseFinder {
  const canStartRule = new Map<string, boolean>();
  const values = new Map<string, PhraseValue | null>();

  function matchRules(line: string, word: string, start: number): Phrase | null {
    if (!canStartRule.has(word)) canStartRule.set(word, FIRST_WORD.test(word));
    if (!canStartRule.get(word)) return null;
    for (let ruleIndex = 0; ruleIndex < RULES.length; ruleIndex += 1) {
      const { pattern, parse } = RULES[ruleIndex]!;
      pattern.lastIndex = start;
      const match = pattern.exec(line);
      if (!match) continue;
      const key = `${ruleIndex}:${match[0]}`;
      if (!values.has(key))
        values.set(
          key,
          parse(
            match.map((group) => group?.toLowerCase()),
            options,
          ),
        );
      const value = values.get(key);
      if (value) return { ...value, start, end: start + match[0].length };
    }
    return null;
  }

  return (line) => {
    const phrases: Phrase[] = [];
    WORD.lastIndex = 0;
    for (let match = WORD.exec(line); match; match = WORD.exec(line)) {
      const phrase = matchRules(line, match[0], match.index) ?? matchSymbol(line, match[0], match.index);
      if (!phrase) continue;
      phrases.push(phrase);
      WORD.lastIndex = phrase.end;
    }
    return phrases;
  };
}
