import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import type { TabParams } from '@/navigation/routes';

type DatedTab = 'Today' | 'Plan';

/** Today is never kept as a route parameter, and a new day clears a past date, so the tab follows midnight. */
export function useViewedDate(): LocalDate {
  const navigation = useNavigation<NavigationProp<TabParams, DatedTab>>();
  const routeDate = useRoute<RouteProp<TabParams, DatedTab>>().params?.date;
  const today = useToday();
  const previousTodayRef = useRef(today);
  useEffect(() => {
    const isNewDay = today !== previousTodayRef.current;
    previousTodayRef.current = today;
    const hasPassed = isNewDay && routeDate !== undefined && routeDate < today;
    if (routeDate === today || hasPassed) navigation.setParams({ date: undefined });
  }, [navigation, routeDate, today]);
  return routeDate ?? today;
}
