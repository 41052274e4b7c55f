import { useState, type ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';

import { TaskPickerSheet } from './TaskPickerSheet';

interface TaskCardProps {
  task: Task | undefined;
  onChange: (taskId: string | undefined) => void;
}

export function TaskCard({ task, onChange }: TaskCardProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const appearance = task && getTaskAppearance(task);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={appearance?.icon ?? 'add'}
          tone={appearance?.color}
          title={task?.title ?? 'Choose a task'}
          subtitle={task ? 'Tap to change' : 'Optional'}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <TaskPickerSheet
          selectedTaskId={task?.id}
          onSelect={(taskId) => {
            onChange(taskId);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
