import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner, SkeletonRows } from '@/components/ui';
import { getSavingPercent, type SubscriptionPlan } from '@/domain/billing/subscriptionPlans';
import { getBillingErrorCode } from '@/services/billing/Billing';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/theme';

import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  plansQuery: UseQueryResult<readonly SubscriptionPlan[]>;
  selectedPlan: SubscriptionPlan | undefined;
  onSelect: (plan: SubscriptionPlan) => void;
}

export function PlanPicker({ plansQuery, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const isStacked = useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
  const { data: plans, error, isPaused, isFetching, refetch } = plansQuery;

  if (plans) {
    return (
      <View role="radiogroup" style={[styles.options, !isStacked && styles.optionRow]}>
        {plans.map((plan) => (
          <View key={plan.productId} style={!isStacked && styles.column}>
            <PlanOption
              plan={plan}
              savingPercent={getSavingPercent(plan, plans)}
              isSelected={plan === selectedPlan}
              onSelect={() => onSelect(plan)}
            />
          </View>
        ))}
      </View>
    );
  }
  if (isFetching) return <SkeletonRows rowCount={1} rowHeight={96} />;
  if (isPaused) {
    return (
      <Banner icon="cloud-offline-outline" message="You’re offline. Prices appear when you reconnect." />
    );
  }
  if (getBillingErrorCode(error) === 'unavailable') {
    return (
      <Banner
        icon="information-circle"
        tone="event"
        message="Purchases aren’t available in this version of Tidebox. If your account already has Pro, you can restore it."
      />
    );
  }
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message="The prices didn’t load"
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, marginTop: spacing.xs },
  optionRow: { flexDirection: 'row' },
  column: { flex: 1 },
});
