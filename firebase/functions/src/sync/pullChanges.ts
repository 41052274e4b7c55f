import { pullRequestSchema, type PullRequest, type PullResponse } from '@/contracts/syncProtocol';
import { assertCurrentEpoch, createPullPage } from '@/contracts/syncServer';

import { createCallable } from '../createCallable';
import { readEntitlement } from '../store/entitlements';
import { listRecordsAfter } from '../store/records';
import { readSyncState } from '../store/syncState';

export async function readPullPage(
  uid: string,
  { dataEpoch, sinceRevision }: PullRequest,
): Promise<PullResponse> {
  const [state, entitlement] = await Promise.all([readSyncState(uid), readEntitlement(uid)]);
  assertCurrentEpoch(state, dataEpoch);
  // Most pulls find nothing, and Firestore bills an empty query as a read.
  const candidates =
    state.revision > sinceRevision ? await listRecordsAfter(uid, state.dataEpoch, sinceRevision) : [];
  return {
    dataEpoch: state.dataEpoch,
    serverTime: Date.now(),
    entitlement,
    ...createPullPage(candidates, sinceRevision),
  };
}

export const pullChanges = createCallable(pullRequestSchema, readPullPage);
