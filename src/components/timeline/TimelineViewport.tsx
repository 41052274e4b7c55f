import { LinearGradient } from 'expo-linear-gradient';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedStyle } from 'react-native-reanimated';

import { ToastStrip } from '@/components/ui';
import type { Instant } from '@/contracts/records';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { DragContext } from './drag/DragContext';
import { DragPreview } from './drag/DragPreview';
import { DropOutline } from './drag/DropOutline';
import { useAutoScroll } from './drag/useAutoScroll';
import { useCreateDragController } from './drag/useCreateDragController';
import { UnfoldedGrid } from './drag/UnfoldedGrid';
import { MountedRangeContext } from './useMountedRange';
import { usePanelColor } from './usePanelColor';
import { useTimelineScroll, type TimelineScrollOptions } from './useTimelineScroll';

/** The timeline fades out over this height, and is hidden from the top edge of the dock or the tab bar. */
const FADE_HEIGHT = spacing.xl;

interface TimelineViewportProps extends TimelineScrollOptions {
  nowMinute: number | null;
  /** Above a folded day. It leaves with a scroll down and returns with a scroll up. */
  header?: ReactNode;
  dock?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** Scrolls the timeline, floats the dock above the tab bar, and hosts the drags between the two. */
export function TimelineViewport({
  nowMinute,
  header,
  dock,
  refreshControl,
  children,
  ...scrollOptions
}: TimelineViewportProps): ReactElement {
  const { axis, layout } = scrollOptions;
  const panelColor = usePanelColor();
  const tabBarInset = useTabBarInset();
  const windowHeight = useWindowDimensions().height;
  const { isFolded, getMinuteY } = layout;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // State, so that a scroll follows the layout of the write that asked for it.
  const [revealRequest, setRevealRequest] = useState<{ instant: Instant }>();
  const revealInstant = (instant: Instant): void => setRevealRequest({ instant });
  const controller = useCreateDragController(axis, isFolded, revealInstant);
  const nowY = nowMinute === null ? 0 : getMinuteY(nowMinute);
  useLayoutEffect(() => controller.values.nowY.set(nowY), [controller, nowY]);
  const [measuredDockHeight, setDockHeight] = useState<number>();
  // The dock's height extends the content. Too much of it, unlike too little, cannot cut the first scroll short.
  const dockHeight = measuredDockHeight ?? windowHeight;
  const { isPositioned, mountedRange, onScroll, measureHeader, measureVisibleArea } = useTimelineScroll(
    scrollRef,
    controller.values,
    {
      ...scrollOptions,
      isLayoutPending: scrollOptions.isLayoutPending || measuredDockHeight === undefined,
      revealRequest,
    },
  );
  const { visibleTop } = controller.values;
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: visibleTop.get() }] }));
  const fadeAreaHeight = dockHeight + FADE_HEIGHT - (dock ? 0 : spacing.md);
  useAutoScroll(scrollRef, controller);

  return (
    <DragContext value={controller}>
      <View style={styles.viewport}>
        <View
          testID="timeline-scroller"
          collapsable={false}
          style={[StyleSheet.absoluteFill, !isPositioned && styles.unpositioned]}
        >
          <Animated.ScrollView
            ref={scrollRef}
            testID="timeline"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            onScroll={onScroll}
          >
            {isFolded && (
              <Animated.View
                testID="timeline-header"
                onLayout={measureHeader}
                style={[styles.header, { backgroundColor: panelColor }, headerStyle]}
              >
                {header}
              </Animated.View>
            )}
            <View style={{ height: getMinuteY(axis.endMinute) + TOAST_CLEARANCE + dockHeight }}>
              <MountedRangeContext value={mountedRange}>{children}</MountedRangeContext>
              {!isFolded && <DropOutline />}
            </View>
          </Animated.ScrollView>
        </View>
        {isFolded && <UnfoldedGrid layout={layout} nowMinute={nowMinute} />}
        <LinearGradient
          colors={[`${panelColor}00`, panelColor]}
          locations={[0, FADE_HEIGHT / fadeAreaHeight]}
          style={[styles.fade, { height: fadeAreaHeight }]}
        />
        <View testID="timeline-visible-area" onLayout={measureVisibleArea} style={styles.visibleArea} />
        <View onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)} style={styles.dock}>
          {dock && <ToastStrip style={{ backgroundColor: panelColor }} />}
          <View style={[styles.dockContent, { paddingBottom: tabBarInset }]}>{dock}</View>
        </View>
        <DragPreview />
      </View>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  unpositioned: { opacity: 0 },
  // An empty header keeps the first row clear of the panel's rounded corners.
  header: { zIndex: 1, minHeight: spacing.sm },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  visibleArea: { flex: 1, pointerEvents: 'none' },
  dock: { pointerEvents: 'box-none' },
  dockContent: { paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
});
