import type { Task } from '@/contracts/records';

import { compareByDeadline } from './deadlines';

interface Urgency extends Pick<Task, 'dueDate'> {
  isPriority: boolean;
}

/** The order in which work gets free time: the priorities, then the nearest deadline. Ties keep the order of `items`. */
export function sortByUrgency<Item>(items: readonly Item[], getUrgency: (item: Item) => Urgency): Item[] {
  const isPriority = (item: Item): boolean => getUrgency(item).isPriority;
  return [
    ...items.filter(isPriority),
    ...items
      .filter((item) => !isPriority(item))
      .sort((first, second) => compareByDeadline(getUrgency(first), getUrgency(second))),
  ];
}
