import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { getPrivateDocument } from '../store/references';

/** Model requests for each user and UTC day. */
export const DAILY_LIMITS = { aiSchedule: 30, generateInsight: 40 };

export type AiFunctionName = keyof typeof DAILY_LIMITS;

type AiUsage = { date: string } & Partial<Record<AiFunctionName, number>>;

/** Counts one request, or throws `resource-exhausted` at the limit. */
export function countRequest(uid: string, functionName: AiFunctionName): Promise<void> {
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
      );
    }
    transaction.set(document, { ...usage, [functionName]: requestCount + 1 });
  });
}
