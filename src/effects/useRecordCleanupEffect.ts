import { useEffect } from 'react';

import { useAccountManager, useUser, useWorkspace } from '@/context/AccountContext';
import { useToday } from '@/context/TimeContext';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { mergeDuplicateHabits } from '@/repositories/duplicateHabits';
import { eraseExpiredText } from '@/repositories/recentlyDeleted';

/**
 * An account cleans up only after a sync, which brings the server's time and the other phones' restores and
 * habits. A guest does so at launch and on each new day.
 */
export function useRecordCleanupEffect(): void {
  const { records } = useWorkspace();
  const { syncStatus } = useAccountManager();
  const isGuest = useUser() === null;
  const isHistoryLoaded = useIsHistoryLoaded();
  const today = useToday();

  useEffect(() => {
    if (isGuest && isHistoryLoaded) eraseExpiredText(records);
  }, [isGuest, isHistoryLoaded, records, today]);

  useEffect(
    () =>
      syncStatus.subscribe(({ lastSyncedAt }, previousStatus) => {
        if (lastSyncedAt === null || lastSyncedAt === previousStatus.lastSyncedAt) return;
        if (!records.isHistoryLoaded()) return;
        eraseExpiredText(records);
        mergeDuplicateHabits(records);
      }),
    [records, syncStatus],
  );
}
