import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSyncStatus } from '@/hooks/store/useSyncStatus';

import { describeSyncStatus, hasHeldChanges } from './describeSyncStatus';
import { HeldChangesBanner } from './HeldChangesBanner';

export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const { icon, message, severity } = describeSyncStatus(status);
  if (severity !== 'error' && hasHeldChanges(status))
    return <HeldChangesBanner key={status.deletionNotice.id} notice={status.deletionNotice} />;
  if (severity === 'info') return null;
  if (severity === 'warning') return <Banner icon={icon} message={message} />;
  const action = { label: 'Details', onPress: () => navigation.navigate('SyncSettings') };
  return <Banner icon={icon} message={message} tone="danger" action={action} />;
}
