import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { Chip } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { formatCount } from '@/domain/text/formatCount';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { listUnfinishedTasks } from '@/repositories/tasks';

/** The links to Unfinished and Later beside the summary of a day's list. */
export function DayListActions({ date }: { date: LocalDate }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const today = useToday();
  const unfinishedCount = usePartialRecords((records) => listUnfinishedTasks(records, date, today).length);
  const laterTasks = usePartialRecords((records) => records.listByDate('task', null));
  // Outside the selector, so that only a write to Later counts them again.
  const laterCount = useMemo(() => laterTasks.filter((task) => task.status === 'open').length, [laterTasks]);
  return (
    <>
      {unfinishedCount > 0 && (
        <Chip
          icon={isNarrow ? undefined : 'arrow-redo'}
          label={`${unfinishedCount} unfinished`}
          isCompact
          accessibilityLabel={`${unfinishedCount} unfinished from earlier`}
          onPress={() => navigation.navigate('UnfinishedTasks', { date })}
        />
      )}
      <Chip
        label={laterCount === 0 ? 'Later' : `Later ${laterCount}`}
        isCompact
        accessibilityLabel={`Later, ${formatCount(laterCount, 'task')}`}
        onPress={() => navigation.navigate('Later', { date })}
      />
    </>
  );
}
