import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useDragController } from '@/components/timeline/drag/DragContext';
import { PlaceTaskSheet } from '@/components/timeline/sheets/PlaceTaskSheet';
import { TIMELINE_TEXT_PROPS } from '@/components/timeline/timelineTextProps';
import { useOverlapGuard } from '@/components/timeline/sheets/useOverlapGuard';
import { useSuggestedIntervals } from '@/components/timeline/useSuggestedIntervals';
import { useTimeboxEdits } from '@/components/timeline/useTimeboxEdits';
import { useTimelineMetrics } from '@/components/timeline/useTimelineMetrics';
import { Button, Card, Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { sumDurationMinutes } from '@/domain/scheduling/freeWindows';
import { sumPlannedMinutes } from '@/domain/scheduling/scheduleEntries';
import { getAxisInstant, getTimeboxInterval, type MinuteRange } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useStableCallback } from '@/hooks/useStableCallback';
import { spacing } from '@/theme';

import { MAX_TEXT_WIDTH, TrayCard } from './TrayCard';

const HINT_WIDTH = 124;

interface TaskTrayProps {
  schedule: DaySchedule;
  tasks: readonly Task[];
  priorityTaskIds: readonly string[];
  /** Shown while a task is left to place. */
  arrangeButton: ReactNode;
  onFinish: () => void;
}

function formatPlannedTime({ axis, entries, freeWindows }: DaySchedule, separator: string): string {
  const plannedTime = formatDuration(sumPlannedMinutes(entries, axis));
  return `${plannedTime} planned${separator}${formatDuration(sumDurationMinutes(freeWindows))} free`;
}

function describeTray(taskCount: number, hasTimeboxes: boolean): { title: string; hint: string } {
  if (taskCount > 0) return { title: `${taskCount} to place`, hint: 'Tap a time, or drag a task up' };
  if (hasTimeboxes)
    return { title: 'Everything has a time', hint: 'Hold a timebox to move it, or its edge to resize' };
  return { title: 'No tasks to place', hint: 'Tap a free time to add one' };
}

export function TaskTray({
  schedule,
  tasks,
  priorityTaskIds,
  arrangeButton,
  onFinish,
}: TaskTrayProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const edits = useTimeboxEdits();
  const { revealInstant } = useDragController();
  const { requestPlacement, overlapSheet } = useOverlapGuard(schedule.busyIntervals);
  const [pickedTask, setPickedTask] = useState<Task | null>(null);
  const cardTop = useSharedValue(0);
  const { scale } = useTimelineMetrics();
  const windowWidth = useWindowDimensions().width;
  const [hasScrolled, setHasScrolled] = useState(false);
  const suggestedIntervals = useSuggestedIntervals(schedule, tasks);
  const { title, hint } = describeTray(
    tasks.length,
    schedule.entries.some(({ kind }) => kind === 'timebox'),
  );

  const dropTask = useStableCallback((task: Task, { startMinute, endMinute }: MinuteRange) => {
    const interval = getTimeboxInterval(getAxisInstant(schedule.axis, startMinute), endMinute - startMinute);
    requestPlacement({ title: task.title, interval, save: () => edits.placeTask(task, interval) });
  });

  const hintText = (
    <Typography {...TIMELINE_TEXT_PROPS} variant="micro" tone="secondary" numberOfLines={3}>
      {hint}
    </Typography>
  );
  return (
    <Card isFloating style={styles.tray}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.text}>
          <Typography {...TIMELINE_TEXT_PROPS} variant="calloutStrong" numberOfLines={2}>
            {title}
          </Typography>
          <Typography {...TIMELINE_TEXT_PROPS} variant="micro" tone="secondary" numberOfLines={2}>
            {formatPlannedTime(schedule, isNarrowWindow && tasks.length > 0 ? '\n' : ' · ')}
          </Typography>
          {tasks.length === 0 && hintText}
        </View>
        {tasks.length > 0 && arrangeButton}
        <Button label="Finish" accessibilityLabel="Next: Finish" size="small" onPress={onFinish} />
      </View>
      {tasks.length > 0 && (
        <View onLayout={({ nativeEvent }) => cardTop.set(nativeEvent.layout.y)}>
          <FlatList
            horizontal
            data={tasks}
            initialNumToRender={Math.ceil(windowWidth / (MAX_TEXT_WIDTH * scale))}
            // Only the visible cards are mounted until the first scroll.
            windowSize={hasScrolled ? 3 : 1}
            onScroll={() => setHasScrolled(true)}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.cards}
            ListFooterComponent={hintText}
            ListFooterComponentStyle={[styles.hint, { maxWidth: HINT_WIDTH * scale }]}
            renderItem={({ item: task }) => (
              <TrayCard
                task={task}
                date={schedule.axis.date}
                isPriority={priorityTaskIds.includes(task.id)}
                suggestedInterval={suggestedIntervals[task.id]}
                top={cardTop}
                onPress={setPickedTask}
                onDrop={dropTask}
              />
            )}
          />
        </View>
      )}
      {overlapSheet}
      {pickedTask && (
        <PlaceTaskSheet
          task={pickedTask}
          schedule={schedule}
          onPlaced={({ start }) => revealInstant(start)}
          onClose={() => setPickedTask(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tray: {
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: 0,
    paddingTop: spacing.xs + 2,
    paddingBottom: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingLeft: spacing.md + 2,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
  hint: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  cards: { gap: spacing.xs + 2, paddingHorizontal: spacing.sm },
});
