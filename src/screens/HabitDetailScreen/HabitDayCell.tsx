import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import type { LocalDate } from '@/contracts/records';
import { formatLongDate } from '@/domain/dates/formatting';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, type Tone } from '@/theme';

interface HabitDayCellProps {
  date: LocalDate;
  tone: Tone;
  isChecked: boolean;
  isToday: boolean;
  isEditable: boolean;
  onToggle: () => void;
}

/** A checked day is filled, and a day that can be edited has an outline. */
export function HabitDayCell({
  date,
  tone,
  isChecked,
  isToday,
  isEditable,
  onToggle,
}: HabitDayCellProps): ReactElement {
  const colors = useColors();
  const uncheckedColor = isEditable ? tone.base : colors.textSecondary;
  const checkboxProps = {
    role: 'checkbox',
    'aria-checked': isChecked,
    accessibilityLabel: formatLongDate(date),
  } as const;
  const day = (
    <View style={[styles.ring, isEditable && { borderColor: tone.base }]}>
      <View style={[styles.fill, isChecked && { backgroundColor: tone.base }]}>
        <Typography
          variant={isChecked || isEditable ? 'calloutStrong' : 'callout'}
          color={isChecked ? tone.onBase : uncheckedColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={isToday && styles.today}
        >
          {Number(date.slice(8))}
        </Typography>
      </View>
    </View>
  );
  // A disabled PressableArea is dimmed, which would make the history hard to read.
  if (!isEditable) {
    return (
      <View accessible aria-disabled {...checkboxProps} style={styles.cell}>
        {day}
      </View>
    );
  }
  return (
    <PressableArea {...checkboxProps} onPress={onToggle} style={styles.cell}>
      {day}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  cell: { width: '100%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: '94%',
    maxWidth: 42,
    aspectRatio: 1,
    padding: 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  today: { textDecorationLine: 'underline' },
});
