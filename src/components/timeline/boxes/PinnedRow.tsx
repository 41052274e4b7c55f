import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '@/theme';
import { clamp } from '@/utils/clamp';

import { getOffsetInBox, useDragController } from '../drag/DragContext';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { getRowHeight } from './BoxContent';

/** The height of a row with a title of two lines. */
const MAX_ROW_HEIGHT = 74;

interface PinnedBox {
  boxHeight: number;
  /** The title then has one line, so the row is shorter. */
  hasNowLine: boolean;
}

/** How far the row of a box can follow the scroll. */
export function getMaxPinOffset({ boxHeight, hasNowLine }: PinnedBox, scale: number): number {
  const rowHeight = hasNowLine ? getRowHeight(boxHeight, scale) : MAX_ROW_HEIGHT * scale;
  return Math.max(boxHeight - rowHeight, 0);
}

/** Null for a short box, which runs no worklet. A box that mounted tall gets 0, so that its content does not remount. */
function useMaxPinOffset(box: PinnedBox): number | null {
  const maxOffset = getMaxPinOffset(box, useTimelineMetrics().scale);
  const [wasTall] = useState(maxOffset > 0);
  return wasTall || maxOffset > 0 ? maxOffset : null;
}

interface PinnedProps extends PinnedBox {
  boxId: string;
  children: ReactNode;
}

interface ScrollFollowerProps {
  boxId: string;
  maxOffset: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function ScrollFollower({ boxId, maxOffset, style, children }: ScrollFollowerProps): ReactElement {
  const { visibleTop, boxTops } = useDragController().values;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(getOffsetInBox(visibleTop.get(), boxId, boxTops.get()), 0, maxOffset) }],
  }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}

/** Keeps `children` in view while the top of a tall box scrolls out. */
export function PinnedRow({ boxId, children, ...box }: PinnedProps): ReactNode {
  const maxOffset = useMaxPinOffset(box);
  if (maxOffset === null) return children;
  return (
    <ScrollFollower boxId={boxId} maxOffset={maxOffset}>
      {children}
    </ScrollFollower>
  );
}

/** The control at the right edge of a box, level with its title. */
export function PinnedControl({ boxId, children, ...box }: PinnedProps): ReactElement {
  const { scale } = useTimelineMetrics();
  const maxOffset = useMaxPinOffset(box);
  const style = [styles.control, { height: getRowHeight(box.boxHeight, scale) }];
  if (maxOffset === null) return <View style={style}>{children}</View>;
  return (
    <ScrollFollower boxId={boxId} maxOffset={maxOffset} style={style}>
      {children}
    </ScrollFollower>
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
