import type { StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : 'slide_from_right',
    // Without an animation the stack gives a covered screen no size, and a FlashList in it mounts all of its rows.
    detachPreviousScreen: !isMotionReduced,
    // The default turns off iOS's swipe back when there is no animation.
    gestureEnabled: Platform.OS === 'ios',
  };
}
