import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { isFutureTimestamp } from '@/contracts/futureTimestamps';
import { isGeneratedField } from '@/contracts/generatedValues';
import { getRecordKey } from '@/contracts/syncRecord';
import { isSlot } from '@/contracts/textVersions';

/** The id of an occurrence, and of its timebox, holds its date. */
export const hasDeterministicId = ({ type, id }) =>
  ['dayPlan', 'habitCheck', 'settings'].includes(type) || /_\d{4}-\d\d-\d\d/.test(id);

/**
 * Lists every edit that a device makes, and derives from them what the server must hold in the end. It
 * shares no merge code with the app.
 */
export function createEditLog(clock) {
  const editsByField = new Map();
  const erasedRecords = [];
  const restoredKeys = new Set();

  /**
   * `isSaved` is set once the app has reported the edit as stored. An edit with a null `dataEpoch` may be
   * lost to Delete data, and one that is not `isOrdered` may get another timestamp.
   */
  function addEdits(record, fields, details) {
    // Slots and the step array of format 1 change without a timestamp. The text oracle covers them.
    // An imported record can hold generated values, which a later version of their series replaces.
    const userFields = fields.filter(
      (field) => !isSlot(field) && field !== 'steps' && !isGeneratedField(record, field),
    );
    return userFields.map((field) => {
      const key = getRecordKey(record);
      const time = record.fieldUpdatedAt[field];
      // The server replaces a future timestamp with its time at the push.
      const isFuture = isFutureTimestamp(time, clock.getNow());
      const edit = {
        key,
        field,
        value: record.fields[field],
        minTime: isFuture ? clock.getNow() : time,
        maxTime: isFuture ? Infinity : time,
        isSaved: false,
        ...details,
      };
      const fieldKey = `${key}.${field}`;
      editsByField.set(fieldKey, [...(editsByField.get(fieldKey) ?? []), edit]);
      return edit;
    });
  }

  function assertSavedEditsSurvive(uid, dataEpoch, recordsByKey) {
    for (const [fieldKey, edits] of editsByField) {
      const savedEdits = edits.filter(
        (edit) => edit.isSaved && edit.isOrdered && edit.uid === uid && edit.dataEpoch === dataEpoch,
      );
      if (savedEdits.length === 0) continue;
      const lastSavedTime = Math.max(...savedEdits.map((edit) => edit.minTime));
      const allowedValues = edits
        .filter((edit) => !edit.isOrdered || edit.maxTime >= lastSavedTime)
        .map((edit) => edit.value);
      const value = recordsByKey.get(edits[0].key)?.fields[edits[0].field];
      assert(
        allowedValues.some((allowed) => isDeepStrictEqual(allowed, value)),
        `Lost edit: ${fieldKey} is ${JSON.stringify(value)}, expected one of ${JSON.stringify(allowedValues)}`,
      );
    }
  }

  return {
    addEdits,
    /** The user has asked for these records, so they may exist after Delete data. */
    allowRestore: (records) => records.forEach((record) => restoredKeys.add(getRecordKey(record))),

    addDeletion(uid, records) {
      const uniqueRecords = records.filter((record) => !hasDeterministicId(record));
      erasedRecords.push(...uniqueRecords.map((record) => ({ uid, key: getRecordKey(record) })));
    },

    assertAccount(uid, dataEpoch, records) {
      const recordsByKey = new Map(records.map((record) => [getRecordKey(record), record]));
      assertSavedEditsSurvive(uid, dataEpoch, recordsByKey);
      for (const { key } of erasedRecords.filter((erased) => erased.uid === uid)) {
        assert(!recordsByKey.has(key) || restoredKeys.has(key), `Resurrected after Delete data: ${key}`);
      }
    },
  };
}
