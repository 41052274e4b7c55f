import { isFutureTimestamp } from '@/contracts/futureTimestamps';
import { MAX_PUSH_RECORD_COUNT } from '@/contracts/limits';
import { isWritableRecordType } from '@/contracts/recordRules';
import type { Instant } from '@/contracts/records';
import type { PullResponse } from '@/contracts/syncProtocol';
import { takeBatch } from '@/contracts/takeBatch';
import { parseEnvelope } from '@/contracts/validateRecord';
import type { Namespace } from '@/storage/openNamespace';
import { getLastSyncServerTime, type SyncState } from '@/storage/openSyncState';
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

/** The device's state when it requested a pull page. */
interface RequestSnapshot {
  state: SyncState;
  valueHashes: SyncState['valueHashesAtLastPull'];
  sentAt: Instant;
}

interface ReceivedPage extends RequestSnapshot {
  page: PullResponse;
  receivedAt: Instant;
}

interface PushResult {
  /** The records whose timestamps the server corrected. They are still pending. */
  correctionCount: number;
  /** Comes with the last batch. */
  receivedPage?: ReceivedPage;
}

function createRequestSnapshot({ namespace, clock }: SyncPassContext): RequestSnapshot {
  return {
    state: namespace.syncState.getState(),
    valueHashes: hashValues(namespace.localValues.listEntries()),
    sentAt: clock.getNow(),
  };
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The sync pass was aborted');
}

/** Format 1 stored future timestamps as they were. Pushing those records makes the server correct them. */
async function markFutureRecordsDirty({ records, replica, syncState }: Namespace): Promise<void> {
  const lastServerTime = getLastSyncServerTime(syncState.getState());
  const futureRecords = replica
    .listStoredRecords()
    .filter(({ isDirty, isInvalid }) => !isDirty && !isInvalid)
    .map(({ record }) => record)
    .filter(
      ({ type, updatedAt }) => isWritableRecordType(type) && isFutureTimestamp(updatedAt, lastServerTime),
    );
  await saveInSlices(records, futureRecords, replica.markRecordsDirty);
}

async function pushPendingRecords(context: SyncPassContext): Promise<PushResult> {
  const { namespace, api, clock, signal } = context;
  const pendingRecords = namespace.replica.listPendingRecords();
  const result: PushResult = { correctionCount: 0 };
  while (pendingRecords.length > 0) {
    assertNotAborted(signal);
    const records = takeBatch(pendingRecords, MAX_PUSH_RECORD_COUNT);
    pendingRecords.splice(0, records.length);
    const snapshot = createRequestSnapshot(context);
    const { dataEpoch, hasFormat1Timestamps, cursor } = snapshot.state;
    const { rejectedRecords, corrections, page } = await api.pushChanges({
      dataEpoch,
      records,
      format1Cursor: hasFormat1Timestamps ? cursor : null,
      ...(pendingRecords.length === 0 && { sinceRevision: cursor }),
    });
    assertNotAborted(signal);
    result.receivedPage = page && { ...snapshot, page, receivedAt: clock.getNow() };
    result.correctionCount += corrections.length;
    // A corrected record differs from the sent one, so it stays dirty.
    namespace.replica.correctTimestamps(corrections);
    namespace.replica.markRecordsPushed(records, rejectedRecords);
  }
  return result;
}

/** Resolves to the page that came with the last push, if there was one. */
async function pushChanges(context: SyncPassContext): Promise<ReceivedPage | undefined> {
  const { namespace } = context;
  const { hasFormat1Timestamps } = namespace.syncState.getState();
  if (hasFormat1Timestamps) await markFutureRecordsDirty(namespace);
  const { correctionCount, receivedPage } = await pushPendingRecords(context);
  // After a crash, an unsaved correction would be repeated with a later time and beat the edits since.
  if (correctionCount > 0 || hasFormat1Timestamps) await namespace.records.flush();
  if (hasFormat1Timestamps) await namespace.syncState.updateState({ hasFormat1Timestamps: false });
  return correctionCount > 0 ? (await pushPendingRecords(context)).receivedPage : receivedPage;
}

async function requestPage(context: SyncPassContext): Promise<ReceivedPage> {
  assertNotAborted(context.signal);
  const snapshot = createRequestSnapshot(context);
  const { dataEpoch, cursor } = snapshot.state;
  const page = await context.api.pullChanges({ dataEpoch, sinceRevision: cursor });
  return { ...snapshot, page, receivedAt: context.clock.getNow() };
}

async function storePage(
  { namespace, signal }: SyncPassContext,
  { page, state, valueHashes, sentAt, receivedAt }: ReceivedPage,
): Promise<PullResponse> {
  assertNotAborted(signal);
  const { records, replica, syncState } = namespace;
  const { entitlement, serverTimeOffsetMs } = state;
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
    valueHashesAtLastPull: valueHashes,
    serverTimeOffsetMs: getServerTimeOffsetMs(serverTimeOffsetMs, { sentAt, receivedAt, serverTime }),
    ...(!hasEntitlementChanged && { entitlement: page.entitlement }),
    ...(!page.hasMore && { lastSyncedAt: receivedAt }),
  });
  return page;
}

async function pullPages(context: SyncPassContext, firstPage?: ReceivedPage): Promise<void> {
  let pulledRecordCount = 0;
  let page = await storePage(context, firstPage ?? (await requestPage(context)));
  while (page.hasMore) {
    pulledRecordCount += page.records.length;
    context.onPullProgress(pulledRecordCount);
    page = await storePage(context, await requestPage(context));
  }
}

/** Pushes, then pulls. It can fail at any step and be run again. */
export async function runSyncPass(context: SyncPassContext): Promise<void> {
  await context.namespace.loadHistory();
  assertNotAborted(context.signal);
  if (context.namespace.syncState.getState().dataEpoch === null) await fetchEpoch(context);
  const firstPage = await pushChanges(context);
  await pullPages(context, firstPage);
}
