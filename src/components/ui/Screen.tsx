import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/context/ThemeContext';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { spacing } from '@/theme';

import { ToastStrip } from './ToastStrip';

interface ScreenProps {
  /** The colour of a panel that reaches the bottom edge. The toast's strip takes it. */
  bottomColor?: string;
  children: ReactNode;
}

function ScreenToastStrip({ backgroundColor }: { backgroundColor: string }): ReactElement {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarInset = useTabBarInset();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bottomInset = Math.max(isInTab ? tabBarInset : bottom, keyboardHeight);
  return <ToastStrip layer="screen" bottomInset={bottomInset} style={{ backgroundColor }} />;
}

/** The gradient and the top safe area. The bottom inset belongs to the content, which scrolls under it. */
export function Screen({ bottomColor, children }: ScreenProps): ReactElement {
  const { gradient, background } = useColors();
  const { top } = useSafeAreaInsets();
  // RecoveryScreen is outside the navigators, and has its own ToastHost.
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return (
    <LinearGradient
      colors={gradient}
      locations={[0, 0.22, 0.52]}
      style={[styles.screen, { paddingTop: top + spacing.sm }]}
    >
      {children}
      {isInNavigator && <ScreenToastStrip backgroundColor={bottomColor ?? background} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
