import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountManager, useUser } from '@/context/AccountContext';
import { useToday } from '@/context/TimeContext';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { eraseLateTitleCopies } from '@/repositories/erasedTitles';
import { mergeGuestHabits } from '@/repositories/guestHabits';
import { eraseExpiredText } from '@/repositories/recentlyDeleted';
import { advanceTrustedTime } from '@/repositories/trustedTime';

/**
 * An account cleans up only just after a sync, which brings the server's time and the other phones' restores
 * and habits. A guest does so at launch and on each new day.
 */
export function useRecordCleanupEffect(): void {
  const context = useWriteContext();
  const lastSyncedAt = useStore(useAccountManager().syncStatus, (status) => status.lastSyncedAt);
  const isGuest = useUser() === null;
  const today = useToday();

  useEffect(() => {
    const { records, clock } = context;
    const hasJustSynced = lastSyncedAt !== null && Math.abs(clock.getNow() - lastSyncedAt) < MINUTE_MS;
    if (isGuest) {
      if (records.listRestorableRecords().length > 0) eraseExpiredText(context, advanceTrustedTime(context));
    } else if (hasJustSynced) {
      eraseExpiredText(context, records.estimateServerTime());
      eraseLateTitleCopies(records);
      mergeGuestHabits(records);
    }
  }, [context, lastSyncedAt, isGuest, today]);
}
