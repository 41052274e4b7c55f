import { useMemo } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { WriteContext } from '@/repositories/WriteContext';

/** The first argument of every repository function. It is stable for the life of a workspace. */
export function useWriteContext(): WriteContext {
  const { records, localValues } = useWorkspace();
  const { clock, createId } = useServices();
  return useMemo(() => ({ records, localValues, clock, createId }), [records, localValues, clock, createId]);
}
