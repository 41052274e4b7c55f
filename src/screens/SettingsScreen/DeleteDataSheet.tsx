import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useAccountManager, useUser } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';

import { getDeletionErrorMessage } from './getDeletionErrorMessage';

const MESSAGES_BY_USER_KIND = {
  guest:
    'This erases every task, plan, session, routine, habit, reflection and setting that you’ve saved without an account. It can’t be undone.',
  account:
    'This erases every task, plan, session, routine, habit, reflection and setting from your account and this phone. Your other phones follow when they next sync. Your account and any subscription stay. It can’t be undone.',
};

export function DeleteDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const message = MESSAGES_BY_USER_KIND[useUser() ? 'account' : 'guest'];
  const deletion = useMutation({
    mutationFn: () => accountManager.deleteData(),
    onSuccess: () => {
      onClose();
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast({ message: 'Your data has been deleted.' });
    },
  });
  const { isError } = deletion;
  // After a failure, a sync that finds the new epoch replaces the workspace, and the error is no longer true.
  useEffect(
    () => (isError ? accountManager.state.subscribe(onClose) : undefined),
    [accountManager, isError, onClose],
  );
  return (
    <ConfirmSheet
      title="Delete all your data?"
      message={message}
      confirmLabel="Delete everything"
      // After an unanswered request, "Cancel" would promise to stop it.
      cancelLabel={deletion.isError ? 'Back to Settings' : undefined}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error ? getDeletionErrorMessage(deletion.error, 'data') : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
