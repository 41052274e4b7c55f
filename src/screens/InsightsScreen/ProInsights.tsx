import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeriodSwitcher, ScreenScrollView, SegmentedControl, TabHeader } from '@/components/ui';
import { useTimeZone, useToday } from '@/context/TimeContext';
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

/** The latest week that has a title. Without one: last week if it is about to get one, else this week. */
function useInitialWeek(): Period {
  const today = useToday();
  const timeZone = useTimeZone();
  const lastWeek = useMemo(() => addPeriods(getPeriod('week', today), -1), [today]);
  const { range } = useMemo(() => getComparedRanges(lastWeek, today, timeZone), [lastWeek, today, timeZone]);
  const hasLastWeekSessions = (useStatistics(range)?.sessionCount ?? 0) > 0;
  const titledWeekStart = useHistoryRecords((records) => findLatestTitledWeekStart(records, today));
  return getPeriod('week', titledWeekStart ?? (hasLastWeekSessions ? lastWeek.start : today));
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
