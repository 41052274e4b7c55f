import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountManager, useUser, useWorkspace } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/context/TimeContext';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { mergeGuestHabits } from '@/repositories/guestHabits';
import { eraseExpiredText } from '@/repositories/recentlyDeleted';

/**
 * An account cleans up only just after a sync, which brings the server's time and the other phones' restores
 * and habits. A guest does so at launch and on each new day.
 */
export function useRecordCleanupEffect(): void {
  const { clock } = useServices();
  const { records } = useWorkspace();
  const lastSyncedAt = useStore(useAccountManager().syncStatus, (status) => status.lastSyncedAt);
  const isGuest = useUser() === null;
  const today = useToday();

  useEffect(() => {
    const hasJustSynced = lastSyncedAt !== null && Math.abs(clock.getNow() - lastSyncedAt) < MINUTE_MS;
    if (!isGuest && !hasJustSynced) return;
    eraseExpiredText(records);
    if (!isGuest) mergeGuestHabits(records);
  }, [clock, records, lastSyncedAt, isGuest, today]);
}
