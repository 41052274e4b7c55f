import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useAccountManager, useUser } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import { DATA_DELETED_MESSAGE } from '@/effects/useDataDeletedEffect';

const TEXTS_BY_USER_KIND = {
  guest: {
    message:
      'This erases every task, plan, session, routine, habit and reflection on this phone. It can’t be undone.',
    error: 'Couldn’t finish deleting. Please try again.',
  },
  account: {
    message:
      'This erases every task, plan, session, routine, habit and reflection from your account and all your phones. Your account and any subscription stay. It can’t be undone.',
    error: 'Couldn’t finish deleting. Check that you’re online and signed in, then try again.',
  },
};

export function DeleteDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const { message, error } = TEXTS_BY_USER_KIND[useUser() ? 'account' : 'guest'];
  const deletion = useMutation({
    mutationFn: () => accountManager.deleteData(),
    onSuccess: () => {
      onClose();
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast({ message: DATA_DELETED_MESSAGE });
    },
  });
  return (
    <ConfirmSheet
      title="Delete all your data?"
      message={message}
      confirmLabel="Delete everything"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.isError ? error : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
