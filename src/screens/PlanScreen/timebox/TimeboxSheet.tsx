import type { ReactElement } from 'react';

import { TimeboxActionRows } from '@/components/timeline/TimeboxActionRows';
import { Sheet } from '@/components/ui';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import type { DaySchedule } from '@/hooks/useDaySchedule';

interface TimeboxSheetProps {
  entry: TimeboxEntry;
  schedule: DaySchedule;
  onClose: () => void;
}

export function TimeboxSheet({ entry, schedule, onClose }: TimeboxSheetProps): ReactElement {
  return (
    <Sheet title={entry.title} onClose={onClose}>
      <TimeboxActionRows entry={entry} schedule={schedule} isOnSurface onRemoved={onClose} />
    </Sheet>
  );
}
