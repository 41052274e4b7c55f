import fc from 'fast-check';

import { taskFieldsSchema } from '@/contracts/records/task';
import { HEADING_ROLES } from '@/domain/capture/headingRoles';
import { parseCapture } from '@/domain/capture/parseCapture';

const today = '2027-01-12';
const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 500 };

/** Each "@" becomes a word that occurs nowhere else in the paste. */
const LINE_TEMPLATES = [
  '@',
  '@ @ @',
  '@:',
  'Call @:',
  '@ @ @ @ @ @ @ @:',
  '**@ @**',
  '# @',
  '## @ @',
  '~~@~~',
  '@ tomorrow:',
  'Tomorrow:',
  'Friday',
  '@ 3pm @ 45m',
  '@ #@',
  '15/01/27 14:30 - @: @',
  '15. Jan @',
  '@ '.repeat(45),
  '',
];

const outline = fc.array(
  fc.tuple(
    fc.constantFrom('', '', ' ', '  ', '\t', '      '),
    fc.constantFrom('', '', '- ', '- [x] ', '1. ', '2) ', '> '),
    fc.constantFrom(...LINE_TEMPLATES),
  ),
  { maxLength: 40, size: 'max' },
);
const chosenRoles = fc.array(fc.constantFrom(undefined, ...HEADING_ROLES), { minLength: 40, maxLength: 40 });

function createPaste(lines) {
  const words = [];
  const text = lines
    .map((parts) => parts.join(''))
    .join('\n')
    .replaceAll('@', () => {
      words.push(`w${words.length}z`);
      return words.at(-1);
    });
  return { text, words };
}

function parseWithRoles(text, roles) {
  const { headings } = parseCapture(text, { today });
  const headingRoles = Object.fromEntries(headings.map(({ id }, index) => [id, roles[index]]));
  return parseCapture(text, { today, headingRoles }).drafts;
}

test('every word of a paste is saved, whichever roles its headings have', () => {
  fc.assert(
    fc.property(outline, chosenRoles, (lines, roles) => {
      const { text, words } = createPaste(lines);
      const savedText = parseWithRoles(text, roles)
        .flatMap(({ title, notes, label, steps = [] }) => [title, notes, label, ...steps])
        .join('\n');
      expect(words.filter((word) => !savedText.includes(word))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every task of a paste is valid, whichever roles its headings have', () => {
  fc.assert(
    fc.property(outline, chosenRoles, (lines, roles) => {
      for (const { title, notes, label, steps = [] } of parseWithRoles(createPaste(lines).text, roles)) {
        const stepRecords = steps.map((stepTitle) => ({ id: 'step', title: stepTitle }));
        const fields = {
          title,
          notes,
          label,
          steps: stepRecords,
          date: today,
          order: 0,
          status: 'open',
          createdAt: 0,
        };
        expect(taskFieldsSchema.safeParse(fields).error).toBeUndefined();
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 200 },
  );
});

test('a leading number is saved when no other line is numbered', () => {
  const numberedLine = fc
    .tuple(fc.integer({ min: 2, max: 999 }), fc.constantFrom('#. ', '#) ', '(#) ', '#- '))
    .map(([number, form]) => `${form.replace('#', String(number))}plumber`);
  fc.assert(
    fc.property(numberedLine, fc.array(fc.constantFrom('milk', 'bread')), (line, otherLines) => {
      const lines = [...otherLines, line];
      expect(parseCapture(lines.join('\n'), { today }).drafts.map(({ title }) => title)).toEqual(lines);
    }),
    PROPERTY_OPTIONS,
  );
});
