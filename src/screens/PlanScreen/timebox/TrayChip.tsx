import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useNextSittingMinutes } from '@/components/tasks/useTaskProgress';
import { useIsDragged } from '@/components/timeline/drag/DragContext';
import { TimelineText } from '@/components/timeline/TimelineText';
import { Icon, PressableArea } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { roundUpDuration } from '@/domain/scheduling/grid';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { useTrayGesture } from './useTrayGesture';

interface TrayChipProps {
  task: Task;
  isPriority: boolean;
  /** The distance from the top of the tray. */
  top: number;
  onPress: () => void;
  onDrop: (range: MinuteRange) => void;
}

export function TrayChip({ task, isPriority, top, onPress, onDrop }: TrayChipProps): ReactElement {
  const { id, title } = task;
  const sittingMinutes = useNextSittingMinutes(task);
  const tone = isPriority ? 'priority' : 'accent';
  const { tint } = useColors()[tone];
  const isDragged = useIsDragged(id);
  const gesture = useTrayGesture(
    { id, title, tone, startMinute: 0, endMinute: roundUpDuration(sittingMinutes) },
    { chipTop: top, onDrop },
  );
  const duration = formatDuration(sittingMinutes);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={isDragged && styles.dragged}>
        <PressableArea
          accessibilityLabel={`Place ${title}, ${duration}${isPriority ? ', priority' : ''}`}
          accessibilityHint="Picks a time"
          onPress={isDragged ? undefined : onPress}
          style={[styles.chip, { backgroundColor: tint }]}
        >
          {isPriority && <Icon name="star" size={13} tone={tone} />}
          <TimelineText variant="captionStrong" tone={tone} style={styles.title}>
            {title}
          </TimelineText>
          <TimelineText variant="captionStrong" tone={tone}>
            · {duration}
          </TimelineText>
        </PressableArea>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: MIN_TOUCH_SIZE,
    maxWidth: 220,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm + 2,
  },
  title: { flexShrink: 1 },
  dragged: { opacity: 0.3 },
});
