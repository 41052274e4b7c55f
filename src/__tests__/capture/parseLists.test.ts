import { parseCapture } from '@/domain/capture/parseCapture';

const today = '2027-01-12';
const parseText = (text) => parseCapture(text, { today });
const listTitles = (text) => parseText(text).drafts.map((draft) => draft.title);

describe('list markers', () => {
  test.each([
    ['plain lines', 'stamps\nbin bags'],
    ['blank lines and padding', '\n stamps  \r\n\r\n  bin bags \n'],
    ['classic Mac line endings', 'stamps\rbin bags'],
    ['Unicode line separators', 'stamps\u2028bin bags\u2029'],
    ['Markdown', '- stamps\n* bin bags'],
    ['a quoted list', '> - stamps\n> - bin bags'],
    ['Apple Notes bullets', '\t•\tstamps\n\t⁃\tbin bags\n\ufffc'],
    ['an Apple Notes checklist', '\t◦\tstamps\n\t◦\tbin bags'],
    ['Google Keep', '☐ stamps\n☐ bin bags'],
    ['Notion', '- [ ]  stamps\n- [ ]  bin bags'],
    ['Obsidian', '- [/] stamps\n- [>] bin bags\n---'],
    ['Slack bullets', '• stamps\n▪\ufe0e bin bags'],
    ['Slack emoji codes', ':white_large_square: stamps\n:white_square: bin bags'],
    ['a Slack code block', '```\nstamps\nbin bags\n```'],
    ['WhatsApp numbers', ' 1.\u2060 \u2060stamps\n 2.\u2060 \u2060bin bags'],
    [
      'WhatsApp messages on iOS',
      '\u200e[12/01/2027, 9:15:02\u202fAM] Me: stamps\n[12/01/2027, 9:16:40\u202fAM] Me: - bin bags',
    ],
    [
      'WhatsApp messages on Android',
      '[12/01, 09:15] Study group: stamps\n[12/01, 09:16] Study group: bin bags',
    ],
    ['WhatsApp Web messages', '[09:15, 12/01/2027] Me: stamps\nbin bags'],
    ['a WhatsApp export', '12/01/2027, 09:15 - Me: stamps\n12/01/2027, 09:16 - Me: bin bags'],
    ['Word bullets', '\uf0b7\tstamps\r\no\tbin bags'],
    ['a Word outline', 'A.\tstamps\v1.1\tbin bags'],
    ['letters', 'a. stamps\nb. bin bags'],
    ['capital letters', 'A) stamps\nB) bin bags'],
    ['emoji arrows', '👉 stamps\n➡\ufe0f bin bags'],
    ['bold items', '1. **stamps**\n2. **bin** bags'],
    ['numbers in brackets', '(1) stamps\n2)bin bags'],
    ['keycap numbers', '1\ufe0f\u20e3 stamps\n② bin bags'],
    ['hyphens with no space', '-stamps\n-bin bags'],
    ['dashes and arrows', '– stamps\n→ bin bags'],
    ['full-width markers and spaces', '・stamps\n２．\u3000bin\u3000bags'],
    ['non-breaking spaces', '\ufeff•\u00a0stamps\n\u2981\tbin\u00a0 bags'],
    ['zero-width characters', '\u200b- sta\u00admps\u200b\n\u200d- bin bags\u200d'],
    ['terminal colours', '\x1b[32m- stamps\x1b[0m\nbin bags'],
    ['empty items', '- stamps\n-\n- [ ]\n4.\n- bin bags'],
  ])('reads %s', (_name, text) => {
    expect(parseText(text).drafts).toEqual([{ title: 'stamps' }, { title: 'bin bags' }]);
  });

  test.each([
    '- [x] a',
    '1. [X] a',
    '[v] a',
    '☑ a',
    '☑\ufe0f a',
    '☒ a',
    '✅a',
    '\t✓\ta',
    ':white_check_mark: a',
    '- [x] ~~a~~',
    '~a~',
  ])('a checked item is done: %j', (text) => {
    expect(parseText(text).drafts).toEqual([{ title: 'a', isDone: true }]);
  });

  test.each([
    '-5 degrees outside, cover the plants',
    '-v flag needs docs',
    '+44 20 7946 0000',
    '1.5 kg flour',
    '2 lemons',
    '2027. What a year',
    '3.x upgrade',
    '#42 needs a review',
    '*urgent* call back',
    'Check 2**3**4',
    'Ignore **/*.log and **/tmp',
    'e. coli results',
    'J. Smith contract',
    'o ring for the tap',
    '[x](https://example.com)',
    '[WIP] slides',
    'eggs, milk, bread',
    'לקנות חלב היום',
    'می\u200cخواهم',
    '👩\u200d👩\u200d👧 photo day',
    '❤\ufe0f anniversary',
    'ＡＢＣ社に電話',
    '<b>bold</b> & =SUM(A1)',
    'Errands:',
    '# of guests',
  ])('keeps %j as typed', (text) => {
    expect(parseText(text).drafts).toEqual([{ title: text }]);
  });
});

