import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, PressableArea, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing, type ToneName } from '@/theme';

interface TimerControlProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** Makes it the screen's primary control. */
  tone?: ToneName;
  /** True accepts both taps of a double tap. By default a double tap on Done ends one step, not two. */
  isRepeatable?: boolean;
  onPress: () => void;
}

export function TimerControl({
  icon,
  label,
  accessibilityLabel = label,
  accessibilityHint,
  tone,
  isRepeatable = false,
  onPress,
}: TimerControlProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const sizes = useIsShortWindow() ? { primary: 60, secondary: 48 } : { primary: 80, secondary: 56 };
  const size = tone ? sizes.primary : sizes.secondary;
  const backgroundColor = tone ? colors[tone].base : colors.surface;
  return (
    <PressableArea
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon name={icon} size={Math.round(size * 0.42)} color={tone ? colors[tone].onBase : colors.text} />
      </View>
      <Typography
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Typography>
    </PressableArea>
  );
}

const useStyles = createUseStyles((colors) => ({
  control: { flex: 1, maxWidth: 104, alignItems: 'center', gap: spacing.xs + 2 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
