import { useCallback } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts, oldest first. Only the last draws the toast, because a sheet covers the others. */
  hostIds: readonly string[];
  /** The distances from the bottom of the window that the toast must clear, by component. */
  bottomInsets: Readonly<Record<string, number>>;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ toast: null, hostIds: [], bottomInsets: {} }));
}

export const [ToastContext, useToastStore] = createRequiredContext<StoreApi<ToastState>>('ToastContext');

export function useShowToast(): (toast: Toast) => void {
  const store = useToastStore();
  return useCallback((toast) => store.setState({ toast }), [store]);
}

export function useShowUndoToast(): (message: string, undo: () => void) => void {
  const showToast = useShowToast();
  return useCallback(
    (message, undo) => showToast({ message, action: { label: 'Undo', onPress: undo } }),
    [showToast],
  );
}
