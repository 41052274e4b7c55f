import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme';

interface EnteringViewProps {
  keyframes: CSSAnimationKeyframes;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Plays `keyframes` when it mounts, except under Reduce Motion. For Today and a check, because the first use of
 * an `entering` preset evaluates all of Reanimated's presets.
 */
export function EnteringView({ keyframes, style, children }: EnteringViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = { animationName: keyframes, animationDuration: MOTION_DURATION_MS };
  return <Animated.View style={[style, !isMotionReduced && animation]}>{children}</Animated.View>;
}
