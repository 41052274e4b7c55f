import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DurationChips, Stepper, Typography } from '@/components/ui';
import { MAX_ESTIMATE_MIN, MIN_ESTIMATE_MIN } from '@/contracts/limits';
import { formatDuration } from '@/domain/dates/formatting';
import { spacing } from '@/theme';

const PRESET_ESTIMATES_MIN = [15, 30, 45, 60, 120];
const ESTIMATE_STEP_MIN = 5;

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
          min={MIN_ESTIMATE_MIN}
          max={MAX_ESTIMATE_MIN}
          step={ESTIMATE_STEP_MIN}
          formatValue={formatDuration}
          onChange={onChange}
        />
      </View>
      <DurationChips presetsMin={PRESET_ESTIMATES_MIN} valueMin={value} onSelect={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  header: { justifyContent: 'space-between' },
});
