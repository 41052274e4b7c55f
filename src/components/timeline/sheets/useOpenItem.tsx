import { useState, type ReactElement } from 'react';

import { useStartRoutine } from '@/components/routines/useStartRoutine';
import { useServices } from '@/context/ServicesContext';
import { useIs24HourClock, useToday } from '@/context/TimeContext';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';
import { isRoutineDue } from '@/domain/timeline/dueRoutine';
import { formatMinuteRange } from '@/domain/timeline/formatting';
import { getMinuteRange } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useSettings } from '@/hooks/store/useSettings';
import { useStableCallback } from '@/hooks/useStableCallback';

import type { DrawnItem, TimelineLayout } from '../useTimelineLayout';
import { EventSheet } from './EventSheet';
import { OverflowSheet } from './OverflowSheet';
import { RoutineSheet } from './RoutineSheet';

interface ItemOpener {
  /** Starts a routine that is due, passes a timebox to `onPressTimebox`, and shows anything else in a sheet. */
  openItem: (item: DrawnItem) => void;
  /** The caller renders them. They outlive a box that scrolls out of the mounted range. */
  itemSheets: ReactElement;
}

export function useOpenItem(
  { axis, entries }: DaySchedule,
  { placedItems }: TimelineLayout,
  onPressTimebox: (timeboxId: string) => void,
): ItemOpener {
  const { clock } = useServices();
  const today = useToday();
  const is24HourClock = useIs24HourClock();
  const { workingHours } = useSettings();
  const { startRoutine, confirmationSheet } = useStartRoutine();
  const [shownId, setShownId] = useState<string | null>(null);
  const shownItem =
    shownId === null
      ? undefined
      : [...entries, ...placedItems.map(({ item }) => item)].find(({ id }) => id === shownId);
  if (shownId !== null && !shownItem) setShownId(null);
  const closeSheet = (): void => setShownId(null);

  function startRun({ routine, date }: RoutineEntry): void {
    if (routine) startRoutine(routine, date);
  }

  const openItem = useStableCallback((item: DrawnItem) => {
    closeSheet();
    if (item.kind === 'timebox') onPressTimebox(item.id);
    else if (item.kind === 'routine' && !item.run && isRoutineDue(item, clock.getNow(), today, workingHours))
      startRun(item);
    else setShownId(item.id);
  });

  const itemSheets = (
    <>
      {shownItem?.kind === 'overflow' && (
        <OverflowSheet items={shownItem.items} onSelect={openItem} onClose={closeSheet} />
      )}
      {shownItem?.kind === 'routine' && (
        <RoutineSheet entry={shownItem} onRunAgain={() => startRun(shownItem)} onClose={closeSheet} />
      )}
      {shownItem?.kind === 'event' && (
        <EventSheet
          title={shownItem.title}
          times={formatMinuteRange(getMinuteRange(axis, shownItem), is24HourClock)}
          isBusy={shownItem.isBusy}
          onClose={closeSheet}
        />
      )}
      {confirmationSheet}
    </>
  );
  return { openItem, itemSheets };
}
