import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@/hooks/useStableCallback';
import { MOTION_DURATION_MS } from '@/theme';

import { SwipeActionPanel, type SwipeAction, type SwipeDirection } from './SwipeActionPanel';

const ACTIVATION_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 96;
/** A release counts the distance that its velocity covers in this time, so that a short flick is a swipe too. */
const PROJECTION_SECONDS = 0.05;

function getDirection(translationX: number): SwipeDirection {
  'worklet';
  return translationX > 0 ? 'right' : 'left';
}

function jumpToEnd(): number {
  'worklet';
  return 1;
}

interface SwipeableTaskProps {
  getAction: (direction: SwipeDirection) => SwipeAction;
  isEnabled: boolean;
  /** True from the start of a drag until the row has closed. */
  onSwipingChange: (isSwiping: boolean) => void;
  /** For the view that moves. It needs an opaque background. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Runs an action on release and never stays open. Gesture Handler's Swipeable would mount two gestures, six
 * animated views and both actions in every row.
 */
export function SwipeableTask({
  getAction,
  isEnabled,
  onSwipingChange,
  style,
  children,
}: SwipeableTaskProps): ReactElement {
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const [activeDirection, setActiveDirection] = useState<SwipeDirection | null>(null);

  function showAction(direction: SwipeDirection | null): void {
    setActiveDirection(direction);
    onSwipingChange(direction !== null);
  }

  // Stable, so that a check or a recycled row does not send a new gesture to the UI thread.
  const runAction = useStableCallback((direction: SwipeDirection) => getAction(direction).run());

  const swipe = Gesture.Pan()
    .withTestId('task-swipe')
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasChangedSide = Math.sign(translationX) !== Math.sign(offsetX.get());
      if (hasChangedSide) scheduleOnRN(showAction, getDirection(translationX));
      offsetX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = translationX + PROJECTION_SECONDS * velocityX;
      const isSwipe = isCompleted && Math.abs(projectedX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(runAction, getDirection(projectedX));
      // After a swipe to the left the list can recycle this view for another task, so it jumps back. The swipe
      // still lasts the whole duration, so that its release is not taken for a press.
      const easing = isSwipe && projectedX < 0 ? jumpToEnd : Easing.inOut(Easing.quad);
      offsetX.set(
        withTiming(0, { duration: MOTION_DURATION_MS, easing }, (isFinished) => {
          if (isFinished) scheduleOnRN(showAction, null);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View>
        {activeDirection && (
          <SwipeActionPanel direction={activeDirection} action={getAction(activeDirection)} />
        )}
        <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
