import type { ReactElement } from 'react';

import { Banner, Button, Typography } from '@/components/ui';
import { useUser } from '@/context/AccountContext';
import { formatPlanPrice, type SubscriptionPlan } from '@/domain/billing/subscriptionPlans';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme';

import { formatRenewalTerms, OUTCOME_MESSAGES } from './billingMessages';
import type { BillingActions } from './useBillingActions';

interface PurchaseControlsProps extends BillingActions {
  /** Without a plan to buy, restoring is the primary action. */
  plan: SubscriptionPlan | undefined;
  isLoadingPlans: boolean;
}

export function PurchaseControls(props: PurchaseControlsProps): ReactElement {
  const { plan, isLoadingPlans, runAction, pendingType, outcome } = props;
  const isGuest = useUser() === null;
  const restoreLabel = isGuest ? 'Sign in to restore Pro' : 'Restore purchases';
  const isFailure = outcome === 'failed' || outcome === 'offline';
  return (
    <>
      {outcome && (
        <Banner
          icon={isFailure ? 'alert-circle' : 'information-circle'}
          tone={isFailure ? 'danger' : 'event'}
          message={OUTCOME_MESSAGES[outcome]}
        />
      )}
      {plan ? (
        <>
          <Button
            label={isGuest ? 'Sign in to subscribe' : `Subscribe for ${formatPlanPrice(plan)}`}
            isLoading={pendingType === 'purchase'}
            onPress={() => runAction({ type: 'purchase', productId: plan.productId })}
          />
          <Typography
            variant="micro"
            tone="secondary"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatRenewalTerms(plan)}
          </Typography>
        </>
      ) : (
        <Button
          label={isLoadingPlans ? 'Loading prices' : restoreLabel}
          isLoading={isLoadingPlans || pendingType === 'restore'}
          onPress={() => runAction({ type: 'restore' })}
        />
      )}
    </>
  );
}
