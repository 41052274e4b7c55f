import { useNow } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { useRecords } from '@/hooks/store/useRecords';
import { listUnplacedTasks } from '@/repositories/timeboxes';

export function useUnplacedTasks(date: LocalDate): Task[] {
  const now = useNow();
  return useRecords((records) => listUnplacedTasks(records, date, now));
}
