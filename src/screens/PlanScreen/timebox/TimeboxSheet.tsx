import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { TimeboxActionRows } from '@/components/timeline/sheets/TimeboxActionRows';
import { Sheet } from '@/components/ui';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';

interface TimeboxSheetProps {
  /** Undefined once the timebox has left the day, such as when its task is deleted in a nested sheet. */
  entry: TimeboxEntry | undefined;
  schedule: DaySchedule;
  onEditTask: (taskId: string) => void;
  onClose: () => void;
}

export function TimeboxSheet({
  entry,
  schedule,
  onEditTask,
  onClose,
}: TimeboxSheetProps): ReactElement | null {
  const isRemoved = entry === undefined;
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (isRemoved) closeSheet();
  }, [isRemoved]);

  if (isRemoved) return null;
  return (
    <Sheet title={entry.title} onClose={onClose}>
      <TimeboxActionRows
        entry={entry}
        schedule={schedule}
        isOnSurface
        onEditTask={onEditTask}
        onRemoved={onClose}
      />
    </Sheet>
  );
}
