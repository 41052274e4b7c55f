import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import { formatCount } from '@/domain/text/formatCount';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const { pendingCount, rejectedRecords } = useSyncStatus();
  const unsyncedCount = pendingCount + rejectedRecords.length;
  const signOut = useMutation({
    mutationFn: () => accountManager.signOut(),
    onSuccess: ({ keptChangeCount }) => {
      if (keptChangeCount === 0) return;
      showToast({
        message: `${formatCount(keptChangeCount, 'change')} kept for your next sign-in on this phone.`,
      });
    },
  });
  return (
    <ConfirmSheet
      title="Sign out?"
      message={
        unsyncedCount === 0
          ? 'Your plans are safe in your account. This phone’s copy will be removed.'
          : `${formatCount(unsyncedCount, 'change')} still waiting to sync. This phone keeps what’s waiting until you next sign in here.`
      }
      confirmLabel="Sign out of this phone"
      isLoading={signOut.isPending}
      error={signOut.isError ? 'Couldn’t sign out. Please try again.' : undefined}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    />
  );
}
