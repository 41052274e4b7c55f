import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedRow } from '@/components/tasks/GroupedRow';
import { Button, SkeletonRows, Typography } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { useDayRecords } from '@/hooks/store/useRecords';
import { hasHabitChecks } from '@/repositories/habitHistory';
import { spacing } from '@/theme';

import { DayAxis } from './DayAxis';

interface BoardFooterProps {
  monthStart: LocalDate;
  dates: readonly LocalDate[];
  /** The number of board rows, or null while the month loads. */
  rowCount: number | null;
}

export function BoardFooter({ monthStart, dates, rowCount }: BoardFooterProps): ReactElement {
  const navigation = useNavigation();
  const hasChecks = useDayRecords(dates, (records) => hasHabitChecks(records, dates));
  return (
    <GroupedRow isFirst={false} isLast>
      <View style={styles.content}>
        {rowCount === null && <SkeletonRows isOnSurface rowCount={4} rowHeight={40} />}
        {rowCount === 0 && (
          <Typography variant="callout" tone="secondary" isCentered style={styles.emptyText}>
            You had no habits in this month.
          </Typography>
        )}
        {rowCount !== null && rowCount > 0 && (
          <>
            <DayAxis dayCount={dates.length} />
            <Button
              label="Replay month"
              icon="play"
              variant="tinted"
              size="small"
              isDisabled={!hasChecks}
              onPress={() => navigation.navigate('MonthRecap', { monthStart })}
            />
          </>
        )}
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  emptyText: { paddingVertical: spacing.xl },
});
