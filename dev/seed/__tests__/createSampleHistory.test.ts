import { createSyncRecord, getRecordKey } from '@/contracts/syncRecord';
import { validateBatch } from '@/contracts/syncServer';

import { createSampleHistory } from '../createSampleHistory';

const NOW = Date.parse('2026-10-29T10:17:00Z');
const OPTIONS = { now: NOW, timeZone: 'Europe/London', isPro: true };

test('every sample record passes the server’s validation', () => {
  const records = createSampleHistory(OPTIONS).map(({ type, id, fields }) =>
    createSyncRecord(type, id, fields, NOW),
  );

  expect(validateBatch(records)).toEqual({ records, rejectedRecords: [] });
});

test('no session ends after now', () => {
  const endTimes = createSampleHistory(OPTIONS).flatMap(({ type, fields }) =>
    type === 'focusSession' ? [fields.endedAt] : [],
  );

  expect(Math.max(...endTimes)).toBeLessThanOrEqual(NOW);
});

test('the next day’s history reuses the ids of today’s tasks, so seeding again adds no duplicates', () => {
  const listTaskKeys = (now) =>
    createSampleHistory({ ...OPTIONS, now })
      .filter(({ type, fields }) => type === 'task' && fields.date === '2026-10-29')
      .map(getRecordKey);

  expect(listTaskKeys(NOW)).not.toEqual([]);
  expect(listTaskKeys(NOW + 86_400_000)).toEqual(listTaskKeys(NOW));
});
