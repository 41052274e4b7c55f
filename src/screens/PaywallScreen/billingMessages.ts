import { Platform } from 'react-native';

import { formatPlanPrice, type SubscriptionPlan } from '@/domain/billing/subscriptionPlans';
import type { BillingErrorCode } from '@/services/billing/Billing';

export type BillingOutcome = BillingErrorCode | 'pending' | 'nothingToRestore';

export const OUTCOME_MESSAGES: Record<BillingOutcome, string> = {
  pending: 'Your purchase is being confirmed. Pro unlocks as soon as it is.',
  nothingToRestore: 'This account has no active subscription to restore.',
  cancelled: 'Purchase cancelled. You weren’t charged.',
  failed: 'That didn’t go through. Please try again.',
  offline: 'You’re offline. Reconnect and try again.',
  unavailable: 'Purchases aren’t available in this version of Tidebox.',
};

export function formatRenewalTerms(plan: SubscriptionPlan): string {
  const storeName = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';
  return `Renews automatically at ${formatPlanPrice(plan)}. Cancel any time in ${storeName}.`;
}
