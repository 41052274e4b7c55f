import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckCircle, PressableArea } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useIs24HourClock } from '@/context/TimeContext';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { BoxDragArea } from '../drag/BoxDragArea';
import { useIsDragged } from '../drag/DragContext';
import { memoDeep } from '../memoDeep';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { BoxContent } from './BoxContent';
import { BoxOutline } from './BoxOutline';
import type { EntryBoxProps } from './boxProps';
import { describeTimebox } from './describeTimebox';
import { ElapsedOverlay } from './ElapsedOverlay';
import { getItemAppearance } from './itemAppearance';
import { OverlapStripes } from './OverlapStripes';
import { PinnedControl, PinnedRow } from './PinnedRow';
import { useSurfaceStyle } from './useSurfaceStyle';
import { useTaskNotes } from './useTaskNotes';

/** A narrower box omits the check, so that its title stays readable. */
const MIN_CHECK_WIDTH = 128;
const MIN_RESIZABLE_MINUTES = 30;

interface TimeboxBoxProps extends EntryBoxProps<TimeboxEntry> {
  onToggle: (entry: TimeboxEntry) => void;
  onDrop: (timeboxId: string, range: MinuteRange) => void;
}

export const TimeboxBox = memoDeep(function TimeboxBox(props: TimeboxBoxProps): ReactElement {
  'use memo';
  const { entry, range, frame, stripes, hasNowLine, hasContent, isFolded, onPress, onToggle, onDrop } = props;
  const { id, title, status } = entry;
  const { width, height } = frame;
  const colors = useColors();
  const is24HourClock = useIs24HourClock();
  const { scale } = useTimelineMetrics();
  const isDragged = useIsDragged(id);
  const appearance = getItemAppearance(entry);
  const { tone } = appearance;
  const color = colors[tone].base;
  const surfaceStyle = useSurfaceStyle(tone, height, status === 'missed' ? 'missed' : 'filled');
  const { notes, repeatNote, hasOtherVersions } = useTaskNotes(entry.task);
  const isTouchSized = height >= MIN_TOUCH_SIZE * scale;
  const isResizable = isTouchSized && range.endMinute - range.startMinute >= MIN_RESIZABLE_MINUTES;
  const isChecked = isTimeboxChecked(entry);
  const hasCheck = isTouchSized && width >= MIN_CHECK_WIDTH;
  const isCurrent = status === 'active' || (status === 'planned' && hasNowLine);
  const { detail, accessibilityLabel } = describeTimebox(entry, range, {
    is24HourClock,
    isFolded,
    isOverlapping: stripes.length > 0,
  });

  const text = (
    <PinnedRow boxId={id} boxHeight={height} hasNowLine={hasNowLine}>
      <BoxContent
        {...appearance}
        detail={[detail, ...notes].join(' · ')}
        repeatNote={repeatNote}
        width={width}
        height={height}
        hasNowLine={hasNowLine}
        hasOtherVersions={hasOtherVersions}
        isChecked={isChecked}
        isMuted={status === 'missed'}
        hasTrailingControl={hasCheck}
      />
    </PinnedRow>
  );
  const check = (
    <PinnedControl boxId={id} boxHeight={height} hasNowLine={hasNowLine}>
      <CheckCircle
        isChecked={isChecked}
        accessibilityLabel={`Done: ${title}`}
        color={color}
        onToggle={() => onToggle(entry)}
      />
    </PinnedControl>
  );

  return (
    <View collapsable={false} style={[frame, isDragged && styles.dragged]}>
      <PressableArea
        accessibilityLabel={accessibilityLabel}
        onPress={isDragged ? undefined : () => onPress(entry)}
        accessibilityHint={[...notes, repeatNote, hasOtherVersions && 'Other version']
          .filter(Boolean)
          .join(', ')}
        style={[styles.box, surfaceStyle]}
      >
        {hasContent && (
          <>
            {stripes.length > 0 && <OverlapStripes stripes={stripes} tone={tone} boxHeight={height} />}
            {isCurrent && <BoxOutline tone={tone} height={height} variant="solid" />}
            {hasNowLine && <ElapsedOverlay boxId={id} boxHeight={height} tone={tone} />}
            {text}
            {isResizable && status !== 'done' && <View style={[styles.grip, { backgroundColor: color }]} />}
            <BoxDragArea
              subject={{ id, ...appearance, ...range }}
              height={height}
              isResizable={isResizable}
              onDrop={onDrop}
            />
          </>
        )}
      </PressableArea>
      {hasContent && hasCheck && check}
    </View>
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
