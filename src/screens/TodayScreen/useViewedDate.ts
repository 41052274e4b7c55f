import { useEffect } from 'react';

import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import type { TabScreenProps } from '@/navigation/routes';

/** Today is never kept as a route parameter, so that the screen follows the date at midnight. */
export function useViewedDate({
  route,
  navigation,
}: TabScreenProps<'Today'>): [LocalDate, (date: LocalDate) => void] {
  const today = useToday();
  const routeDate = route.params?.date;
  useEffect(() => {
    if (routeDate === today) navigation.setParams({ date: undefined });
  }, [navigation, routeDate, today]);
  return [routeDate ?? today, (date) => navigation.setParams({ date })];
}
