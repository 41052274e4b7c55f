import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { formatCount } from '@/domain/text/formatCount';
import { useIsFirstSyncPending, useSyncStatus } from '@/hooks/store/useSyncStatus';
import type { SyncPhase } from '@/sync/SyncStatus';

type EmptyStateProps = ComponentProps<typeof EmptyState>;

const BLOCKED_MESSAGES: Partial<Record<SyncPhase, string>> = {
  offline: 'What’s in your account arrives when you’re back online. You can plan in the meantime.',
  retrying: 'Tidebox keeps trying to fetch what’s in your account. You can plan in the meantime.',
  signInRequired: 'Sign in again to fetch what’s in your account.',
};

function FirstSyncState({
  isCompact,
  children,
}: Pick<EmptyStateProps, 'isCompact' | 'children'>): ReactElement {
  const { phase, pulledRecordCount } = useSyncStatus();
  const colors = useColors();
  const blockedMessage = BLOCKED_MESSAGES[phase];
  if (blockedMessage !== undefined) {
    return (
      <EmptyState isCompact={isCompact} icon="cloud-offline" title="Not synced yet" message={blockedMessage}>
        {children}
      </EmptyState>
    );
  }
  const message =
    pulledRecordCount === null
      ? 'Fetching what’s in your account.'
      : `${formatCount(pulledRecordCount, 'item')} fetched so far.`;
  return (
    <EmptyState isCompact={isCompact} icon="cloud-download" title="Getting your plans" message={message}>
      <ActivityIndicator color={colors.accent.base} />
    </EmptyState>
  );
}

/** An EmptyState for records that sync. Until an account's first pull ends, it cannot claim that there are none. */
export function EmptyRecordsState(props: EmptyStateProps): ReactElement {
  const isFirstSyncPending = useIsFirstSyncPending();
  return isFirstSyncPending ? <FirstSyncState {...props} /> : <EmptyState {...props} />;
}
