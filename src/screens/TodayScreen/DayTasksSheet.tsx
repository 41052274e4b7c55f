import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TaskSheet } from '@/components/tasks/TaskSheet';
import { PlaceTaskSheet } from '@/components/timeline/sheets/PlaceTaskSheet';
import { Button, Sheet, Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { formatLongDate } from '@/domain/dates/formatting';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { listPlannedTasks } from '@/domain/tasks/progress';
import { formatCount } from '@/domain/text/formatCount';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDayRecords } from '@/hooks/store/useRecords';
import { getDayCounts, listCarriedTasks } from '@/repositories/taskCounts';
import { listDayTasks } from '@/repositories/tasks';

import { DayTaskRow } from './DayTaskRow';

/** A sheet is not a virtualized list, so Plan shows the rest. */
const MAX_SECTION_ROW_COUNT = 30;

interface DayTasksSheetProps {
  schedule: DaySchedule;
  unplacedTasks: readonly Task[];
  onClose: () => void;
}

export function DayTasksSheet({ schedule, unplacedTasks, onClose }: DayTasksSheetProps): ReactElement {
  const { date } = schedule.axis;
  const navigation = useNavigation();
  const dayTasks = useDayRecords([date], (records) => listPlannedTasks(listDayTasks(records, date))) ?? [];
  const carriedCount =
    useDayRecords([date], (records) => listPlannedTasks(listCarriedTasks(records, date)).length) ?? 0;
  const droppedCount = useDayRecords([date], (records) => getDayCounts(records, date).droppedCount) ?? 0;
  const unlistedTexts = [
    ...(carriedCount > 0 ? [`${formatCount(carriedCount, 'task')} carried over`] : []),
    ...(droppedCount > 0 ? [`${formatCount(droppedCount, 'task')} dropped`] : []),
  ];
  const [pickedTask, setPickedTask] = useState<Task | null>(null);
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const priorityTaskIds = getPriorityTaskIds(dayTasks);
  const sections = [
    { title: 'Needs a time', tasks: unplacedTasks },
    {
      title: 'On the timeline',
      tasks: dayTasks.filter((task) => task.status === 'open' && !unplacedTasks.includes(task)),
    },
    { title: 'Done', tasks: dayTasks.filter(({ status }) => status === 'done') },
  ].filter(({ tasks }) => tasks.length > 0);

  function openPlan(): void {
    onClose();
    const step = dayTasks.length > 0 ? 'timebox' : 'brainstorm';
    navigation.navigate('Tabs', { screen: 'Plan', params: { date, step } });
  }

  return (
    <Sheet
      title="Tasks"
      subtitle={formatLongDate(date)}
      onClose={onClose}
      footer={<Button label="Open in Plan" variant="tinted" onPress={openPlan} />}
    >
      {sections.length === 0 && unlistedTexts.length === 0 && (
        <Typography tone="secondary">This day has no tasks yet.</Typography>
      )}
      {sections.map(({ title, tasks }) => (
        <View key={title}>
          <Typography variant="captionStrong" tone="secondary" role="heading">
            {title}
          </Typography>
          {tasks.slice(0, MAX_SECTION_ROW_COUNT).map((task) => (
            <DayTaskRow
              key={task.id}
              task={task}
              isPriority={priorityTaskIds.includes(task.id)}
              onEdit={() => setEditedTaskId(task.id)}
              onPlace={unplacedTasks.includes(task) ? () => setPickedTask(task) : undefined}
            />
          ))}
          {tasks.length > MAX_SECTION_ROW_COUNT && (
            <Typography variant="caption" tone="secondary">
              {formatCount(tasks.length - MAX_SECTION_ROW_COUNT, 'more task')} in Plan
            </Typography>
          )}
        </View>
      ))}
      {unlistedTexts.length > 0 && (
        <Typography variant="callout" tone="secondary">
          {unlistedTexts.join(' · ')}
        </Typography>
      )}
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
      {pickedTask && (
        <PlaceTaskSheet task={pickedTask} schedule={schedule} onClose={() => setPickedTask(null)} />
      )}
    </Sheet>
  );
}
