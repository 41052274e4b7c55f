import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useUser } from '@/context/AccountContext';
import { useColors } from '@/context/ThemeContext';
import { useSyncActions } from '@/hooks/store/useSyncStatus';

/** A guest has nothing to sync, and so no control. SyncBanner reports a failure. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { accent, surface } = useColors();
  const { syncNow } = useSyncActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (useUser() === null) return undefined;

  function refreshRecords(): void {
    setIsRefreshing(true);
    void syncNow().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={accent.base}
      colors={[accent.base]}
      progressBackgroundColor={surface}
      onRefresh={refreshRecords}
    />
  );
}
