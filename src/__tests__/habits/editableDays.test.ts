import { isDateEditable } from '@/domain/habits/editableDays';

const TODAY = '2027-01-20';

test.each([
  ['2027-01-12', false],
  ['2027-01-13', true],
  [TODAY, true],
  ['2027-01-21', false],
])('isDateEditable(%s) is %s on 20 January', (date, expected) => {
  expect(isDateEditable(date, TODAY)).toBe(expected);
});
