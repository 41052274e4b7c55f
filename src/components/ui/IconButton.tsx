import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'solid' | 'tinted' | 'translucent' | 'sunken' | 'plain';
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'translucent',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { backgroundColor, color } = {
    solid: { backgroundColor: colors.accent.base, color: colors.accent.onBase },
    tinted: { backgroundColor: colors.accent.tint, color: colors.accent.base },
    translucent: { backgroundColor: colors.surfaceTranslucent, color: colors.text },
    sunken: { backgroundColor: colors.surfaceSunken, color: colors.text },
    plain: { backgroundColor: 'transparent', color: colors.text },
  }[variant];
  return (
    <PressableArea
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={Math.min(size / 2, 34)} color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
