import { parseCapture } from '@/domain/capture/parseCapture';

const today = '2027-01-12';
const tomorrow = '2027-01-13';
const parseText = (text, options = {}) => parseCapture(text, { today, ...options });
const listDrafts = (text) => parseText(text).drafts;
const listTitles = (text) => listDrafts(text).map(({ title }) => title);

function listDraftsWithRole(text, role) {
  const [heading] = parseText(text).headings;
  return parseText(text, { headingRoles: { [heading.id]: role } }).drafts;
}

describe('chat headers', () => {
  test.each([
    ['one line', '15/01/27 14:30 - Dentist: bring insurance card'],
    ['one line in brackets', '[11/01/27, 14:30] Dentist: bring insurance card'],
    [
      'a list that starts with other text',
      'Milk\n11/01/27 14:30 - Dentist: card\n11/01/27 15:30 - Dentist: x-ray',
    ],
    ['appointments with different names', '05/01/27 14:30 - Dentist: card\n06/01/27 09:00 - Vet: booster'],
    ['appointments in the future', '15/01/27 14:30 - Dentist: card\n22/01/27 14:30 - Dentist: x-ray'],
  ])('are not removed from %s', (_name, text) => {
    expect(listTitles(text).join('\n')).toContain('Dentist');
  });

  test.each([
    ['a Spanish export', '11/1/27, 9:15 p. m. - Ana: stamps\n11/1/27, 9:16 p. m. - Ana: bin bags'],
    ['a German copy', '[11.01.27, 09:15:02] Jo: stamps\n[11.01.27, 09:16:40] Al: bin bags'],
    ['Telegram', 'Jo, [11.01.27 09:15]\nstamps\n\nAl, [11.01.27 09:16]\nbin bags'],
  ])('are removed from %s', (_name, text) => {
    expect(listTitles(text)).toEqual(['stamps', 'bin bags']);
  });
});

describe('numbering', () => {
  test.each([
    ['(02) 9876 5432 plumber'],
    ['(02) 9876 5432 plumber', '(03) 9123 4567 electrician'],
    ['Milk', '1. FC Köln tickets', 'Bread'],
    ['101. Dalmatians', 'Milk'],
    ['Milk', 'c) in the contract is wrong'],
  ])('stays in text that is no numbered list: %s', (...lines) => {
    expect(listTitles(lines.join('\n'))).toEqual(lines);
  });

  test('a day before a month is no list number', () => {
    expect(listDrafts('15. Jan pay the deposit\n16. Jan sign')).toEqual([
      { title: 'pay the deposit', date: '2027-01-15' },
      { title: 'sign', date: '2027-01-16' },
    ]);
  });

  test.each([
    ['starts after 1', '7. stamps\n8. bin bags'],
    ['skips a number', '1. stamps\n3. bin bags'],
    ['repeats 1', '1. stamps\n1. bin bags'],
  ])('is removed from a list that %s', (_name, text) => {
    expect(listTitles(text)).toEqual(['stamps', 'bin bags']);
  });

  test('is removed before a name that is also a month', () => {
    expect(listTitles('1. stamps\n2. Jan needs a lift')).toEqual(['stamps', 'Jan needs a lift']);
  });
});

describe('a heading that names a day', () => {
  test.each(['Tomorrow:', '## Tomorrow', '**Tomorrow**', 'TOMORROW', 'Wed', 'Wednesday 13 Jan:'])(
    'gives its items that day: %j',
    (heading) => {
      expect(listDrafts(`${heading}\n- Dentist 3pm`)).toEqual([
        { title: 'Dentist', date: tomorrow, startTime: '15:00' },
      ]);
    },
  );

  test('ends at the next day', () => {
    expect(listDrafts('Thursday\nGym\nFriday\nSwim')).toEqual([
      { title: 'Gym', date: '2027-01-14' },
      { title: 'Swim', date: '2027-01-15' },
    ]);
  });

  test('yields to the day of an item', () => {
    expect(listDrafts('Tomorrow:\n- Swim on Friday')).toEqual([{ title: 'Swim', date: '2027-01-15' }]);
  });

  test.each([
    ['Errands tomorrow:', 'Errands'],
    ['Tasks for tomorrow:', 'Tasks'],
    ['Tomorrow’s plan:', 'plan'],
    ['Agenda for Wednesday 13 January:', 'Agenda'],
    ['Tomorrow morning:', 'Tomorrow morning'],
  ])('keeps the other words of %j as the label', (heading, label) => {
    expect(listDrafts(`${heading}\n- Stamps`)).toEqual([{ title: 'Stamps', date: tomorrow, label }]);
  });

  test('covers the headings that directly follow it', () => {
    expect(listDrafts('Tomorrow:\nWork:\n- Slides\nHome:\n- Bins')).toEqual([
      { title: 'Slides', date: tomorrow, label: 'Work' },
      { title: 'Bins', date: tomorrow, label: 'Home' },
    ]);
  });

  test('does not cover a heading after its own items', () => {
    expect(listDrafts('Tomorrow:\n- Slides\nHome:\n- Bins')[1]).toEqual({ title: 'Bins', label: 'Home' });
  });

  test.each(['Someday', 'Later'])('%j sends its items to Later', (heading) => {
    expect(listDrafts(`${heading}:\n- Learn Greek`)).toEqual([{ title: 'Learn Greek', date: null }]);
  });
});

