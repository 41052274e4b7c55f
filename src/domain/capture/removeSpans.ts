export interface Span {
  start: number;
  end: number;
}

const SEPARATORS = ' ,;:|·–—，-';
const FINAL_PUNCTUATION = /^[.!?]*$/;
/** Left over from "The party is on Friday" and "Tomorrow is the party". */
const TRAILING_VERB = / (?:is|are|will be)$/i;
const LEADING_WORD = /^(?:is|of) /i;

function trimSeparators(text: string, side: 'start' | 'end'): string {
  let [start, end] = [0, text.length];
  if (side === 'start') while (start < end && SEPARATORS.includes(text.charAt(start))) start += 1;
  else while (end > start && SEPARATORS.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

/** Joins the text before and after a removed span, without the brackets and separators that belonged to it. */
function joinText(textBefore: string, textAfter: string): string {
  const isBracketed = textBefore.endsWith('(') && textAfter.startsWith(')');
  const before = isBracketed ? textBefore.slice(0, -1) : textBefore;
  const after = isBracketed ? textAfter.slice(1) : textAfter;
  const head = trimSeparators(before, 'end');
  const tail = trimSeparators(after, 'start');
  if (head === '')
    return trimSeparators(tail.replace(/^[.!?]+(?= |$)/, ''), 'start').replace(LEADING_WORD, '');
  if (FINAL_PUNCTUATION.test(tail)) return head.replace(TRAILING_VERB, '') + tail.replaceAll('.', '');
  if (head.endsWith('(')) return head + tail;
  if (/^(?:[)"”]|[.!?]+ )/.test(tail)) return head + tail;
  const separator = after.slice(0, after.length - tail.length);
  return head + (separator.trim() === '' ? before.slice(head.length) || ' ' : separator) + tail;
}

/** `spans` are in ascending order and do not overlap. */
export function removeSpans(line: string, spans: readonly Span[]): string {
  // From the end, so that the offsets of the earlier spans stay valid.
  let tail = line.slice(spans.at(-1)?.end ?? 0);
  for (let index = spans.length - 1; index >= 0; index -= 1) {
    const previousEnd = spans[index - 1]?.end ?? 0;
    const gap = line.slice(previousEnd, spans[index]!.start);
    const isBetweenSpans = index > 0 && trimSeparators(gap, 'end') === '';
    if (!isBetweenSpans)
      tail =
        index > 0 && trimSeparators(gap, 'start') === '(' && tail.startsWith(')')
          ? tail.slice(1)
          : joinText(gap, tail);
  }
  return tail;
}
