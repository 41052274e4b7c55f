import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';

import { useToastStore } from '@/context/ToastContext';

/** Keeps toasts above a bottom control while the calling screen is focused. `fromKeyboardTop` is for one that rises with the keyboard. */
export function useToastBottomInset(fromWindowBottom: number, fromKeyboardTop = 0): void {
  const store = useToastStore();
  const id = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    store.setState(({ bottomInsets }) => ({
      bottomInsets: { ...bottomInsets, [id]: { fromWindowBottom, fromKeyboardTop } },
    }));
    return () =>
      store.setState(({ bottomInsets: { [id]: _removed, ...bottomInsets } }) => ({ bottomInsets }));
  }, [store, id, isFocused, fromWindowBottom, fromKeyboardTop]);
}
