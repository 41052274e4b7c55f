import { useEffect, useEffectEvent } from 'react';

import type { TabScreenProps } from '@/navigation/routes';

/** Calls `onShift` once for a link with `action=shift`, as from a nudge. */
export function useLinkedShift({ route, navigation }: TabScreenProps<'Today'>, onShift: () => void): void {
  const isRequested = route.params?.action === 'shift';
  const startShift = useEffectEvent(onShift);
  useEffect(() => {
    if (!isRequested) return;
    navigation.setParams({ action: undefined });
    startShift();
  }, [navigation, isRequested]);
}
