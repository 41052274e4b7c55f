import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate, addMonthsToDate, getMonthStart } from '@/domain/dates/calendarDates';
import { formatDate, formatLongDate, formatRelativeDate } from '@/domain/dates/formatting';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Chip } from './Chip';
import { DayMarks } from './DayMarks';
import { MonthGrid } from './MonthGrid';
import { PeriodSwitcher } from './PeriodSwitcher';
import { PressableArea } from './PressableArea';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface DatePickerSheetProps {
  title: string;
  value: LocalDate | null;
  /** A chip after Today and Tomorrow. */
  extraShortcut?: ReactNode;
  /** The caller closes the sheet. */
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  value,
  extraShortcut,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));

  function renderDay(date: LocalDate): ReactElement {
    const isSelected = date === value;
    return (
      <PressableArea
        accessibilityLabel={formatLongDate(date)}
        aria-selected={isSelected}
        onPress={() => onSelect(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
      >
        <Typography
          variant={date < today ? 'callout' : 'calloutStrong'}
          color={isSelected ? colors.accent.onBase : undefined}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatDate(date, 'd')}
        </Typography>
        <View style={styles.marks}>
          <DayMarks date={date} maxCount={3} color={isSelected ? colors.accent.onBase : undefined} />
        </View>
      </PressableArea>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.shortcuts}>
        {[today, addDaysToDate(today, 1)].map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date, today)}
            isSelected={date === value}
            onPress={() => onSelect(date)}
          />
        ))}
        {extraShortcut}
      </View>
      <View style={styles.calendar}>
        <PeriodSwitcher
          title={formatDate(monthStart, 'MMMM yyyy')}
          unit="month"
          onStep={(direction) => setMonthStart(addMonthsToDate(monthStart, direction))}
        />
        <MonthGrid monthStart={monthStart} renderDay={renderDay} />
      </View>
    </Sheet>
  );
}

const useStyles = createUseStyles((colors) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Six week rows, so that the month buttons keep their position.
  calendar: { minHeight: 7 * MIN_TOUCH_SIZE + spacing.xl },
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marks: { position: 'absolute', bottom: 6 },
  today: { borderWidth: 1.5, borderColor: colors.accent.base },
  selectedDay: { backgroundColor: colors.accent.base },
}));
