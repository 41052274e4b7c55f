import { useMemo } from 'react';

import type { Interval } from '@/domain/dates/intervals';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';
import { getTimeboxTask, getTimeboxTitle, listTimeboxes } from '@/repositories/timeboxes';
import { useRecords } from '@/hooks/store/useRecords';

/** The timeboxes in `interval` with their titles. One whose task is done or dropped counts as done. */
export function useTitledTimeboxes(interval: Interval): TitledTimebox[] {
  const timeboxes = useRecords((records) => listTimeboxes(records, interval));
  const titles = useRecords((records) => timeboxes.map((timebox) => getTimeboxTitle(records, timebox)));
  // Another device can place a task while this one finishes it.
  const statuses = useRecords((records) =>
    timeboxes.map((timebox) =>
      (getTimeboxTask(records, timebox)?.status ?? 'open') === 'open' ? timebox.status : 'done',
    ),
  );
  return useMemo(
    () =>
      timeboxes.map((timebox, index) => ({
        ...timebox,
        title: titles[index] ?? '',
        status: statuses[index] ?? 'done',
      })),
    [timeboxes, titles, statuses],
  );
}
