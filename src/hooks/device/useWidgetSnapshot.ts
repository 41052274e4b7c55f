import { useMemo } from 'react';

import { useIs24HourClock, useTimeZone, useToday } from '@/context/TimeContext';
import type { Entitlement } from '@/contracts/entitlement';
import { buildWidgetSnapshot, getSnapshotInterval } from '@/domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { isHabitChecked, listActiveHabits } from '@/repositories/habits';
import { useRecords } from '@/hooks/store/useRecords';
import { useTitledTimeboxes } from '@/hooks/schedule/useTitledTimeboxes';

/** Keeps its reference until something that the widget shows changes. */
export function useWidgetSnapshot(entitlement: Entitlement | null): WidgetSnapshot {
  const today = useToday();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const interval = useMemo(() => getSnapshotInterval(today, timeZone), [today, timeZone]);
  const timeboxes = useTitledTimeboxes(interval);
  const habits = useRecords(listActiveHabits);
  const checkedHabitIds = useRecords((records) =>
    habits.map(({ id }) => id).filter((habitId) => isHabitChecked(records, habitId, today)),
  );

  return useMemo(
    () =>
      buildWidgetSnapshot({
        today,
        timeZone,
        is24HourClock,
        entitlement,
        timeboxes,
        habits,
        checkedHabitIds,
      }),
    [today, timeZone, is24HourClock, entitlement, timeboxes, habits, checkedHabitIds],
  );
}
