import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useDoubleTapGuard } from './useDoubleTapGuard';

interface PressableAreaProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label, and shows the pressed and disabled states. */
export function PressableArea({
  style,
  disabled,
  onPress,
  onPressIn,
  ...pressableProps
}: PressableAreaProps): ReactElement {
  const { accessibilityLabel, accessibilityHint } = pressableProps;
  const { recordTap, consumeUnintendedTap } = useDoubleTapGuard(`${accessibilityLabel} ${accessibilityHint}`);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      onPressIn={(event) => {
        recordTap(event);
        onPressIn?.(event);
      }}
      onPress={(event) => {
        if (!consumeUnintendedTap()) onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
