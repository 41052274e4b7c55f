import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useOnForeground } from '@/hooks/device/useOnForeground';

/** Opens Capture with the text that another app shared, at launch and on each resume. */
export function useIncomingShareEffect(): void {
  const navigation = useNavigation();
  const { incomingShares } = useServices();

  const openSharedText = useCallback(() => {
    const text = incomingShares.takeSharedText();
    if (text !== null) navigation.navigate('Capture', { text });
  }, [incomingShares, navigation]);

  useEffect(openSharedText, [openSharedText]);
  useOnForeground(openSharedText);
}
