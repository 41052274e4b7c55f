import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, ListRow, SearchField, Sheet, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { formatLengthProgress } from '@/domain/tasks/taskLength';
import { foldText } from '@/domain/text/foldText';
import { sortTasksByPriority } from '@/domain/tasks/priorities';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listDayTasks } from '@/repositories/tasks';

/** A longer list gets a search field instead of more rows. */
const MAX_ROW_COUNT = 12;

function ChoiceRow(props: ComponentProps<typeof ListRow>): ReactElement {
  const icon = props.isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <ListRow
      {...props}
      trailing={<Icon name={icon} size={24} tone={props.isSelected ? 'accent' : 'secondary'} />}
    />
  );
}

interface TaskPickerSheetProps {
  selectedTaskId: string | undefined;
  onSelect: (taskId: string | undefined) => void;
  onClose: () => void;
}

export function TaskPickerSheet({ selectedTaskId, onSelect, onClose }: TaskPickerSheetProps): ReactElement {
  const today = useToday();
  const [query, setQuery] = useState('');
  const tasks =
    useDayRecords([today], (records) =>
      sortTasksByPriority(listDayTasks(records, today)).filter(({ status }) => status === 'open'),
    ) ?? [];
  const foldedQuery = foldText(query.trim());
  const matches =
    foldedQuery === '' ? tasks : tasks.filter((task) => foldText(task.title).includes(foldedQuery));

  return (
    <Sheet title="What will you focus on?" subtitle="Today’s open tasks" onClose={onClose}>
      {tasks.length > MAX_ROW_COUNT && (
        <SearchField label="Find a task" value={query} onChangeText={setQuery} />
      )}
      <View>
        {matches.slice(0, MAX_ROW_COUNT).map((task) => (
          <ChoiceRow
            key={task.id}
            icon={getTaskAppearance(task).icon}
            tone={getTaskAppearance(task).color}
            title={task.title}
            subtitle={formatLengthProgress(task, 0) ?? undefined}
            isSelected={task.id === selectedTaskId}
            onPress={() => onSelect(task.id)}
          />
        ))}
        <ChoiceRow
          icon="timer-outline"
          title="No task"
          subtitle="Just run the timer"
          isSelected={selectedTaskId === undefined}
          onPress={() => onSelect(undefined)}
        />
      </View>
      {matches.length === 0 && (
        <Typography variant="callout" tone="secondary">
          {tasks.length === 0 ? 'Tasks you add for today will appear here.' : 'No open task matches that.'}
        </Typography>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <Typography variant="callout" tone="secondary">
          Search to find the other {matches.length - MAX_ROW_COUNT}.
        </Typography>
      )}
    </Sheet>
  );
}
