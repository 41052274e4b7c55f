import type { ShorthandKind } from './shorthand';

/** Words that need what follows them. Particles that can end a task, such as "up" and "out", are absent. */
const DANGLING_WORDS = new Set(
  `a an the my our your their this that these those each every next last past previous following coming other
  about after approx approximately around at before between by circa during except for from in into of on
  per since than through thru til till to towards under until upon via vs with within without
  and but nor or plus minus & + × = < > ~ if unless not is are was were be
  due starting starts ends ending expires closes opens deadline least most only just`.split(/\s+/),
);

/** A word and a weekday that form a name. */
const NAMED_DAY =
  /^(?:(?:black|good|casual|cyber|easter|palm|ash|shrove|maundy|holy|first|second|third|fourth) (?!today)\w+day)/i;

/** Words that need a following duration, as in "over 2 hours" and "2 x 25 min". */
const DURATION_QUALIFIERS = new Set('over takes took lasts another extra first final x'.split(' '));

/** A label, as in "vitamin A", and never the article. */
const SINGLE_CAPITAL = /^[A-Z]$/;

/** `phrase` starts with its space. Nothing needs a following star. */
export function needsFollowingPhrase(typedWord: string, phrase: string, kind: ShorthandKind): boolean {
  if (kind === 'star' || SINGLE_CAPITAL.test(typedWord)) return false;
  const word = (typedWord.endsWith(':') ? typedWord.slice(0, -1) : typedWord).toLowerCase();
  return (
    DANGLING_WORDS.has(word) ||
    (kind === 'day' && NAMED_DAY.test(word + phrase)) ||
    (kind === 'duration' && DURATION_QUALIFIERS.has(word))
  );
}
