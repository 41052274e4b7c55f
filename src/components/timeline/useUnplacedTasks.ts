import type { LocalDate, Task } from '@/contracts/records';
import { useScheduleTime } from '@/hooks/schedule/useScheduleTime';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listUnplacedTasks } from '@/repositories/timeboxes';

const NO_TASKS: Task[] = [];

export function useUnplacedTasks(date: LocalDate): Task[] {
  const scheduleTime = useScheduleTime();
  return useDayRecords([date], (records) => listUnplacedTasks(records, date, scheduleTime)) ?? NO_TASKS;
}
