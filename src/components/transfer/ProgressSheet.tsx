import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Sheet, Typography } from '@/components/ui';
import { spacing } from '@/theme';

import type { TransferProgress } from './useTransferProgress';

interface ProgressSheetProps {
  title: string;
  progress: TransferProgress;
  stopLabel?: string;
  onStop: () => void;
}

export function ProgressSheet({
  title,
  progress: { label, percent },
  stopLabel = 'Cancel',
  onStop,
}: ProgressSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onStop}
      footer={<Button label={stopLabel} variant="text" onPress={onStop} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <Typography tone="secondary" style={styles.label}>
            {label}
          </Typography>
          <Typography variant="bodyStrong">{`${percent}%`}</Typography>
        </View>
        <ProgressBar fraction={percent / 100} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, paddingVertical: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
