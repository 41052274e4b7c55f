import { randomUUID } from 'node:crypto';
import { getInstant, toMinuteOfDay } from '@/domain/dates/wallClock';
import type { RecordChange } from '@/storage/records/RecordStore';

import type { InitialState } from '../browser/InitialState';
import { createSampleHistory } from '../seed/createSampleHistory';
import { seedAccount } from '../seed/seedAccount';
import { TEST_PASSWORD } from '../seed/testLogins';
import type { PreviewDay, PreviewOptions } from './PreviewOptions';

export const PREVIEW_TIME_ZONE = 'UTC';

/** A Thursday late in a month fills the week's and the month's views. */
const DEFAULT_DATE = '2026-10-22';
const DEFAULT_TIME = '09:40';

export function createPreviewDay({
  date: today = DEFAULT_DATE,
  time = DEFAULT_TIME,
}: PreviewOptions): PreviewDay {
  const toInstant: PreviewDay['toInstant'] = (localTime, date = today) =>
    getInstant(date, toMinuteOfDay(localTime), PREVIEW_TIME_ZONE);
  return { today, now: toInstant(time), toInstant };
}

/** Each call for an account creates a user, so that no page sees another's writes. */
export async function createInitialState(
  options: PreviewOptions,
  day: PreviewDay,
): Promise<InitialState | null> {
  const { account = 'guest', hasHistory, createRecords, createLocalValues } = options;
  if (account === 'none') return null;

  const isPro = account === 'pro';
  const records = [
    ...(hasHistory ? createSampleHistory({ now: day.now, timeZone: PREVIEW_TIME_ZONE, isPro }) : []),
    ...(createRecords?.(day) ?? []),
  ];
  // The backup offer would appear in every scene of a guest with a history.
  const localValues = { isBackupOfferAnswered: true, ...createLocalValues?.(day) };
  if (account === 'guest') {
    const changes = records.map((record) => ({ operation: 'upsert', ...record }) as RecordChange);
    return { credentials: null, changes, localValues };
  }

  const credentials = { email: `planner.${randomUUID().slice(0, 6)}@example.com`, password: TEST_PASSWORD };
  await seedAccount({ credentials, isPro, records });
  return { credentials, changes: [], localValues };
}
