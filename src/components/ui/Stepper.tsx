import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface StepperProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tinted"
        accessibilityLabel={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Typography
        variant="bodyStrong"
        isCentered
        aria-live="polite"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.value}
      >
        {formatValue(value)}
      </Typography>
      <IconButton
        icon="add"
        variant="tinted"
        accessibilityLabel={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 60 },
});
