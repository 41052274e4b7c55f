import type { ReactElement } from 'react';

import { useRecords } from '@/hooks/store/useRecords';

import { TaskForm } from './TaskForm';

interface TaskSheetProps {
  taskId: string;
  onClose: () => void;
}

/** Renders nothing once the task is deleted, here or on another device. */
export function TaskSheet({ taskId, onClose }: TaskSheetProps): ReactElement | null {
  const task = useRecords((records) => records.getRecord('task', taskId));
  return task ? <TaskForm key={taskId} task={task} onClose={onClose} /> : null;
}
