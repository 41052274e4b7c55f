import { useNow } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listUnplacedTasks } from '@/repositories/timeboxes';

const NO_TASKS: Task[] = [];

export function useUnplacedTasks(date: LocalDate): Task[] {
  const now = useNow();
  return useDayRecords([date], (records) => listUnplacedTasks(records, date, now)) ?? NO_TASKS;
}
