import { useState, type ReactElement } from 'react';

import { useRecords } from '@/hooks/store/useRecords';

import { TaskEditor } from './sheet/TaskEditor';

interface TaskSheetProps {
  taskId: string;
  onClose: () => void;
}

/** Stays open with the task's last values when another device deletes it. */
export function TaskSheet({ taskId, onClose }: TaskSheetProps): ReactElement | null {
  const storedTask = useRecords((records) => records.getRecord('task', taskId));
  const [task, setTask] = useState(storedTask);
  if (storedTask && storedTask !== task) setTask(storedTask);
  if (task?.id !== taskId) return null;
  return <TaskEditor key={taskId} task={task} isDeleted={!storedTask} onClose={onClose} />;
}
