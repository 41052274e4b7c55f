import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useShowToast } from '@/context/ToastContext';
import { useIsPro } from '@/hooks/pro/useEntitlement';

/** Returns to the tapped feature once Pro arrives: by a purchase, a restore, or sign-in to a Pro account. */
export function useCloseOnUnlock(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const isPro = useIsPro();
  const [wasProOnOpen] = useState(isPro);
  const shouldClose = isPro && !wasProOnOpen && isFocused;

  useEffect(() => {
    if (!shouldClose) return;
    showToast({ message: 'Welcome to Tidebox Pro' });
    navigation.goBack();
  }, [shouldClose, navigation, showToast]);
}
