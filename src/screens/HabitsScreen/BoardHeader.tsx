import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthSwitcher } from '@/components/habits/MonthSwitcher';
import { GroupedRow } from '@/components/tasks/GroupedRow';
import type { LocalDate } from '@/contracts/records';
import { spacing } from '@/theme';

interface BoardHeaderProps {
  monthStart: LocalDate;
  onChangeMonth: (monthStart: LocalDate | null) => void;
}

export function BoardHeader({ monthStart, onChangeMonth }: BoardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <GroupedRow isFirst isLast={false} hasDivider={false}>
        <View style={styles.content}>
          <MonthSwitcher monthStart={monthStart} onChange={onChangeMonth} />
        </View>
      </GroupedRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
