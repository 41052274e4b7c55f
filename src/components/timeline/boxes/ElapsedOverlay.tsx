import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/context/ThemeContext';
import type { ToneName } from '@/theme';
import { clamp } from '@/utils/clamp';

import { useDragController } from '../drag/DragContext';
import { NOW_LINE_HEIGHT } from '../NowLine';
import type { Frame } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { getBoxRadius } from './BoxSurface';
import { getMaxPinOffset } from './PinnedRow';

const TEXT_AREA_HEIGHT = 48;

/** Shades the elapsed part of a current box, down to the now line. It follows the clock without a render. */
export function ElapsedOverlay({ frame, tone }: { frame: Frame; tone: ToneName }): ReactElement {
  const colors = useColors();
  const { scale } = useTimelineMetrics();
  const { visibleTop, nowY } = useDragController().values;
  const { top, height } = frame;
  const maxPinOffset = getMaxPinOffset(frame, scale);
  const shadeStyle = useAnimatedStyle(() => ({ height: Math.max(nowY.get() - top, 0) }));
  const lineStyle = useAnimatedStyle(() => {
    const elapsedHeight = nowY.get() - top;
    const textBottom = clamp(visibleTop.get() - top, 0, maxPinOffset) + TEXT_AREA_HEIGHT * scale;
    // Through the title, the line would read as a strike-through.
    return {
      opacity: elapsedHeight > textBottom ? 1 : 0,
      transform: [{ translateY: elapsedHeight - NOW_LINE_HEIGHT / 2 }],
    };
  });
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { borderRadius: getBoxRadius(height) }]}>
      <Animated.View
        testID="elapsed-shade"
        style={[styles.shade, { backgroundColor: colors[tone].base }, shadeStyle]}
      />
      <Animated.View style={[styles.line, { backgroundColor: colors.danger.base }, lineStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  shade: { opacity: 0.14 },
  line: { position: 'absolute', top: 0, left: 0, right: 0, height: NOW_LINE_HEIGHT },
});
