import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';

import { useToastStore } from '@/context/ToastContext';

/** Keeps toasts `clearance` points above the bottom of the window while the calling screen is focused. */
export function useToastClearance(clearance: number): void {
  const store = useToastStore();
  const id = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    store.setState(({ clearances }) => ({ clearances: { ...clearances, [id]: clearance } }));
    return () => store.setState(({ clearances: { [id]: _removed, ...clearances } }) => ({ clearances }));
  }, [store, id, isFocused, clearance]);
}
