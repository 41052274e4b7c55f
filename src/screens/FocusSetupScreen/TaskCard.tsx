import { useState, type ReactElement } from 'react';

import { getTitleIcon } from '@/components/timeline/boxes/getTitleIcon';
import { ListGroup, ListRow } from '@/components/ui';
import type { Task } from '@/contracts/records';

import { TaskPickerSheet } from './TaskPickerSheet';

interface TaskCardProps {
  task: Task | undefined;
  onChange: (taskId: string | undefined) => void;
}

export function TaskCard({ task, onChange }: TaskCardProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={task ? getTitleIcon(task.title) : 'add'}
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
