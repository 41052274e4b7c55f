import { isFutureTimestamp } from '@/contracts/futureTimestamps';
import { MAX_PUSH_RECORD_COUNT } from '@/contracts/limits';
import { isWritableRecordType } from '@/contracts/recordRules';
import type { PullResponse } from '@/contracts/syncProtocol';
import { takeBatch } from '@/contracts/takeBatch';
import { parseEnvelope } from '@/contracts/validateRecord';
import type { Namespace } from '@/storage/openNamespace';
import { saveInSlices } from '@/storage/records/saveInSlices';
import { hashValues } from '@/storage/values/hashValues';

import { fetchEpoch, type SyncContext } from './fetchEpoch';
import { getServerTimeOffsetMs } from './getServerTimeOffsetMs';

interface SyncPassContext extends SyncContext {
  /** Aborted by an account change. */
  signal: AbortSignal;
  /** Called after each page that is not the last. */
  onPullProgress: (pulledRecordCount: number) => void;
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The sync pass was aborted');
}

/** Format 1 stored future timestamps as they were. Pushing those records makes the server correct them. */
async function markFutureRecordsDirty({ records, replica, syncState }: Namespace): Promise<void> {
  const { lastSyncedAt, serverTimeOffsetMs } = syncState.getState();
  const lastServerTime = lastSyncedAt === null ? 0 : lastSyncedAt + serverTimeOffsetMs;
  const futureRecords = replica
    .listStoredRecords()
    .filter(({ isDirty, isInvalid }) => !isDirty && !isInvalid)
    .map(({ record }) => record)
    .filter(
      ({ type, updatedAt }) => isWritableRecordType(type) && isFutureTimestamp(updatedAt, lastServerTime),
    );
  await saveInSlices(records, futureRecords, replica.markRecordsDirty);
}

/** Resolves to the number of records whose timestamps the server corrected. They are still pending. */
async function pushPendingRecords({ namespace, api, signal }: SyncPassContext): Promise<number> {
  const { replica, syncState } = namespace;
  const pendingRecords = replica.listPendingRecords();
  let correctionCount = 0;
  while (pendingRecords.length > 0) {
    assertNotAborted(signal);
    const records = takeBatch(pendingRecords, MAX_PUSH_RECORD_COUNT);
    const { dataEpoch, hasFormat1Timestamps } = syncState.getState();
    const { rejectedRecords, corrections } = await api.pushChanges({
      dataEpoch,
      records,
      hasFormat1Timestamps,
    });
    assertNotAborted(signal);
    // A corrected record differs from the sent one, so it stays dirty.
    replica.correctTimestamps(corrections);
    replica.markRecordsPushed(records, rejectedRecords);
    correctionCount += corrections.length;
    pendingRecords.splice(0, records.length);
  }
  return correctionCount;
}

async function pushChanges(context: SyncPassContext): Promise<void> {
  const { namespace } = context;
  const { hasFormat1Timestamps } = namespace.syncState.getState();
  if (hasFormat1Timestamps) await markFutureRecordsDirty(namespace);
  const correctionCount = await pushPendingRecords(context);
  // After a crash, an unsaved correction would be repeated with a later time and beat the edits since.
  if (correctionCount > 0 || hasFormat1Timestamps) await namespace.records.flush();
  if (hasFormat1Timestamps) await namespace.syncState.updateState({ hasFormat1Timestamps: false });
  if (correctionCount > 0) await pushPendingRecords(context);
}

async function pullPage({ namespace, api, clock, signal }: SyncPassContext): Promise<PullResponse> {
  const { records, replica, syncState } = namespace;
  assertNotAborted(signal);
  const { dataEpoch, cursor, entitlement, serverTimeOffsetMs } = syncState.getState();
  const valueHashesAtLastPull = hashValues(namespace.localValues.listEntries());
  const sentAt = clock.getNow();
  const page = await api.pullChanges({ dataEpoch, sinceRevision: cursor });
  assertNotAborted(signal);
  const receivedAt = clock.getNow();
  const { serverTime } = page;

  await saveInSlices(records, page.records, (slice) =>
    replica.mergePulledRecords(
      slice.flatMap((value) => parseEnvelope(value) ?? []),
      serverTime,
    ),
  );
  // A purchase during the request stored an entitlement that the page may predate.
  const hasEntitlementChanged = syncState.getState().entitlement !== entitlement;
  // The cursor follows the stored page, so that a crash repeats a page and never skips one.
  await syncState.updateState({
    cursor: page.cursor,
    lastServerTime: serverTime,
    valueHashesAtLastPull,
    serverTimeOffsetMs: getServerTimeOffsetMs(serverTimeOffsetMs, { sentAt, receivedAt, serverTime }),
    ...(!hasEntitlementChanged && { entitlement: page.entitlement }),
    ...(!page.hasMore && { lastSyncedAt: receivedAt }),
  });
  return page;
}

async function pullPages(context: SyncPassContext): Promise<void> {
  let pulledRecordCount = 0;
  let page = await pullPage(context);
  while (page.hasMore) {
    pulledRecordCount += page.records.length;
    context.onPullProgress(pulledRecordCount);
    page = await pullPage(context);
  }
}

/** Pushes, then pulls. It can fail at any step and be run again. */
export async function runSyncPass(context: SyncPassContext): Promise<void> {
  await context.namespace.loadHistory();
  assertNotAborted(context.signal);
  if (context.namespace.syncState.getState().dataEpoch === null) await fetchEpoch(context);
  await pushChanges(context);
  await pullPages(context);
}
