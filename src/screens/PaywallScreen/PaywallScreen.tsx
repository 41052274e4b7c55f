import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSubscriptionSummary } from '@/components/pro/useSubscriptionSummary';
import {
  Button,
  Card,
  PressableArea,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
  Typography,
} from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { SubscriptionPlan } from '@/domain/billing/subscriptionPlans';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import type { RootScreenProps } from '@/navigation/routes';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { BenefitRow } from './BenefitRow';
import { PaywallIllustration } from './PaywallIllustration';
import { PlanPicker } from './PlanPicker';
import { getHeadline, listProBenefits } from './proBenefits';
import { PurchaseControls } from './PurchaseControls';
import { useBillingActions } from './useBillingActions';
import { useCloseOnUnlock } from './useCloseOnUnlock';

const MAX_COMPACT_WINDOW_HEIGHT = 700;

function LinkButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <PressableArea accessibilityLabel={label} onPress={onPress} style={styles.link}>
      <Typography variant="captionStrong" tone="accent">
        {label}
      </Typography>
    </PressableArea>
  );
}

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
  const [selectedPeriod, setSelectedPeriod] = useState<SubscriptionPlan['period']>('year');
  const selectedPlan =
    plansQuery.data?.find(({ period }) => period === selectedPeriod) ?? plansQuery.data?.[0];
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MAX_COMPACT_WINDOW_HEIGHT;
  useCloseOnUnlock();

  const planPicker = !isPro && (
    <PlanPicker
      plansQuery={plansQuery}
      selectedPlan={selectedPlan}
      onSelect={({ period }) => setSelectedPeriod(period)}
    />
  );

  return (
    <Screen>
      <StackHeader title="Tidebox Pro" backButton="close" />
      <ScreenScrollView>
        {!isCompact && <PaywallIllustration />}
        <View style={styles.titles}>
          <Typography variant="title" role="heading" isCentered>
            {isPro ? 'You have Pro' : getHeadline(tappedFeature)}
          </Typography>
          <Typography variant="callout" tone="secondary" isCentered>
            {summary ?? 'Planning, timers and habits stay free.'}
          </Typography>
        </View>
        {/* On a small phone or with large text, the choice of plan must be visible beside the button that buys it. */}
        {isCompact && planPicker}
        <Card style={styles.benefits}>
          {listProBenefits(blocker.isSupported, tappedFeature).map((benefit) => (
            <BenefitRow key={benefit.feature} benefit={benefit} />
          ))}
        </Card>
        {!isCompact && planPicker}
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
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  titles: { gap: spacing.xs },
  benefits: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: -spacing.md },
});
