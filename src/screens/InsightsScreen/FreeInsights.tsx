import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BenefitRow, type Benefit } from '@/components/pro/BenefitRow';
import { Button, Card, ScreenScrollView, TabHeader, TideIllustration, Typography } from '@/components/ui';
import { useNow, useTimeZone, useToday } from '@/context/TimeContext';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getDayRange } from '@/domain/statistics/dayRange';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { spacing } from '@/theme';

import { StoredInsights } from './StoredInsights';
import { TotalTiles } from './TotalTiles';
import { useStatistics } from './useStatistics';

const FREE_DAY_COUNT = 7;

const INSIGHT_BENEFITS: readonly Benefit[] = [
  {
    icon: 'ribbon',
    tone: 'routine',
    title: 'A title for each week',
    description: 'With AI notes on your days and weeks',
  },
  {
    icon: 'time',
    tone: 'accent',
    title: 'Your best hours',
    description: 'Focus by hour, across all your history',
  },
  {
    icon: 'hourglass',
    tone: 'priority',
    title: 'Estimated and actual',
    description: 'How long your tasks really take',
  },
];

export function FreeInsights(): ReactElement {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const today = useToday();
  const timeZone = useTimeZone();
  const range = useMemo(
    () => getDayRange(addDaysToDate(today, 1 - FREE_DAY_COUNT), FREE_DAY_COUNT, timeZone),
    [today, timeZone],
  );
  const statistics = useStatistics(range, useNow());
  const unlockButton = (
    <Button
      label="Unlock details"
      icon="lock-closed"
      onPress={() => navigation.navigate('Paywall', { feature: 'insights' })}
    />
  );
  return (
    <>
      <TabHeader title="Insights" subtitle={`Last ${FREE_DAY_COUNT} days`} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {statistics && <TotalTiles statistics={statistics} />}
        <StoredInsights />
        <Card style={styles.card}>
          {!isShortWindow && <TideIllustration icon="stats-chart" />}
          <View>
            <Typography variant="title" role="heading" isCentered>
              See when you focus best
            </Typography>
            <Typography variant="callout" tone="secondary" isCentered>
              The details are part of Tidebox Pro.
            </Typography>
          </View>
          {isShortWindow && unlockButton}
          <View style={styles.benefits}>
            {INSIGHT_BENEFITS.map((benefit) => (
              <BenefitRow key={benefit.title} benefit={benefit} />
            ))}
          </View>
          {!isShortWindow && unlockButton}
        </Card>
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  card: { gap: spacing.lg, padding: spacing.gutter },
  benefits: { gap: spacing.md },
});
