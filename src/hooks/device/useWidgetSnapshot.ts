import { useMemo } from 'react';

import { useIs24HourClock, useTimeZone, useToday } from '@/context/TimeContext';
import { isProActive, type Entitlement } from '@/contracts/entitlement';
import { listDates } from '@/domain/dates/calendarDates';
import {
  buildWidgetSnapshot,
  getSnapshotInterval,
  SNAPSHOT_DAY_COUNT,
} from '@/domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { useSettings } from '@/hooks/store/useSettings';
import { isHabitChecked, listActiveHabits } from '@/repositories/habits';
import { listTitledTimeboxes } from '@/repositories/timeboxDetails';
import { listUnplacedTasks } from '@/repositories/timeboxes';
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
  // A locked widget shows no record, so a write needs to read none.
  const isLocked = !isProActive(entitlement, interval.start);
  const timeboxes = usePartialRecords(
    useDeepSelector((records) => (isLocked ? [] : listTitledTimeboxes(records, interval, timeZone))),
  );
  // The widget shows one only when no timebox is ahead, which is every day's state at `interval.end`.
  const topTasks = usePartialRecords((records) =>
    (isLocked ? [] : listDates(today, SNAPSHOT_DAY_COUNT)).flatMap((date) =>
      listUnplacedTasks(records, date, interval.end).slice(0, 1),
    ),
  );
  const habits = useRecords((records) => (isLocked ? [] : listActiveHabits(records)));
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
        topTasks,
        habits,
        checkedHabitIds,
      }),
    [today, timeZone, workingHours, is24HourClock, entitlement, timeboxes, topTasks, habits, checkedHabitIds],
  );
}
