import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { DAILY_LIMIT_DETAILS } from '@/contracts/dailyLimit';

import { getPrivateDocument } from '../store/references';

/** Model requests for each user and UTC day. */
export const DAILY_LIMITS = { aiSchedule: 30, generateInsight: 40 };
/** For each user and UTC day. A provider can bill a failed request, so the refunds are bounded too. */
export const MAX_REFUND_COUNT = 100;

export type AiFunctionName = keyof typeof DAILY_LIMITS;

type AiUsage = { date: string; refundCount?: number } & Partial<Record<AiFunctionName, number>>;

/** Counts one request and resolves to its UTC date, or throws `resource-exhausted` at the limit. */
export function countRequest(uid: string, functionName: AiFunctionName): Promise<string> {
  const document = getPrivateDocument(uid, 'aiUsage');
  const date = new Date().toISOString().slice(0, 10);
  return getFirestore().runTransaction(async (transaction) => {
    const storedUsage = (await transaction.get(document)).data() as AiUsage | undefined;
    const usage: AiUsage = storedUsage?.date === date ? storedUsage : { date };
    const requestCount = usage[functionName] ?? 0;
    if (requestCount >= DAILY_LIMITS[functionName]) {
      throw new HttpsError(
        'resource-exhausted',
        `${functionName} allows ${DAILY_LIMITS[functionName]} requests a day`,
        DAILY_LIMIT_DETAILS,
      );
    }
    transaction.set(document, { ...usage, [functionName]: requestCount + 1 });
    return date;
  });
}

/** Reverts a `countRequest` that resolved to `date`. */
export function refundRequest(uid: string, functionName: AiFunctionName, date: string): Promise<void> {
  const document = getPrivateDocument(uid, 'aiUsage');
  return getFirestore().runTransaction(async (transaction) => {
    const usage = (await transaction.get(document)).data() as AiUsage | undefined;
    const refundCount = usage?.refundCount ?? 0;
    if (usage?.date !== date || refundCount >= MAX_REFUND_COUNT) return;
    transaction.update(document, { [functionName]: FieldValue.increment(-1), refundCount: refundCount + 1 });
  });
}
