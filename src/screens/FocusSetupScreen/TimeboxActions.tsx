import type { ReactElement } from 'react';

import { useTimeZone, useToday } from '@/context/TimeContext';
import { getPlanningDate } from '@/domain/dates/planningDate';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useRecords } from '@/hooks/store/useRecords';
import { TimeboxActionRows } from '@/components/timeline/sheets/TimeboxActionRows';
import { useSettings } from '@/hooks/store/useSettings';

interface TimeboxActionsProps {
  timeboxId: string;
  onEditTask: (taskId: string) => void;
  onRemoved: () => void;
}

/** Move, resize, fix, check and remove, for a screen that has no timeline. */
export function TimeboxActions({
  timeboxId,
  onEditTask,
  onRemoved,
}: TimeboxActionsProps): ReactElement | null {
  const today = useToday();
  const timeZone = useTimeZone();
  const { workingHours } = useSettings();
  const start = useRecords((records) => records.getRecord('timebox', timeboxId)?.start);
  const schedule = useDaySchedule(
    start === undefined ? today : getPlanningDate(start, workingHours, timeZone),
  );
  const entry = listTimeboxEntries(schedule.entries).find(({ id }) => id === timeboxId);
  return entry ? (
    <TimeboxActionRows entry={entry} schedule={schedule} onEditTask={onEditTask} onRemoved={onRemoved} />
  ) : null;
}
