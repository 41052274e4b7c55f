import { MAX_PUSH_RECORD_COUNT } from '@/contracts/limits';
import { takeBatch } from '@/contracts/takeBatch';
import { parseEnvelope } from '@/contracts/validateRecord';
import type { Clock } from '@/services/clock/Clock';
import type { Namespace } from '@/storage/openNamespace';
import { saveInSlices } from '@/storage/saveInSlices';

import type { SyncApi } from './createSyncApi';

interface EpochContext {
  namespace: Namespace;
  api: SyncApi;
  clock: Clock;
}

interface SyncPassContext extends EpochContext {
  /** Aborted by an account change. */
  signal: AbortSignal;
  /** Called after each page that is not the last. */
  onPullProgress: (pulledRecordCount: number) => void;
}

/** Stores the server's epoch by an empty push. Rejects with StaleEpochError if another is already stored. */
export async function learnEpoch(context: EpochContext): Promise<void> {
  const {
    namespace: { syncState },
    api,
    clock,
  } = context;
  const { dataEpoch, serverTime } = await api.pushChanges({
    dataEpoch: syncState.getState().dataEpoch,
    records: [],
  });
  await syncState.updateState({ serverTimeOffsetMs: Math.round(serverTime - clock.getNow()) });
  await syncState.initializeEpoch(dataEpoch);
  // A concurrent request stored a different epoch, so the server has to judge that one.
  if (syncState.getState().dataEpoch !== dataEpoch) await learnEpoch(context);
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
    namespace.replica.markPushed(records, rejectedRecords);
    pendingRecords.splice(0, records.length);
  }
}

async function pullPages({ namespace, api, clock, signal, onPullProgress }: SyncPassContext): Promise<void> {
  const { records, replica, syncState } = namespace;
  let pulledRecordCount = 0;
  for (;;) {
    assertNotAborted(signal);
    const { dataEpoch, cursor } = syncState.getState();
    const page = await api.pullChanges({ dataEpoch, sinceRevision: cursor });
    assertNotAborted(signal);
    const receivedAt = clock.getNow();

    await saveInSlices(records, page.records, (slice) =>
      replica.mergePulledRecords(
        slice.flatMap((value) => parseEnvelope(value) ?? []),
        page.serverTime,
      ),
    );
    // The cursor follows the stored page, so that a crash repeats a page and never skips one.
    await syncState.updateState({
      cursor: page.cursor,
      entitlement: page.entitlement,
      serverTimeOffsetMs: Math.round(page.serverTime - receivedAt),
      ...(!page.hasMore && { lastSyncedAt: receivedAt }),
    });
    if (!page.hasMore) return;
    pulledRecordCount += page.records.length;
    onPullProgress(pulledRecordCount);
  }
}

/** Pushes, then pulls. It can fail at any step and be run again. */
export async function runSyncPass(context: SyncPassContext): Promise<void> {
  await context.namespace.loadHistory();
  assertNotAborted(context.signal);
  if (context.namespace.syncState.getState().dataEpoch === null) await learnEpoch(context);
  await pushPendingRecords(context);
  await pullPages(context);
}
