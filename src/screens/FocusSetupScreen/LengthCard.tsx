import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, DurationChips, IconButton } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useNow } from '@/context/TimeContext';
import { MAX_FOCUS_MIN, MIN_FOCUS_MIN } from '@/contracts/limits';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { useFormatTime } from '@/hooks/useFormatTime';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { PlanFigure } from './PlanFigure';

const STEP_MIN = 5;
const PRESETS_MIN = [15, 25, 45, 60];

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
          isDisabled={minutes <= MIN_FOCUS_MIN}
          onPress={() => onChange((Math.ceil(minutes / STEP_MIN) - 1) * STEP_MIN)}
        />
        <PlanFigure value={String(minutes)} caption={`minutes, until ${formatTime(endAt)}`} />
        <IconButton
          icon="add"
          variant="tinted"
          accessibilityLabel="Longer"
          isDisabled={minutes >= MAX_FOCUS_MIN}
          onPress={() => onChange((Math.floor(minutes / STEP_MIN) + 1) * STEP_MIN)}
        />
      </View>
      <Slider
        accessibilityLabel="Session length in minutes"
        value={minutes}
        minimumValue={MIN_FOCUS_MIN}
        maximumValue={MAX_FOCUS_MIN}
        step={STEP_MIN}
        tapToSeek
        minimumTrackTintColor={colors.progress}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent.base}
        onValueChange={onChange}
        style={styles.slider}
      />
      <DurationChips presetsMin={PRESETS_MIN} valueMin={minutes} isCentered onSelect={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  figureRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE },
});
