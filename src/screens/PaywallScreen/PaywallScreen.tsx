import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BenefitRow } from '@/components/pro/BenefitRow';
import { useSubscriptionSummary } from '@/components/pro/useSubscriptionSummary';
import { Button, Card, Screen, ScreenFooter, ScreenScrollView, StackHeader } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useIsPro } from '@/hooks/useEntitlement';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { LinkButton } from './LinkButton';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { getHeadline, listProBenefits } from './proBenefits';
import { PurchaseControls } from './PurchaseControls';
import { useBillingActions } from './useBillingActions';
import { useCloseOnUnlock } from './useCloseOnUnlock';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const tappedFeature = route.params?.feature;
  const { billing, blocker } = useServices();
  const isPro = useIsPro();
  const summary = useSubscriptionSummary();
  const billingActions = useBillingActions();
  const plansQuery = useQuery({
    queryKey: ['subscriptionPlans'],
    queryFn: () => billing.getPlans(),
    enabled: !isPro,
    retry: false,
  });
  const [selectedPeriod, setSelectedPeriod] = useState('year');
  const selectedPlan =
    plansQuery.data?.find(({ period }) => period === selectedPeriod) ?? plansQuery.data?.[0];
  useCloseOnUnlock();

  return (
    <Screen>
      <StackHeader title="Tidebox Pro" backButton="close" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <PaywallHero
          title={isPro ? 'You have Pro' : getHeadline(tappedFeature)}
          message={summary ?? 'Planning, timers and habits stay free.'}
        />
        <Card style={styles.benefits}>
          {listProBenefits(blocker.isSupported, tappedFeature).map((benefit) => (
            <BenefitRow key={benefit.feature} benefit={benefit} />
          ))}
        </Card>
        {!isPro && (
          <PlanPicker
            plansQuery={plansQuery}
            selectedPlan={selectedPlan}
            onSelect={({ period }) => setSelectedPeriod(period)}
          />
        )}
        <View style={styles.links}>
          {!isPro && selectedPlan && (
            <LinkButton
              label={billingActions.pendingType === 'restore' ? 'Restoring…' : 'Restore purchases'}
              onPress={() => billingActions.runAction({ type: 'restore' })}
            />
          )}
          <LinkButton label="Terms" onPress={() => navigation.navigate('Legal', { document: 'terms' })} />
          <LinkButton label="Privacy" onPress={() => navigation.navigate('Legal', { document: 'privacy' })} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        {isPro ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <PurchaseControls plan={selectedPlan} isLoadingPlans={plansQuery.isLoading} {...billingActions} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  benefits: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -spacing.md },
});
