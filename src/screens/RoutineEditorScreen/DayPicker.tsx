import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError, Typography, WeekdayPicker } from '@/components/ui';
import { formatDays } from '@/domain/routines/routineDays';
import { spacing } from '@/theme';

interface DayPickerProps {
  days: readonly number[];
  error: string | undefined;
  onChange: (days: number[]) => void;
}

export function DayPicker({ days, error, onChange }: DayPickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <Typography variant="bodyStrong">{formatDays(days)}</Typography>
      <WeekdayPicker days={days} tone="routine" onChange={onChange} />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, paddingVertical: spacing.md },
});
