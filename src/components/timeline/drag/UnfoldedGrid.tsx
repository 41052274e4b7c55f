import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIs24HourClock } from '@/context/TimeContext';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import { formatMinuteRange } from '@/domain/timeline/formatting';
import type { PlacedItem, Slot } from '@/domain/timeline/layout';
import { EMPTY_RANGE, isInRange, WHOLE_DAY } from '@/domain/timeline/mountedRange';

import { BoxContent } from '../boxes/BoxContent';
import { BoxOutline } from '../boxes/BoxOutline';
import { getItemAppearance } from '../boxes/itemAppearance';
import { SkeletonBox } from '../boxes/SkeletonBox';
import { useSurfaceStyle } from '../boxes/useSurfaceStyle';
import { HourLines } from '../HourLines';
import { NowLine } from '../NowLine';
import { getGridFrame, getGridY } from '../slotFrame';
import { isShortDay, useRangeTracker } from '../useMountedRange';
import { usePanelColor } from '../usePanelColor';
import type { DrawnItem, TimelineItem, TimelineLayout } from '../useTimelineLayout';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { useDragController, useDraggedId } from './DragContext';
import { DropOutline } from './DropOutline';

const UNFOLD_DURATION_MS = 220;

interface UnfoldedGridProps {
  layout: TimelineLayout;
  nowMinute: number | null;
}

interface UnfoldedBoxProps {
  item: TimelineItem;
  slot: Slot;
  foldedTop: number;
  unfoldProgress: SharedValue<number>;
}

/** Slides from its position on the folded axis to its position on the grid. */
function UnfoldedBox({ item, slot, foldedTop, unfoldProgress }: UnfoldedBoxProps): ReactElement {
  const { scrollY, gridScrollY } = useDragController().values;
  const frame = getGridFrame(slot, useTimelineMetrics());
  const { top, width, height } = frame;
  const appearance = getItemAppearance(item);
  const offsetStyle = useAnimatedStyle(() => {
    const distance = foldedTop - scrollY.get() - (top - gridScrollY.get());
    return { transform: [{ translateY: distance * (1 - unfoldProgress.get()) }] };
  });
  const isEvent = item.kind === 'event';
  const surfaceStyle = useSurfaceStyle(appearance.tone, height, isEvent ? 'outlined' : 'filled');
  return (
    <Animated.View style={[frame, surfaceStyle, offsetStyle]}>
      {isEvent && <BoxOutline tone={appearance.tone} height={height} variant="event" />}
      <BoxContent
        {...appearance}
        detail={formatMinuteRange(slot, useIs24HourClock())}
        width={width}
        height={height}
        isBadgeTinted={isEvent}
        isChecked={item.kind === 'timebox' && isTimeboxChecked(item)}
      />
    </Animated.View>
  );
}

/**
 * The linear grid that covers a folded timeline during a drag. It scrolls by a transform, so the dragged time
 * can be under the finger in the first frame, and the view that owns the gesture stays where it is.
 */
export function UnfoldedGrid({ layout, nowMinute }: UnfoldedGridProps): ReactElement {
  const draggedId = useDraggedId();
  const backgroundColor = usePanelColor();
  const { gridScrollY, visibleHeight, minuteHeight, axisEndMinute } = useDragController().values;
  const metrics = useTimelineMetrics();
  const [mountedRange] = useRangeTracker(layout, {
    // A short day's boxes all slide from their folded positions, wherever they end.
    initialRange: isShortDay(layout) ? WHOLE_DAY : EMPTY_RANGE,
    scrollY: gridScrollY,
    visibleTop: gridScrollY,
    visibleHeight,
    isPositioned: true,
  });
  const unfoldProgress = useSharedValue(0);
  useEffect(() => unfoldProgress.set(withTiming(1, { duration: UNFOLD_DURATION_MS })), [unfoldProgress]);
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -gridScrollY.get() }] }));

  function renderBox({ item, slot }: PlacedItem<DrawnItem>): ReactElement {
    const frame = getGridFrame(slot, metrics);
    if (item.kind === 'overflow' || !isInRange(frame, mountedRange))
      return <SkeletonBox key={item.id} frame={frame} />;
    return (
      <UnfoldedBox
        key={item.id}
        item={item}
        slot={slot}
        foldedTop={layout.getMinuteY(slot.startMinute)}
        unfoldProgress={unfoldProgress}
      />
    );
  }

  return (
    <Animated.View
      testID="unfolded-grid"
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor }]}
    >
      <Animated.View style={[{ height: getGridY(axisEndMinute, minuteHeight) }, scrollStyle]}>
        <HourLines range={WHOLE_DAY} endMinute={axisEndMinute} nowMinute={nowMinute} />
        {nowMinute !== null && <NowLine minute={nowMinute} top={getGridY(nowMinute, minuteHeight)} />}
        {layout.placedItems.filter(({ item }) => item.id !== draggedId).map(renderBox)}
        <DropOutline />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
