import { useMutation } from '@tanstack/react-query';

import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';

export function useContinueAsGuest(): () => void {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationFn: () => accountManager.continueAsGuest(),
    onError: () => showToast({ message: 'Couldn’t save on this phone. Free up some space and try again.' }),
  });
  return () => mutate();
}
