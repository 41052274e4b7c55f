import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useNow } from '@/context/TimeContext';
import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { PlanFigure } from './PlanFigure';

const STEP_MINUTES = 5;

interface LengthCardProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function LengthCard({ minutes, onChange }: LengthCardProps): ReactElement {
  const colors = useColors();
  const formatTime = useFormatTime();
  const endAt = useNow() + minutes * MINUTE_MS;
  return (
    <Card style={styles.card}>
      <PlanFigure value={String(minutes)} caption={`minutes, until ${formatTime(endAt)}`} />
      <Slider
        accessibilityLabel="Session length in minutes"
        value={minutes}
        minimumValue={MIN_FOCUS_MINUTES}
        maximumValue={MAX_FOCUS_MINUTES}
        step={STEP_MINUTES}
        tapToSeek
        minimumTrackTintColor={colors.progress}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent.base}
        onValueChange={onChange}
        style={styles.slider}
      />
      <View aria-hidden style={styles.limits}>
        {[MIN_FOCUS_MINUTES, MAX_FOCUS_MINUTES].map((limit) => (
          <Typography key={limit} variant="caption" tone="secondary">
            {formatDuration(limit)}
          </Typography>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  limits: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE },
});
