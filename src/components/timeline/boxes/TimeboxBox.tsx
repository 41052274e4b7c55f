import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CheckCircle, PressableArea } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useIs24HourClock } from '@/context/TimeContext';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { BoxContent } from './BoxContent';
import { PinnedControl, PinnedRow } from './PinnedRow';
import { useTaskNotes } from './useTaskNotes';
import { ElapsedOverlay } from './ElapsedOverlay';
import { BoxSurface, type BoxOverlays } from './BoxSurface';
import { describeTimebox } from './describeTimebox';
import { useIsDragged } from '../drag/DragContext';
import { useBoxGesture } from '../drag/useBoxGesture';
import { getItemAppearance } from './itemAppearance';
import { memoDeep } from '../memoDeep';
import type { FlowFrame } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';

/** A narrower box omits the check, so that its title stays readable. */
const MIN_CHECK_WIDTH = 128;
const MIN_RESIZABLE_MINUTES = 30;

interface TimeboxBoxProps {
  entry: TimeboxEntry;
  /** Not clipped to the day. */
  range: MinuteRange;
  frame: FlowFrame;
  overlays: BoxOverlays;
  isFolded: boolean;
  onPress: (entry: TimeboxEntry) => void;
  onToggle: (entry: TimeboxEntry) => void;
  onDrop: (entry: TimeboxEntry, range: MinuteRange) => void;
}

export const TimeboxBox = memoDeep(function TimeboxBox({
  entry,
  range,
  frame,
  overlays,
  isFolded,
  onPress,
  onToggle,
  onDrop,
}: TimeboxBoxProps): ReactElement {
  const { id, title, status } = entry;
  const colors = useColors();
  const is24HourClock = useIs24HourClock();
  const { scale } = useTimelineMetrics();
  const isDragged = useIsDragged(id);
  const appearance = getItemAppearance(entry);
  const color = colors[appearance.tone].base;
  const { notes, repeatNote } = useTaskNotes(entry.task);
  const isTouchSized = frame.height >= MIN_TOUCH_SIZE * scale;
  const isResizable = isTouchSized && range.endMinute - range.startMinute >= MIN_RESIZABLE_MINUTES;
  const gesture = useBoxGesture(
    { id, ...appearance, ...range },
    { frame, isResizable, onDrop: (dropRange) => onDrop(entry, dropRange) },
  );

  const isChecked = isTimeboxChecked(entry);
  const hasCheck = isTouchSized && frame.width >= MIN_CHECK_WIDTH;
  const isCurrent = status === 'active' || (status === 'planned' && overlays.isCurrent);
  const inactiveVariant = status === 'missed' ? 'missed' : 'filled';
  const { detail, accessibilityLabel } = describeTimebox(entry, range, {
    is24HourClock,
    isFolded,
    isOverlapping: overlays.stripes.length > 0,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[frame, isDragged && styles.dragged]}>
        <PressableArea
          accessibilityLabel={accessibilityLabel}
          onPress={isDragged ? undefined : () => onPress(entry)}
          accessibilityHint={[...notes, repeatNote].filter(Boolean).join(', ')}
          style={styles.box}
        >
          <BoxSurface
            tone={appearance.tone}
            height={frame.height}
            variant={isCurrent ? 'current' : inactiveVariant}
            stripes={overlays.stripes}
          />
          {overlays.isCurrent && <ElapsedOverlay boxId={id} frame={frame} tone={appearance.tone} />}
          <PinnedRow boxId={id} frame={frame}>
            <BoxContent
              {...appearance}
              detail={[detail, ...notes].join(' · ')}
              repeatNote={repeatNote}
              width={frame.width}
              height={frame.height}
              hasNowLine={overlays.isCurrent}
              isChecked={isChecked}
              isMuted={status === 'missed'}
              hasTrailingControl={hasCheck}
            />
          </PinnedRow>
          {isResizable && status !== 'done' && <View style={[styles.grip, { backgroundColor: color }]} />}
        </PressableArea>
        {hasCheck && (
          <PinnedControl boxId={id} frame={frame}>
            <CheckCircle
              isChecked={isChecked}
              accessibilityLabel={`Done: ${title}`}
              color={color}
              onToggle={() => onToggle(entry)}
            />
          </PinnedControl>
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  box: { flex: 1 },
  dragged: { opacity: 0.3 },
  grip: {
    position: 'absolute',
    bottom: 3,
    alignSelf: 'center',
    width: 24,
    height: 3,
    borderRadius: radii.pill,
    opacity: 0.2,
  },
});
