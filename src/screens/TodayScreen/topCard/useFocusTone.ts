import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { useRecords } from '@/hooks/store/useRecords';
import type { ToneName } from '@/theme';

/** The colour of the task that a session is for, else the accent. */
export function useFocusTone(taskId: string | null | undefined): ToneName {
  const task = useRecords((records) => (taskId ? records.getRecord('task', taskId) : undefined));
  return task ? getTaskAppearance(task).color : 'accent';
}
