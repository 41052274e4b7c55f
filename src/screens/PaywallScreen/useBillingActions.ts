import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useAccountManager, useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { isProActive, type Entitlement } from '@/contracts/entitlement';
import { getBillingErrorCode } from '@/services/billing/Billing';

import type { BillingOutcome } from './billingMessages';

type BillingAction = { type: 'purchase'; productId: string } | { type: 'restore' };

export interface BillingActions {
  /** Sends a guest to sign in instead, because only an account can hold an entitlement. */
  runAction: (action: BillingAction) => void;
  pendingType: BillingAction['type'] | undefined;
  outcome: BillingOutcome | undefined;
}

export function useBillingActions(): BillingActions {
  const navigation = useNavigation();
  const { billing, clock, reportError } = useServices();
  const accountManager = useAccountManager();
  const user = useUser();

  async function purchaseProduct(productId: string, uid: string): Promise<Entitlement | null> {
    // Prevents a second charge for Pro that this device has not pulled yet.
    const entitlement = await billing.getEntitlement(uid);
    if (isProActive(entitlement, clock.getNow())) return entitlement;
    await billing.purchaseProduct(productId, uid);
    // The user has paid, so a failed read is not a failed purchase: a later pull brings the entitlement.
    return billing.getEntitlement(uid).catch((error: unknown) => {
      reportError(error, 'getEntitlement');
      return null;
    });
  }

  const { mutate, data, error, isPending, variables } = useMutation({
    async mutationFn(action: BillingAction & { uid: string }): Promise<BillingOutcome | undefined> {
      const isPurchase = action.type === 'purchase';
      const entitlement = isPurchase
        ? await purchaseProduct(action.productId, action.uid)
        : await billing.restorePurchases(action.uid);
      if (!isProActive(entitlement, clock.getNow())) return isPurchase ? 'pending' : 'nothingToRestore';
      await accountManager.setEntitlement(action.uid, entitlement);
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
