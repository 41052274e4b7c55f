import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, radii, spacing, type ToneName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  /** Without it the chip is a plain label. */
  onPress?: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: ToneName;
  isSelected?: boolean;
  isCompact?: boolean;
  /** Marks a suggestion. */
  isDashed?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  tone = 'accent',
  isSelected,
  isCompact,
  isDashed,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { base, tint, onBase } = useColors()[tone];
  const color = isSelected ? onBase : base;
  const chip = (
    <View
      style={[
        styles.chip,
        isCompact && styles.compactChip,
        isDashed ? [styles.dashedChip, { borderColor: base }] : { backgroundColor: isSelected ? base : tint },
      ]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Typography variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </View>
  );
  if (!onPress) return chip;
  return (
    <PressableArea
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {chip}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  compactChip: { paddingHorizontal: spacing.sm },
  dashedChip: { borderWidth: 1, borderStyle: 'dashed' },
  label: { flexShrink: 1 },
});
