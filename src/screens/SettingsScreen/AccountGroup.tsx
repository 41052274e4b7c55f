import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { KeptCopiesGroup } from '@/components/account/KeptCopiesGroup';
import { describeSyncStatus } from '@/components/sync/describeSyncStatus';
import { ListGroup, ListRow } from '@/components/ui';
import { useUser } from '@/context/AccountContext';
import { addEmailBreakPoints } from '@/domain/text/addEmailBreakPoints';
import { useSyncStatus } from '@/hooks/store/useSyncStatus';

import { SignOutSheet } from './SignOutSheet';

export function AccountGroup(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const syncStatus = useSyncStatus();
  const syncDescription = describeSyncStatus(syncStatus);
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  return (
    <>
      <ListGroup title="Account">
        {user ? (
          <ListRow
            icon="person"
            title={syncStatus.phase === 'signInRequired' ? 'No longer signed in' : 'Signed in'}
            subtitle={addEmailBreakPoints(user.email)}
          />
        ) : (
          <ListRow
            icon="person"
            title="Sign in or create an account"
            subtitle="Back up your plans and use them on other phones"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <ListRow
          icon={syncDescription.icon}
          tone={syncDescription.severity === 'error' ? 'danger' : 'event'}
          title="Sync"
          subtitle={syncDescription.message}
          onPress={() => navigation.navigate('SyncSettings')}
        />
        {user && (
          <ListRow
            icon="log-out-outline"
            tone="routine"
            title="Sign out"
            onPress={() => setIsSignOutSheetOpen(true)}
          />
        )}
      </ListGroup>
      <KeptCopiesGroup />
      {isSignOutSheetOpen && <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />}
    </>
  );
}
