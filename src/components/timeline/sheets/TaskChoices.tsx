import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Typography } from '@/components/ui';
import type { LocalDate, Task } from '@/contracts/records';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listDayTasks } from '@/repositories/tasks';
import { spacing } from '@/theme';

import { useUnplacedTasks } from '../useUnplacedTasks';

/** The tray and Anytime hold the rest. */
const MAX_CHOICE_COUNT = 12;

interface TaskChoicesProps {
  date: LocalDate;
  selectedTaskId: string | undefined;
  onSelect: (task: Task) => void;
}

export function TaskChoices({ date, selectedTaskId, onSelect }: TaskChoicesProps): ReactElement | null {
  const unplacedTasks = useUnplacedTasks(date);
  const dayTasks = useDayRecords([date], (records) => listDayTasks(records, date)) ?? [];
  const placedTasks = dayTasks.filter((task) => task.status === 'open' && !unplacedTasks.includes(task));
  // A second timebox is the rarer need, so it is offered once every task has a first.
  const hasUnplacedTasks = unplacedTasks.length > 0;
  const tasks = hasUnplacedTasks ? unplacedTasks : placedTasks;
  if (tasks.length === 0) return null;
  return (
    <View>
      <Typography variant="captionStrong" tone="secondary">
        {hasUnplacedTasks ? 'Not placed yet' : 'More time for'}
      </Typography>
      <View style={styles.chips}>
        {tasks.slice(0, MAX_CHOICE_COUNT).map((task) => {
          const { icon, color } = getTaskAppearance(task);
          return (
            <Chip
              key={task.id}
              label={task.title}
              icon={icon}
              tone={color}
              isSelected={task.id === selectedTaskId}
              onPress={() => onSelect(task)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
