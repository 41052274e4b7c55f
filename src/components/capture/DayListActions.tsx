import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip, IconButton } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { formatCount } from '@/domain/text/formatCount';
import { usePartialRecords } from '@/hooks/store/useRecords';

/** The links to Search and Later beside the summary of a day's list. */
export function DayListActions({ date }: { date: LocalDate }): ReactElement {
  const navigation = useNavigation();
  const laterCount = usePartialRecords(
    (records) => records.listByDate('task', null).filter((task) => task.status === 'open').length,
  );
  return (
    <>
      <IconButton
        icon="search-outline"
        variant="plain"
        accessibilityLabel="Search tasks"
        onPress={() => navigation.navigate('Search')}
      />
      <Chip
        icon="file-tray-outline"
        label={laterCount === 0 ? 'Later' : `Later · ${laterCount}`}
        accessibilityLabel={`Later, ${formatCount(laterCount, 'task')}`}
        onPress={() => navigation.navigate('Later', { date })}
      />
    </>
  );
}
