import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, IconButton } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { MIN_TOUCH_SIZE } from '@/theme';

/** The window width, at the default font size, from which the label fits beside the tray's title. */
const MIN_LABELED_WIDTH = 360;

export function ArrangeButton({
  isLoading,
  onPress,
}: {
  isLoading: boolean;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  const isPro = useIsPro();
  const { width, fontScale } = useWindowDimensions();
  const accessibilityLabel = isPro ? 'AI arrange' : 'AI arrange, Pro';
  if (isLoading) {
    return (
      <ActivityIndicator
        accessibilityLabel={accessibilityLabel}
        aria-busy
        color={colors.accent.base}
        style={styles.spinner}
      />
    );
  }
  if (width < MIN_LABELED_WIDTH * fontScale) {
    return (
      <IconButton
        icon="sparkles"
        variant="tinted"
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
      />
    );
  }
  return (
    <Chip
      label="Arrange"
      icon={isPro ? 'sparkles' : 'lock-closed'}
      isCompact
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
