import { foldText } from '@/domain/text/foldText';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Mum’s “list” – today', 'mum\'s "list" - today'],
  ['Walk the dog 🐕', 'walk the dog 🐕'],
  ['买菜', '买菜'],
])('folds %s without calling normalize', (text, expected) => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  expect(foldText(text)).toBe(expected);
  expect(normalize).not.toHaveBeenCalled();
});

test('decomposes the other characters of a text that has such characters', () => {
  expect(foldText('Zoë’s ２ cafés 🐕')).toBe("zoe's 2 cafes 🐕");
});
