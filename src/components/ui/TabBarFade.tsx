import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';

/** Fades out the content that scrolls under the floating tab bar, which would show in the gap below it. */
export function TabBarFade({ color }: { color?: string }): ReactElement {
  const colors = useColors();
  const background = color ?? colors.background;
  const height = useTabBarInset();
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.5]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
