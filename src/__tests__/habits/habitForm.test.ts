import { createHabitFormSchema } from '@/domain/habits/habitForm';

const TAKEN_MESSAGE = 'You already have a habit with this name';
const ARCHIVED_MESSAGE =
  'An archived habit has this name. Restore it from Archived habits, or pick another name';

const createHabitFields = (name, fields) => ({ id: name, name, archived: false, ...fields });

function listNameErrors(name, habits, editedHabitId) {
  const { error } = createHabitFormSchema(habits, editedHabitId).safeParse({ name, color: 'blue' });
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('a new habit', () => {
  test.each([
    ['nothing', 'Read', 'Read'],
    ['case', 'Read', 'rEAD'],
    ['the case of a sharp s', 'Straße fegen', 'STRASSE FEGEN'],
    ['spacing', 'Drink water', ' Drink \u00a0 water '],
    ['Unicode composition', 'Caf\u00e9', 'Cafe\u0301'],
    ['character width', 'Gym', 'Ｇｙｍ'],
  ])('is refused when its name differs from another in %s', (_, existingName, name) => {
    expect(listNameErrors(name, [createHabitFields(existingName)])).toEqual([TAKEN_MESSAGE]);
  });

  test.each([
    ['a further word', 'Read', 'Read more'],
    ['an accent', 'Sake', 'Saké'],
  ])('is accepted when its name differs from another in %s', (_, existingName, name) => {
    expect(listNameErrors(name, [createHabitFields(existingName)])).toEqual([]);
  });

  test('with the name of an archived habit is pointed to restoring it', () => {
    expect(listNameErrors('Read', [createHabitFields('Read', { archived: true })])).toEqual([
      ARCHIVED_MESSAGE,
    ]);
  });

  test('is not pointed to restoring when an active habit has the name too', () => {
    const habits = [createHabitFields('Read', { archived: true }), createHabitFields('read')];
    expect(listNameErrors('Read', habits)).toEqual([TAKEN_MESSAGE]);
  });
});

describe('an edited habit', () => {
  test('can change the case of its own name', () => {
    expect(listNameErrors('READ', [createHabitFields('Read')], 'Read')).toEqual([]);
  });

  test('cannot take the name of another', () => {
    const habits = [createHabitFields('Read'), createHabitFields('Floss')];
    expect(listNameErrors('Floss', habits, 'Read')).toEqual([TAKEN_MESSAGE]);
  });

  test('can keep a name that it already shares', () => {
    const habits = [createHabitFields('Read', { id: 'first' }), createHabitFields('Read', { id: 'second' })];
    expect(listNameErrors('Read', habits, 'second')).toEqual([]);
  });
});
