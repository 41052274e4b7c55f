import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { PasswordField } from '@/components/account/PasswordField';
import { ConfirmSheet } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useSyncStatus } from '@/hooks/store/useSyncStatus';
import { AuthError } from '@/services/auth/Auth';

import { getDeletionErrorMessage } from './getDeletionErrorMessage';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const isSignInRefused = useSyncStatus().phase === 'signInRequired';
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextInput>(null);
  const deletion = useMutation({
    mutationFn: async (submittedPassword: string) => {
      if (submittedPassword === '') throw new AuthError('invalidCredentials');
      await accountManager.deleteAccount(submittedPassword);
    },
  });
  const { error, reset } = deletion;
  // A sync can find the outcome while the sheet still says that it is unknown.
  useEffect(
    () => (error ? accountManager.subscribeToAccountDeletion(reset) : undefined),
    [accountManager, error, reset],
  );
  const isPasswordWrong = error instanceof AuthError && error.code === 'invalidCredentials';
  // With large text the field can be out of view, and focus scrolls to it.
  useEffect(() => {
    if (isPasswordWrong) passwordField.current?.focus();
  }, [isPasswordWrong, error]);
  const wrongPasswordMessage = isSignInRefused
    ? 'That password isn’t right, or the account has already been deleted.'
    : 'That password isn’t right.';
  const passwordError = deletion.variables === '' ? 'Enter your password.' : wrongPasswordMessage;
  return (
    <ConfirmSheet
      title="Delete account?"
      message="This erases your account and its data for good. It doesn’t cancel an app store subscription or erase copies on your other phones."
      confirmLabel="Delete my account"
      // After an unanswered request, "Cancel" would promise to stop it.
      cancelLabel={deletion.isError ? 'Back to Settings' : undefined}
      isDestructive
      isLoading={deletion.isPending}
      error={error && !isPasswordWrong ? getDeletionErrorMessage(error, 'account') : undefined}
      onConfirm={() => deletion.mutate(password)}
      onCancel={onClose}
    >
      <PasswordField
        ref={passwordField}
        value={password}
        error={isPasswordWrong ? passwordError : undefined}
        onChangeText={setPassword}
      />
    </ConfirmSheet>
  );
}
