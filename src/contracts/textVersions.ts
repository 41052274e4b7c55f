/**
 * Keeps text that the last write replaced without its author having seen it.
 *
 * A write of a text field also stores the text in a slot, the field `versions.<slotId>.<field>`, which only that
 * device fills. It sets the slots that its author saw to null and leaves their timestamps. Null wins that tie and
 * loses to the slot's next text, so slots merge like any field. A slot that still holds text, and differs from the
 * field, is an other version.
 */
import { isGeneratedField } from './generatedValues';
import { listTextFields, type Fields } from './nestedFields';
import { getRecordRules } from './recordRules';
import type { Instant } from './records/primitives';
import { getCreationTime, type SyncRecord } from './syncRecord';

export interface OtherVersion {
  /** In stored form, such as `notes` or `steps.<id>.title`. */
  field: string;
  text: string;
}

const SLOT_PREFIX = 'versions.';
/** Holds the text that a field had before its first slot: that of the record's creation, or of format 1. */
const BASE_SLOT_ID = 'base';

function getSlot(slotId: string, field: string): string {
  return `${SLOT_PREFIX}${slotId}.${field}`;
}

export function isSlot(field: string): boolean {
  return field.startsWith(SLOT_PREFIX);
}

function getSlotId(slot: string): string {
  return slot.slice(SLOT_PREFIX.length, slot.indexOf('.', SLOT_PREFIX.length));
}

function getSlotField(slot: string): string {
  return slot.slice(slot.indexOf('.', SLOT_PREFIX.length) + 1);
}

export function listSlots({ fields }: SyncRecord): string[] {
  return Object.keys(fields).filter(isSlot);
}

function listFieldSlots(record: SyncRecord, field: string): string[] {
  return listSlots(record).filter((slot) => getSlotField(slot) === field);
}

/** The slots that `deviceId` has filled for `field`, then its next one. */
function listDeviceSlots(record: SyncRecord, deviceId: string, field: string): string[] {
  const slots: string[] = [];
  for (let index = 0; ; index += 1) {
    const slot = getSlot(`${deviceId}${index}`, field);
    slots.push(slot);
    if (!Object.hasOwn(record.fields, slot)) return slots;
  }
}

function getTimestamp(record: SyncRecord, field: string): Instant {
  return record.fieldUpdatedAt[field] ?? 0;
}

/** The text of a field or a slot. The step array of format 1 reads as one line for each step. */
function getText(record: SyncRecord, field: string): string {
  const value = record.fields[field];
  if (Array.isArray(value)) return value.map((step) => `${step?.title}, ${step?.minutes} min`).join('\n');
  return typeof value === 'string' ? value : '';
}

function setSlot(record: SyncRecord, slot: string, text: unknown, timestamp: Instant): SyncRecord {
  return {
    ...record,
    updatedAt: Math.max(record.updatedAt, timestamp),
    fields: { ...record.fields, [slot]: text },
    fieldUpdatedAt: { ...record.fieldUpdatedAt, [slot]: timestamp },
  };
}

/** The text fields that hold one string, which excludes the step array of format 1. */
export function listVersionedFields(type: string, fields: Fields): string[] {
  return listTextFields(type, fields).filter((field) => !Array.isArray(fields[field]));
}

/**
 * A field without slots has an implicit base slot, so that unedited text is stored once. This stores it. Generated
 * text has none, because its source keeps it.
 */
export function addBaseSlot(record: SyncRecord, field: string): SyncRecord {
  if (!Object.hasOwn(record.fields, field) || listFieldSlots(record, field).length > 0) return record;
  if (isGeneratedField(record, field)) return record;
  return setSlot(record, getSlot(BASE_SLOT_ID, field), record.fields[field], getTimestamp(record, field));
}

/** Adds a base slot to `record` for each field that has slots only in `other`, so that the two can be merged. */
export function alignSlots(record: SyncRecord, other: SyncRecord): SyncRecord {
  return listSlots(other).map(getSlotField).reduce(addBaseSlot, record);
}

/** Stores `text` in an empty slot of `deviceId`. `timestamp` must be later than that of any of its slots for `field`. */
export function addVersion(
  record: SyncRecord,
  { field, text }: OtherVersion,
  deviceId: string,
  timestamp: Instant,
): SyncRecord {
  const slot = listDeviceSlots(record, deviceId, field).find((candidate) => !record.fields[candidate])!;
  return setSlot(record, slot, text || null, timestamp);
}