test('reads the shorthand inside bold markup', () => {
  expect(parseText('1. **7:00 AM – 7:30 AM**: Run\n2. **Breakfast** (20 min)').drafts).toEqual([
    { title: 'Run', startTime: '07:00', estimateMin: 30 },
    { title: 'Breakfast', estimateMin: 20 },
  ]);
});

describe('notes', () => {
  test('indented lines under a marked item become its notes, unparsed', () => {
    expect(parseText('- ring vet\n  ask about the booster\n\n\topen at 3pm\n- stamps').drafts).toEqual([
      { title: 'ring vet', notes: 'ask about the booster\nopen at 3pm' },
      { title: 'stamps' },
    ]);
  });

  test('an indented line after a blank line is a task when nothing is marked', () => {
    expect(listTitles('ring vet\n\n  stamps')).toEqual(['ring vet', 'stamps']);
  });

  test('a line at the indentation of the item is a task', () => {
    expect(listTitles('  - ring vet\n  stamps')).toEqual(['ring vet', 'stamps']);
  });

  test('a line that would overflow the notes becomes a task', () => {
    const { drafts } = parseText(`- item\n  ${'a'.repeat(3000)}\n  ${'b'.repeat(3000)}`);
    expect(drafts.map((draft) => draft.notes)).toEqual(['a'.repeat(3000), 'b'.repeat(3000)]);
  });
});

describe('limits', () => {
  test('a line of 200 characters is a whole title', () => {
    expect(parseText('a'.repeat(200)).drafts).toEqual([{ title: 'a'.repeat(200) }]);
  });

  test('a longer line keeps its full text in the notes', () => {
    const text = 'word '.repeat(50).trim();
    expect(parseText(text).drafts).toEqual([{ title: `${'word '.repeat(40).trim()}…`, notes: text }]);
  });

  test('a long title ends at a word boundary', () => {
    const [{ title }] = parseText(`${'a '.repeat(97)}extraordinary`).drafts;
    expect(title).toBe(`${'a '.repeat(97).trim()}…`);
  });

  test('a multi-part emoji after 199 letters is never split', () => {
    const text = `${'a'.repeat(199)}👩\u200d👩\u200d👧`;
    expect(parseText(text).drafts).toEqual([{ title: `${'a'.repeat(199)}…`, notes: text }]);
  });

  test('accepts 1,000 lines, however many blank ones lie between them', () => {
    expect(parseText('task\n\n'.repeat(1000)).drafts).toHaveLength(1000);
  });

  test('refuses 1,001 lines', () => {
    expect(parseText('task\n'.repeat(1001))).toMatchObject({
      drafts: [],
      limitError: { reason: 'tooManyLines', lineCount: 1001 },
    });
  });

  test('refuses a line over 4,000 characters and names it', () => {
    expect(parseText(`stamps\n\n${'a'.repeat(4001)}`)).toMatchObject({
      drafts: [],
      limitError: { reason: 'lineTooLong', lineNumber: 3, length: 4001 },
    });
  });
});
