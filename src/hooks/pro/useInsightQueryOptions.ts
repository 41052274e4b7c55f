import { useCallback } from 'react';

import { useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { INSIGHT_TIMEOUT_MS, type InsightRequest, type InsightResponse } from '@/contracts/insightProtocol';
import { getFiguresKey } from '@/domain/insights/insightRequests';
import { useSyncActions } from '@/hooks/store/useSyncStatus';

interface InsightQueryOptions {
  queryKey: readonly unknown[];
  queryFn: () => Promise<InsightResponse>;
  staleTime: number;
  retry: false;
}

/** The screen and the effect share these options, so each set of figures is sent once. */
export function useInsightQueryOptions(): (request: InsightRequest) => InsightQueryOptions {
  const { functions } = useServices();
  const { syncNow } = useSyncActions();
  const uid = useUser()?.uid;
  return useCallback(
    (request) => ({
      queryKey: ['insight', uid, request.period, request.periodStart, getFiguresKey(request.figures)],
      async queryFn() {
        if (uid === undefined) throw new Error('generateInsight needs a signed-in user');
        const options = { uid, timeoutMs: INSIGHT_TIMEOUT_MS };
        const response = await functions.callFunction<InsightResponse>('generateInsight', request, options);
        // The pull stores the insight record that the server has just written.
        void syncNow();
        return response;
      },
      staleTime: Infinity,
      // An attempt that timed out here can still count towards the daily limit.
      retry: false,
    }),
    [functions, syncNow, uid],
  );
}
