import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, PressableArea, Typography, type IconName } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

interface PropertyRowProps {
  icon: IconName;
  title: string;
  value: string;
  /** Dims a `value` that stands for none, such as "Anytime". */
  isUnset?: boolean;
  onPress: () => void;
}

/** One property of the task, which opens its picker. */
export function PropertyRow({
  icon,
  title,
  value,
  isUnset = false,
  onPress,
}: PropertyRowProps): ReactElement {
  return (
    <PressableArea accessibilityLabel={`${title}, ${value}`} onPress={onPress} style={styles.row}>
      <Icon name={icon} size={22} tone="secondary" />
      <Typography>{title}</Typography>
      <Typography
        variant={isUnset ? 'body' : 'bodyStrong'}
        tone={isUnset ? 'secondary' : 'primary'}
        style={styles.value}
      >
        {value}
      </Typography>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1, textAlign: 'right' },
});
