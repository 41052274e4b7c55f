import { useNavigation } from '@react-navigation/native';
import { useMutation, useMutationState, useQueryClient, type MutationState } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccountManager, useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { isProActive, type Entitlement } from '@/contracts/entitlement';
import { getBillingErrorCode } from '@/services/billing/Billing';

import type { BillingOutcome } from './billingMessages';

type BillingAction = { type: 'purchase'; productId: string } | { type: 'restore' };

const MUTATION_KEY = ['billingAction'];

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
  const queryClient = useQueryClient();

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

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(action: BillingAction & { uid: string }): Promise<BillingOutcome | undefined> {
      const isPurchase = action.type === 'purchase';
      const entitlement = isPurchase
        ? await purchaseProduct(action.productId, action.uid)
        : await billing.restorePurchases(action.uid);
      if (!isProActive(entitlement, clock.getNow())) return isPurchase ? 'pending' : 'nothingToRestore';
      await accountManager.setEntitlement(action.uid, entitlement);
    },
  });

  // An action outlives the Paywall that started it, so its state is read from the shared cache.
  const latestAction = useMutationState<MutationState<BillingOutcome | undefined, Error, BillingAction>>({
    filters: { mutationKey: MUTATION_KEY },
  }).at(-1);
  const latestSubmittedAt = latestAction?.submittedAt;
  const isPending = latestAction?.status === 'pending';
  // The outcome of an action that settled before this Paywall opened is not shown.
  const [staleSubmittedAt] = useState(isPending ? undefined : latestSubmittedAt);
  const { variables, error, data } = latestAction ?? {};
  const outcome = error ? getBillingErrorCode(error) : data;

  function runAction(action: BillingAction): void {
    if (user === null) navigation.navigate('SignIn');
    else if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0)
      mutate({ ...action, uid: user.uid });
  }

  return {
    runAction,
    pendingType: isPending ? variables?.type : undefined,
    outcome: latestSubmittedAt === staleSubmittedAt ? undefined : outcome,
  };
}
