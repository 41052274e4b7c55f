import type { Instant } from '@/contracts/records';
import type { SyncRecord } from '@/contracts/syncRecord';
import type { BlockRule } from '@/domain/blocking/blockList';

export const EXPORT_FORMAT = 'tidebox-export';

export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Stops the operation at its next slice. */
  signal?: AbortSignal;
}

/** The signal aborted an operation that had changed nothing. */
export class TransferAbortedError extends Error {}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TransferAbortedError('signal is aborted');
}

export type SyncFailure = 'offline' | 'signInRequired';

/** Why an export would be incomplete. */
export interface ExportGaps {
  syncFailure: SyncFailure | null;
  lastSyncedAt: Instant | null;
  /** The records that only a newer version can read. The server keeps those. */
  unreadableRecordCount: number;
}

/** The validated content of an export file. */
export interface ExportContent {
  /** One for each key, and none of a type that only the server writes. */
  records: SyncRecord[];
  insightCount: number;
  blockRules: BlockRule[];
}

/** As much of a refused record as could be read. */
export interface DamagedRecord {
  index: number;
  type: string;
  fields: Record<string, unknown>;
}

export type ImportErrorCode = 'notTideboxFile' | 'damaged' | 'newerVersion' | SyncFailure;

/** Nothing was changed. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly damagedRecord?: DamagedRecord,
  ) {
    super(message);
  }
}

/** `deleted`: the file holds a later deletion. `restored`: the record was deleted after the export. */
export type ImportEffect = 'added' | 'changed' | 'deleted' | 'restored';

export interface ImportSummary {
  /** `titles` holds the first few. */
  effects: Record<ImportEffect, { count: number; titles: string[] }>;
  addedBlockRuleCount: number;
}

export interface ImportResult extends ImportSummary {
  status: 'complete' | 'aborted' | 'saveFailed';
  /** Those of the counted records that are only in memory. Their save is retried. */
  unsavedCount: number;
  /** The records that the import did not reach. */
  remainingCount: number;
}

export interface DataTransfer {
  /** Never rejects for a failed sync. Resolves to null if an export would be complete. */
  syncBeforeExport(): Promise<ExportGaps | null>;
  /** Passes the text of the export file to `appendText` in slices. */
  exportData(appendText: (text: string) => void, options?: ProgressOptions): Promise<void>;
  /** Syncs, and returns what an import with `shouldRestore` would do. Rejects with ImportError if the sync fails. */
  previewImport(content: ExportContent, options?: ProgressOptions): Promise<ImportSummary>;
  /** Rejects only if nothing was changed. Otherwise the result counts what was. */
  importData(
    content: ExportContent,
    options?: ProgressOptions & { shouldRestore?: boolean },
  ): Promise<ImportResult>;
}
