import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ExportRow } from '@/components/transfer/ExportRow';
import { ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';

function EraseCopySheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const erasure = useMutation({
    mutationFn: () => accountManager.signOutAndErase(),
    onSuccess: () => showToast({ message: 'The copy has been erased from this phone.' }),
  });
  return (
    <ConfirmSheet
      title="Erase this phone’s copy?"
      message="This signs you out and erases the account’s plans and block list from this phone. What hasn’t synced will be lost, and if the account was deleted, this may be the last copy. It can’t be undone."
      confirmLabel="Erase and sign out"
      isDestructive
      isLoading={erasure.isPending}
      error={erasure.isError ? 'Nothing was erased. Free up some space and try again.' : undefined}
      onConfirm={() => erasure.mutate()}
      onCancel={onClose}
    />
  );
}

/** What a user can do with the phone's copy when the account may no longer exist. */
export function RefusedSignInGroup(): ReactElement {
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);
  return (
    <>
      <ListGroup title="If you can’t sign in">
        <ExportRow title="Export this phone’s copy" subtitle="A file that you can import later" />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Erase this phone’s copy"
          onPress={() => setIsEraseSheetOpen(true)}
        />
      </ListGroup>
      {isEraseSheetOpen && <EraseCopySheet onClose={() => setIsEraseSheetOpen(false)} />}
    </>
  );
}
