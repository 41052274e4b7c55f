import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';

import { useToastStore } from '@/context/ToastContext';

/** Keeps toasts `bottomInset` points above the bottom of the window while the calling screen is focused. */
export function useToastBottomInset(bottomInset: number): void {
  const store = useToastStore();
  const id = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    store.setState(({ bottomInsets }) => ({ bottomInsets: { ...bottomInsets, [id]: bottomInset } }));
    return () =>
      store.setState(({ bottomInsets: { [id]: _removed, ...bottomInsets } }) => ({ bottomInsets }));
  }, [store, id, isFocused, bottomInset]);
}
