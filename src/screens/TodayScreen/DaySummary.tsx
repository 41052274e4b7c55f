import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { CalendarErrorBanner } from '@/components/timeline/CalendarErrorBanner';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { spacing } from '@/theme';

import { BackupOffer } from './BackupOffer';
import { useSyncRefreshControl } from './useSyncRefreshControl';

/** With banners or large text the summary scrolls, so that the panel keeps its share of the screen. */
const MAX_HEIGHT_FRACTION = 0.28;

/** The area above the panel: `children`, then the banners. */
export function DaySummary({
  schedule,
  children,
}: {
  schedule: DaySchedule;
  children: ReactNode;
}): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const refreshControl = useSyncRefreshControl();
  return (
    <ScrollView
      testID="day-summary"
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      style={[styles.summary, { maxHeight: windowHeight * MAX_HEIGHT_FRACTION }]}
      contentContainerStyle={styles.content}
    >
      {children}
      {schedule.calendarStatus === 'failed' && <CalendarErrorBanner />}
      <SyncBanner />
      <ReminderOffer schedule={schedule} />
      <BackupOffer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm + 2 },
});
