import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ListGroup, ListRow, ScreenScrollView, TabHeader } from '@/components/ui';
import { useNow, useTimeZone, useToday } from '@/context/TimeContext';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getDayRange } from '@/domain/statistics/dayRange';
import { spacing } from '@/theme';

import { RecentDaysCard } from './RecentDaysCard';
import { StoredInsights } from './StoredInsights';
import { TotalTiles } from './TotalTiles';
import { useStatistics } from './useStatistics';

const FREE_DAY_COUNT = 7;

export function FreeInsights(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const firstDate = addDaysToDate(today, 1 - FREE_DAY_COUNT);
  const range = useMemo(() => getDayRange(firstDate, FREE_DAY_COUNT, timeZone), [firstDate, timeZone]);
  const statistics = useStatistics(range, useNow());
  return (
    <>
      <TabHeader title="Insights" subtitle={`Last ${FREE_DAY_COUNT} days`} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {statistics && (
          <>
            <RecentDaysCard firstDate={firstDate} statistics={statistics} />
            {statistics.sessionCount + statistics.plannedCount > 0 && <TotalTiles statistics={statistics} />}
          </>
        )}
        {statistics?.sessionCount === 0 && (
          <Button label="Start focus" icon="play" onPress={() => navigation.navigate('FocusSetup')} />
        )}
        <StoredInsights />
        <ListGroup>
          <ListRow
            icon="lock-closed"
            title="Unlock details"
            subtitle="Your best hours, weekly titles and all your history, with Pro"
            onPress={() => navigation.navigate('Paywall', { feature: 'insights' })}
          />
        </ListGroup>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
