import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Button, EmptyState, ScreenScrollView, ToastStrip } from '@/components/ui';
import { MAX_PRIORITY_COUNT } from '@/contracts/limits';
import type { LocalDate, Task } from '@/contracts/records';
import { useIsShortForText } from '@/hooks/layout/useIsShortForText';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { useDayRecords } from '@/hooks/store/useRecords';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { FreePrioritySlot } from './FreePrioritySlot';
import { RANKED_ROW_GAP, RankedTaskRow } from './RankedTaskRow';
import { ReorderSheet } from './ReorderSheet';
import { PriorityGroupHeading } from './PriorityGroupHeading';
import { SortableTasks } from './SortableTasks';
import { useRanking } from './useRanking';

/** Sortable.Grid mounts every row. The rows after these are virtualized, and move through ReorderSheet. */
const MAX_DRAGGABLE_COUNT = 30;

const NO_TASKS_TEXT = {
  title: 'Nothing to rank yet',
  message: 'Add a few tasks first, then star the ones that matter most.',
};
const ALL_FINISHED_TEXT = {
  title: 'Nothing left to rank',
  message: 'None of this day’s tasks is still open.',
};

interface PrioritizeStepProps {
  date: LocalDate;
  onNext: () => void;
}

export function PrioritizeStep({ date, onNext }: PrioritizeStepProps): ReactElement {
  const navigation = useNavigation();
  const isShortForText = useIsShortForText();
  const tabBarInset = useTabBarInset();
  const listRef = useAnimatedRef<FlatList<Task>>();
  const [reorderedTaskId, setReorderedTaskId] = useState<string | null>(null);
  const { priorities, unstarred, onToggleStar } = useRanking(date);
  const hasTasks = useDayRecords([date], (records) => records.listByDate('task', date).length > 0);

  const renderRow = useCallback(
    (task: Task, { isStarred = false, isDraggable = false } = {}) => (
      <RankedTaskRow
        task={task}
        isStarred={isStarred}
        isDraggable={isDraggable}
        onToggleStar={onToggleStar}
        onReorder={setReorderedTaskId}
      />
    ),
    [onToggleStar],
  );

  if (priorities.tasks.length + unstarred.tasks.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          drawing="stars"
          isCompact={isShortForText}
          {...(hasTasks ? ALL_FINISHED_TEXT : NO_TASKS_TEXT)}
        >
          <Button label="Add tasks" onPress={() => navigation.navigate('Capture', { date })} />
          <Button label="Next: Timebox" variant="text" onPress={onNext} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  // In a short window the slot would push the tasks to star out of view, so it only asks for the first.
  const slotCount = isShortForText ? 1 : MAX_PRIORITY_COUNT;
  const header = (
    <>
      <PriorityGroupHeading
        title="Top priorities"
        detail={`${priorities.tasks.length} of ${MAX_PRIORITY_COUNT}`}
      />
      <View style={styles.priorities}>
        {priorities.tasks.length > 0 && (
          <SortableTasks
            {...priorities}
            scrollableRef={listRef}
            renderItem={({ item }) => renderRow(item, { isStarred: true, isDraggable: true })}
          />
        )}
        {priorities.tasks.length < slotCount && unstarred.tasks.length > 0 && (
          <FreePrioritySlot priorityCount={priorities.tasks.length} />
        )}
      </View>
      {unstarred.tasks.length > 0 && (
        <>
          <PriorityGroupHeading title="The rest" detail="Drag or tap to reorder" />
          <SortableTasks
            tasks={unstarred.tasks.slice(0, MAX_DRAGGABLE_COUNT)}
            onMove={unstarred.onMove}
            scrollableRef={listRef}
            renderItem={({ item }) => renderRow(item, { isDraggable: true })}
          />
        </>
      )}
    </>
  );
  return (
    <>
      <Animated.FlatList
        ref={listRef}
        data={unstarred.tasks.slice(MAX_DRAGGABLE_COUNT)}
        renderItem={({ item }) => <View style={styles.virtualizedRow}>{renderRow(item)}</View>}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
      />
      <ToastStrip />
      <View style={[styles.footer, { paddingBottom: tabBarInset }]}>
        <Button label="Next: Timebox" trailingIcon="arrow-forward" onPress={onNext} />
      </View>
      {reorderedTaskId !== null && (
        <ReorderSheet
          {...(priorities.tasks.some(({ id }) => id === reorderedTaskId) ? priorities : unstarred)}
          taskId={reorderedTaskId}
          onClose={() => setReorderedTaskId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_CLEARANCE },
  // A dragged row stays above the virtualized rows.
  header: { zIndex: 1 },
  priorities: { gap: RANKED_ROW_GAP, marginBottom: spacing.sm },
  virtualizedRow: { paddingTop: RANKED_ROW_GAP },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
