import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, DurationChips, IconButton } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useNow } from '@/context/TimeContext';
import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/contracts/limits';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { PlanFigure } from './PlanFigure';

const STEP_MINUTES = 5;
const PRESETS_MINUTES = [15, 25, 45, 60];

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
      <View style={styles.figureRow}>
        <IconButton
          icon="remove"
          variant="tinted"
          accessibilityLabel="Shorter"
          isDisabled={minutes <= MIN_FOCUS_MINUTES}
          onPress={() => onChange((Math.ceil(minutes / STEP_MINUTES) - 1) * STEP_MINUTES)}
        />
        <PlanFigure value={String(minutes)} caption={`minutes, until ${formatTime(endAt)}`} />
        <IconButton
          icon="add"
          variant="tinted"
          accessibilityLabel="Longer"
          isDisabled={minutes >= MAX_FOCUS_MINUTES}
          onPress={() => onChange((Math.floor(minutes / STEP_MINUTES) + 1) * STEP_MINUTES)}
        />
      </View>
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
      <DurationChips presetsMinutes={PRESETS_MINUTES} valueMinutes={minutes} isCentered onSelect={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  figureRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE },
});
