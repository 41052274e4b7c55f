import fc from 'fast-check';

import { localTimeSchema } from '@/contracts/records/primitives';
import { taskFieldsSchema } from '@/contracts/records/task';
import { parseCapture } from '@/domain/capture/parseCapture';

const today = '2027-01-12';
const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 2000 };

const SHORTHAND_TOKENS = [
  '45m',
  '1h',
  '9h',
  'for',
  '20',
  'min',
  'on',
  'fri',
  'Friday',
  'tomorrow',
  'at',
  '3pm',
  '9:00',
  '23:30',
  'to',
  '!',
];
const MARKUP_TOKENS = [
  '-',
  '- [x]',
  '1.',
  '•',
  '##',
  ':',
  ',',
  '(',
  ')',
  '~',
  '*',
  '\n',
  '\r\n',
  '\n  ',
  '\t',
  '\u200b',
  '\u00a0',
  '\u3000',
];

const anyText = fc
  .array(
    fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...SHORTHAND_TOKENS) },
      { weight: 4, arbitrary: fc.constantFrom(...MARKUP_TOKENS) },
      { weight: 2, arbitrary: fc.string({ unit: 'binary' }) },
      {
        weight: 1,
        arbitrary: fc
          .tuple(fc.string({ unit: 'grapheme' }), fc.nat(400))
          .map(([text, count]) => text.repeat(count)),
      },
    ),
    { maxLength: 20 },
  )
  .chain((tokens) => fc.constantFrom(tokens.join(' '), tokens.join('')));

const plainLine = fc
  .array(fc.constantFrom('call', 'Bank', 'café', '牛乳', 'חלב', '👩\u200d👩\u200d👧', 'x2'), {
    minLength: 1,
    maxLength: 6,
  })
  .map((words) => words.join(' '));

test('any text gives valid tasks without throwing', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      for (const { title, notes, date = today, estimateMin = 30, startTime } of parseCapture(text, { today })
        .drafts) {
        taskFieldsSchema.parse({ title, notes, date, estimateMin, order: 0, status: 'open', createdAt: 0 });
        localTimeSchema.optional().parse(startTime);
        expect(title).toBe(title.trim());
        expect(title.isWellFormed()).toBe(true);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeping every part as text restores the line', () => {
  const line = fc
    .tuple(plainLine, fc.array(fc.constantFrom(...SHORTHAND_TOKENS), { maxLength: 6 }))
    .map((words) => words.flat().join(' '));
  fc.assert(
    fc.property(line, (text) => {
      const literalIds = parseCapture(text, { today }).draftParts[0].map((part) => part.id);
      expect(parseCapture(text, { today, literalIds }).drafts).toEqual([{ title: text }]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('markers, line endings and space variants never change the tasks', () => {
  const marker = fc.constantFrom('', '- ', '* [ ] ', '•\t', '☐ ', '\ufeff');
  const lineEnding = fc.constantFrom('\n', '\r\n', '\r', '\u2028', '\n\n');
  const space = fc.constantFrom(' ', '  ', '\u00a0', '\u3000', ' \u200b', '\t');
  fc.assert(
    fc.property(fc.array(plainLine), marker, lineEnding, space, (titles, prefix, ending, gap) => {
      const text = titles.map((title) => `${prefix}${title} 45m`.replaceAll(' ', gap)).join(ending);
      expect(parseCapture(text, { today }).drafts).toEqual(
        titles.map((title) => ({ title, estimateMin: 45 })),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

/** Counts the characters handed to regular expressions: a measure of work that needs no timer. */
function countScannedCharacters(text) {
  const { exec } = RegExp.prototype;
  let characterCount = 0;
  const spy = jest.spyOn(RegExp.prototype, 'exec').mockImplementation(function (this: RegExp, input) {
    const startIndex = this.global ? this.lastIndex : 0;
    const match = exec.call(this, input);
    const endIndex = this.global && match ? this.lastIndex : input.length;
    characterCount += this.sticky ? 1 : endIndex - startIndex;
    return match;
  });
  try {
    parseCapture(text, { today });
  } finally {
    spy.mockRestore();
  }
  return characterCount;
}

test.each([
  ['list', '\n'],
  ['line', ' '],
])('the work is linear in the length of the %s', (_name, separator) => {
  const tokens = fc.array(fc.constantFrom('word', ...SHORTHAND_TOKENS, '-', ','), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(tokens, (words) => {
      const repeatText = (count) => `${words.join(' ')}${separator}`.repeat(count);
      expect(countScannedCharacters(repeatText(60))).toBeLessThan(
        4.2 * countScannedCharacters(repeatText(15)),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 20 },
  );
});
