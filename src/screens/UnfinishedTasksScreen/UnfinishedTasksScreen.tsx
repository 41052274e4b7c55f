import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { GroupedRow } from '@/components/tasks/GroupedRow';
import { UnfinishedTaskActions } from '@/components/tasks/UnfinishedTaskActions';
import { UnfinishedTaskRow } from '@/components/tasks/UnfinishedTaskRow';
import { Button, Card, Screen, ScreenFooter, SkeletonRows, StackHeader, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { sortTasksByLatestDay } from '@/domain/tasks/order';
import { formatCount } from '@/domain/text/formatCount';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';
import { useIsHistoryLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import type { RootScreenProps } from '@/navigation/routes';
import { listUnfinishedTasks } from '@/repositories/tasks';
import { spacing, TOAST_HEIGHT } from '@/theme';

export function UnfinishedTasksScreen({ navigation }: RootScreenProps<'UnfinishedTasks'>): ReactElement {
  const today = useToday();
  const date = useViewedDate(today);
  const isHistoryLoaded = useIsHistoryLoaded();
  const unsortedTasks = usePartialRecords((records) => listUnfinishedTasks(records, date, today));
  const tasks = useMemo(() => sortTasksByLatestDay(unsortedTasks), [unsortedTasks]);

  const header = (
    <View style={styles.header}>
      <Typography variant="callout" tone="secondary">
        Plans change. Nothing moves until you choose.
      </Typography>
      {tasks.length > 1 && (
        <Card style={styles.allTasksCard}>
          <Typography variant="heading">{formatCount(tasks.length, 'task')}, all at once</Typography>
          <UnfinishedTaskActions tasks={tasks} targetDate={date} />
        </Card>
      )}
    </View>
  );
  const emptyState = isHistoryLoaded ? (
    <EmptyRecordsState
      icon="checkmark-done"
      title="All caught up"
      message="Nothing is left over from earlier days."
    />
  ) : (
    <SkeletonRows rowHeight={96} />
  );
  return (
    <Screen>
      <StackHeader title="Unfinished" />
      <FlashList
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === tasks.length - 1}>
            <View style={styles.row}>
              <UnfinishedTaskRow task={item} targetDate={date} />
            </View>
          </GroupedRow>
        )}
        ListHeaderComponent={tasks.length > 0 ? header : null}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        <Button
          label="Back to planning"
          variant={tasks.length === 0 ? 'solid' : 'tinted'}
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Each choice shows a toast, which the last row's buttons must be able to clear.
  content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_HEIGHT + spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  allTasksCard: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.lg },
});
