import { useNavigation } from '@react-navigation/native';

import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';

/** Only a past day is named: without a date, Retrospect offers yesterday in the hours after midnight. */
export function useOpenRetrospect(): (viewedDate: LocalDate) => void {
  const navigation = useNavigation();
  const today = useToday();
  return (viewedDate) =>
    navigation.navigate('Retrospect', viewedDate < today ? { date: viewedDate } : undefined);
}
