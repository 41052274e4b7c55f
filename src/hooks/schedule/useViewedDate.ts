import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { LocalDate } from '@/contracts/records';

type DatedParams = Record<string, { date?: LocalDate } | undefined>;

/**
 * The route's `date`, else `defaultDate`. The default is never kept as a parameter, and a new day clears a past
 * date, so a screen that was opened for today follows it.
 */
export function useViewedDate(today: LocalDate, defaultDate = today): LocalDate {
  const navigation = useNavigation<NavigationProp<DatedParams>>();
  const routeDate = useRoute<RouteProp<DatedParams>>().params?.date;
  const previousTodayRef = useRef(today);
  useEffect(() => {
    const isNewDay = today !== previousTodayRef.current;
    previousTodayRef.current = today;
    const hasPassed = isNewDay && routeDate !== undefined && routeDate < today;
    if (routeDate === defaultDate || hasPassed) navigation.setParams({ date: undefined });
  }, [navigation, routeDate, today, defaultDate]);
  return routeDate ?? defaultDate;
}
