import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastStrip } from '@/components/ui';
import { spacing } from '@/theme';

interface CaptureDockProps {
  /** The distance from the bottom of the window while the keyboard is down. Defaults to the safe area. */
  bottomInset?: number;
  children: ReactNode;
}

/** Stays above the keyboard by growing a spacer, so that the list above shrinks instead of being covered. */
export function CaptureDock({ bottomInset, children }: CaptureDockProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const minBottomInset = bottomInset ?? safeArea.bottom + spacing.md;
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(minBottomInset, spacing.sm - keyboardOffset.get()),
  }));
  return (
    <>
      <ToastStrip />
      <View style={styles.dock}>{children}</View>
      <Animated.View style={spacerStyle} />
    </>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
