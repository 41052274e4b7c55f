import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Typography } from '@/components/ui';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';

export function FreePrioritySlot({ priorityCount }: { priorityCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <Icon name="star-outline" size={24} tone="priority" />
      <Typography variant="caption" style={styles.text}>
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
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.priority.base,
    backgroundColor: colors.priority.tint,
  },
  text: { flex: 1 },
}));
