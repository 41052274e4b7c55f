import { useEffect } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { registerIndexes } from '@/repositories/registerIndexes';

export function useIndexesEffect(): void {
  const { records } = useWorkspace();
  useEffect(() => registerIndexes(records), [records]);
}
