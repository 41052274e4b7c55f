import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { isProActive } from '@/contracts/entitlement';
import { useSyncActions } from '@/hooks/useSyncStatus';

import { getBillingErrorCode, type BillingOutcome } from './billingMessages';

type BillingAction = { type: 'purchase'; productId: string } | { type: 'restore' };

export interface BillingActions {
  /** Sends a guest to sign in instead, because only an account can hold an entitlement. */
  runAction: (action: BillingAction) => void;
  pendingType: BillingAction['type'] | undefined;
  outcome: BillingOutcome | undefined;
}

export function useBillingActions(): BillingActions {
  const navigation = useNavigation();
  const { billing, clock } = useServices();
  const { syncNow } = useSyncActions();
  const user = useUser();

  const { mutate, data, error, isPending, variables } = useMutation({
    networkMode: 'always',
    async mutationFn(action: BillingAction & { uid: string }): Promise<BillingOutcome> {
      if (action.type === 'restore') {
        const entitlement = await billing.restorePurchases(action.uid);
        if (!isProActive(entitlement, clock.getNow())) return 'nothingToRestore';
      } else if (!isProActive(await billing.getEntitlement(action.uid), clock.getNow())) {
        // The check prevents a second charge for Pro that this device has not pulled yet.
        await billing.purchaseProduct(action.productId, action.uid);
      }
      await syncNow();
      return 'granted';
    },
  });

  function runAction(action: BillingAction): void {
    if (user === null) navigation.navigate('SignIn');
    else if (!isPending) mutate({ ...action, uid: user.uid });
  }

  return {
    runAction,
    pendingType: isPending ? variables.type : undefined,
    outcome: error ? getBillingErrorCode(error) : data,
  };
}
