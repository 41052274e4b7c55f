import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/context/ThemeContext';
import type { ToneName } from '@/theme';
import { clamp } from '@/utils/clamp';

import { getOffsetInBox, useDragController } from '../drag/DragContext';
import { NOW_LINE_HEIGHT } from '../NowLine';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { getBoxRadius } from './useSurfaceStyle';
import { getMaxPinOffset } from './PinnedRow';

const TEXT_AREA_HEIGHT = 48;

interface ElapsedOverlayProps {
  boxId: string;
  boxHeight: number;
  tone: ToneName;
}

/** Shades the elapsed part of a current box, down to the now line. It follows the clock without a render. */
export function ElapsedOverlay({ boxId, boxHeight, tone }: ElapsedOverlayProps): ReactElement {
  const colors = useColors();
  const { scale } = useTimelineMetrics();
  const { visibleTop, nowY, boxTops } = useDragController().values;
  const maxPinOffset = getMaxPinOffset({ boxHeight, hasNowLine: true }, scale);
  const shadeStyle = useAnimatedStyle(() => ({
    height: Math.max(getOffsetInBox(nowY.get(), boxId, boxTops.get()), 0),
  }));
  const lineStyle = useAnimatedStyle(() => {
    const elapsedHeight = getOffsetInBox(nowY.get(), boxId, boxTops.get());
    const hiddenHeight = getOffsetInBox(visibleTop.get(), boxId, boxTops.get());
    const textBottom = clamp(hiddenHeight, 0, maxPinOffset) + TEXT_AREA_HEIGHT * scale;
    // Through the title, the line would read as a strike-through.
    return {
      opacity: elapsedHeight > textBottom ? 1 : 0,
      transform: [{ translateY: elapsedHeight - NOW_LINE_HEIGHT / 2 }],
    };
  });
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { borderRadius: getBoxRadius(boxHeight) }]}>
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
