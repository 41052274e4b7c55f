import type { Insight, LocalDate } from '@/contracts/records';
import { getInsightId } from '@/domain/insights/insightRequests';
import type { Period } from '@/domain/insights/periods';
import type { RecordIndex, RecordReader } from '@/storage/records/RecordStore';

const titledInsights: RecordIndex<'insight'> = {
  type: 'insight',
  getKey: ({ period, title }) => (title ? period : null),
};

export function getInsight(records: RecordReader, period: Period): Insight | undefined {
  return records.getRecord('insight', getInsightId(period));
}

/** Ignores a week after `today`, which a device in a later time zone can have reached. */
export function findLatestTitledWeekStart(records: RecordReader, today: LocalDate): LocalDate | undefined {
  return records
    .listByIndex(titledInsights, 'week')
    .map(({ periodStart }) => periodStart)
    .filter((weekStart) => weekStart <= today)
    .sort()
    .at(-1);
}
