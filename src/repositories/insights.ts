import type { Insight, LocalDate } from '@/contracts/records';
import { getInsightId } from '@/domain/insights/insightRequests';
import type { Period } from '@/domain/insights/periods';
import type { RecordIndex, RecordReader } from '@/storage/RecordStore';

const titledInsights: RecordIndex<'insight'> = {
  type: 'insight',
  getKey: ({ period, title }) => (title ? period : null),
};

export function getInsight(records: RecordReader, period: Period): Insight | undefined {
  return records.getRecord('insight', getInsightId(period));
}

export function findLatestTitledWeekStart(records: RecordReader): LocalDate | null {
  return records
    .listByIndex(titledInsights, 'week')
    .reduce<LocalDate | null>(
      (latest, { periodStart }) => (latest && latest > periodStart ? latest : periodStart),
      null,
    );
}
