import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ProFeature } from '@/navigation/routes';

import { useIsPro } from './useEntitlement';

interface ProGate {
  isPro: boolean;
  /**
   * Runs `action` at once with Pro. Otherwise opens the Paywall, and runs `action` if the user returns with
   * Pro. A guest signs in meanwhile, so `action` must not hold the workspace.
   */
  runWithPro: (action: () => void) => void;
}

export function useProGate(feature: ProFeature): ProGate {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const pendingAction = useRef<(() => void) | null>(null);

  const flushPendingAction = useEffectEvent(() => {
    if (isPro) pendingAction.current?.();
    pendingAction.current = null;
  });
  useEffect(() => {
    if (isFocused) flushPendingAction();
  }, [isFocused]);

  function runWithPro(action: () => void): void {
    if (isPro) return action();
    pendingAction.current = action;
    navigation.navigate('Paywall', { feature });
  }

  return { isPro, runWithPro };
}
