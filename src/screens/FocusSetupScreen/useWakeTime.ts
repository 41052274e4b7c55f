import { useState } from 'react';

import { useNow, useTimeZone } from '@/context/TimeContext';
import type { Instant, LocalTime } from '@/contracts/records';
import { localTimeSchema } from '@/contracts/records/primitives';
import { getWakeAt, suggestWakeTime } from '@/domain/focus/wakeTime';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import type { LocalValue } from '@/storage/values/LocalValueStore';

const lastWakeTimeValue: LocalValue<LocalTime> = {
  key: 'lastWakeTime',
  schema: localTimeSchema,
  defaultValue: '07:00',
};

interface WakeTimeState {
  wakeTime: LocalTime;
  /** Null when `wakeTime` is too far away. */
  wakeAt: Instant | null;
  setWakeTime: (wakeTime: LocalTime) => void;
}

export function useWakeTime(): WakeTimeState {
  const now = useNow();
  const timeZone = useTimeZone();
  const [lastWakeTime, setLastWakeTime] = useLocalValue(lastWakeTimeValue);
  const [wakeTime, setChosenWakeTime] = useState(() => suggestWakeTime(lastWakeTime, now, timeZone));

  function setWakeTime(time: LocalTime): void {
    setChosenWakeTime(time);
    setLastWakeTime(time);
  }

  return { wakeTime, wakeAt: getWakeAt(wakeTime, now, timeZone), setWakeTime };
}
