import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}

export function useOnForeground(callback: () => void): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => subscribeToForeground(() => runCallback()), []);
}
