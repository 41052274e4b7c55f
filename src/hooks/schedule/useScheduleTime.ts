import { useNowValue } from '@/context/TimeContext';
import type { Instant } from '@/contracts/records';
import { ceilToGrid, floorToGrid } from '@/domain/scheduling/grid';
import { getScheduleTime } from '@/domain/scheduling/scheduleTime';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { listEndInstants } from '@/repositories/daySchedule';

/** Stands in for `useNow` in a read of statuses, free windows or unplaced tasks, which most minutes do not change. */
export function useScheduleTime(): Instant {
  const stepEnd = useNowValue(ceilToGrid);
  const endInstants = usePartialRecords((records) =>
    listEndInstants(records, { start: floorToGrid(stepEnd - 1), end: stepEnd }),
  );
  return useNowValue((now) => getScheduleTime(now, endInstants));
}
