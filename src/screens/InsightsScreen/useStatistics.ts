import type { Instant } from '@/contracts/records';
import type { DayRange } from '@/domain/statistics/dayRange';
import type { Statistics } from '@/domain/statistics/statistics';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { getStatistics } from '@/repositories/statistics';

export function useStatistics(range: DayRange, now?: Instant): Statistics | null {
  return useHistoryRecords(useDeepSelector((records) => getStatistics(records, range, now)));
}
