import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useSubscriptionSummary } from '@/components/pro/useSubscriptionSummary';

export function SubscriptionGroup(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const summary = useSubscriptionSummary();
  return (
    <ListGroup title="Subscription">
      <ListRow
        icon="sparkles"
        title={isPro ? 'Tidebox Pro' : 'Get Tidebox Pro'}
        subtitle={summary ?? 'You’re on the free plan. See what Pro adds, or restore a purchase.'}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
