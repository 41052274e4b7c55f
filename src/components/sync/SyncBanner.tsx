import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSyncStatus } from '@/hooks/store/useSyncStatus';

import { describeSyncStatus } from './describeSyncStatus';

export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { icon, message, severity } = describeSyncStatus(useSyncStatus());
  if (severity === 'info') return null;
  if (severity === 'warning') return <Banner icon={icon} message={message} />;
  const action = { label: 'Details', onPress: () => navigation.navigate('SyncSettings') };
  return <Banner icon={icon} message={message} tone="danger" action={action} />;
}
