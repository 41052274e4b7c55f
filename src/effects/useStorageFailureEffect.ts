import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useShowToast } from '@/context/ToastContext';
import { useStorageFailure } from '@/hooks/store/useSyncStatus';

const FAILURE_MESSAGES = {
  write: 'Your latest changes aren’t saved yet.',
  read: 'Your earlier days haven’t loaded yet.',
};

/** Storage can fail on any screen, also on one without the sync banner. */
export function useStorageFailureEffect(): void {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const storageFailure = useStorageFailure();
  useEffect(() => {
    if (storageFailure === null) return;
    showToast({
      message: FAILURE_MESSAGES[storageFailure],
      action: { label: 'Why?', onPress: () => navigation.navigate('SyncSettings') },
    });
  }, [storageFailure, navigation, showToast]);
}
