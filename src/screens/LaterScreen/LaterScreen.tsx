import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { CaptureDock } from '@/components/capture/CaptureDock';
import { CaptureInput } from '@/components/capture/CaptureInput';
import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { SelectionBar } from '@/components/tasks/selection/SelectionBar';
import { SelectionMenu } from '@/components/tasks/selection/SelectionMenu';
import { useTaskSelection } from '@/components/tasks/selection/useTaskSelection';
import { TASK_LIST_PROPS } from '@/components/tasks/taskListProps';
import { TaskRow } from '@/components/tasks/TaskRow';
import { TaskSheet } from '@/components/tasks/TaskSheet';
import { useSearchQuery } from '@/components/tasks/useSearchQuery';
import { EmptyState, Screen, SearchField, SkeletonRows, StackHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { sortTasksByOrder } from '@/domain/tasks/order';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { findMatchingExcerpt } from '@/domain/tasks/searchTasks';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { LabelFilter } from './LabelFilter';
import { LabelHeading } from './LabelHeading';
import { useLaterItems, type LaterItem } from './useLaterItems';

export function LaterScreen(): ReactElement {
  const date = useViewedDate(useToday());
  const isHistoryLoaded = useIsHistoryLoaded();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<LaterItem>>(null);
  const [searchText, setSearchText] = useState('');
  const [labelKey, setLabelKey] = useState<string | null>(null);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const [submitCount, setSubmitCount] = useState(0);
  const query = useSearchQuery(searchText);
  const { tasks, groups, selectedGroup, items } = useLaterItems(labelKey, query);
  const priorityTaskIds = useMemo(() => getPriorityTaskIds(tasks), [tasks]);
  const visibleTasks = useMemo(
    () => items.flatMap((item) => (item.type === 'task' ? item.task : [])),
    [items],
  );
  const selection = useTaskSelection(visibleTasks);

  const scrollToNewestTask = useEffectEvent(() => {
    const newestTaskId = sortTasksByOrder(tasks).at(-1)?.id;
    const index = items.findIndex(({ id }) => id === newestTaskId);
    if (index >= 0)
      void listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: !isMotionReduced });
  });
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [labelKey, query]);
  useEffect(() => {
    if (submitCount > 0) scrollToNewestTask();
  }, [submitCount]);

  // A filter could hide the task that was just added.
  function showAddedTask(): void {
    setSearchText('');
    setLabelKey(null);
    setSubmitCount((count) => count + 1);
  }

  function renderItem({ item }: { item: LaterItem }): ReactElement {
    if (item.type === 'heading') return <LabelHeading group={item.group} />;
    return (
      <TaskRow
        {...selection.getRowProps(item.task)}
        task={item.task}
        isStarred={priorityTaskIds.includes(item.id)}
        excerpt={findMatchingExcerpt(item.task, query)}
        isLabelHidden
        isFirst={item.isFirst}
        isLast={item.isLast}
        moveDate={date}
        onEdit={setEditedTaskId}
      />
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (!isHistoryLoaded) return <SkeletonRows />;
    if (tasks.length > 0) {
      const message = selectedGroup
        ? 'Try fewer words, or search all labels.'
        : 'Try fewer words, or just the start of one.';
      return <EmptyState drawing="buoy" title="No matches" message={message} isCompact={isKeyboardVisible} />;
    }
    if (isKeyboardVisible) return null;
    return (
      <EmptyRecordsState
        drawing="anchor"
        title="Nothing waiting"
        message="Keep thoughts here until they have a day. One tap brings them into your plan."
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Later">
        {visibleTasks.length > 0 && <SelectionMenu selection={selection} />}
      </StackHeader>
      {tasks.length > 0 && (
        <View style={styles.search}>
          <SearchField label="Search Later" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      {groups.length > 1 && (
        <LabelFilter groups={groups} selectedKey={selectedGroup?.key ?? null} onSelect={setLabelKey} />
      )}
      <View style={styles.list}>
        <FlashList
          {...TASK_LIST_PROPS}
          ref={listRef}
          data={items}
          keyExtractor={({ id }) => id}
          getItemType={({ type }) => type}
          renderItem={renderItem}
          ListEmptyComponent={renderEmptyState()}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </View>
      <CaptureDock>
        {selection.isActive ? (
          <SelectionBar selection={selection} />
        ) : (
          <CaptureInput
            listDate={null}
            placeholder="Add a thought"
            autoFocus={false}
            onAdded={showAddedTask}
          />
        )}
      </CaptureDock>
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_CLEARANCE },
});
