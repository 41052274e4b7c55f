import type { ReactElement } from 'react';

import { describeSyncStatus, hasHeldChanges } from '@/components/sync/describeSyncStatus';
import { HeldChangesBanner } from '@/components/sync/HeldChangesBanner';
import {
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
} from '@/components/ui';
import { useTimeZone, useToday } from '@/context/TimeContext';
import type { Instant } from '@/contracts/records';
import type { RejectedRecord } from '@/contracts/syncProtocol';
import { getRecordKey } from '@/contracts/syncRecord';
import { formatRelativeDate } from '@/domain/dates/formatting';
import { getLocalDate } from '@/domain/dates/wallClock';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useSyncActions, useSyncStatus } from '@/hooks/store/useSyncStatus';
import type { RootScreenProps } from '@/navigation/routes';
import type { SyncPhase, SyncStatus } from '@/sync/SyncStatus';

import { PendingGroup } from './PendingGroup';
import { RefusedSignInGroup } from './RefusedSignInGroup';
import { RejectedRow } from './RejectedRow';

const PHASE_EXPLANATIONS: Record<SyncPhase, string> = {
  localOnly:
    'Nothing leaves this phone. With an account, your plans are backed up and follow you to other phones.',
  synced: 'Your plans are on this phone and in your account.',
  pending: 'What’s waiting is saved on this phone and will be sent in a moment.',
  syncing: 'You can keep working while this runs.',
  offline: 'Keep planning. Sync picks up again when you’re back online.',
  retrying: 'The last try didn’t go through. Your changes are saved on this phone.',
  signInRequired:
    'The password may have changed, or the account may have been deleted. Nothing on this phone has been removed.',
};

const MAX_ROW_COUNT = 20;

function RejectedGroup({ records }: { records: readonly RejectedRecord[] }): ReactElement {
  return (
    <ListGroup title="Couldn’t sync" footer="These stay on this phone, and don’t hold up anything else.">
      {records.slice(0, MAX_ROW_COUNT).map((record) => (
        <RejectedRow key={getRecordKey(record)} record={record} />
      ))}
    </ListGroup>
  );
}

function getExplanation({ phase, storageFailure, hasDamagedData, rejectedRecords }: SyncStatus): string {
  if (storageFailure === 'write')
    return 'Your latest changes are kept while Tidebox stays open, and it keeps trying to save them.';
  if (storageFailure === 'read') return 'This phone’s storage isn’t responding. Nothing has been changed.';
  if (hasDamagedData) {
    return phase === 'localOnly'
      ? 'They were damaged on this phone and have been set aside. Importing an earlier export can bring them back.'
      : 'They were damaged on this phone and have been set aside. Everything that had synced is fetched again.';
  }
  if (rejectedRecords.length > 0 && phase !== 'signInRequired') return 'See the reason below.';
  return PHASE_EXPLANATIONS[phase];
}

export function SyncSettingsScreen({ navigation }: RootScreenProps<'SyncSettings'>): ReactElement {
  const status = useSyncStatus();
  const { syncNow, listPendingRecords, dismissDamagedDataNotice } = useSyncActions();
  const today = useToday();
  const timeZone = useTimeZone();
  const formatTime = useFormatTime();
  const isShortWindow = useIsShortWindow();
  const { icon, message, severity } = describeSyncStatus(status);
  const isGuest = status.phase === 'localOnly';
  const formatInstant = (instant: Instant): string =>
    `${formatRelativeDate(getLocalDate(instant, timeZone), today)}, ${formatTime(instant)}`;
  return (
    <Screen>
      <StackHeader title="Sync" />
      <ScreenScrollView>
        <Card>
          <EmptyState
            isCompact={isShortWindow && severity === 'error'}
            icon={icon}
            tone={severity === 'error' ? 'danger' : 'accent'}
            title={message}
            message={getExplanation(status)}
          >
            {status.hasDamagedData && (
              <Button label="Got it" variant="tinted" onPress={dismissDamagedDataNotice} />
            )}
          </EmptyState>
        </Card>
        {hasHeldChanges(status) && (
          <HeldChangesBanner key={status.deletionNotice.id} notice={status.deletionNotice} />
        )}
        {status.phase === 'signInRequired' && <RefusedSignInGroup />}
        {status.rejectedRecords.length > 0 && <RejectedGroup records={status.rejectedRecords} />}
        {!isGuest && (
          <ListGroup>
            <ListRow
              title="Last sync"
              value={status.lastSyncedAt === null ? 'Not yet' : formatInstant(status.lastSyncedAt)}
            />
          </ListGroup>
        )}
        {!isGuest && status.pendingCount > 0 && <PendingGroup records={listPendingRecords()} />}
      </ScreenScrollView>
      <ScreenFooter>
        {isGuest || status.phase === 'signInRequired' ? (
          <Button
            label={isGuest ? 'Sign in to sync' : 'Sign in again'}
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Button
            label="Sync now"
            icon="sync"
            isLoading={status.phase === 'syncing'}
            isDisabled={status.phase === 'offline'}
            onPress={() => void syncNow()}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
