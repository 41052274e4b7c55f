import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DurationChips, Stepper, Typography } from '@/components/ui';
import { MAX_ESTIMATE_MINUTES, MIN_ESTIMATE_MINUTES } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import { spacing } from '@/theme';

const PRESET_ESTIMATES_MINUTES = [15, 30, 45, 60, 120];
const ESTIMATE_STEP_MINUTES = 5;

interface TaskEstimateFieldProps {
  value: number;
  onChange: (estimateMin: number) => void;
}

export function TaskEstimateField({ value, onChange }: TaskEstimateFieldProps): ReactElement {
  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <Typography variant="captionStrong" tone="secondary">
          Estimate
        </Typography>
        <Stepper
          label="estimate"
          value={value}
          min={MIN_ESTIMATE_MINUTES}
          max={MAX_ESTIMATE_MINUTES}
          step={ESTIMATE_STEP_MINUTES}
          formatValue={formatDuration}
          onChange={onChange}
        />
      </View>
      <DurationChips presetsMinutes={PRESET_ESTIMATES_MINUTES} valueMinutes={value} onSelect={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  header: { justifyContent: 'space-between' },
});
