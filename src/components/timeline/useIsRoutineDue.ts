import { useNowValue, useToday } from '@/context/TimeContext';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';
import { isRoutineDue } from '@/domain/timeline/dueRoutine';
import { useSettings } from '@/hooks/store/useSettings';

export function useIsRoutineDue(entry: RoutineEntry): boolean {
  const today = useToday();
  const { workingHours } = useSettings();
  return useNowValue((now) => isRoutineDue(entry, now, today, workingHours));
}
