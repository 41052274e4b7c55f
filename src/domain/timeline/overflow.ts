import type { PlacedItem } from './layout';

/** On the narrowest phone, one more column would be too narrow to tap. */
const MAX_COLUMN_COUNT = 5;
const OVERFLOW_COLUMN_INDEX = MAX_COLUMN_COUNT - 1;
const MAX_GROUP_MINUTES = 60;

/** The items that start within an hour and have no column of their own. */
export interface OverflowGroup<Item> {
  kind: 'overflow';
  id: string;
  items: Item[];
}

/**
 * Where `layOutItems` needs more than MAX_COLUMN_COUNT columns, the last column holds groups of the remaining items.
 * The groups cover all the time that their items do. The result is in order of start.
 */
export function groupOverflow<Item>(
  placedItems: readonly PlacedItem<Item>[],
): PlacedItem<Item | OverflowGroup<Item>>[] {
  const result: PlacedItem<Item | OverflowGroup<Item>>[] = [];
  let group: PlacedItem<OverflowGroup<Item>> | undefined;
  for (const { item, slot } of placedItems) {
    if (slot.columnCount <= MAX_COLUMN_COUNT || slot.columnIndex < OVERFLOW_COLUMN_INDEX) {
      result.push({ item, slot: { ...slot, columnCount: Math.min(slot.columnCount, MAX_COLUMN_COUNT) } });
      continue;
    }
    const { startMinute } = slot;
    const endMinute = Math.max(slot.endMinute, group?.slot.endMinute ?? 0);
    if (group && startMinute < Math.min(group.slot.endMinute, group.slot.startMinute + MAX_GROUP_MINUTES)) {
      group.item.items.push(item);
      group.slot.endMinute = endMinute;
      continue;
    }
    if (group) group.slot.endMinute = Math.min(group.slot.endMinute, startMinute);
    group = {
      item: { kind: 'overflow', id: `overflow-${startMinute}`, items: [item] },
      slot: { startMinute, endMinute, columnIndex: OVERFLOW_COLUMN_INDEX, columnCount: MAX_COLUMN_COUNT },
    };
    result.push(group);
  }
  return result;
}
