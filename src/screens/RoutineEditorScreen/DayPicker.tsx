import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError, PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { formatDays, toggleDay, WEEKDAYS } from '@/domain/routines/routineDays';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

interface DayPickerProps {
  days: readonly number[];
  error: string | undefined;
  onChange: (days: number[]) => void;
}

export function DayPicker({ days, error, onChange }: DayPickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.picker}>
      <Typography variant="bodyStrong">{formatDays(days)}</Typography>
      <View style={isNarrow ? styles.wrappedDays : styles.days}>
        {WEEKDAYS.map(({ day, name }) => {
          const isSelected = days.includes(day);
          return (
            <PressableArea
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityLabel={name}
              onPress={() => onChange(toggleDay(days, day))}
              style={[styles.target, isNarrow ? styles.wrappedTarget : styles.flexibleTarget]}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Typography
                  variant="calloutStrong"
                  color={isSelected ? colors.routine.onBase : colors.textSecondary}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                >
                  {name.charAt(0)}
                </Typography>
              </View>
            </PressableArea>
          );
        })}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  picker: { gap: spacing.sm, paddingVertical: spacing.md },
  days: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * MIN_TOUCH_SIZE,
  },
  // Seven touch targets do not fit in one row, so the weekend takes a second one.
  wrappedDays: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  flexibleTarget: { flex: 1 },
  wrappedTarget: { width: '20%', paddingVertical: spacing.xs },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSunken,
  },
  selectedDay: { backgroundColor: colors.routine.base },
}));
