import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { TimeboxActionRows } from '@/components/timeline/sheets/TimeboxActionRows';
import { Sheet } from '@/components/ui';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { MOTION_DURATION_MS } from '@/theme';

interface TimeboxSheetProps {
  /** Undefined once the timebox has left the day, such as when its task is deleted in a nested sheet. */
  entry: TimeboxEntry | undefined;
  schedule: DaySchedule;
  onClose: () => void;
}

export function TimeboxSheet({ entry, schedule, onClose }: TimeboxSheetProps): ReactElement {
  const isRemoved = entry === undefined;
  const closeSheet = useEffectEvent(onClose);

  // iOS must dismiss a nested sheet before this one.
  useEffect(() => {
    if (!isRemoved) return;
    const timeout = setTimeout(() => closeSheet(), MOTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isRemoved]);

  return (
    <Sheet title={entry?.title ?? 'Timebox removed'} onClose={onClose}>
      {entry && <TimeboxActionRows entry={entry} schedule={schedule} isOnSurface onRemoved={onClose} />}
    </Sheet>
  );
}
