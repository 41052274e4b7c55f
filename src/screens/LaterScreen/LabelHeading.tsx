import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import type { LabelGroup } from '@/domain/tasks/labels';
import { formatCount } from '@/domain/text/formatCount';
import { spacing } from '@/theme';

export function LabelHeading({ group: { label, tasks } }: { group: LabelGroup }): ReactElement {
  return (
    <View style={styles.heading}>
      <Typography variant="bodyStrong" role="heading" numberOfLines={1} style={styles.label}>
        {label === null ? 'No label' : `#${label}`}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {formatCount(tasks.length, 'task')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
