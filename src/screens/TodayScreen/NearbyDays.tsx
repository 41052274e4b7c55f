import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate, listDates } from '@/domain/dates/calendarDates';
import { formatDate, formatLongDate } from '@/domain/dates/formatting';
import { createUseStyles } from '@/hooks/createUseStyles';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme';

const DAYS_BEFORE = 2;
const DAY_COUNT = 6;

interface NearbyDaysProps {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Six days, because seven would be under 44 points wide on a small phone. */
export function NearbyDays({ date, onSelect }: NearbyDaysProps): ReactElement {
  const styles = useStyles();
  const { accent } = useColors();
  const today = useToday();
  return (
    <View style={styles.strip}>
      {listDates(addDaysToDate(date, -DAYS_BEFORE), DAY_COUNT).map((day) => {
        const textProps = {
          color: day === date ? accent.onBase : undefined,
          maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT,
          numberOfLines: 1,
        };
        return (
          <PressableArea
            key={day}
            accessibilityLabel={formatLongDate(day)}
            aria-selected={day === date}
            onPress={() => onSelect(day)}
            style={[styles.day, day === date && styles.selectedDay]}
          >
            <Typography variant="micro" tone="secondary" {...textProps}>
              {day === today ? 'Today' : formatDate(day, 'EEE')}
            </Typography>
            <Typography variant="heading" {...textProps}>
              {formatDate(day, 'd')}
            </Typography>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSunken,
  },
  selectedDay: { backgroundColor: colors.accent.base },
}));
