import type { CaptureOptions, ShorthandFields, ShorthandKind } from '../shorthand';

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

/**
 * How much context a phrase needs to be applied. `explicit`: none ("tomorrow"). `contextual`: it must not
 * describe a noun ("Friday"). `ambiguous`: a preposition or an adjacent phrase ("fri"). `suggested`: a tap.
 */
export type Clarity = 'explicit' | 'contextual' | 'ambiguous' | 'suggested';

export interface PhraseValue {
  kind: ShorthandKind;
  /** Null when the phrase has the form of `kind` but no usable value, such as "31 Feb". */
  fields: ShorthandFields | null;
  clarity: Clarity;
  /** The second reading, which is offered as a suggestion. */
  alternative?: ShorthandFields;
  dayPart?: DayPart;
  /** As in "tomorrow’s", with or without the apostrophe. */
  isPossessive?: boolean;
  /** `fields.startTime` is the default reading of a time that could also be 12 hours later or earlier. */
  isMeridiemOpen?: boolean;
  /** `fields.startTime` counts from now, as in "in 30 min", so the list's day does not apply. */
  isFromNow?: boolean;
}

/** A value and its offsets in the line. */
export interface Phrase extends PhraseValue {
  start: number;
  end: number;
}

export interface Rule {
  /** Matches the first token of every phrase of `pattern`, so that other words skip the rule. */
  firstToken: RegExp;
  pattern: RegExp;
  /** `groups` are the lower-case match and its captures. Null passes the text to the next rule. */
  parse: (groups: (string | undefined)[], options: CaptureOptions) => PhraseValue | null;
}

/** Unlike `\b`, it rejects "tomorrow’s", "sun-dried", "3.5", "monday.com" and "24/7". */
export const WORD_END = '(?=$|[ ;!?)"”]|[,:](?!\\d)|\\.(?!\\w))';

/** The rule matches whole words, in any letter case, at the pattern's `lastIndex`. */
export function createRule(firstTokenSource: string, source: string, parse: Rule['parse']): Rule {
  return {
    firstToken: new RegExp(`^(?:${firstTokenSource})$`),
    pattern: new RegExp(`(?:${source})${WORD_END}`, 'iy'),
    parse,
  };
}
