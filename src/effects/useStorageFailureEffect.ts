import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useShowToast } from '@/context/ToastContext';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** A write can fail on any screen, also on one without the sync banner. */
export function useStorageFailureEffect(): void {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isWriteFailing = useSyncStatus().storageFailure === 'write';
  useEffect(() => {
    if (!isWriteFailing) return;
    showToast({
      message: 'Your latest changes aren’t saved yet.',
      action: { label: 'Why?', onPress: () => navigation.navigate('SyncSettings') },
    });
  }, [isWriteFailing, navigation, showToast]);
}
