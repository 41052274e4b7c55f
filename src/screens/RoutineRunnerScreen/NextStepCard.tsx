import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconBadge, Typography } from '@/components/ui';
import { formatDurationMs } from '@/domain/timers/formatting';
import type { Phase } from '@/domain/timers/timer';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { spacing } from '@/theme';

export function NextStepCard({ nextPhase }: { nextPhase: Phase | undefined }): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <Card accessible style={[styles.card, { paddingVertical: isShort ? spacing.sm : spacing.md }]}>
      <IconBadge name={nextPhase ? 'arrow-forward' : 'flag'} tone="routine" />
      <View style={styles.text}>
        <Typography variant="micro" tone="secondary">
          {nextPhase ? 'Up next' : 'Last step'}
        </Typography>
        <Typography variant="bodyStrong" numberOfLines={1}>
          {nextPhase?.title ?? 'Then you’re done'}
        </Typography>
      </View>
      {nextPhase && (
        <Typography variant="callout" tone="secondary">
          {formatDurationMs(nextPhase.durationMs)}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
