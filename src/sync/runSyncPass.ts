import { MAX_PUSH_RECORD_COUNT } from '@/contracts/limits';
import type { PullResponse } from '@/contracts/syncProtocol';
import { takeBatch } from '@/contracts/takeBatch';
import { parseEnvelope } from '@/contracts/validateRecord';
import { saveInSlices } from '@/storage/records/saveInSlices';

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

async function pushPendingRecords({ namespace, api, signal }: SyncPassContext): Promise<void> {
  const pendingRecords = namespace.replica.listPendingRecords();
  while (pendingRecords.length > 0) {
    assertNotAborted(signal);
    const records = takeBatch(pendingRecords, MAX_PUSH_RECORD_COUNT);
    const { dataEpoch } = namespace.syncState.getState();
    const { rejectedRecords } = await api.pushChanges({ dataEpoch, records });
    assertNotAborted(signal);
    namespace.replica.markRecordsPushed(records, rejectedRecords);
    pendingRecords.splice(0, records.length);
  }
}

async function pullPage({ namespace, api, clock, signal }: SyncPassContext): Promise<PullResponse> {
  const { records, replica, syncState } = namespace;
  assertNotAborted(signal);
  const { dataEpoch, cursor, entitlement, serverTimeOffsetMs } = syncState.getState();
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
  await pushPendingRecords(context);
  await pullPages(context);
}
