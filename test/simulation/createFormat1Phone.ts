import { TIMESTAMP_TOLERANCE_MS } from '@/contracts/futureTimestamps';
import { migrateRecord } from '@/contracts/migrateRecord';
import { createSyncRecord, getRecordKey } from '@/contracts/syncRecord';
import { serializeSegment } from '@/storage/segments/segmentFormat';

import { TEST_NOW, TEST_TODAY } from '../fakes/createFakeClock';
import { findTexts } from './createTextOracle';

/** From the creation of the records to the phone's last sync. */
const SYNC_DELAY_MS = 10_000;

/** The write rule of format 1: no version slots, and a routine's steps are one field. */
function setField(record, field, value, now) {
  const updatedAt = Math.max(now, record.updatedAt + 1);
  return {
    ...record,
    updatedAt,
    fields: { ...record.fields, [field]: value },
    fieldUpdatedAt: { ...record.fieldUpdatedAt, [field]: updatedAt },
  };
}

/**
 * Models `device` as it runs format 1. It has synced a few records with its clock's timestamps. The server has
 * been updated since and refuses it, so its edits wait for `upgrade`, which writes them in storage format 1.
 */
export function createFormat1Phone(
  { accounts, backend, clock, createId, editLog, random, textOracle },
  device,
) {
  const [{ uid, credentials }] = accounts;
  const { createText } = textOracle;
  const createStep = () => ({ id: createId(), title: createText(), minutes: 5 });
  const createRecord = (type, id, fields) =>
    createSyncRecord(type, id, { ...fields, deleted: false }, device.clock.getNow());

  function logRecord(format1Record, details = {}) {
    const record = migrateRecord(format1Record);
    const fields = Object.keys(record.fields).filter(
      (field) => record.fieldUpdatedAt[field] === record.updatedAt,
    );
    editLog.addEdits(record, fields, { isOrdered: true, ...details });
    textOracle.addTexts(findTexts(record), { device, uid, key: getRecordKey(record), isSaved: true });
  }

  /** A future timestamp on the server must count as the time at which it was stored. */
  function storeRecord(record) {
    logRecord(record, { maxTime: clock.getNow() + TIMESTAMP_TOLERANCE_MS });
    backend.storeRecords(uid, [record]);
  }

  const taskFields = { date: TEST_TODAY, order: 0, estimateMin: 30, status: 'open', createdAt: TEST_NOW };
  const routineFields = { isReminderOn: false, days: [], createdAt: TEST_NOW };
  const syncedRecords = [
    createRecord('task', 'format1-task', { ...taskFields, title: createText(), notes: createText() }),
    createRecord('routine', 'format1-routine', {
      ...routineFields,
      name: createText(),
      steps: [createStep()],
    }),
    createRecord('dayPlan', TEST_TODAY, { date: TEST_TODAY, retroNote: createText() }),
    createRecord('settings', 'settings', { workingHours: { start: '07:00', end: '19:00' } }),
  ];
  const createdAt = clock.getNow();
  clock.setNow(createdAt + SYNC_DELAY_MS);
  const [task, routine, dayPlan, settings] = syncedRecords.map((record) => ({
    record,
    isDirty: false,
    lastPulledAt: clock.getNow(),
  }));
  const syncState = {
    dataEpoch: 0,
    cursor: syncedRecords.length,
    serverTimeOffsetMs: clock.getNow() - device.clock.getNow(),
    lastSyncedAt: device.clock.getNow(),
    entitlement: null,
    hasDamagedData: false,
  };
  syncedRecords.forEach(storeRecord);

  // Another format 1 phone has pushed an edit since this one's last pull. It made the edit before or at that pull.
  if (random.getBoolean()) {
    const field = random.pickItem(['title', 'notes']);
    const editedAt = random.pickItem([createdAt, clock.getNow()]);
    textOracle.releaseTexts([task.record.fields[field]]);
    storeRecord(setField(task.record, field, createText(), editedAt));
  }

  function editRecord() {
    const [stored, field, value] = random.pickItem([
      [task, 'notes', createText()],
      [routine, 'steps', [...routine.record.fields.steps, createStep()]],
      [dayPlan, 'retroNote', createText()],
      [settings, 'workingHours', { start: '06:00', end: `${random.getInteger(15, 23)}:00` }],
    ]);
    const previousValue = stored.record.fields[field];
    if (typeof previousValue === 'string') textOracle.releaseTexts([previousValue]);
    stored.record = setField(
      stored.record,
      field,
      value,
      device.clock.getNow() + syncState.serverTimeOffsetMs,
    );
    stored.isDirty = true;
    logRecord(stored.record);
  }

  async function upgrade() {
    const name = `tidebox/user-${uid}/${createId()}`;
    const registry = {
      formatVersion: 1,
      session: { user: { uid, email: credentials.email } },
      guestTarget: null,
      namespacesByOwner: { [`user-${uid}`]: name },
    };
    Object.assign(device, { format1Phone: null, hasFormat1Timestamps: true });
    void device.storage.multiSet([
      ['tidebox-registry', JSON.stringify(registry)],
      [`${name}/manifest`, JSON.stringify({ dated: 1, later: 0, undated: 1 })],
      [`${name}/segment/dated-0`, serializeSegment([task, dayPlan])],
      [`${name}/segment/undated-0`, serializeSegment([routine, settings])],
      [`${name}/index/${TEST_TODAY}`, JSON.stringify(['dated-0'])],
      [`${name}/index/undated`, JSON.stringify(['undated-0'])],
      [`${name}/sync`, JSON.stringify(syncState)],
    ]);
    void device.auth.signIn(credentials);
    await device.launch();
  }

  return { editRecord, upgrade };
}
