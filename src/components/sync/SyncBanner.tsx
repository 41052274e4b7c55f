import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui';
import { useSyncStatusValue } from '@/hooks/store/useSyncStatus';
import type { SyncStatus } from '@/sync/SyncStatus';

import { describeSyncStatus, hasHeldChanges, type SyncDescription } from './describeSyncStatus';
import { HeldChangesBanner } from './HeldChangesBanner';

function describeVisibleStatus(status: SyncStatus): SyncDescription | null {
  const description = describeSyncStatus(status);
  return description.severity === 'info' ? null : description;
}

export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const description = useSyncStatusValue(useShallow(describeVisibleStatus));
  const notice = useSyncStatusValue((status) => (hasHeldChanges(status) ? status.deletionNotice : null));
  if (notice && description?.severity !== 'error')
    return <HeldChangesBanner key={notice.id} notice={notice} />;
  if (!description) return null;
  const { icon, message, severity } = description;
  if (severity === 'warning') return <Banner icon={icon} message={message} />;
  const action = { label: 'Details', onPress: () => navigation.navigate('SyncSettings') };
  return <Banner icon={icon} message={message} tone="danger" action={action} />;
}
