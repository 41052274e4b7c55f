import type { Task } from '@/contracts/records';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getNextSittingMinutes } from '@/repositories/taskProgress';

export function useNextSittingMinutes(task: Task): number {
  return usePartialRecords((records) => getNextSittingMinutes(records, task));
}
