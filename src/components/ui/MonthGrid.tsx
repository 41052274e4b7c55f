import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/contracts/records';
import { countDaysBetween, getWeekStart, listDates, parseLocalDate } from '@/domain/dates/calendarDates';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Typography } from './Typography';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const COLUMN_COUNT = WEEKDAY_LABELS.length;

/** One array per week. A cell outside the month is undefined. */
function listWeekRows(monthStart: LocalDate): (LocalDate | undefined)[][] {
  const leadingCellCount = countDaysBetween(getWeekStart(monthStart), monthStart);
  const dates = listDates(monthStart, getDaysInMonth(parseLocalDate(monthStart)));
  const rowCount = Math.ceil((leadingCellCount + dates.length) / COLUMN_COUNT);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    WEEKDAY_LABELS.map(
      (_label, columnIndex) => dates[rowIndex * COLUMN_COUNT + columnIndex - leadingCellCount],
    ),
  );
}

interface MonthGridProps {
  monthStart: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
}

export function MonthGrid({ monthStart, renderDay }: MonthGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_LABELS.map((label) => (
          <View key={label} style={styles.cell}>
            <Typography variant="micro" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {label}
            </Typography>
          </View>
        ))}
      </View>
      {listWeekRows(monthStart).map((dates, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {dates.map((date, columnIndex) => (
            <View key={date ?? columnIndex} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into its parent's padding, so that each day keeps a full touch target.
  grid: { width: '100%', minWidth: COLUMN_COUNT * MIN_TOUCH_SIZE, alignSelf: 'center' },
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.sm },
  cell: { flex: 1, alignItems: 'center' },
});
