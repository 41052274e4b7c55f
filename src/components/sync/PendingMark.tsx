import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { useUser } from '@/context/AccountContext';
import type { RecordType } from '@/contracts/records';
import { useRecords } from '@/hooks/store/useRecords';

/** Marks an edit that the server does not have yet. A guest's records never sync, so they have no mark. */
export function PendingMark({ type, id }: { type: RecordType; id: string }): ReactElement | null {
  const isSignedIn = useUser() !== null;
  const isPending = useRecords(
    (records) => isSignedIn && records.isDirty(type, id) && records.isEdited(type, id),
  );
  if (!isPending) return null;
  return (
    <View accessible role="img" accessibilityLabel="Waiting to sync">
      <Icon name="cloud-upload-outline" size={14} tone="secondary" />
    </View>
  );
}
