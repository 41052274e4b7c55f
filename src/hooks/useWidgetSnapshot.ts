import { useMemo } from 'react';

import { useIs24HourClock, useTimeZone, useToday } from '@/context/TimeContext';
import type { Entitlement } from '@/contracts/entitlement';
import { buildWidgetSnapshot, getSnapshotInterval } from '@/domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { isHabitChecked, listActiveHabits } from '@/repositories/habits';
import { getTimeboxTitle, listTimeboxes } from '@/repositories/timeboxes';

import { useRecords } from './useRecords';

/** Keeps its reference until something that the widget shows changes. */
export function useWidgetSnapshot(entitlement: Entitlement | null): WidgetSnapshot {
  const today = useToday();
  const timeZone = useTimeZone();
  const uses24HourClock = useIs24HourClock();
  const interval = useMemo(() => getSnapshotInterval(today, timeZone), [today, timeZone]);
  const timeboxes = useRecords((records) => listTimeboxes(records, interval));
  const titles = useRecords((records) => timeboxes.map((timebox) => getTimeboxTitle(records, timebox)));
  const habits = useRecords(listActiveHabits);
  const checkedHabitIds = useRecords((records) =>
    habits.map(({ id }) => id).filter((habitId) => isHabitChecked(records, habitId, today)),
  );

  return useMemo(
    () =>
      buildWidgetSnapshot({
        today,
        timeZone,
        uses24HourClock,
        entitlement,
        timeboxes: timeboxes.map((timebox, index) => ({ ...timebox, title: titles[index] ?? '' })),
        habits,
        checkedHabitIds,
      }),
    [today, timeZone, uses24HourClock, entitlement, timeboxes, titles, habits, checkedHabitIds],
  );
}
