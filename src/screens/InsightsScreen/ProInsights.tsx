import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeriodSwitcher, ScreenScrollView, SegmentedControl, TabHeader } from '@/components/ui';
import { useNow, useTimeZone, useToday } from '@/context/TimeContext';
import {
  addPeriods,
  formatPeriodDates,
  formatRelativePeriod,
  getComparedRanges,
  getPeriod,
  type Period,
  type PeriodUnit,
} from '@/domain/insights/periods';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { findLatestTitledWeekStart } from '@/repositories/insights';
import { spacing } from '@/theme';

import { PeriodDetails } from './PeriodDetails';
import { useStatistics } from './useStatistics';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

function useHasSessions({ unit, start }: Period): boolean {
  const today = useToday();
  const timeZone = useTimeZone();
  const { range } = useMemo(
    () => getComparedRanges({ unit, start }, today, timeZone),
    [unit, start, today, timeZone],
  );
  return (useStatistics(range, useNow())?.sessionCount ?? 0) > 0;
}

/** The later of this week and last week that has a session, else the latest week that has a title. */
function useInitialWeek(): Period {
  const today = useToday();
  const thisWeek = getPeriod('week', today);
  const lastWeek = addPeriods(thisWeek, -1);
  const hasThisWeekSessions = useHasSessions(thisWeek);
  const hasLastWeekSessions = useHasSessions(lastWeek);
  const titledWeekStart = useHistoryRecords((records) => findLatestTitledWeekStart(records, today));
  if (hasThisWeekSessions) return thisWeek;
  return hasLastWeekSessions ? lastWeek : getPeriod('week', titledWeekStart ?? today);
}

export function ProInsights(): ReactElement {
  const today = useToday();
  const initialWeek = useInitialWeek();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [selectedPeriod, setSelectedPeriod] = useState<Period | null>(null);
  const period = selectedPeriod ?? (unit === 'week' ? initialWeek : getPeriod('day', today));

  function selectUnit(nextUnit: PeriodUnit): void {
    setUnit(nextUnit);
    setSelectedPeriod(null);
  }

  return (
    <>
      <TabHeader title="Insights" subtitle={formatPeriodDates(period)} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SegmentedControl options={UNIT_OPTIONS} value={unit} onChange={selectUnit} />
        <View style={styles.switcher}>
          <PeriodSwitcher
            title={formatRelativePeriod(period, today)}
            unit={unit}
            hasNext={addPeriods(period, 1).start <= today}
            onStep={(direction) => setSelectedPeriod(addPeriods(period, direction))}
          />
        </View>
        <PeriodDetails unit={period.unit} start={period.start} />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  switcher: { marginVertical: -spacing.sm, paddingLeft: spacing.xs },
});
