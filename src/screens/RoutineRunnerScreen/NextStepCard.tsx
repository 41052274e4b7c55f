import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskBadge } from '@/components/tasks/TaskBadge';
import { TimerCard } from '@/components/timers/TimerCard';
import { IconBadge, Typography } from '@/components/ui';
import type { PaletteColor } from '@/domain/palette';
import { formatDurationMs } from '@/domain/timers/formatting';
import type { Phase } from '@/domain/timers/timer';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { spacing } from '@/theme';

interface NextStepCardProps {
  nextPhase: Phase | undefined;
  tideColor: PaletteColor;
}

export function NextStepCard({ nextPhase, tideColor }: NextStepCardProps): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <TimerCard
      accessible
      color={tideColor}
      style={[styles.card, { paddingVertical: isShort ? spacing.sm : spacing.md }]}
    >
      {nextPhase ? (
        <TaskBadge task={nextPhase} variant="solid" />
      ) : (
        <IconBadge name="flag" tone={tideColor} variant="solid" />
      )}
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
    </TimerCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { flex: 1 },
});
