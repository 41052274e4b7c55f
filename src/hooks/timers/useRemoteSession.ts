import { useNow } from '@/context/TimeContext';
import type { FocusSession } from '@/contracts/records';
import { findRemoteSession } from '@/repositories/focusSessions';
import { timerValue } from '@/repositories/timers';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { usePartialRecords } from '@/hooks/store/useRecords';

/** The focus session that another device is running, if any. */
export function useRemoteSession(): FocusSession | undefined {
  const [timer] = useLocalValue(timerValue);
  const now = useNow();
  return usePartialRecords((records) => findRemoteSession(records, now, timer?.id));
}
