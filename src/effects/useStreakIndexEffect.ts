import { useEffect } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { registerStreakIndex } from '@/repositories/habitHistory';

export function useStreakIndexEffect(): void {
  const { records } = useWorkspace();
  useEffect(() => registerStreakIndex(records), [records]);
}
