import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { isProActive } from '@/contracts/entitlement';

import { readEntitlement } from '../store/entitlements';
import { countRequest, refundRequest, type AiFunctionName } from './dailyLimits';
import type { LanguageModel } from './LanguageModel';
import { createConfiguredModel } from './languageModelConfig';

/** The only route to the model: it checks the entitlement and the daily limit first. */
export async function callModel<Result>(
  uid: string,
  functionName: AiFunctionName,
  sendPrompt: (model: LanguageModel) => Promise<Result>,
): Promise<Result> {
  if (!isProActive(await readEntitlement(uid), Date.now())) {
    throw new HttpsError('permission-denied', `${functionName} needs an active Pro entitlement`);
  }
  const model = createConfiguredModel();
  // Counted first, so that concurrent requests cannot pass the limit.
  const usageDate = await countRequest(uid, functionName);
  try {
    return await sendPrompt(model);
  } catch (error) {
    warn(`${functionName} got no valid reply: ${String(error)}`);
    await refundRequest(uid, functionName, usageDate);
    throw new HttpsError('unavailable', 'The language model gave no valid reply');
  }
}
