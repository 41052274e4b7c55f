import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableArea, Typography, type IconName } from '@/components/ui';
import type { PaletteColor } from '@/domain/palette';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { COMPACT_FONT_SCALE_LIMIT, radii, sceneColors, spacing, tideColors } from '@/theme';

interface TimerControlProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** Makes it the screen's primary control, with its icon in this colour. */
  primaryColor?: PaletteColor;
  /** True accepts both taps of a double tap. By default a double tap on Done ends one step, not two. */
  isRepeatable?: boolean;
  onPress: () => void;
}

export function TimerControl({
  icon,
  label,
  accessibilityLabel = label,
  accessibilityHint,
  primaryColor,
  isRepeatable = false,
  onPress,
}: TimerControlProps): ReactElement {
  const sizes = useIsShortWindow() ? { primary: 60, secondary: 48 } : { primary: 80, secondary: 56 };
  const size = primaryColor ? sizes.primary : sizes.secondary;
  const backgroundColor = primaryColor ? sceneColors.text : sceneColors.control;
  const iconColor = primaryColor ? tideColors[primaryColor].water : sceneColors.text;
  return (
    <PressableArea
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon name={icon} size={Math.round(size * 0.42)} color={iconColor} />
      </View>
      <Typography
        variant="captionStrong"
        color={sceneColors.text}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 104, alignItems: 'center', gap: spacing.xs + 2 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
