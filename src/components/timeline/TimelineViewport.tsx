import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';

import type { Instant } from '@/contracts/records';
import { getAxisMinute, type TimeAxis } from '@/domain/timeline/timeAxis';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { useToastBottomInset } from '@/hooks/layout/useToastBottomInset';
import { spacing } from '@/theme';

import { DragContext } from './drag/DragContext';
import { DragPreview } from './drag/DragPreview';
import { DropOutline } from './drag/DropOutline';
import { useAutoScroll } from './drag/useAutoScroll';
import { useCreateDragController } from './drag/useCreateDragController';
import { getMinuteY } from './slotFrame';
import { usePanelColor } from './usePanelColor';
import { GRID_PADDING, useTimelineMetrics } from './useTimelineMetrics';

/** The timeline fades out behind the dock and the tab bar. */
const FADE_HEIGHT = 48;
const FADE_OVERHANG = spacing.md;

interface ScrollAnchor {
  instant: Instant;
  /** Where `instant` appears: 0 is the top of the visible area and 1 its bottom. */
  viewFraction: number;
}

interface TimelineViewportProps {
  axis: TimeAxis;
  /** Applied once, when the timeline is first laid out. */
  initialAnchor: ScrollAnchor;
  /** Scrolled into view whenever it changes. */
  revealedInstant?: Instant;
  dock?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** Scrolls the timeline, floats the dock above the tab bar, and hosts the drags between the two. */
export function TimelineViewport({
  axis,
  initialAnchor,
  revealedInstant,
  dock,
  refreshControl,
  children,
}: TimelineViewportProps): ReactElement {
  const panelColor = usePanelColor();
  const tabBarInset = useTabBarInset();
  const { minuteHeight } = useTimelineMetrics();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const controller = useCreateDragController(axis, scrollRef);
  const { scrollY, visibleHeight } = controller.values;
  const [dockHeight, setDockHeight] = useState(tabBarInset);
  const hasScrolled = useRef(false);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));
  useAutoScroll(scrollRef, controller);
  useToastBottomInset(dock ? dockHeight + spacing.sm : 0);

  const revealInstant = useEffectEvent(controller.revealInstant);
  useEffect(() => {
    if (revealedInstant !== undefined && hasScrolled.current) revealInstant(revealedInstant);
  }, [revealedInstant]);

  function measureVisibleArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A tab that is not shown can report no height.
    if (layout.height === 0) return;
    visibleHeight.set(layout.height);
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const anchorY = getMinuteY(getAxisMinute(axis, initialAnchor.instant), minuteHeight);
    const y = anchorY - Math.max(layout.height * initialAnchor.viewFraction, GRID_PADDING);
    scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  return (
    <DragContext value={controller}>
      <View style={styles.viewport}>
        <View style={StyleSheet.absoluteFill}>
          <Animated.ScrollView
            ref={scrollRef}
            testID="timeline"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            onScroll={onScroll}
            contentContainerStyle={{
              height: getMinuteY(axis.endMinute, minuteHeight) + GRID_PADDING + dockHeight,
            }}
          >
            {children}
            <DropOutline />
          </Animated.ScrollView>
        </View>
        <LinearGradient
          colors={[`${panelColor}00`, panelColor]}
          locations={[0, FADE_HEIGHT / (dockHeight + FADE_OVERHANG)]}
          style={[styles.fade, { height: dockHeight + FADE_OVERHANG }]}
        />
        <View testID="timeline-visible-area" onLayout={measureVisibleArea} style={styles.visibleArea} />
        <View
          onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}
          style={[styles.dock, { paddingBottom: tabBarInset }]}
        >
          {dock}
        </View>
        <DragPreview />
      </View>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  visibleArea: { flex: 1, pointerEvents: 'none' },
  dock: { paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
});
