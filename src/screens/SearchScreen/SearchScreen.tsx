import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SelectionBar } from '@/components/tasks/selection/SelectionBar';
import { SelectionMenu } from '@/components/tasks/selection/SelectionMenu';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TASK_LIST_PROPS } from '@/components/tasks/taskListProps';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { useSearchQuery } from '@/components/tasks/useSearchQuery';
import {
  EmptyState,
  Screen,
  ScreenFooter,
  SkeletonRows,
  StackHeader,
  SearchField,
  Typography,
} from '@/components/ui';
import { useWorkspace } from '@/context/AccountContext';
import { useToday } from '@/context/TimeContext';
import { findMatchingExcerpt, searchTasks } from '@/domain/tasks/searchTasks';
import { formatListName } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { omitSurplusOccurrences } from '@/repositories/dueOccurrences';
import { spacing, TOAST_CLEARANCE } from '@/theme';

export function SearchScreen(): ReactElement {
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const query = useSearchQuery(text);
  const allTasks = useHistoryRecords((records) => (query === '' ? [] : records.listAll('task')));
  const { records: store } = useWorkspace();
  const tasks = useMemo(
    () => omitSurplusOccurrences(store, searchTasks(allTasks ?? [], query), today),
    [store, allTasks, query, today],
  );
  const selection = useTaskSelection(tasks);

  function renderEmptyState(): ReactElement {
    if (query === '') {
      return (
        <EmptyState
          drawing="lighthouse"
          title="Find any task"
          message="Search the titles, notes, steps and labels of every day."
        />
      );
    }
    if (allTasks === null) return <SkeletonRows />;
    return (
      <EmptyState drawing="buoy" title="No matches" message="Try fewer words, or just the start of one." />
    );
  }

  return (
    <Screen>
      <StackHeader title="Search">{tasks.length > 0 && <SelectionMenu selection={selection} />}</StackHeader>
      <View style={styles.field}>
        <SearchField label="Search all tasks" autoFocus value={text} onChangeText={setText} />
        {tasks.length > 0 && (
          <Typography variant="captionStrong" tone="secondary" aria-live="polite">
            {formatCount(tasks.length, 'task')} found
          </Typography>
        )}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <FlashList
          {...TASK_LIST_PROPS}
          data={tasks}
          keyExtractor={(task) => task.id}
          renderItem={({ item, index }) => (
            <TaskRow
              {...selection.getRowProps(item)}
              isStarred={Boolean(item.priority)}
              task={item}
              listName={formatListName(item.date, today)}
              excerpt={findMatchingExcerpt(item, query)}
              isFirst={index === 0}
              isLast={index === tasks.length - 1}
              onEdit={setEditedTaskId}
            />
          )}
          ListEmptyComponent={renderEmptyState()}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: spacing.gutter,
            paddingBottom: bottom + TOAST_CLEARANCE,
          }}
        />
      </KeyboardAvoidingView>
      {selection.isActive && (
        <ScreenFooter>
          <SelectionBar selection={selection} />
        </ScreenFooter>
      )}
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  results: { flex: 1 },
});
