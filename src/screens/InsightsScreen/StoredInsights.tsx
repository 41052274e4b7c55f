import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeriodSwitcher } from '@/components/ui';
import { formatPeriodDates } from '@/domain/insights/periods';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { spacing } from '@/theme';

import { HighlightCard } from './HighlightCard';

/** The insights from before Pro expired, latest first. */
export function StoredInsights(): ReactElement | null {
  const insights = useHistoryRecords((records) => records.listAll('insight'));
  const sortedInsights = useMemo(
    () =>
      [...(insights ?? [])].sort(
        (first, second) => Date.parse(second.periodStart) - Date.parse(first.periodStart),
      ),
    [insights],
  );
  const [selectedId, setSelectedId] = useState<string>();
  const index = Math.max(
    0,
    sortedInsights.findIndex(({ id }) => id === selectedId),
  );
  const insight = sortedInsights[index];
  if (!insight) return null;
  return (
    <View>
      <View style={styles.switcher}>
        <PeriodSwitcher
          title="Your saved insights"
          unit="insight"
          hasPrevious={index < sortedInsights.length - 1}
          hasNext={index > 0}
          onStep={(direction) => setSelectedId(sortedInsights[index - direction]?.id)}
        />
      </View>
      <HighlightCard
        icon={insight.title ? 'ribbon' : 'sparkles'}
        label={formatPeriodDates({ unit: insight.period, start: insight.periodStart })}
        title={insight.title ?? undefined}
        message={insight.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({ switcher: { paddingLeft: spacing.xs } });
