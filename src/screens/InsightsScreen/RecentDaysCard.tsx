import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import type { LocalDate } from '@/contracts/records';
import { listDates } from '@/domain/dates/calendarDates';
import { formatDate, formatDuration } from '@/domain/dates/formatting';
import type { Statistics } from '@/domain/statistics/statistics';
import { formatCount } from '@/domain/text/formatCount';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme';

import { HighlightCard } from './HighlightCard';

const COLUMN_HEIGHT = 88;
const MIN_FILL_HEIGHT = 8;

interface RecentDaysCardProps {
  firstDate: LocalDate;
  /** Its last day is today. */
  statistics: Statistics;
}

/** One column for each day's total focus. */
export function RecentDaysCard({ firstDate, statistics }: RecentDaysCardProps): ReactElement {
  const { highlight, sun } = useColors();
  const { focusMinutes, focusMinutesByDay } = statistics;
  const dates = listDates(firstDate, focusMinutesByDay.length);
  const maximumMinutes = Math.max(...focusMinutesByDay);
  const focusedDayCount = focusMinutesByDay.filter((minutes) => minutes > 0).length;
  return (
    <HighlightCard
      icon="water"
      label="Days with focus"
      title={focusedDayCount > 0 ? `${focusedDayCount} of ${dates.length} days` : 'A calm sea'}
      titleVariant="display"
      message={
        focusedDayCount > 0
          ? `${formatDuration(Math.round(focusMinutes / focusedDayCount))} on an average focus day`
          : 'Each focus session fills its day here.'
      }
    >
      <View style={styles.days}>
        {dates.map((date, index) => {
          const minutes = focusMinutesByDay[index] ?? 0;
          const isToday = index === dates.length - 1;
          const height =
            minutes > 0 ? Math.max((minutes / maximumMinutes) * COLUMN_HEIGHT, MIN_FILL_HEIGHT) : 0;
          return (
            <View
              key={date}
              accessible
              accessibilityLabel={`${formatDate(date, 'EEEE')}, ${formatCount(minutes, 'minute')}`}
              style={styles.day}
            >
              <View style={styles.column}>
                <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: highlight.text }]} />
                <View style={{ height, backgroundColor: isToday ? sun : highlight.text }} />
              </View>
              <Typography
                variant={isToday ? 'microStrong' : 'micro'}
                color={highlight.text}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatDate(date, 'EEE')}
              </Typography>
            </View>
          );
        })}
      </View>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', marginTop: spacing.sm, marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs + 2 },
  column: {
    width: 26,
    height: COLUMN_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.sm,
    overflow: 'hidden',
  },
  track: { opacity: 0.16 },
});
