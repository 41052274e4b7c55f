import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { IconBadge, PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import type { BlockListItem } from '@/domain/blocking/blockList';
import { radii, spacing } from '@/theme';

const ICON_SIZE = 40;

interface AppRowProps {
  app: BlockListItem;
  isBlocked: boolean;
  onToggle: () => void;
}

/** The whole row is the checkbox, which gives it a full-width touch target. */
export function AppRow({ app, isBlocked, onToggle }: AppRowProps): ReactElement {
  const colors = useColors();
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isBlocked}
      accessibilityLabel={app.label}
      onPress={onToggle}
      style={styles.row}
    >
      {app.iconUri === null ? (
        <IconBadge name="help" size={ICON_SIZE} />
      ) : (
        <Image source={{ uri: app.iconUri }} style={styles.icon} />
      )}
      <View style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {app.label}
        </Typography>
        {app.iconUri === null && (
          <Typography variant="caption" tone="secondary">
            No longer available to block
          </Typography>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Checkbox
          value={isBlocked}
          // The tick is always white, so the fill is dark in both schemes.
          color={isBlocked ? colors.highlight.gradient[0] : colors.textSecondary}
          focusable={false}
          style={styles.checkbox}
        />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radii.sm },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
  checkbox: { width: 24, height: 24, borderRadius: spacing.xs },
});
