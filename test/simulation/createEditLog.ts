import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { getCreationTime, getRecordKey } from '@/contracts/syncRecord';
import { isSlot } from '@/contracts/textVersions';

export const hasDeterministicId = ({ type }) => ['dayPlan', 'habitCheck', 'settings'].includes(type);

/**
 * Lists every edit that a device makes, and derives from them what the server must hold in the end. It
 * shares no merge code with the app.
 */
export function createEditLog() {
  const editsByField = new Map();
  const erasedRecords = [];
  const erasedKeys = new Set();
  const importedKeys = new Set();

  /**
   * `isSaved` is set once the app has reported the edit as stored. An edit with a null `dataEpoch` may be
   * lost to Delete data, and one that is not `isOrdered` may get another timestamp.
   */
  function addEdits(record, fields, details) {
    const userFields = fields.filter((field) => !isSlot(field));
    return userFields.map((field) => {
      const key = getRecordKey(record);
      const edit = {
        key,
        field,
        value: record.fields[field],
        time: record.fieldUpdatedAt[field],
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
      const lastSavedTime = Math.max(...savedEdits.map((edit) => edit.time));
      const allowedValues = edits
        .filter((edit) => !edit.isOrdered || edit.time >= lastSavedTime)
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
    addImport: (records) => records.forEach((record) => importedKeys.add(getRecordKey(record))),

    wasErased: (record) => erasedKeys.has(getRecordKey(record)),

    addDeletion(uid, records, deletedAt) {
      records.forEach((record) => erasedKeys.add(getRecordKey(record)));
      const olderRecords = records.filter(
        (record) => !hasDeterministicId(record) && getCreationTime(record) <= deletedAt,
      );
      erasedRecords.push(...olderRecords.map((record) => ({ uid, key: getRecordKey(record) })));
    },

    assertAccount(uid, dataEpoch, records) {
      const recordsByKey = new Map(records.map((record) => [getRecordKey(record), record]));
      assertSavedEditsSurvive(uid, dataEpoch, recordsByKey);
      for (const { key } of erasedRecords.filter((erased) => erased.uid === uid)) {
        assert(!recordsByKey.has(key) || importedKeys.has(key), `Resurrected after Delete data: ${key}`);
      }
    },
  };
}
