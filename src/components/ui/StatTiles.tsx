import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { spacing } from '@/theme';

import { Card } from './Card';
import { Typography } from './Typography';

interface Stat {
  value: string;
  label: string;
  detail?: string;
}

/** A row of figures that wraps at large font sizes. */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, detail }) => (
        <Card key={label} accessible style={[styles.tile, isNarrow && styles.narrowTile]}>
          <Typography variant={isNarrow ? 'heading' : 'title'}>{value}</Typography>
          <Typography variant="caption" tone="secondary">
            {label}
          </Typography>
          {detail !== undefined && (
            <Typography variant="microStrong" tone="secondary">
              {detail}
            </Typography>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '28%', padding: spacing.md },
  narrowTile: { paddingHorizontal: spacing.sm },
});
