import { z } from 'zod';

import { entitlementSchema } from '@/contracts/entitlement';
import { countSchema, instantSchema, type Instant } from '@/contracts/records/primitives';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { parseJson } from '@/utils/parseJson';

const SYNC_STATE_KEY = 'sync';

/** Set when the device learns of Delete data, until the user has been told or has decided. */
const deletionNoticeSchema = z.object({
  /** Differs for each deletion. */
  id: z.string(),
  heldRecordCount: countSchema,
  /** The local values whose text may predate the deletion. */
  unsentTextKeys: z.array(z.string()),
});

export type DeletionNotice = z.infer<typeof deletionNoticeSchema>;

const syncStateSchema = z.object({
  /** Null until the first response from the server. */
  dataEpoch: countSchema.nullable(),
  /** The revision up to which every pulled record is stored. */
  cursor: countSchema,
  /** Server time minus device time. */
  serverTimeOffsetMs: z.int(),
  /** In the device's time. */
  lastSyncedAt: instantSchema.nullable(),
  /** The server's time of the last pull. */
  lastServerTime: instantSchema.nullable().default(null),
  /** True from an upgrade, whose stored state lacks this field, until the server has corrected the records. */
  hasFormat1Timestamps: z.boolean().default(true),
  entitlement: entitlementSchema.nullable().catch(null),
  hasDamagedData: z.boolean(),
  /** The local values when the last pull was sent. One that still has its hash predates any later Delete data. */
  valueHashesAtLastPull: z.record(z.string(), z.int()).default({}),
  deletionNotice: deletionNoticeSchema.nullable().default(null),
});

export type SyncState = z.infer<typeof syncStateSchema>;

const INITIAL_SYNC_STATE: SyncState = {
  dataEpoch: null,
  cursor: 0,
  serverTimeOffsetMs: 0,
  lastSyncedAt: null,
  lastServerTime: null,
  hasFormat1Timestamps: false,
  entitlement: null,
  hasDamagedData: false,
  valueHashesAtLastPull: {},
  deletionNotice: null,
};

/** Format 1 stored no `lastServerTime`. 0 before the first sync. */
export function getLastSyncServerTime({ lastSyncedAt, serverTimeOffsetMs }: SyncState): Instant {
  return lastSyncedAt === null ? 0 : lastSyncedAt + serverTimeOffsetMs;
}

export interface SyncStateStore {
  getState(): SyncState;
  /** The state changes only after it is stored. */
  updateState(changes: Partial<SyncState>): Promise<void>;
  /** Does nothing if an epoch is stored: a namespace never changes its epoch. */
  initializeEpoch(dataEpoch: number): Promise<void>;
  close(): void;
}

export async function openSyncState(storage: KeyValueStorage, onChange: () => void): Promise<SyncStateStore> {
  const queue = createSerialQueue();
  let state = parseJson(await storage.getItem(SYNC_STATE_KEY), syncStateSchema) ?? INITIAL_SYNC_STATE;

  async function saveState(nextState: SyncState): Promise<void> {
    await storage.setItem(SYNC_STATE_KEY, JSON.stringify(nextState));
    state = nextState;
    onChange();
  }

  return {
    getState: () => state,
    updateState: (changes) => queue.enqueue(() => saveState({ ...state, ...changes })),
    initializeEpoch: (dataEpoch) =>
      queue.enqueue(() => saveState({ ...state, dataEpoch: state.dataEpoch ?? dataEpoch })),
    close: queue.close,
  };
}
