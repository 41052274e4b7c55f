import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatTiles, Typography } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { formatChange } from '@/domain/statistics/formatting';
import { getCompletionPercent, type Statistics } from '@/domain/statistics/statistics';
import { formatProgress } from '@/domain/tasks/progress';
import { formatCount } from '@/domain/text/formatCount';
import { spacing } from '@/theme';

interface TotalTilesProps {
  statistics: Statistics;
  comparison?: { statistics: Statistics; name: string };
}

export function TotalTiles({ statistics, comparison }: TotalTilesProps): ReactElement {
  const { focusMinutes, sessionCount } = statistics;
  const previous = comparison?.statistics;
  const percent = getCompletionPercent(statistics);
  const previousPercent = previous ? getCompletionPercent(previous) : null;
  const notes = [formatProgress(statistics), comparison && `Compared with ${comparison.name}`].filter(
    Boolean,
  );
  return (
    <View style={styles.totals}>
      <StatTiles
        stats={[
          {
            label: 'Focused',
            value: formatDuration(focusMinutes),
            detail: previous && formatChange(focusMinutes - previous.focusMinutes, formatDuration),
          },
          {
            label: 'Completed',
            value: percent === null ? '–' : `${percent}%`,
            detail:
              percent === null || previousPercent === null
                ? undefined
                : formatChange(percent - previousPercent, (points) => formatCount(points, 'pt')),
          },
          {
            label: sessionCount === 1 ? 'Session' : 'Sessions',
            value: String(sessionCount),
            detail: previous && formatChange(sessionCount - previous.sessionCount),
          },
        ]}
      />
      {notes.length > 0 && (
        <Typography variant="micro" tone="secondary" isCentered>
          {notes.join(' · ')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ totals: { gap: spacing.sm } });
