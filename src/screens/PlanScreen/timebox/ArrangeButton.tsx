import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { Button, IconButton } from '@/components/ui';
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
  const buttonProps = {
    accessibilityLabel: isPro ? 'AI arrange' : 'AI arrange, Pro',
    variant: 'tinted',
    onPress,
  } as const;
  if (width >= MIN_LABELED_WIDTH * fontScale) {
    return (
      <Button
        {...buttonProps}
        label="AI arrange"
        icon={isPro ? 'sparkles' : 'lock-closed'}
        size="small"
        isLoading={isLoading}
      />
    );
  }
  if (isLoading)
    return (
      <ActivityIndicator accessibilityLabel="Arranging" color={colors.accent.base} style={styles.spinner} />
    );
  return <IconButton {...buttonProps} icon="sparkles" />;
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