/**
 * Gives the text that format 1 had not synced a slot of `deviceId`: that of the last write, and of any after
 * `syncedAt`. Format 1 did not record which text a write replaced, so only that of the record's creation counts as
 * seen until `removeSeenText`. Each device creates a shared record for itself, so there none does.
 */
export function addFormat1Versions(record: SyncRecord, deviceId: string, syncedAt: Instant): SyncRecord {
  const createdAt = getCreationTime(record);
  const { isShared } = getRecordRules(record.type);
  let result = record;
  for (const field of listTextFields(record.type, record.fields)) {
    const timestamp = getTimestamp(record, field);
    const isUnsynced = timestamp > createdAt && (timestamp > syncedAt || timestamp === record.updatedAt);
    if (!isUnsynced || listFieldSlots(record, field).length > 0) continue;
    if (!isShared) result = setSlot(result, getSlot(BASE_SLOT_ID, field), null, createdAt);
    result = addVersion(result, { field, text: getText(record, field) }, deviceId, timestamp);
  }
  return result;
}

/** Empties each implicit base slot of `seenRecord` whose text `record` replaces. Its author had pulled `seenRecord`. */
export function removeSeenText(seenRecord: SyncRecord, record: SyncRecord): SyncRecord {
  const alignedRecord = alignSlots(seenRecord, record);
  return listSlots(alignedRecord)
    .filter((slot) => !Object.hasOwn(seenRecord.fields, slot) && !record.fields[slot])
    .reduce((result, slot) => setSlot(result, slot, null, getTimestamp(alignedRecord, slot)), seenRecord);
}

/** Empties the slots of `field` that hold `text`. Returns `record` itself if none does. */
export function removeVersion(record: SyncRecord, { field, text }: OtherVersion): SyncRecord {
  return listFieldSlots(record, field)
    .filter((slot) => getText(record, slot) === text)
    .reduce((result, slot) => setSlot(result, slot, null, getTimestamp(record, slot)), record);
}

export function isWrittenByDevice(record: SyncRecord, field: string, deviceId: string): boolean {
  return listDeviceSlots(record, deviceId, field).some(
    (slot) => record.fields[slot] === record.fields[field],
  );
}

/** Newest first, and each text of a field once. */
export function listOtherVersions(record: SyncRecord): OtherVersion[] {
  const versionsByKey = new Map<string, OtherVersion>();
  const slots = listSlots(record).sort(
    (a, b) => getTimestamp(record, b) - getTimestamp(record, a) || (a < b ? -1 : 1),
  );
  for (const slot of slots) {
    const field = getSlotField(slot);
    const text = getText(record, slot);
    if (text === '' || text === getText(record, field)) continue;
    versionsByKey.set(`${field}:${text}`, { field, text });
  }
  return [...versionsByKey.values()];
}

/** Appends its timestamp to the id of each selected slot, so that no other write shares that slot. */
function detachSlots(record: SyncRecord, isSelected: (slot: string) => boolean): SyncRecord {
  const getName = (name: string): string =>
    isSlot(name) && isSelected(name)
      ? getSlot(`${getSlotId(name)}${getTimestamp(record, name)}`, getSlotField(name))
      : name;
  const renameKeys = <Value>(values: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(values).map(([name, value]) => [getName(name), value]));
  return { ...record, fields: renameKeys(record.fields), fieldUpdatedAt: renameKeys(record.fieldUpdatedAt) };
}

/**
 * Renames the base slots of `record`. For a record that shares its id, but no history, with the one that it
 * merges into: there the later base slot would replace the earlier.
 */
export function detachBaseSlots(record: SyncRecord): SyncRecord {
  const explicitRecord = listVersionedFields(record.type, record.fields).reduce(addBaseSlot, record);
  return detachSlots(explicitRecord, (slot) => getSlotId(slot) === BASE_SLOT_ID);
}

/**
 * Renames the slots of other devices whose timestamp is in `timestamps`. For a record whose timestamps are about
 * to be replaced: an imported copy of a slot would otherwise overwrite the text that the slot holds by now.
 */
export function detachForeignSlots(
  record: SyncRecord,
  deviceId: string,
  timestamps: readonly Instant[],
): SyncRecord {
  return detachSlots(
    record,
    (slot) =>
      timestamps.includes(getTimestamp(record, slot)) &&
      getSlotId(slot) !== BASE_SLOT_ID &&
      !listDeviceSlots(record, deviceId, getSlotField(slot)).includes(slot),
  );
}
