import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useIsFirstSyncPending } from '@/hooks/store/useSyncStatus';
import { useSubscriptionSummary } from '@/components/pro/useSubscriptionSummary';

export function SubscriptionGroup(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const summary = useSubscriptionSummary();
  const fallbackSummary = useIsFirstSyncPending()
    ? 'Your plan shows here once this phone has synced.'
    : 'You’re on the free plan. See what Pro adds, or restore a purchase.';
  return (
    <ListGroup title="Subscription">
      <ListRow
        icon="sparkles"
        title={isPro ? 'Tidebox Pro' : 'Get Tidebox Pro'}
        subtitle={summary ?? fallbackSummary}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
