import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { spacing, type ToneName } from '@/theme';

export type SwipeDirection = 'left' | 'right';

export interface SwipeAction {
  icon: IconName;
  label: string;
  tone: ToneName;
  run: () => void;
}

interface SwipeActionPanelProps {
  direction: SwipeDirection;
  action: SwipeAction;
}

/** Lies under a row, with its label on the side that a swipe in `direction` uncovers. */
export function SwipeActionPanel({
  direction,
  action: { icon, label, tone },
}: SwipeActionPanelProps): ReactElement {
  const { base, onBase } = useColors()[tone];
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.panel, styles[direction], { backgroundColor: base }]}
    >
      <Icon name={icon} color={onBase} />
      <Typography variant="calloutStrong" color={onBase}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  left: { flexDirection: 'row-reverse' },
  right: { flexDirection: 'row' },
});
