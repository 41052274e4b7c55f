import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import type { Credentials } from '@/services/auth/Auth';

import type { SignInMode } from './credentialsSchemas';

export function useSubmitCredentials(mode: SignInMode): UseMutationResult<void, Error, Credentials> {
  const navigation = useNavigation();
  const accountManager = useAccountManager();
  const showToast = useShowToast();

  async function submitCredentials(credentials: Credentials): Promise<void> {
    if (mode === 'resetPassword') return accountManager.sendPasswordReset(credentials.email);
    // From the Welcome screen, signing in replaces the navigator and there is nothing to go back to.
    const hasWorkspace = accountManager.state.getState().status === 'ready';
    const { movedRecordCount } = await accountManager[mode](credentials);
    if (movedRecordCount > 0)
      showToast({ message: 'Signed in. What’s on this phone will now sync to your account.' });
    if (hasWorkspace && navigation.isFocused()) navigation.goBack();
  }

  return useMutation({ mutationFn: submitCredentials });
}
