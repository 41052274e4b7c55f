import { pushRequestSchema, type PushResponse } from '@/contracts/syncProtocol';
import { validateBatch } from '@/contracts/syncServer';

import { createCallable } from '../createCallable';
import { mergeIntoAccount } from '../store/records';
import { readPullPage } from './pullChanges';

export const pushChanges = createCallable(pushRequestSchema, async (uid, request): Promise<PushResponse> => {
  const validatedBatch = validateBatch(request.records);
  const appliedBatch = await mergeIntoAccount(uid, request.dataEpoch, {
    records: validatedBatch.records,
    format1Cursor: request.format1Cursor,
  });
  const { dataEpoch } = appliedBatch.state;
  const { sinceRevision } = request;
  return {
    dataEpoch,
    serverTime: Date.now(),
    rejectedRecords: [...validatedBatch.rejectedRecords, ...appliedBatch.rejectedRecords],
    corrections: appliedBatch.corrections,
    ...(sinceRevision !== undefined && { page: await readPullPage(uid, { dataEpoch, sinceRevision }) }),
  };
});
