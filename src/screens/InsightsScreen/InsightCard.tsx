import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { InsightRequest } from '@/contracts/insightProtocol';
import { shouldGenerateInsight } from '@/domain/insights/insightRequests';
import { useInsightQueryOptions } from '@/hooks/pro/useInsightQueryOptions';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { useSyncStatus } from '@/hooks/store/useSyncStatus';
import { getInsight } from '@/repositories/insights';
import { isDailyLimitError } from '@/services/functions/isDailyLimitError';

import { HighlightCard } from './HighlightCard';
import { InsightSkeleton } from './InsightSkeleton';

const CARD_HEADERS = {
  day: { icon: 'sparkles', label: 'Daily insight' },
  week: { icon: 'ribbon', label: 'Weekly title' },
} as const;

/** Shows the stored insight of the requested period, and generates it if it is missing or outdated. */
export function InsightCard({ request }: { request: InsightRequest }): ReactElement {
  const storedInsight =
    useHistoryRecords((records) =>
      getInsight(records, { unit: request.period, start: request.periodStart }),
    ) ?? undefined;
  const shouldGenerate = shouldGenerateInsight(storedInsight, request.figures);
  const isFocused = useIsFocused();
  // The figures change with each page of a long pull.
  const isPulling = useSyncStatus().pulledRecordCount !== null;
  const getQueryOptions = useInsightQueryOptions();
  const { data, error, isPaused, isFetching, refetch } = useQuery({
    ...getQueryOptions(request),
    enabled: shouldGenerate && isFocused && !isPulling,
    refetchOnWindowFocus: false,
  });
  const insight = data ?? storedInsight;
  const isInsightPending = shouldGenerate && data === undefined;

  function renderStatus(): ReactElement | null {
    if (!isInsightPending) return null;
    if (isPaused) {
      const message = `You’re offline. Your insight is ${insight ? 'updated' : 'written'} when you reconnect.`;
      return <Banner icon="cloud-offline-outline" message={message} />;
    }
    if (error === null || isFetching) {
      return insight ? (
        <Banner icon="sparkles-outline" message="Updating with your latest figures…" />
      ) : (
        <InsightSkeleton {...CARD_HEADERS[request.period]} />
      );
    }
    if (isDailyLimitError(error)) {
      return (
        <Banner
          icon="time-outline"
          tone="event"
          message="You’ve reached the daily limit for new insights. Look again tomorrow."
        />
      );
    }
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        message={`Your insight couldn’t be ${insight ? 'updated' : 'written'}`}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }

  return (
    <>
      {insight && (
        <HighlightCard
          {...CARD_HEADERS[request.period]}
          title={insight.title ?? undefined}
          message={insight.text}
        />
      )}
      {renderStatus()}
    </>
  );
}
