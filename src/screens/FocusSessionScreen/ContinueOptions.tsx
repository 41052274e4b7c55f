import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTaskActions } from '@/components/tasks/useTaskActions';
import { useSuggestedIntervals } from '@/components/timeline/useSuggestedIntervals';
import { useTimeboxEdits } from '@/components/timeline/useTimeboxEdits';
import { Chip, Typography } from '@/components/ui';
import { useNow, useToday } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { formatRelativeDate } from '@/domain/dates/formatting';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { getRemainingInterval } from '@/domain/dates/workingHours';
import { ceilToGrid } from '@/domain/scheduling/grid';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { isSuperseded } from '@/repositories/dueOccurrences';
import { spacing } from '@/theme';

const EXTRA_MINUTES = 10;
/** An earlier suggestion would duplicate continuing now. */
const MIN_SUGGESTION_DELAY_MS = 30 * MINUTE_MS;

interface ContinueOptionsProps {
  task: Task;
  onContinueNow: (minutes: number) => void;
}

/** Says when the open `task` continues, or offers times for it. */
export function ContinueOptions({ task, onContinueNow }: ContinueOptionsProps): ReactElement {
  const today = useToday();
  const now = useNow();
  const formatTime = useFormatTime();
  const { moveTasks } = useTaskActions();
  const { placeTaskOnDate } = useTimeboxEdits();
  const isNarrow = useIsNarrowWindow();
  const tomorrow = addDaysToDate(today, 1);
  const isDueTomorrow = usePartialRecords((records) => isSuperseded(records, task, tomorrow));
  const schedule = useDaySchedule(today);
  const earliestStart = ceilToGrid(now + MIN_SUGGESTION_DELAY_MS);
  const freeWindows = schedule.freeWindows.map((window) => getRemainingInterval(window, earliestStart));
  // The user has just worked on `task`, so it can continue even if its fixed time is over.
  const intervals = useSuggestedIntervals({ ...schedule, freeWindows }, [task], {
    includesPassedAppointments: true,
  });
  const interval = intervals[task.id];
  const laterEntry = listTimeboxEntries(schedule.entries).find(
    (entry) => entry.task?.id === task.id && entry.status === 'planned' && entry.start > now,
  );

  function getPlannedText(): string | null {
    if (laterEntry) return `Continues today at ${formatTime(laterEntry.start)}`;
    if (task.date === null || task.date <= today) return null;
    return task.date === addDaysToDate(today, 1)
      ? 'Planned for tomorrow'
      : `Planned for ${formatRelativeDate(task.date, today)}`;
  }
  const plannedText = getPlannedText();

  return (
    <View>
      <Typography variant="captionStrong" tone="secondary" role="heading" isCentered>
        {plannedText ?? 'Keep going on this'}
      </Typography>
      <View style={styles.chips}>
        <Chip
          isDashed
          isCompact
          icon={isNarrow ? undefined : 'add'}
          label={`${EXTRA_MINUTES} min now`}
          onPress={() => onContinueNow(EXTRA_MINUTES)}
        />
        {plannedText === null && interval && (
          <Chip
            isDashed
            isCompact
            label={`Today ${formatTime(interval.start)}`}
            onPress={() => placeTaskOnDate(task, today, interval)}
          />
        )}
        {plannedText === null && !isDueTomorrow && (
          <Chip isDashed isCompact label="Tomorrow" onPress={() => moveTasks([task], tomorrow)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xs + 2 },
});
