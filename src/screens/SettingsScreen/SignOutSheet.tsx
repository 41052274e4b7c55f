import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import { formatCount } from '@/domain/text/formatCount';
import { endTimer } from '@/domain/timers/transitions';
import { useActiveTimer } from '@/hooks/useActiveTimer';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWriteContext } from '@/hooks/useWriteContext';
import { hasReflectionDraft } from '@/repositories/reflections';
import { captureTextValue } from '@/repositories/taskDraft';
import { updateTimer } from '@/repositories/timers';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const { pendingCount, rejectedRecords } = useSyncStatus();
  const unsyncedCount = pendingCount + rejectedRecords.length;
  const context = useWriteContext();
  const hasTimer = useActiveTimer() !== null;
  const hasDraft =
    hasReflectionDraft(context) || context.localValues.getValue(captureTextValue).trim() !== '';
  const sentences = [
    unsyncedCount === 0
      ? 'Your plans are safe in your account. This phone’s copy will be removed.'
      : `${formatCount(unsyncedCount, 'change')} still waiting to sync. This phone keeps what’s waiting until you next sign in here.`,
    hasTimer && 'Your timer will end.',
    hasDraft && 'You have a task or reflection that you haven’t saved, and its text will be lost.',
  ];
  const signOutMutation = useMutation({
    mutationFn: async () => {
      updateTimer(context, endTimer);
      if (hasTimer) await accountManager.syncNow();
      return accountManager.signOut();
    },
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
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Sign out of this phone"
      isLoading={signOutMutation.isPending}
      error={signOutMutation.isError ? 'Couldn’t sign out. Please try again.' : undefined}
      onConfirm={() => signOutMutation.mutate()}
      onCancel={onClose}
    />
  );
}
