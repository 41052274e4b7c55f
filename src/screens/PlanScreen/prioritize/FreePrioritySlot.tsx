import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge, Typography } from '@/components/ui';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';

export function FreePrioritySlot({ priorityCount }: { priorityCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <IconBadge name="star-outline" tone="priority" size={32} />
      <Typography variant="callout" tone="secondary" style={styles.text}>
        {priorityCount === 0 ? 'Star the task that matters most' : 'Star another, or stop here'}
      </Typography>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    // Centres the badge under the rows' stars.
    paddingHorizontal: spacing.md + 1,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceTranslucent,
  },
  text: { flex: 1 },
}));
