import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge, RingGauge, Typography, type IconName } from '@/components/ui';
import type { Phase } from '@/domain/timers/timer';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { spacing } from '@/theme';

import { PHASE_TONES, usePhaseColor } from './usePhaseColor';

interface SummaryHeadingProps {
  icon: IconName;
  phaseKind: Phase['kind'];
  /** The share of the timer that was completed, from 0 to 1. */
  fraction: number;
  title: string;
  message: string;
}

export function SummaryHeading({
  icon,
  phaseKind,
  fraction,
  title,
  message,
}: SummaryHeadingProps): ReactElement {
  const color = usePhaseColor(phaseKind);
  const size = useIsShortWindow() ? 96 : 156;
  return (
    <View style={styles.heading}>
      <RingGauge fraction={fraction} size={size} strokeWidth={size / 15} color={color}>
        <IconBadge name={icon} tone={PHASE_TONES[phaseKind]} variant="solid" size={size * 0.66} />
      </RingGauge>
      <View style={styles.text}>
        <Typography variant="display" role="heading" isCentered>
          {title}
        </Typography>
        <Typography tone="secondary" isCentered>
          {message}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
