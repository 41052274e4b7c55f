import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useShowToast } from '@/context/ToastContext';
import { useIsHistoryLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import type { TabScreenProps } from '@/navigation/routes';

/** Opens the timebox that a reminder or a widget names, once. */
export function useLinkedTimebox({ route, navigation }: TabScreenProps<'Today'>): void {
  const rootNavigation = useNavigation();
  const showToast = useShowToast();
  const timeboxId = route.params?.timeboxId;
  const isFound = usePartialRecords(
    (records) => timeboxId !== undefined && records.getRecord('timebox', timeboxId) !== undefined,
  );
  const isHistoryLoaded = useIsHistoryLoaded();

  useEffect(() => {
    if (timeboxId === undefined || !(isFound || isHistoryLoaded)) return;
    navigation.setParams({ timeboxId: undefined });
    if (isFound) rootNavigation.navigate('FocusSetup', { timeboxId });
    else showToast({ message: 'That timebox is no longer on your timeline' });
  }, [navigation, rootNavigation, showToast, timeboxId, isFound, isHistoryLoaded]);
}
