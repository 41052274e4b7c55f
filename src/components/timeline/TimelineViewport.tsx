import { LinearGradient } from 'expo-linear-gradient';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';

import type { Instant } from '@/contracts/records';
import { getAxisMinute, type TimeAxis } from '@/domain/timeline/timeAxis';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { useToastBottomInset } from '@/hooks/layout/useToastBottomInset';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { DragContext } from './drag/DragContext';
import { DragPreview } from './drag/DragPreview';
import { DropOutline } from './drag/DropOutline';
import { useAutoScroll } from './drag/useAutoScroll';
import { useCreateDragController } from './drag/useCreateDragController';
import { UnfoldedGrid } from './drag/UnfoldedGrid';
import { BOX_ROW_HEIGHT } from './boxes/BoxContent';
import type { TimelineLayout } from './useTimelineLayout';
import { usePanelColor } from './usePanelColor';
import { GRID_PADDING } from './useTimelineMetrics';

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
  layout: TimelineLayout;
  nowMinute: number | null;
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
  layout,
  nowMinute,
  initialAnchor,
  revealedInstant,
  dock,
  refreshControl,
  children,
}: TimelineViewportProps): ReactElement {
  const panelColor = usePanelColor();
  const tabBarInset = useTabBarInset();
  const { isFolded, getMinuteY } = layout;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // State, so that a scroll follows the layout of the write that asked for it.
  const [revealRequest, setRevealRequest] = useState<{ instant: Instant }>();
  const revealInstant = useCallback((instant: Instant) => setRevealRequest({ instant }), []);
  const controller = useCreateDragController(axis, isFolded, revealInstant);
  const { scrollY, visibleHeight } = controller.values;
  const [dockHeight, setDockHeight] = useState(tabBarInset);
  const hasScrolled = useRef(false);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));
  useAutoScroll(scrollRef, controller);
  useToastBottomInset(dock ? dockHeight + spacing.sm : 0);

  const scrollIntoView = useEffectEvent((instant: Instant | undefined) => {
    if (instant === undefined || !hasScrolled.current) return;
    const y = getMinuteY(getAxisMinute(axis, instant));
    const viewportY = y - scrollY.get();
    const height = visibleHeight.get();
    if (viewportY >= 0 && viewportY <= height - BOX_ROW_HEIGHT) return;
    scrollRef.current?.scrollTo({ y: Math.max(0, y - height / 4) });
  });
  useEffect(() => scrollIntoView(revealedInstant), [revealedInstant]);
  useEffect(() => scrollIntoView(revealRequest?.instant), [revealRequest]);

  function measureVisibleArea(event: LayoutChangeEvent): void {
    const { height } = event.nativeEvent.layout;
    // A tab that is not shown can report no height.
    if (height === 0) return;
    visibleHeight.set(height);
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const anchorY = getMinuteY(getAxisMinute(axis, initialAnchor.instant));
    const y = anchorY - Math.max(height * initialAnchor.viewFraction, isFolded ? spacing.xs : GRID_PADDING);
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
              height: getMinuteY(axis.endMinute) + TOAST_CLEARANCE + dockHeight,
            }}
          >
            {children}
            {!isFolded && <DropOutline />}
          </Animated.ScrollView>
        </View>
        {isFolded && <UnfoldedGrid layout={layout} nowMinute={nowMinute} />}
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
