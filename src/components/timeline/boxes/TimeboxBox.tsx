import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CheckCircle, PressableArea } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useIs24HourClock } from '@/context/TimeContext';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { BoxContent, getRowHeight } from './BoxContent';
import { BoxSurface, type BoxOverlays } from './BoxSurface';
import { describeTimebox } from './describeTimebox';
import { useIsDragged } from '../drag/DragContext';
import { useBoxGesture } from '../drag/useBoxGesture';
import type { Frame } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';

/** A narrower box omits the check, so that its title stays readable. */
const MIN_CHECK_WIDTH = 128;

interface TimeboxBoxProps {
  entry: TimeboxEntry;
  /** Not clipped to the day. */
  range: MinuteRange;
  frame: Frame;
  overlays: BoxOverlays;
  onPress: () => void;
  onToggle: () => void;
  onDrop: (range: MinuteRange) => void;
}

export function TimeboxBox({
  entry,
  range,
  frame,
  overlays,
  onPress,
  onToggle,
  onDrop,
}: TimeboxBoxProps): ReactElement {
  const { id, title, status, isPriority } = entry;
  const colors = useColors();
  const is24HourClock = useIs24HourClock();
  const { scale } = useTimelineMetrics();
  const isDragged = useIsDragged(id);
  const { icon, color: tone } = getTaskAppearance(entry.task ?? entry);
  const isTouchSized = frame.height >= MIN_TOUCH_SIZE * scale;
  const gesture = useBoxGesture({ id, title, tone, ...range }, { frame, isResizable: isTouchSized, onDrop });

  const isChecked = isTimeboxChecked(entry);
  const hasCheck = isTouchSized && frame.width >= MIN_CHECK_WIDTH;
  const isCurrent = status === 'active' || (status === 'planned' && overlays.elapsedHeight !== null);
  const inactiveVariant = status === 'missed' ? 'missed' : 'filled';
  const { detail, accessibilityLabel } = describeTimebox(entry, range, {
    is24HourClock,
    isOverlapping: overlays.stripes.length > 0,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[frame, isDragged && styles.dragged]}>
        <PressableArea
          accessibilityLabel={accessibilityLabel}
          onPress={isDragged ? undefined : onPress}
          style={styles.box}
        >
          <BoxSurface
            tone={tone}
            height={frame.height}
            variant={isCurrent ? 'current' : inactiveVariant}
            {...overlays}
          />
          <BoxContent
            title={title}
            detail={detail}
            icon={icon}
            tone={tone}
            width={frame.width}
            height={frame.height}
            isPriority={isPriority}
            isChecked={isChecked}
            isMuted={status === 'missed'}
            hasTrailingControl={hasCheck}
          />
          {isTouchSized && status !== 'done' && (
            <View style={[styles.grip, { backgroundColor: colors[tone].base }]} />
          )}
        </PressableArea>
        {hasCheck && (
          <View style={[styles.check, { height: getRowHeight(frame.height, scale) }]}>
            <CheckCircle isChecked={isChecked} accessibilityLabel={`Done: ${title}`} onToggle={onToggle} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  dragged: { opacity: 0.3 },
  check: { position: 'absolute', top: 0, right: 0, justifyContent: 'center' },
  grip: {
    position: 'absolute',
    bottom: 3,
    alignSelf: 'center',
    width: 24,
    height: 3,
    borderRadius: radii.pill,
    opacity: 0.3,
  },
});
