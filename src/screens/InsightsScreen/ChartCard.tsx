import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Typography } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { formatCount } from '@/domain/text/formatCount';
import { spacing } from '@/theme';

import { BarChart, type Bar } from './BarChart';
import { DurationBar } from './DurationBar';

interface ChartCardProps {
  title: string;
  /** What one bar stands for. */
  unit: 'hour' | 'day';
  bars: readonly Bar[];
}

function describePeak(bars: readonly Bar[], maximumMinutes: number, unit: string): string {
  const [peak, ...equalBars] = bars.filter(({ minutes }) => minutes === maximumMinutes);
  const duration = formatDuration(maximumMinutes);
  return peak && equalBars.length === 0
    ? `Best ${unit}: ${peak.name}, ${duration}`
    : `${formatCount(equalBars.length + 1, unit)} reached ${duration}`;
}

/** A bar chart with two text alternatives: a label for screen readers, and a list that replaces it. */
export function ChartCard({ title, unit, bars }: ChartCardProps): ReactElement {
  const [isListShown, setIsListShown] = useState(false);
  const maximumMinutes = Math.max(...bars.map(({ minutes }) => minutes));
  const nonZeroBars = bars.filter(({ minutes }) => minutes > 0);
  const description = nonZeroBars
    .map(({ name, minutes }) => `${name}, ${formatCount(minutes, 'minute')}`)
    .join('; ');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {describePeak(bars, maximumMinutes, unit)}
          </Typography>
        </View>
        <IconButton
          icon={isListShown ? 'stats-chart-outline' : 'list-outline'}
          variant="plain"
          accessibilityLabel={`Show ${title.toLowerCase()} as a ${isListShown ? 'chart' : 'list'}`}
          onPress={() => setIsListShown(!isListShown)}
        />
      </View>
      {isListShown ? (
        nonZeroBars.map(({ name, minutes }) => (
          <DurationBar key={name} label={name} minutes={minutes} maximumMinutes={maximumMinutes} />
        ))
      ) : (
        <View accessible role="img" accessibilityLabel={`${title}: ${description}`}>
          <BarChart bars={bars} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  titles: { flex: 1 },
});
