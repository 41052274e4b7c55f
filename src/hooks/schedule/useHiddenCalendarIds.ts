import { z } from 'zod';

import type { LocalValue } from '@/storage/values/LocalValueStore';
import { useDeviceValue } from '@/hooks/store/useLocalValue';

/** Calendar ids differ between devices. Storing the hidden ones makes a new calendar visible. */
const hiddenCalendarIdsValue: LocalValue<string[]> = {
  key: 'hiddenCalendarIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function useHiddenCalendarIds(): [string[], (calendarIds: string[]) => void] {
  return useDeviceValue(hiddenCalendarIdsValue);
}
