import { mergeSteps } from '@/domain/routines/mergeSteps';

/** One step for each letter. An upper-case letter is the same step, renamed. */
const toSteps = (letters) => [...letters].map((title) => ({ id: title.toLowerCase(), title, minutes: 5 }));

test.each([
  ['keeps a step that another device added', 'Abc', 'abcd', 'Abcd'],
  ['keeps another device’s rename', 'Abc', 'aBc', 'ABc'],
  ['keeps another device’s removal', 'Abc', 'ac', 'Ac'],
  ['keeps another device’s order', 'Abc', 'cab', 'cAb'],
  ['keeps both additions', 'abcx', 'aybc', 'aybcx'],
  ['applies a removal', 'ac', 'abcd', 'acd'],
  ['applies a move', 'cab', 'abdc', 'cabd'],
  ['restores a removed step that was renamed here', 'aBc', 'ac', 'aBc'],
])('%s', (_name, edited, stored, expected) => {
  expect(mergeSteps(toSteps('abc'), toSteps(edited), toSteps(stored))).toEqual(toSteps(expected));
});

test('merges the title and the length of one step separately', () => {
  const step = { id: 'a', title: 'Walk', minutes: 5 };
  expect(mergeSteps([step], [{ ...step, title: 'Run' }], [{ ...step, minutes: 20 }])).toEqual([
    { id: 'a', title: 'Run', minutes: 20 },
  ]);
});
