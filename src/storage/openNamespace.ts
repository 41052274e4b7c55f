import type { Instant, LocalDate, RecordType } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getLocalDate } from '@/domain/dates/wallClock';
import type { AppServices } from '@/services/AppServices';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { createEmitter } from '@/utils/createEmitter';
import { createRetryingOperation } from '@/utils/createRetryingOperation';
import { createSerialQueue, type SerialQueue } from '@/utils/createSerialQueue';

import { createLocalValueStore, type PersistentValueStore } from './values/createLocalValueStore';
import { createRecordReplica, type RecordReplica } from './records/createRecordReplica';
import { createRecordTable } from './records/createRecordTable';
import { createRecordWriter } from './records/createRecordWriter';
import { replaceDamagedSegment } from './segments/damagedSegments';
import { openSegmentStore } from './segments/openSegmentStore';
import { getLastSyncServerTime, openSyncState, type SyncStateStore } from './openSyncState';
import { migrateUnsyncedText } from './records/migrateUnsyncedText';
import { listDayPartitions } from './records/partitions';
import { createRecordQueries, PARTITION_INDEXES } from './records/recordQueries';
import type { AnyRecordIndex, RecordIndex, RecordStore } from './records/RecordStore';
import { scopeStorage } from './scopeStorage';
import type { StoredRecord } from './records/StoredRecord';

/** Everything that the device stores for the guest or for one account. */
export interface Namespace {
  name: string;
  storage: KeyValueStorage;
  /** Its listeners are also called on a change of `syncState` or of the storage failure. */
  records: RecordStore;
  replica: RecordReplica;
  localValues: PersistentValueStore;
  syncState: SyncStateStore;
  /** The device's time, corrected by the last response. */
  estimateServerTime: () => Instant;
  /** Rejects if a read fails; the load is then retried in the background. */
  loadHistory(): Promise<void>;
  startHistoryLoad(): void;
  getStorageFailure(): 'write' | 'read' | null;
  /** Blocks every load and save while `operation` runs. */
  runExclusive: SerialQueue['enqueue'];
  /** Clears the timers. Saves that are already queued still run. */
  stopRetrying(): void;
  /** Nothing is read or written after this. */
  close(): void;
}

const DEVICE_ID_PART_LENGTH = 6;

export type StorageServices = Pick<
  AppServices,
  'storage' | 'clock' | 'createId' | 'installationId' | 'reportError'
>;

/** Both parameters end in a random id. A backup copies `namespaceName` to another phone, but not `installationId`. */
function getDeviceId(namespaceName: string, installationId: string): string {
  return [namespaceName, installationId]
    .map((id) => id.replace(/\W/g, '').slice(-DEVICE_ID_PART_LENGTH))
    .join('');
}

/**
 * Resolves when the first screen's records are loaded, and rejects if a read fails. `indexes` are filled as
 * the records load.
 */
