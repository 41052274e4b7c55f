import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

export function PriorityGroupHeading({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
      <Typography variant="caption" tone="secondary">
        {detail}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm + 2,
  },
});
