import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { spacing, type ToneName } from '@/theme';

export interface SwipeAction {
  icon: IconName;
  label: string;
  tone: ToneName;
  run: () => void;
}

interface SwipeActionPanelProps {
  side: 'left' | 'right';
  action: SwipeAction;
}

export function SwipeActionPanel({
  side,
  action: { icon, label, tone },
}: SwipeActionPanelProps): ReactElement {
  const { base, onBase } = useColors()[tone];
  return (
    <View aria-hidden style={[styles.panel, styles[side], { backgroundColor: base }]}>
      <Icon name={icon} color={onBase} />
      <Typography variant="calloutStrong" color={onBase}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row-reverse' },
});
