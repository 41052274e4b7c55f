import { pushRequestSchema, type PushResponse } from '@/contracts/syncProtocol';
import { validateBatch } from '@/contracts/syncServer';

import { createCallable } from '../createCallable';
import { mergeIntoAccount } from '../store/records';

export const pushChanges = createCallable(pushRequestSchema, async (uid, request): Promise<PushResponse> => {
  const validatedBatch = validateBatch(request.records);
  const appliedBatch = await mergeIntoAccount(uid, request.dataEpoch, {
    records: validatedBatch.records,
    hasFormat1Timestamps: request.hasFormat1Timestamps,
  });
  return {
    dataEpoch: appliedBatch.state.dataEpoch,
    serverTime: Date.now(),
    rejectedRecords: [...validatedBatch.rejectedRecords, ...appliedBatch.rejectedRecords],
    corrections: appliedBatch.corrections,
  };
});
