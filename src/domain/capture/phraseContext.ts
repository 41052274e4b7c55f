import { CONNECTIVES } from './contextWords';
import type { Phrase } from './grammar/rule';
import type { ShorthandKind } from './shorthand';

/** What can stand between two phrases that belong together, as in "Friday, 3pm" and "3pm on Friday". */
const ADJACENT_GAP = /^[ ,.:()–—-]*(?:(?:on|at|for|of) )?$/i;
const SERIES_GAP = /^(?:,| ?[-–—/]|,? (?:and|or|to|through|until|till|&)) ?(?:on |at )?$/i;
const MAX_GAP_LENGTH = 12;
const LEADING_WORD = /^ ([^ .,;:!?()]+)/;
const MAX_WORD_LENGTH = 20;

/** The surroundings of a phrase. Words are in lower case, and empty at punctuation or another phrase. */
export interface PhraseContext {
  /** As typed. */
  text: string;
  previousWord: string;
  secondPreviousWord: string;
  nextWord: string;
  /** Only other phrases precede it, and possibly "on". */
  isLeading: boolean;
  /** No noun follows that it could describe. */
  isComplete: boolean;
  adjacentKinds: ShorthandKind[];
  /** The day or recurrence directly before it, as typed, or empty. */
  precedingDayText: string;
  /** One of "Monday or Friday" or "2pm, 4pm". */
  isInSeries: boolean;
}

function getGap(line: string, first: Phrase | undefined, second: Phrase | undefined): string | null {
  return first && second && second.start - first.end <= MAX_GAP_LENGTH
    ? line.slice(first.end, second.start)
    : null;
}

function getWordBefore(line: string, end: number, minStart: number): string {
  if (end - 1 <= minStart || line[end - 1] !== ' ') return '';
  const wordStart = Math.max(minStart, line.lastIndexOf(' ', end - 2) + 1);
  const word = line.slice(wordStart, end - 1).replace(/^\(/, '');
  // The capital of "vitamin A" is a label, not the article.
  return word === 'A' ? 'A' : word.toLowerCase();
}

export function listPhraseContexts(line: string, phrases: readonly Phrase[]): PhraseContext[] {
  let isLeading = true;
  return phrases.map((phrase, index) => {
    const previous = phrases[index - 1];
    const next = phrases[index + 1];
    const adjacentKinds: ShorthandKind[] = [];
    let isInSeries = false;
    for (const neighbor of [previous, next]) {
      const gap = neighbor === previous ? getGap(line, previous, phrase) : getGap(line, phrase, next);
      if (!neighbor || gap === null) continue;
      if (neighbor.fields && ADJACENT_GAP.test(gap)) adjacentKinds.push(neighbor.kind);
      isInSeries ||= neighbor.kind === phrase.kind && SERIES_GAP.test(gap);
    }
    const gapStart = previous?.end ?? 0;
    const isAdjacent = ADJACENT_GAP.test(line.slice(gapStart, phrase.start));
    isLeading &&= isAdjacent;
    const followsDay = isAdjacent && (previous?.kind === 'day' || previous?.kind === 'recurrence');
    const previousWord = getWordBefore(line, phrase.start, gapStart);
    const followingText = line.slice(
      phrase.end,
      Math.min(phrase.end + MAX_WORD_LENGTH, next?.start ?? line.length),
    );
    const nextWord = LEADING_WORD.exec(followingText)?.[1]?.toLowerCase() ?? '';
    return {
      text: line.slice(phrase.start, phrase.end),
      previousWord,
      secondPreviousWord:
        previousWord && getWordBefore(line, phrase.start - previousWord.length - 1, gapStart),
      nextWord,
      isLeading,
      isComplete: !/^[\w$£€%"]/.test(nextWord) || CONNECTIVES.has(nextWord),
      adjacentKinds,
      precedingDayText: followsDay ? line.slice(previous.start, previous.end) : '',
      isInSeries,
    };
  });
}
