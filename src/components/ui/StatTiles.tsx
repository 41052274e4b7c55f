import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Typography } from './Typography';

export interface Stat {
  value: string;
  label: string;
  detail?: string;
}

/** A row of figures that wraps at large font sizes. */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, detail }) => (
        <Card key={label} accessible style={styles.tile}>
          <Typography variant="title">{value}</Typography>
          <Typography variant="caption" tone="secondary">
            {label}
          </Typography>
          {detail !== undefined && (
            <Typography variant="micro" tone="accent">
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
});
