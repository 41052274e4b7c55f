import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : 'slide_from_right',
  };
}
