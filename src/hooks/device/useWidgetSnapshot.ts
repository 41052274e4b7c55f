import { useMemo } from 'react';

import { useIs24HourClock, useTimeZone, useToday } from '@/context/TimeContext';
import type { Entitlement } from '@/contracts/entitlement';
import { buildWidgetSnapshot, getSnapshotInterval } from '@/domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { useSettings } from '@/hooks/store/useSettings';
import { isHabitChecked, listActiveHabits } from '@/repositories/habits';
import { listTitledTimeboxes } from '@/repositories/timeboxDetails';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { usePartialRecords, useRecords } from '@/hooks/store/useRecords';

/** Partial while the history loads. Keeps its reference until something that the widget shows changes. */
export function useWidgetSnapshot(entitlement: Entitlement | null): WidgetSnapshot {
  const today = useToday();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const { workingHours } = useSettings();
  const interval = useMemo(
    () => getSnapshotInterval(today, workingHours, timeZone),
    [today, workingHours, timeZone],
  );
  const timeboxes = usePartialRecords(
    useDeepSelector((records) => listTitledTimeboxes(records, interval, timeZone)),
  );
  const habits = useRecords(listActiveHabits);
  const checkedHabitIds = usePartialRecords((records) =>
    habits.map(({ id }) => id).filter((habitId) => isHabitChecked(records, habitId, today)),
  );

  return useMemo(
    () =>
      buildWidgetSnapshot({
        today,
        timeZone,
        workingHours,
        is24HourClock,
        entitlement,
        timeboxes,
        habits,
        checkedHabitIds,
      }),
    [today, timeZone, workingHours, is24HourClock, entitlement, timeboxes, habits, checkedHabitIds],
  );
}
