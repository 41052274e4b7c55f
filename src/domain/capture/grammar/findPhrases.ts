import { MAX_LABEL_LENGTH } from '@/contracts/records/task';

import type { CaptureOptions } from '../shorthand';
import { DATE_RULES } from './dateRules';
import { DAY_RULES } from './dayRules';
import { DURATION_RULES } from './durationRules';
import { RECURRENCE_RULES } from './recurrenceRules';
import { WORD_END, type Phrase, type PhraseValue, type Rule } from './rule';
import { RANGE_RULE, TIME_RULES } from './timeRules';

/** The first rule that matches wins, so a longer form precedes a form that it starts with. */
const RULES: Rule[] = [
  ...RECURRENCE_RULES,
  ...DATE_RULES,
  ...DAY_RULES,
  RANGE_RULE,
  ...TIME_RULES,
  ...DURATION_RULES,
];

/** A word's leading letters, or else its first character. */
const FIRST_TOKEN = /^(?:[a-z]+|.)/;
const ANY_FIRST_TOKEN = new RegExp(RULES.map(({ firstToken }) => firstToken.source).join('|'));
/** The comma of "1,500" does not end a word. */
const WORD = /(?:[^ (,]|,(?=\d))+/g;
/** "#42" is a number and "#ff8800" a colour. */
const LABEL = new RegExp(
  `#(?!\\d|(?=[a-f]*\\d)[\\da-f]{3,8}\\b)([^ #.,;:!?()"”]{2,${MAX_LABEL_LENGTH}})${WORD_END}`,
  'iy',
);

export type PhraseFinder = (line: string) => Phrase[];

function listRules(word: string): Rule[] {
  const token = FIRST_TOKEN.exec(word.toLowerCase())?.[0] ?? '';
  return ANY_FIRST_TOKEN.test(token) ? RULES.filter(({ firstToken }) => firstToken.test(token)) : [];
}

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
  const rulesByWord = new Map<string, Rule[]>();
  const valuesByRule = new Map(RULES.map((rule) => [rule, new Map<string, PhraseValue | null>()]));

  function matchRules(line: string, word: string, start: number): Phrase | null {
    // All numbers share their rules.
    const key = word >= '0' && word < ':' ? '0' : word;
    let rules = rulesByWord.get(key);
    if (!rules) rulesByWord.set(key, (rules = listRules(word)));
    for (const rule of rules) {
      rule.pattern.lastIndex = start;
      const match = rule.pattern.exec(line);
      if (!match) continue;
      const values = valuesByRule.get(rule)!;
      const [text] = match;
      if (!values.has(text))
        values.set(
          text,
          rule.parse(
            match.map((group) => group?.toLowerCase()),
            options,
          ),
        );
      const value = values.get(text);
      if (value) return { ...value, start, end: start + text.length };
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
