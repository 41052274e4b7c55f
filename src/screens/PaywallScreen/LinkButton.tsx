import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableArea, Typography } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export function LinkButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <PressableArea accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <Typography variant="captionStrong" tone="accent">
        {label}
      </Typography>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
