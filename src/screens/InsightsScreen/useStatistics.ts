import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';

import type { DayRange } from '@/domain/statistics/dayRange';
import type { Statistics } from '@/domain/statistics/statistics';
import { useRecords } from '@/hooks/useRecords';
import { getStatistics } from '@/repositories/statistics';

/** Keeps the previous arrays while their values are equal, as `useRecords` requires. */
export function useStatistics(range: DayRange): Statistics {
  const statistics = useRef<Statistics>(undefined);
  return useRecords((records) => {
    statistics.current = replaceEqualDeep(statistics.current, getStatistics(records, range));
    return statistics.current;
  });
}
