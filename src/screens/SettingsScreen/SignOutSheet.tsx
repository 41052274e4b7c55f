import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, SwitchRow } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import { formatCount } from '@/domain/text/formatCount';
import { endTimer } from '@/domain/timers/transitions';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { useSyncStatus } from '@/hooks/store/useSyncStatus';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { blockRulesValue } from '@/repositories/blockList';
import { timerValue, updateTimer } from '@/repositories/timers';
import { listUnsentTextKeys } from '@/repositories/unsentText';

function describeLocalCopy(
  unsyncedCount: number | null,
  isSignInRefused: boolean,
  shouldErase: boolean,
): string {
  // The count is null until the history has loaded.
  const waitingText =
    unsyncedCount === null
      ? 'Some changes may not have synced.'
      : `${formatCount(unsyncedCount, 'change')} still waiting to sync.`;
  if (unsyncedCount === 0) {
    const removalText = 'This phone’s copy will be removed.';
    return isSignInRefused ? removalText : `Everything has synced to your account. ${removalText}`;
  }
  return shouldErase
    ? `${waitingText} What’s waiting will be lost, and this can’t be undone.`
    : `${waitingText} This phone keeps what’s waiting until you sign in here again or erase it.`;
}

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const { phase, pendingCount, rejectedRecords, deletionNotice } = useSyncStatus();
  const heldRecordCount = deletionNotice?.heldRecordCount ?? 0;
  const unsyncedCount = useIsHistoryLoaded() ? pendingCount + rejectedRecords.length + heldRecordCount : null;
  const isSignInRefused = phase === 'signInRequired';
  const [shouldErase, setShouldErase] = useState(false);
  const context = useWriteContext();
  const hasTimer = useActiveTimer() !== null;
  const hasBlockList = context.localValues.getValue(blockRulesValue).length > 0;
  const hasDraft = listUnsentTextKeys(context.localValues).some((key) => key !== timerValue.key);
  const sentences = [
    describeLocalCopy(unsyncedCount, isSignInRefused, shouldErase),
    isSignInRefused &&
      'If the account was deleted, this is the last copy: export your data first to keep it.',
    hasBlockList &&
      (shouldErase ? 'Your block list will be erased.' : 'Your block list stays here for your next sign-in.'),
    hasTimer && 'Your timer will end.',
    hasDraft && 'You have a draft that you haven’t saved, and its text will be lost.',
  ];
  const signOutMutation = useMutation({
    mutationFn: async () => {
      updateTimer(context, endTimer);
      if (hasTimer) await accountManager.syncNow();
      if (shouldErase) return accountManager.signOutAndErase();
      const { keptChangeCount } = await accountManager.signOut();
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
      confirmLabel={shouldErase ? 'Erase and sign out' : 'Sign out of this phone'}
      isDestructive={shouldErase}
      isLoading={signOutMutation.isPending}
      error={
        signOutMutation.isError
          ? 'You’re still signed in, because this phone’s storage failed. Free up some space and try again.'
          : undefined
      }
      onConfirm={() => signOutMutation.mutate()}
      onCancel={onClose}
    >
      {(unsyncedCount !== 0 || hasBlockList || shouldErase) && (
        <SwitchRow
          title={unsyncedCount === 0 && hasBlockList ? 'Erase the block list too' : 'Erase this phone’s copy'}
          isOn={shouldErase}
          onChange={setShouldErase}
        />
      )}
    </ConfirmSheet>
  );
}
