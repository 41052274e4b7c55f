import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/context/ThemeContext';
import { spacing } from '@/theme';

/** The gradient and the top safe area. The bottom inset belongs to the content, which scrolls under it. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { gradient } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradient}
      locations={[0, 0.22, 0.52]}
      style={[styles.screen, { paddingTop: top + spacing.sm }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
