import { getDaysInMonth } from 'date-fns';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/contracts/records';
import { countDaysBetween, getWeekStart, listDates, parseLocalDate } from '@/domain/dates/calendarDates';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

import { Typography } from './Typography';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface MonthGridProps {
  monthStart: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
}

export function MonthGrid({ monthStart, renderDay }: MonthGridProps): ReactElement {
  const leadingCellCount = countDaysBetween(getWeekStart(monthStart), monthStart);
  const dates = listDates(monthStart, getDaysInMonth(parseLocalDate(monthStart)));
  return (
    <View style={styles.grid}>
      {WEEKDAY_LABELS.map((label) => (
        <View key={label} aria-hidden style={[styles.cell, styles.weekday]}>
          <Typography variant="micro" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {label}
          </Typography>
        </View>
      ))}
      {Array.from({ length: leadingCellCount }, (_, index) => (
        <View key={index} style={styles.cell} />
      ))}
      {dates.map((date) => (
        <View key={date} style={styles.cell}>
          {renderDay(date)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center' },
  weekday: { paddingBottom: spacing.sm },
});
