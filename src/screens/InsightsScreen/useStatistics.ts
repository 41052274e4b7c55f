import { useIsFocused } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Instant } from '@/contracts/records';
import type { DayRange } from '@/domain/statistics/dayRange';
import type { Statistics } from '@/domain/statistics/statistics';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { getStatistics } from '@/repositories/statistics';

/** Updates only while the screen is focused: the tab stays mounted, and would slow every write elsewhere. */
export function useStatistics(range: DayRange, now?: Instant): Statistics | null {
  const isFocused = useIsFocused();
  const lastStatistics = useRef<Statistics>(undefined);
  return useHistoryRecords((records) => {
    if (isFocused || !lastStatistics.current) {
      // The result is compared shallowly, so equal arrays must keep their references.
      lastStatistics.current = replaceEqualDeep(lastStatistics.current, getStatistics(records, range, now));
    }
    return lastStatistics.current;
  });
}
