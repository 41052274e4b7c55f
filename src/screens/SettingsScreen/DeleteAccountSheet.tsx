import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { getAuthErrorMessage } from '@/components/account/getAuthErrorMessage';
import { PasswordField } from '@/components/account/PasswordField';
import { ConfirmSheet } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import { AuthError } from '@/services/auth/Auth';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const [password, setPassword] = useState('');
  const deletion = useMutation({
    mutationFn: async (submittedPassword: string) => {
      if (submittedPassword === '') throw new AuthError('invalidCredentials');
      await accountManager.deleteAccount(submittedPassword);
    },
    onSuccess: () => showToast({ message: 'Your account has been deleted.' }),
  });
  const { error } = deletion;
  const isPasswordWrong = error instanceof AuthError && error.code === 'invalidCredentials';
  const passwordError = deletion.variables === '' ? 'Enter your password.' : 'That password isn’t right.';
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="This erases your account and everything in it. It can’t be undone, and it doesn’t cancel a subscription in your app store. Sign out on your other phones to remove their copies."
      confirmLabel="Delete my account"
      isDestructive
      isLoading={deletion.isPending}
      error={error && !isPasswordWrong ? getAuthErrorMessage(error) : undefined}
      onConfirm={() => deletion.mutate(password)}
      onCancel={onClose}
    >
      <PasswordField
        value={password}
        error={isPasswordWrong ? passwordError : undefined}
        onChangeText={setPassword}
      />
    </ConfirmSheet>
  );
}
