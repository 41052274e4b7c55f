import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { BoxOutline } from '../boxes/BoxOutline';
import { getGridY } from '../slotFrame';
import { TimeMarker } from '../TimeMarker';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { useDragController, useDragState } from './DragContext';
import { getDropRange } from './dragRanges';

/** Outlines the range that a drop would store, with the snapped time in the gutter. */
export function DropOutline(): ReactElement | null {
  const { values } = useDragController();
  const { subject, snappedRange } = useDragState();
  const { minuteHeight, inset, columnLeft } = useTimelineMetrics();
  const positionStyle = useAnimatedStyle(() => {
    const range = values.session.get().phase === 'ended' ? null : getDropRange(values);
    if (!range) return { opacity: 0 };
    return {
      opacity: 1,
      top: getGridY(range.startMinute, minuteHeight),
      height: (range.endMinute - range.startMinute) * minuteHeight,
    };
  });
  if (!subject || !snappedRange) return null;

  const { startMinute, endMinute } = snappedRange;
  const isResizing = subject.mode === 'resize';
  return (
    <Animated.View style={[styles.outline, positionStyle]}>
      <View style={[styles.box, { marginLeft: columnLeft, marginRight: inset }]}>
        <BoxOutline tone={subject.tone} height={(endMinute - startMinute) * minuteHeight} variant="dashed" />
      </View>
      <View style={[styles.marker, isResizing ? styles.bottomMarker : styles.topMarker]}>
        <TimeMarker minute={isResizing ? endMinute : startMinute} tone="accent" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  box: { flex: 1 },
  marker: { position: 'absolute', left: 0, right: 0 },
  topMarker: { top: 0 },
  bottomMarker: { bottom: 0 },
});
