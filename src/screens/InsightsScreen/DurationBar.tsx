import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Typography } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { spacing } from '@/theme';

interface DurationBarProps {
  label: string;
  minutes: number;
  maximumMinutes: number;
}

export function DurationBar({ label, minutes, maximumMinutes }: DurationBarProps): ReactElement {
  return (
    <View accessible style={styles.bar}>
      <View style={styles.labels}>
        <Typography variant="caption" tone="secondary">
          {label}
        </Typography>
        <Typography variant="calloutStrong">{formatDuration(minutes)}</Typography>
      </View>
      <ProgressBar fraction={minutes / maximumMinutes} style={styles.track} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  track: { height: spacing.sm },
});
