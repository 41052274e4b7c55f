import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableArea } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';
import { formatCount } from '@/domain/text/formatCount';
import { formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { MIN_TOUCH_SIZE } from '@/theme';

import { BoxContent, getRowHeight } from './BoxContent';
import { BoxSurface, type BoxOverlays } from './BoxSurface';
import type { Frame } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';

interface RoutineBoxProps {
  entry: RoutineEntry;
  range: MinuteRange;
  frame: Frame;
  overlays: BoxOverlays;
  onPress: () => void;
}

export function RoutineBox({ entry, range, frame, overlays, onPress }: RoutineBoxProps): ReactElement {
  const { title, routine, isDone } = entry;
  const is24HourClock = useIs24HourClock();
  const { scale } = useTimelineMetrics();
  const hasStateIcon = frame.height >= MIN_TOUCH_SIZE * scale;
  const times = formatMinuteRange(range, is24HourClock);
  return (
    <PressableArea
      accessibilityLabel={`${title}, ${times}, routine${isDone ? ', done' : ''}`}
      accessibilityHint="Starts the routine"
      onPress={onPress}
      style={frame}
    >
      <BoxSurface tone="routine" height={frame.height} {...overlays} />
      <BoxContent
        title={title}
        detail={`${formatMinute(range.startMinute, is24HourClock)} · ${formatCount(routine.steps.length, 'step')}`}
        icon="repeat"
        tone="routine"
        width={frame.width}
        height={frame.height}
        isChecked={isDone}
        hasTrailingControl={hasStateIcon}
      />
      {hasStateIcon && (
        <View style={[styles.state, { height: getRowHeight(frame.height, scale) }]}>
          <Icon name={isDone ? 'checkmark-circle' : 'play-circle-outline'} size={29} tone="routine" />
        </View>
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  state: {
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
