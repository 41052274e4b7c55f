import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, Typography } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useCalendarEvents } from '@/hooks/schedule/useCalendarEvents';
import { radii, spacing } from '@/theme';

import { TIMELINE_TEXT_PROPS } from './timelineTextProps';
import { useTimelineMetrics } from './useTimelineMetrics';

export function AllDayEvents({ date }: { date: LocalDate }): ReactElement | null {
  const styles = useStyles();
  const { inset, columnLeft } = useTimelineMetrics();
  const { allDayEvents } = useCalendarEvents(date);
  if (allDayEvents.length === 0) return null;
  return (
    <View style={styles.row}>
      <Typography
        {...TIMELINE_TEXT_PROPS}
        variant="micro"
        tone="secondary"
        style={{ width: columnLeft, paddingLeft: inset }}
      >
        All day
      </Typography>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.events}>
        {allDayEvents.map(({ id, title }) => (
          <View key={id} style={styles.event}>
            <Icon name="calendar" size={14} tone="slate" />
            <Typography {...TIMELINE_TEXT_PROPS} variant="captionStrong">
              {title}
            </Typography>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
  },
  events: { gap: spacing.sm, paddingRight: spacing.gutter },
}));
