import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useOnForeground(callback: () => void): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') runCallback();
    });
    return () => subscription.remove();
  }, []);
}
