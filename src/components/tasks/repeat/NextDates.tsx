import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { formatDate, formatLongDate } from '@/domain/dates/formatting';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme';

interface NextDatesProps {
  dates: readonly LocalDate[];
  isAfterDone: boolean;
}

export function NextDates({ dates, isAfterDone }: NextDatesProps): ReactElement {
  const styles = useStyles();
  const currentYear = formatDate(useToday(), 'yyyy');
  if (dates.length === 0) {
    return (
      <Banner icon="alert-circle" tone="danger" message="It ends before its next date. Pick a later end." />
    );
  }
  return (
    <View aria-live="polite" style={styles.preview}>
      <Typography variant="captionStrong" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {isAfterDone ? 'Next dates, if you finish each on its day' : 'Next dates'}
      </Typography>
      <View style={styles.dates}>
        {dates.map((date) => (
          <View
            key={date}
            accessible
            accessibilityLabel={`Repeats on ${formatLongDate(date)}`}
            style={styles.date}
          >
            <Typography variant="caption" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {formatDate(date, date.startsWith(currentYear) ? 'EEE' : 'EEE, yyyy')}
            </Typography>
            <Typography variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {formatDate(date, 'd MMM')}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  preview: { gap: spacing.xs, marginBottom: spacing.xs },
  dates: { flexDirection: 'row', gap: spacing.sm },
  date: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSunken,
  },
}));
