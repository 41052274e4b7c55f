import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark, PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { radii, spacing } from '@/theme';

interface CalendarRowProps {
  title: string;
  color: string | null;
  isShown: boolean;
  onToggle: () => void;
}

/** The device chooses `color`, so it marks only the dot: a check in it could have too little contrast. */
export function CalendarRow({ title, color, isShown, onToggle }: CalendarRowProps): ReactElement {
  const colors = useColors();
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isShown}
      accessibilityLabel={`Show ${title}`}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={[styles.dot, { backgroundColor: color ?? colors.textSecondary }]} />
      <Typography variant="bodyStrong" style={styles.title}>
        {title}
      </Typography>
      <CheckMark size={28} isChecked={isShown} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  dot: { width: 14, height: 14, borderRadius: radii.pill },
  title: { flex: 1 },
});