export async function openNamespace(
  services: StorageServices,
  name: string,
  indexes: readonly AnyRecordIndex[],
  { isGuest = false }: { isGuest?: boolean } = {},
): Promise<Namespace> {
  const { clock, createId, reportError } = services;
  const storage = scopeStorage(services.storage, name);
  const deviceId = getDeviceId(name, services.installationId);
  const queue = createSerialQueue();
  const emitter = createEmitter();
  const table = createRecordTable([...PARTITION_INDEXES, ...(indexes as RecordIndex<RecordType>[])]);
  const saveOperation = createRetryingOperation(() => queue.enqueue(saveChanges), {
    onError: (error) => reportError(error, 'saveChanges'),
    onFailureChange: emitter.emit,
  });
  const historyOperation = createRetryingOperation(loadHistory, {
    onError: (error) => reportError(error, 'loadHistory'),
    onFailureChange: emitter.emit,
  });
  const localValues = createLocalValueStore(storage, saveOperation.startOperation);
  const today = getLocalDate(clock.getNow(), clock.getTimeZone());
  const loadedDates = new Set([today, addDaysToDate(today, -1)]);
  const requestedDates = new Set<LocalDate>();
  const queuedDates = new Set<LocalDate>();
  let isHistoryLoaded = false;

  const syncState = await openSyncState(storage, emitter.emit);
  const launchState = syncState.getState();
  // Format 1 stored no sync state before the first response, so an account that never pulled can hold its text too.
  const canHoldFormat1Text = launchState.hasFormat1Timestamps || (!isGuest && launchState.cursor === 0);
  const segments = await openSegmentStore({
    storage,
    table,
    deviceId,
    migrateStoredRecord: (stored) =>
      canHoldFormat1Text ? migrateUnsyncedText(stored, deviceId, getLastSyncServerTime(launchState)) : stored,
    replaceDamagedSegment: (segmentId, text) =>
      replaceDamagedSegment(storage, syncState, { segmentId, text, copyId: createId() }),
  });
  await segments.loadLaunchSegments(listDayPartitions(today, clock.getTimeZone()));
  await localValues.load();

  async function saveChanges(): Promise<void> {
    // A cleared draft must never be stored before the tasks that were made from it.
    const saveLocalValues = localValues.prepareSave();
    await segments.saveSegments();
    await saveLocalValues();
  }

  function commitRecords(storedRecords: readonly StoredRecord[]): void {
    if (storedRecords.length === 0) return;
    for (const stored of storedRecords) segments.markRowUnsaved(table.setRecord(stored));
    saveOperation.startOperation();
    emitter.emit();
  }

  async function loadHistory(): Promise<void> {
    while (!isHistoryLoaded) {
      const isComplete = await queue.enqueue(segments.loadHistorySlice);
      if (!isComplete || isHistoryLoaded) continue;
      isHistoryLoaded = true;
      // Stores the repaired indexes.
      saveOperation.startOperation();
      emitter.emit();
    }
  }

  function isDayLoaded(date: LocalDate): boolean {
    return isHistoryLoaded || loadedDates.has(date);
  }

  function waitUntilDayIsLoaded(date: LocalDate): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = emitter.subscribe(resolveIfLoaded);
      function resolveIfLoaded(): void {
        if (!isDayLoaded(date)) return;
        unsubscribe();
        resolve();
      }
      resolveIfLoaded();
    });
  }

  /** Also loads the other queued dates, so that the screens render once for a week and not once for each day. */
  async function loadWithQueuedDates(firstDate: LocalDate): Promise<void> {
    const dates = [firstDate, ...queuedDates].filter((date) => !isDayLoaded(date));
    // After a failed read, each date is tried alone.
    queuedDates.clear();
    if (dates.length === 0) return;
    const timeZone = clock.getTimeZone();
    await segments.loadPartitions([...new Set(dates.flatMap((date) => listDayPartitions(date, timeZone)))]);
    dates.forEach((date) => loadedDates.add(date));
    emitter.emit();
  }

  async function loadDay(date: LocalDate): Promise<void> {
    const isNewRequest = !requestedDates.has(date);
    requestedDates.add(date);
    if (isNewRequest && isHistoryLoaded) emitter.emit();
    if (isDayLoaded(date)) return;
    queuedDates.add(date);
    try {
      await queue.enqueue(() => loadWithQueuedDates(date));
    } catch (error) {
      reportError(error, 'loadDay');
      // The day then arrives with the history, whose load shows the failure and is retried.
      historyOperation.startOperation();
      await waitUntilDayIsLoaded(date);
    }
  }

  /** A clock that was set back cannot date an edit before the last pull. */
  function estimateServerTime(): Instant {
    const { serverTimeOffsetMs, lastServerTime } = syncState.getState();
    return Math.max(Math.round(clock.getNow() + serverTimeOffsetMs), lastServerTime ?? 0);
  }

  function stopRetrying(): void {
    saveOperation.stopRetrying();
    historyOperation.stopRetrying();
  }

  return {
    name,
    storage,
    localValues,
    syncState,
    estimateServerTime,
    replica: createRecordReplica(table, deviceId, commitRecords),
    records: {
      ...createRecordQueries(table),
      write: createRecordWriter({
        table,
        deviceId,
        commitRecords,
        getNow: estimateServerTime,
      }),
      estimateServerTime,
      isDayLoaded,
      isHistoryLoaded: () => isHistoryLoaded,
      // No term ever decreases, so the sum changes whenever one does.
      getRevision: () => table.getRevision() + loadedDates.size + Number(isHistoryLoaded),
      loadDay,
      listRequestedDates: () => [...requestedDates],
      flush: saveOperation.runOperation,
      subscribe: emitter.subscribe,
    },
    loadHistory: historyOperation.runOperation,
    startHistoryLoad: historyOperation.startOperation,
    getStorageFailure() {
      if (saveOperation.hasFailed()) return 'write';
      return historyOperation.hasFailed() ? 'read' : null;
    },
    runExclusive: queue.enqueue,
    stopRetrying,
    close() {
      stopRetrying();
      queue.close();
      syncState.close();
    },
  };
}
