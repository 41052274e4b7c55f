import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useDoubleTapGuard } from './useDoubleTapGuard';

interface PressableAreaProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  /** False ignores the second tap of a double tap, for a control whose press changes its own action. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label, and shows the pressed and disabled states. */
export function PressableArea({
  style,
  disabled,
  isRepeatable = true,
  onPress,
  onPressIn,
  ...pressableProps
}: PressableAreaProps): ReactElement {
  const guardedHandlers = useDoubleTapGuard({ onPressIn, onPress }, isRepeatable);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      {...guardedHandlers}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
