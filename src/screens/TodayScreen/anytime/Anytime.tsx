import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { usePanelColor } from '@/components/timeline/usePanelColor';
import { useSuggestedIntervals } from '@/components/timeline/useSuggestedIntervals';
import { Button, TabBarFade, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { listPlannedTasks } from '@/domain/tasks/progress';
import { formatCount, formatInteger } from '@/domain/text/formatCount';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDayRecords, useRecords } from '@/hooks/store/useRecords';
import { listActiveHabits } from '@/repositories/habits';
import { listCarriedTasks } from '@/repositories/taskCounts';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { AnytimeHeading } from './AnytimeHeading';
import { AnytimeRow } from './AnytimeRow';
import { HabitChips } from './HabitChips';

/** More than a day can hold. It bounds the work on a very long list. */
const MAX_SUGGESTION_COUNT = 100;
/** Window heights at a `fontScale` of 1. */
const MIN_HEIGHT_FOR_TWO_ROWS = 600;
const MIN_HEIGHT_FOR_THREE_ROWS = 740;

interface AnytimeProps {
  schedule: DaySchedule;
  openTasks: readonly Task[];
  summary: string;
  /** Expanded, it fills the panel and also lists the done tasks. */
  isExpanded: boolean;
  onToggle: () => void;
  onEditTask: (taskId: string) => void;
}

/** The rows that leave the timeline its share of the screen. The habits count as one. */
function useCollapsedRowCount(): number {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  if (scaledHeight >= MIN_HEIGHT_FOR_THREE_ROWS) return 3;
  return scaledHeight >= MIN_HEIGHT_FOR_TWO_ROWS ? 2 : 1;
}

/** The tasks without a time, and today's habits. */
export function Anytime(props: AnytimeProps): ReactElement | null {
  const { schedule, openTasks, summary, isExpanded, onToggle, onEditTask } = props;
  const { date } = schedule.axis;
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const tabBarInset = useTabBarInset();
  const panelColor = usePanelColor();
  const rowCount = useCollapsedRowCount();
  const habits = useRecords((records) => (date === today ? listActiveHabits(records) : []));
  const dayTasks = useDayRecords([date], (records) => records.listByDate('task', date)) ?? [];
  const carriedCount =
    useDayRecords([date], (records) => listPlannedTasks(listCarriedTasks(records, date)).length) ?? 0;
  const collapsedTasks = openTasks.slice(0, habits.length > 0 && rowCount > 1 ? rowCount - 1 : rowCount);
  const suggestedIntervals = useSuggestedIntervals(
    schedule,
    isExpanded ? openTasks.slice(0, MAX_SUGGESTION_COUNT) : collapsedTasks,
  );

  const priorityTaskIds = getPriorityTaskIds(dayTasks);
  const timedTaskIds = new Set(listTimeboxEntries(schedule.entries).map(({ task }) => task?.id));
  const doneTasks = dayTasks.filter(({ id, status }) => status === 'done' && !timedTaskIds.has(id));
  const hasUnfinishedTasks = openTasks.some((task) => task.date !== date);
  const hasHabitRow = habits.length > 0 && (isExpanded || collapsedTasks.length < rowCount);
  const hasHiddenContent =
    openTasks.length + doneTasks.length + carriedCount > collapsedTasks.length ||
    hasUnfinishedTasks ||
    (habits.length > 0 && !hasHabitRow);
  if (!isExpanded && openTasks.length + habits.length === 0 && summary === '') return null;

  function getTitle(): string {
    if (openTasks.length > 0) return `Anytime · ${formatInteger(openTasks.length)}`;
    return isExpanded || hasHabitRow || hasHiddenContent ? 'Anytime' : 'Your day';
  }

  function renderTask(task: Task): ReactElement {
    return (
      <AnytimeRow
        key={task.id}
        task={task}
        date={date}
        isStarred={task.date === date ? priorityTaskIds.includes(task.id) : Boolean(task.priority)}
        hasPastTimebox={timedTaskIds.has(task.id)}
        suggestedInterval={suggestedIntervals[task.id]}
        onEdit={onEditTask}
      />
    );
  }

  const footer = (
    <>
      {carriedCount > 0 && (
        <Typography variant="caption" tone="secondary" style={styles.note}>
          {formatCount(carriedCount, 'task')} carried over
        </Typography>
      )}
      {hasUnfinishedTasks && (
        <Button
          label="Review unfinished tasks"
          variant="text"
          onPress={() => navigation.navigate('UnfinishedTasks', { date })}
        />
      )}
    </>
  );
  return (
    <View style={isExpanded ? styles.expanded : styles.collapsed}>
      <AnytimeHeading
        title={getTitle()}
        summary={summary}
        isExpanded={isExpanded}
        onToggle={isExpanded || hasHiddenContent ? onToggle : undefined}
      />
      {!isExpanded && collapsedTasks.map(renderTask)}
      {hasHabitRow && <HabitChips habits={habits} date={date} />}
      {isExpanded && (
        // FlashList renders in several measuring passes, which made this list slower to open.
        <FlatList
          data={[...openTasks, ...doneTasks]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderTask(item)}
          windowSize={3}
          ListFooterComponent={footer}
          contentContainerStyle={{ paddingBottom: tabBarInset + TOAST_CLEARANCE }}
        />
      )}
      {isExpanded && <TabBarFade color={panelColor} />}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  collapsed: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  note: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  expanded: { flex: 1 },
}));