describe('a heading that names a topic', () => {
  test.each([
    '## Errands',
    '## **Errands**',
    'Errands:',
    '*Errands*',
    '**Errands:**',
    'Errands：',
    'Errands :',
  ])('labels its items: %j', (heading) => {
    expect(listDrafts(`${heading}\n- stamps`)).toEqual([{ title: 'stamps', label: 'Errands' }]);
  });

  test.each([
    ['an unmarked line after bullets', 'Errands:\n- stamps\nGym'],
    ['a blank line after unmarked items', 'Errands:\nstamps\n\nGym'],
    ['the end of the indentation', 'Errands:\n  - stamps\n- Gym'],
  ])('ends at %s', (_name, text) => {
    expect(listDrafts(text)).toEqual([{ title: 'stamps', label: 'Errands' }, { title: 'Gym' }]);
  });

  test('goes into the notes of an item that has another label', () => {
    expect(listDrafts('# Move\n## Kitchen\n- Boxes')).toEqual([
      { title: 'Boxes', label: 'Kitchen', notes: 'Move' },
    ]);
  });

  test('is a task when nothing is under it', () => {
    expect(listTitles('## Home\n## Work\n- Slides')).toEqual(['Home', 'Slides']);
  });
});

describe('steps', () => {
  test.each([
    ['Call the plumber:\n555-0134', 'Call the plumber', ['555-0134']],
    ['Ask Dr Lee about:\n- the dose\n- the rash', 'Ask Dr Lee about', ['the dose', 'the rash']],
    ['**Renew passport**\n- photos\n- form', 'Renew passport', ['photos', 'form']],
    ['Llamar al fontanero:\n- grifo', 'Llamar al fontanero', ['grifo']],
    ['- Trip\n  - socks\n    - wool\n  - taxi at 3pm', 'Trip', ['socks', 'wool', 'taxi at 3pm']],
    ['Trip\n\tsocks\n\tshoes', 'Trip', ['socks', 'shoes']],
    ['- Pack:\n  - socks', 'Pack', ['socks']],
  ])('%j is one task with steps', (text, title, steps) => {
    expect(listDrafts(text)).toEqual([{ title, steps }]);
  });

  test('a checked step stays checked', () => {
    expect(listDrafts('- [ ] Trip\n  - [ ] socks\n  - [x] shoes')).toMatchObject([{ doneStepIndexes: [1] }]);
  });

  test('a long step is kept whole in the notes', () => {
    const step = 'word '.repeat(50).trim();
    expect(listDrafts(`- Trip\n  - ${step}`)).toMatchObject([{ notes: step }]);
  });

  test('more items than a task can hold become tasks', () => {
    expect(listDrafts(`- Trip${'\n  - item'.repeat(31)}`)).toHaveLength(32);
  });

  test('items with times stay tasks under a heading of several words', () => {
    expect(listDrafts('Team offsite in Leeds:\n9:00 Welcome\n10:00 Demo')).toMatchObject([
      { title: 'Welcome', startTime: '09:00', label: 'Team offsite in Leeds' },
      { title: 'Demo', startTime: '10:00' },
    ]);
  });
});

describe('a chosen role', () => {
  test.each([
    ['label', [{ title: 'Gym', label: 'Tomorrow' }]],
    ['steps', [{ title: 'Tomorrow', steps: ['Gym'] }]],
    ['task', [{ title: 'Tomorrow' }, { title: 'Gym' }]],
  ])('replaces the default: %s', (role, expectedDrafts) => {
    expect(listDraftsWithRole('Tomorrow:\n- Gym', role)).toEqual(expectedDrafts);
  });

  test('is ignored when the heading cannot have it', () => {
    expect(listDraftsWithRole('Errands:\n- Gym', 'day')).toEqual([{ title: 'Gym', label: 'Errands' }]);
  });
});

test('ten million blank lines are refused without being split', () => {
  const splitSpy = jest.spyOn(String.prototype, 'split');
  const { limitError } = parseText('\n'.repeat(10_000_000));
  const splitCount = splitSpy.mock.calls.length;
  splitSpy.mockRestore();
  expect([limitError.reason, splitCount]).toEqual(['textTooLong', 0]);
});

test.each([
  ['Tuesday:', '2027-01-12'],
  ['Tue', '2027-01-12'],
  ['Tuesday errands:', '2027-01-12'],
  ['Next Tuesday:', '2027-01-19'],
  ['Tue 19 Jan:', '2027-01-19'],
])('the heading %j pasted on a Tuesday is %s', (heading, date) => {
  expect(listDrafts(`${heading}\n- Swim`)).toMatchObject([{ title: 'Swim', date }]);
});
