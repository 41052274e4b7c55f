import { getTitleIcon } from '@/components/timeline/boxes/getTitleIcon';

test.each([
  ['Write thesis intro', 'document-text'],
  ['Lunch walk', 'walk'],
  ['Book dentist', 'medkit'],
  ['Get ready', 'ellipse-outline'],
  ['会議の準備', 'ellipse-outline'],
])('"%s" has the icon %s', (title, expected) => {
  expect(getTitleIcon(title)).toBe(expected);
});
