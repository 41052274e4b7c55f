import type { RecordTypeWith } from '@/contracts/recordRules';
import type {
  Entity,
  Instant,
  LocalDate,
  RecordFields,
  RecordType,
  WritableRecordType,
} from '@/contracts/records';
import type { SyncRecord } from '@/contracts/syncRecord';
import type { OtherVersion } from '@/contracts/textVersions';
import type { Interval } from '@/domain/dates/intervals';

/** Types that have a `date` field. */
export type DatedRecordType = RecordTypeWith<{ partitionField: 'date' }>;
/** Types that are positioned by an instant: `start` and `startedAt`. */
export type TimedRecordType = RecordTypeWith<{ partitionField: 'start' | 'startedAt' }>;

interface FieldsChange<Type extends WritableRecordType> {
  type: Type;
  id: string;
  /**
   * The text that the user's editor or draft started from. Text that another device has written since then is
   * kept as an other version. Without it, the stored text counts as seen.
   */
  seenFields?: Partial<RecordFields<Type>>;
}

export type RecordChange = {
  [Type in WritableRecordType]:
    | (FieldsChange<Type> & { operation: 'upsert'; fields: RecordFields<Type> })
    | { operation: 'generate'; type: Type; id: string; fields: RecordFields<Type>; sourceVersion: Instant }
    | {
        operation: 'regenerate';
        type: Type;
        id: string;
        fields: Partial<RecordFields<Type>>;
        sourceVersion: Instant;
      }
    | (FieldsChange<Type> & { operation: 'update' | 'restore'; fields: Partial<RecordFields<Type>> })
    | { operation: 'delete' | 'erase' | 'commit' | 'discard'; type: Type; id: string }
    | { operation: 'discardVersion'; type: Type; id: string; version: OtherVersion };
}[WritableRecordType];

/** Reverts one write with a later write, so it also works after a sync. */
export interface Undo<Result = void> {
  (): Result;
  /** False once the undo would change nothing, as after a delete on another device. If absent, it always works. */
  isAvailable?: () => boolean;
}

/**
 * A secondary in-memory index. Declare it as a module constant: the store builds it on first use, or during
 * the load if `openNamespace` received it, and maintains it on each write. A null key leaves the record out,
 * and an array lists it under each key.
 */
export interface RecordIndex<Type extends RecordType> {
  type: Type;
  getKey: (entity: Entity<Type>) => string | readonly string[] | null;
}

export type AnyRecordIndex = { [Type in RecordType]: RecordIndex<Type> }[RecordType];

/**
 * The reads that need no loading check. Each reader below adds the reads that need more records in memory.
 * All reads are synchronous, hide deleted records and have no defined order.
 */
export interface LaunchReader {
  /** For the settings, or an `id` that came from a loaded record. */
  getRecord<Type extends RecordType>(type: Type, id: string): Entity<Type> | undefined;
  listUndated<Type extends Exclude<RecordType, RecordTypeWith<{ partitionField: string }>>>(
    type: Type,
  ): readonly Entity<Type>[];
  /** The text of a live record that a write replaced without its author having seen it, newest first. */
  listOtherVersions(type: RecordType, id: string): OtherVersion[];
  /** Like a non-empty `listOtherVersions`, but computed once for each version of the record. */
  hasOtherVersions(type: RecordType, id: string): boolean;
  /** The latest timestamp of `fieldNames` and their nested fields, or 0 if the record has none of them. */
  getFieldsUpdatedAt(type: RecordType, id: string, fieldNames: readonly string[]): Instant;
  /** True until the server has accepted the record's last change. */
  isDirty(type: RecordType, id: string): boolean;
  /** True for a live record that `generate` wrote, until it is edited, pulled or committed. */
  isProvisional(type: RecordType, id: string): boolean;
  /** True for a live or deleted record that is not provisional. */
  isStored(type: RecordType, id: string): boolean;
  /** True for a deleted record whose title was cleared. */
  isErased(type: RecordTypeWith<{ titleField: string }>, id: string): boolean;
  /** True for a live or deleted record that holds more than generated values. */
  isEdited(type: RecordType, id: string): boolean;
}

/** The reads that need their days to be loaded. */
export interface DayReader extends LaunchReader {
  /** A null `date` lists the Later tasks. A long Later list is complete only with the history. */
  listByDate<Type extends DatedRecordType>(type: Type, date: LocalDate | null): readonly Entity<Type>[];
  /** Lists the records that start inside `interval`. */
  listByStart<Type extends TimedRecordType>(type: Type, interval: Interval): readonly Entity<Type>[];
  /** Lists the records on the loaded days that belong to `parentId`, such as the timeboxes of a task. */
  listByParent<Type extends RecordType>(index: RecordIndex<Type>, parentId: string): readonly Entity<Type>[];
}

/** Every read, including those that need the whole history. */
export interface RecordReader extends DayReader {
  listByIndex<Type extends RecordType>(index: RecordIndex<Type>, key: string): readonly Entity<Type>[];
  /** The deleted records of every type that still hold text, in stored form. */
  listRestorableRecords(): SyncRecord[];
  listProvisional<Type extends RecordType>(type: Type): Entity<Type>[];
  /** Linear in the history of `type`. */
  listAll<Type extends RecordType>(type: Type): readonly Entity<Type>[];
}

export interface RecordStore extends RecordReader {
  /** Today, yesterday and the undated records are loaded at launch; the history follows. */
  isDayLoaded(date: LocalDate): boolean;
  isHistoryLoaded(): boolean;
  /** Increases whenever a record changes or loads, or a day or the history finishes loading. */
  getRevision(): number;
  /**
   * Applies `changes` in memory at once and persists them in the background. `upsert` creates the record or
   * sets the given fields; `update` and `delete` skip a missing or deleted record. `delete` keeps the text for
   * `restore`; `erase` also clears it, and has no undo. Throws, and applies nothing,
   * if a record would fail its schema.
   * `generate`, `commit` and `discard` apply only to provisional or missing records. `regenerate` replaces the
   * given generated values of any other record, unless it has a later source version. These four have no undo.
   */
  write(changes: readonly RecordChange[]): Undo;
  /** The clock of the records' timestamps. For a guest it is the device's. */
  estimateServerTime: () => Instant;
  /** Loads one day ahead of the history. */
  loadDay(date: LocalDate): Promise<void>;
  /** The dates that `loadDay` has been called with since the launch. */
  listRequestedDates(): LocalDate[];
  /** Resolves when every earlier write and local value is stored, and rejects when storage fails. */
  flush(): Promise<void>;
  subscribe: (listener: () => void) => () => void;
}
