import { layOutItems } from '@/domain/timeline/layout';
import { groupOverflow } from '@/domain/timeline/overflow';
import { getAxisTime } from '@/domain/timeline/timeAxis';

import { axis, toInterval } from './fixtures';

const FOUR_COLUMNS = Array(4).fill('08:00-18:00');

/** Each group as "09:00-10:00 +2". */
function listGroups(times) {
  return groupOverflow(layOutItems(axis, [...FOUR_COLUMNS, ...times].map(toInterval)))
    .filter(({ item }) => item.kind === 'overflow')
    .map(
      ({ item, slot }) =>
        `${getAxisTime(slot.startMinute)}-${getAxisTime(slot.endMinute)} +${item.items.length}`,
    );
}

test('five columns need no group', () => {
  expect(listGroups(['09:00-10:00'])).toEqual([]);
});

test('a sixth column joins the fifth in a group', () => {
  expect(listGroups(['09:00-10:00', '09:30-10:30'])).toEqual(['09:00-10:30 +2']);
});

test('free time in the last column ends a group', () => {
  expect(listGroups(['09:00-09:15', '09:00-09:15', '09:30-10:00'])).toEqual([
    '09:00-09:15 +2',
    '09:30-10:00 +1',
  ]);
});

test('the next group starts after an hour, and covers the rest of a longer item', () => {
  expect(listGroups(['09:00-13:00', '10:00-10:30'])).toEqual(['09:00-10:00 +1', '10:00-13:00 +1']);
});
