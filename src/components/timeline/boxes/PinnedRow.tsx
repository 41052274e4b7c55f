import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '@/theme';
import { clamp } from '@/utils/clamp';

import { getOffsetInBox, useDragController } from '../drag/DragContext';
import type { FlowFrame } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { getRowHeight } from './BoxContent';

/** The height of a row with a title of two lines. */
const MAX_ROW_HEIGHT = 74;

/** How far the row of a box at `frame` can follow the scroll. */
export function getMaxPinOffset(frame: FlowFrame, scale: number): number {
  return Math.max(frame.height - MAX_ROW_HEIGHT * scale, 0);
}

interface PinnedRowProps {
  boxId: string;
  frame: FlowFrame;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function ScrollFollower({
  boxId,
  maxOffset,
  style,
  children,
}: PinnedRowProps & { maxOffset: number }): ReactElement {
  const { visibleTop, boxTops } = useDragController().values;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(getOffsetInBox(visibleTop.get(), boxId, boxTops.get()), 0, maxOffset) }],
  }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}

/** Keeps `children` in view while the top of a tall box scrolls out. A short box runs no worklet. */
export function PinnedRow(props: PinnedRowProps): ReactElement {
  const maxOffset = getMaxPinOffset(props.frame, useTimelineMetrics().scale);
  if (maxOffset === 0) return <View style={props.style}>{props.children}</View>;
  return <ScrollFollower {...props} maxOffset={maxOffset} />;
}

/** The control at the right edge of a box, level with its title. */
export function PinnedControl({ boxId, frame, children }: Omit<PinnedRowProps, 'style'>): ReactElement {
  const height = getRowHeight(frame.height, useTimelineMetrics().scale);
  return (
    <PinnedRow boxId={boxId} frame={frame} style={[styles.control, { height }]}>
      {children}
    </PinnedRow>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
