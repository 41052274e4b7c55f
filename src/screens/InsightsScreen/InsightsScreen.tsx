import type { ReactElement } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { Screen, ScreenScrollView, SkeletonRows, TabHeader } from '@/components/ui';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';

import { FreeInsights } from './FreeInsights';
import { ProInsights } from './ProInsights';

export function InsightsScreen(): ReactElement {
  const isPro = useIsPro();
  const isHistoryLoaded = useIsHistoryLoaded();
  if (isHistoryLoaded) return <Screen>{isPro ? <ProInsights /> : <FreeInsights />}</Screen>;
  return (
    <Screen>
      <TabHeader title="Insights" subtitle="Adding up your focus" />
      <ScreenScrollView>
        <SyncBanner />
        <SkeletonRows rowHeight={140} />
      </ScreenScrollView>
    </Screen>
  );
}
