import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useNextSittingMinutes } from '@/components/tasks/useTaskProgress';
import { useDragController, useIsDragged } from '@/components/timeline/drag/DragContext';
import { SuggestedTimeChip } from '@/components/timeline/SuggestedTimeChip';
import { TIMELINE_TEXT_PROPS } from '@/components/timeline/timelineTextProps';
import { useTimelineMetrics } from '@/components/timeline/useTimelineMetrics';
import { Icon, PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import type { Interval } from '@/domain/dates/intervals';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { useTrayGesture } from './useTrayGesture';

const MIN_TEXT_WIDTH = 104;
export const MAX_TEXT_WIDTH = 132;

interface TrayCardProps {
  task: Task;
  date: LocalDate;
  isPriority: boolean;
  /** Undefined when no free window holds the task. */
  suggestedInterval: Interval | undefined;
  /** The distance from the top of the tray. */
  top: SharedValue<number>;
  onPress: (task: Task) => void;
  onDrop: (task: Task, range: MinuteRange) => void;
}

/** A task to drag, over its suggested time. In a short window the two are side by side. */
export const TrayCard = memo(function TrayCard({
  task,
  date,
  isPriority,
  suggestedInterval,
  top,
  onPress,
  onDrop,
}: TrayCardProps): ReactElement {
  const { id, title } = task;
  const sittingMinutes = useNextSittingMinutes(task);
  const { icon, color: tone } = getTaskAppearance(task);
  const backgroundColor = useColors()[tone].tint;
  const isShortWindow = useIsShortWindow();
  const { scale } = useTimelineMetrics();
  const { revealInstant } = useDragController();
  const isDragged = useIsDragged(id);
  const gesture = useTrayGesture(
    { id, title, icon, tone, isPriority, startMinute: 0, endMinute: roundUpDuration(sittingMinutes) },
    { cardTop: top, onDrop: (range) => onDrop(task, range) },
  );
  const duration = formatDuration(sittingMinutes);
  return (
    <View
      style={[styles.card, isShortWindow && styles.rowCard, { backgroundColor }, isDragged && styles.dragged]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.handle}>
          <PressableArea
            accessibilityLabel={`Place ${title}, ${duration}${isPriority ? ', priority' : ''}`}
            accessibilityHint="Picks a time"
            onPress={isDragged ? undefined : () => onPress(task)}
            style={[styles.text, { minWidth: MIN_TEXT_WIDTH * scale, maxWidth: MAX_TEXT_WIDTH * scale }]}
          >
            <Typography {...TIMELINE_TEXT_PROPS} variant="captionStrong">
              {title}
            </Typography>
            <View style={styles.details}>
              <Icon name={icon} size={13} tone={tone} />
              <Typography {...TIMELINE_TEXT_PROPS} variant="micro" tone="secondary">
                {duration}
              </Typography>
              {isPriority && <Icon name="star" size={12} tone="priority" />}
            </View>
            {!suggestedInterval && !isShortWindow && (
              <View style={styles.pickHint}>
                <Typography {...TIMELINE_TEXT_PROPS} variant="captionStrong" tone="accent">
                  Pick a time
                </Typography>
              </View>
            )}
          </PressableArea>
        </View>
      </GestureDetector>
      {suggestedInterval && (
        <View style={[styles.suggestion, isShortWindow && styles.rowSuggestion]}>
          <SuggestedTimeChip
            task={task}
            date={date}
            interval={suggestedInterval}
            onPlaced={() => revealInstant(suggestedInterval.start)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.md },
  rowCard: { flexDirection: 'row', alignItems: 'center' },
  handle: { flexGrow: 1 },
  text: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // As tall as a suggestion, so that the tray keeps its height when the calendar loads.
  pickHint: { height: MIN_TOUCH_SIZE + spacing.xs, justifyContent: 'center' },
  suggestion: { paddingHorizontal: spacing.xs + 2 },
  rowSuggestion: { paddingLeft: 0 },
  dragged: { opacity: 0.3 },
});
