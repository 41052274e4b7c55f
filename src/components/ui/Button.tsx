import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing, type ToneName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'tinted' | 'surface' | 'text';
  /** `danger` marks a destructive action. */
  tone?: ToneName;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'accent',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { base, tint, onBase } = colors[tone];
  const backgroundColor = { solid: base, tinted: tint, surface: colors.surfaceRaised, text: 'transparent' }[
    variant
  ];
  const color = variant === 'solid' ? onBase : base;
  return (
    <PressableArea
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Typography
        variant={size === 'small' ? 'calloutStrong' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.gutter },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
