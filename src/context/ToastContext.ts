import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Undo } from '@/storage/records/RecordStore';

import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  /** `isAvailable` is called after each write and navigation, and the toast is dismissed once it returns false. */
  action?: { label: string; onPress: () => void; isAvailable?: () => boolean };
}

/** In ascending precedence. A dock is inside a screen, and a sheet covers both. */
const TOAST_LAYERS = ['screen', 'dock', 'sheet'] as const;
export type ToastLayer = (typeof TOAST_LAYERS)[number];

interface ToastHostEntry {
  id: string;
  layer: ToastLayer;
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts by layer, then oldest first. Only the last draws the toast. */
  hosts: readonly ToastHostEntry[];
  /** Returns the function that removes `host`. */
  addHost: (host: ToastHostEntry) => () => void;
  /** Does nothing if a later toast has replaced `toast`. */
  dismissToast: (toast: Toast) => void;
}

function compareLayers(first: ToastHostEntry, second: ToastHostEntry): number {
  return TOAST_LAYERS.indexOf(first.layer) - TOAST_LAYERS.indexOf(second.layer);
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((setState) => ({
    toast: null,
    hosts: [],
    addHost(host) {
      setState(({ hosts }) => ({ hosts: [...hosts, host].sort(compareLayers) }));
      return () => setState(({ hosts }) => ({ hosts: hosts.filter(({ id }) => id !== host.id) }));
    },
    dismissToast: (toast) => setState((state) => (state.toast === toast ? { toast: null } : state)),
  }));
}

export const [ToastContext, useToastStore] = createRequiredContext<StoreApi<ToastState>>('ToastContext');

export function useShowToast(): (toast: Toast) => void {
  const store = useToastStore();
  return useCallback((toast) => store.setState({ toast }), [store]);
}

function createUndoToast(message: string, undo: Undo): Toast {
  return { message, action: { label: 'Undo', onPress: undo, isAvailable: undo.isAvailable } };
}

export function useShowUndoToast(): (message: string, undo: Undo) => void {
  const showToast = useShowToast();
  return useCallback((message, undo) => showToast(createUndoToast(message, undo)), [showToast]);
}

/** For an `undo` that sets the calling component's state. The toast is dismissed when the component unmounts. */
export function useShowLocalUndoToast(): (message: string, undo: Undo) => void {
  const store = useToastStore();
  const [toast, setToast] = useState<Toast>();
  useEffect(() => toast && (() => store.getState().dismissToast(toast)), [store, toast]);
  return (message, undo) => {
    const undoToast = createUndoToast(message, undo);
    setToast(undoToast);
    store.setState({ toast: undoToast });
  };
}
