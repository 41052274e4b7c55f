import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useDragController } from '@/components/timeline/drag/DragContext';
import { PlaceTaskSheet } from '@/components/timeline/sheets/PlaceTaskSheet';
import { TimelineText } from '@/components/timeline/TimelineText';
import { useOverlapGuard } from '@/components/timeline/sheets/useOverlapGuard';
import { useTimeboxEdits } from '@/components/timeline/useTimeboxEdits';
import { Button, Card } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { getAxisInstant, getTimeboxInterval, type MinuteRange } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { spacing } from '@/theme';

import { TrayChip } from './TrayChip';

interface TaskTrayProps {
  schedule: DaySchedule;
  tasks: readonly Task[];
  priorityTaskIds: readonly string[];
  onFinish: () => void;
}

function describeTray(taskCount: number, hasTimeboxes: boolean): { title: string; hint: string } {
  if (taskCount > 0)
    return { title: `${taskCount} left to place`, hint: 'Drag one up, or tap to pick a time' };
  if (hasTimeboxes)
    return { title: 'Everything has a time', hint: 'Hold a timebox to move it, or its edge to resize' };
  return { title: 'No tasks to place', hint: 'Tap a free time to add one' };
}

export function TaskTray({ schedule, tasks, priorityTaskIds, onFinish }: TaskTrayProps): ReactElement {
  const edits = useTimeboxEdits();
  const { revealInstant } = useDragController();
  const { requestPlacement, overlapSheet } = useOverlapGuard(schedule.busyIntervals);
  const [pickedTask, setPickedTask] = useState<Task | null>(null);
  const [chipTop, setChipTop] = useState(0);
  const isSingleRow = useIsShortWindow() && tasks.length > 0;
  const { title, hint } = describeTray(
    tasks.length,
    schedule.entries.some(({ kind }) => kind === 'timebox'),
  );

  function dropTask(task: Task, { startMinute, endMinute }: MinuteRange): void {
    const interval = getTimeboxInterval(getAxisInstant(schedule.axis, startMinute), endMinute - startMinute);
    requestPlacement({ title: task.title, interval, save: () => edits.placeTask(task, interval) });
  }

  const finishButton = (
    <Button label="Finish" accessibilityLabel="Next: Finish" size="small" onPress={onFinish} />
  );
  return (
    <Card isFloating style={[styles.tray, isSingleRow && styles.singleRowTray]}>
      {!isSingleRow && (
        <View style={styles.header}>
          <View aria-live="polite" style={styles.text}>
            <TimelineText variant="bodyStrong">{title}</TimelineText>
            <TimelineText variant="caption" tone="secondary" numberOfLines={2}>
              {hint}
            </TimelineText>
          </View>
          {finishButton}
        </View>
      )}
      {tasks.length > 0 && (
        <View onLayout={({ nativeEvent }) => setChipTop(nativeEvent.layout.y)} style={styles.chipRow}>
          <FlatList
            horizontal
            data={tasks}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[styles.chips, isSingleRow && styles.singleRowChips]}
            renderItem={({ item: task }) => (
              <TrayChip
                task={task}
                isPriority={priorityTaskIds.includes(task.id)}
                top={chipTop}
                onPress={() => setPickedTask(task)}
                onDrop={(range) => dropTask(task, range)}
              />
            )}
          />
          {isSingleRow && finishButton}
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
  tray: { paddingHorizontal: 0, paddingVertical: spacing.md },
  singleRowTray: { paddingVertical: 0, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  text: { flex: 1 },
  chipRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  singleRowChips: { paddingHorizontal: spacing.sm },
});
