import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { LocalDate } from '@/contracts/records';
import { useDayColors } from '@/hooks/schedule/useDayColors';
import { radii } from '@/theme';

const MARK_SIZE = 5;

interface DayMarksProps {
  date: LocalDate;
  maxCount: number;
  /** Overrides the colour of every mark. */
  color?: string;
}

/** A dot for each thing on `date`, in its colour. */
export const DayMarks = memo(function DayMarks({ date, maxCount, color }: DayMarksProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {useDayColors(date, maxCount).map((dayColor, index) => (
        <View
          key={index}
          testID={`day-mark-${date}`}
          style={[styles.mark, { backgroundColor: color ?? colors[dayColor].base }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: MARK_SIZE, flexDirection: 'row', gap: 2 },
  mark: { width: MARK_SIZE, borderRadius: radii.pill },
});
