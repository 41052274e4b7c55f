import { useMutation } from '@tanstack/react-query';

import { SAVE_FAILED_MESSAGE } from '@/components/sync/storageMessages';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';

export function useContinueAsGuest(): () => void {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationFn: () => accountManager.continueAsGuest(),
    onError: () => showToast({ message: SAVE_FAILED_MESSAGE }),
  });
  return () => mutate();
}
