import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import type { TabParams } from '@/navigation/routes';

type DatedTab = 'Today' | 'Plan';

/** Today is never kept as a route parameter, so that the tab follows the date at midnight. */
export function useViewedDate(): LocalDate {
  const navigation = useNavigation<NavigationProp<TabParams, DatedTab>>();
  const routeDate = useRoute<RouteProp<TabParams, DatedTab>>().params?.date;
  const today = useToday();
  useEffect(() => {
    if (routeDate === today) navigation.setParams({ date: undefined });
  }, [navigation, routeDate, today]);
  return routeDate ?? today;
}
