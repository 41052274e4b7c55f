import { LinearGradient } from 'expo-linear-gradient';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ToastStrip } from '@/components/ui';
import { createRequiredContext } from '@/context/createRequiredContext';
import type { Instant } from '@/contracts/records';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { spacing } from '@/theme';

import { DragContext, useDragController } from './drag/DragContext';
import { DragLayer } from './drag/DragLayer';
import { DropOutline } from './drag/DropOutline';
import { useCreateDragController } from './drag/useCreateDragController';
import { UnfoldedGrid } from './drag/UnfoldedGrid';
import { MountedRangeContext } from './useMountedRange';
import { usePanelColor } from './usePanelColor';
import { useTimelineScroll, type TimelineScrollOptions } from './useTimelineScroll';

/** The timeline fades out over this height, and ends at the top edge of the dock or the tab bar. */
const FADE_HEIGHT = spacing.xl;
/** The part of the tab bar's inset that is above the bar. */
const TAB_BAR_MARGIN = spacing.md;

interface TimelineViewportProps extends TimelineScrollOptions {
  nowMinute: number | null;
  /** Above a folded day. It leaves with a scroll down and returns with a scroll up. */
  header?: ReactNode;
  dock?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

const [ScrollContentContext, useScrollContent] = createRequiredContext<ReactElement>('ScrollContentContext');

/** The content reaches the scroll view through a context, so that a write or a minute tick skips its wrappers. */
function ScrollContent(): ReactElement {
  return useScrollContent();
}

function TimelineHeader(props: Pick<ViewProps, 'onLayout' | 'children'>): ReactElement {
  const backgroundColor = usePanelColor();
  const { visibleTop } = useDragController().values;
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: visibleTop.get() }] }));
  return (
    <Animated.View
      {...props}
      testID="timeline-header"
      style={[styles.header, { backgroundColor }, offsetStyle]}
    />
  );
}

/** Scrolls the timeline, holds the dock above the tab bar, and hosts the drags between the two. */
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
  const { isFolded, getMinuteY } = layout;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // State, so that a scroll follows the layout of the write that asked for it.
  const [revealRequest, setRevealRequest] = useState<{ instant: Instant }>();
  const revealInstant = (instant: Instant): void => setRevealRequest({ instant });
  const controller = useCreateDragController(axis, isFolded, revealInstant);
  const isDragging = useStore(controller.store, ({ subject }) => subject !== null);
  const nowY = nowMinute === null ? 0 : getMinuteY(nowMinute);
  useLayoutEffect(() => controller.values.nowY.set(nowY), [controller, nowY]);
  const { isPositioned, contentHeight, mountedRange, onScroll, measureHeader, measureVisibleArea } =
    useTimelineScroll(scrollRef, controller.values, { ...scrollOptions, revealRequest });
  const overhang = dock ? 0 : TAB_BAR_MARGIN;
  const content = (
    <>
      {isFolded && <TimelineHeader onLayout={measureHeader}>{header}</TimelineHeader>}
      <View style={{ height: contentHeight + overhang }}>
        <MountedRangeContext value={mountedRange}>{children}</MountedRangeContext>
        {!isFolded && isDragging && <DropOutline />}
      </View>
    </>
  );

  return (
    <DragContext value={controller}>
      <View style={styles.viewport}>
        <View testID="timeline-visible-area" onLayout={measureVisibleArea} style={styles.visibleArea}>
          <View
            testID="timeline-scroller"
            collapsable={false}
            style={[styles.scroller, { bottom: -overhang }, !isPositioned && styles.unpositioned]}
          >
            <ScrollContentContext value={content}>
              <Animated.ScrollView
                ref={scrollRef}
                testID="timeline"
                showsVerticalScrollIndicator={false}
                refreshControl={refreshControl}
                onScroll={onScroll}
              >
                <ScrollContent />
              </Animated.ScrollView>
            </ScrollContentContext>
            {isFolded && isDragging && <UnfoldedGrid layout={layout} nowMinute={nowMinute} />}
            <LinearGradient colors={[`${panelColor}00`, panelColor]} style={styles.fade} />
          </View>
        </View>
        {dock && <ToastStrip style={{ backgroundColor: panelColor }} />}
        <View style={[styles.dock, { paddingBottom: tabBarInset }]}>{dock}</View>
        {isDragging && <DragLayer scrollRef={scrollRef} />}
      </View>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  visibleArea: { flex: 1 },
  scroller: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  unpositioned: { opacity: 0 },
  // An empty header keeps the first row clear of the panel's rounded corners.
  header: { zIndex: 1, minHeight: spacing.sm },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: FADE_HEIGHT, pointerEvents: 'none' },
  dock: { paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
});
