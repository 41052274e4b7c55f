import { z } from 'zod';

import { migrateRecord } from '@/contracts/migrateRecord';
import { RECORD_RULES } from '@/contracts/recordRules';
import { updateSettings } from '@/repositories/settings';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import {
  createAccountPhones,
  createGuestPhone,
  createPhone,
  disposePhones,
  waitForHistory,
} from '@test/support/phones';
import exportFile from '@test/fixtures/export-version-1.json';
import releasedEntities from '@test/fixtures/storage-format-1.entities.json';
import storedValues from '@test/fixtures/storage-format-1.json';
import { exportText, importText } from '@test/support/transfer';

// The fixtures are what released versions have written, so they are never regenerated.

const expectedEntities = {
  ...releasedEntities,
  timebox: releasedEntities.timebox.map((timebox) => ({ ...timebox, date: null, startTime: null })),
};
const RECORD_TYPES = Object.keys(expectedEntities);

const createTextValue = (key) => ({ key, schema: z.string(), defaultValue: '' });

function listEntitiesByType({ records }) {
  return Object.fromEntries(
    RECORD_TYPES.map((type) => [type, [...records.listAll(type)].sort((a, b) => (a.id < b.id ? -1 : 1))]),
  );
}

afterEach(disposePhones);

describe('storage format 1', () => {
  let phone;

  beforeEach(async () => {
    phone = createPhone({ storage: createFakeStorage(storedValues) });
    phone.connectivity.setOnline(false);
    await phone.launch();
    await waitForHistory(phone);
  });

  test('opens with every record of every type', () => {
    expect(listEntitiesByType(phone)).toEqual(expectedEntities);
  });

  test.each(RECORD_TYPES)('has %s records that the current schema accepts', (type) => {
    expect(
      z.array(RECORD_RULES[type].getSchema()).min(1).safeParse(phone.records.listAll(type)).error,
    ).toBeUndefined();
  });

  test('keeps every timestamp and tombstone', async () => {
    const { records } = JSON.parse(await exportText(phone.manager));

    expect(new Set(records)).toEqual(new Set(exportFile.records.map(migrateRecord)));
  });

  test('is marked as format 2, so that the released app refuses it', () => {
    expect(JSON.parse(phone.storage.values.get('tidebox-registry')).formatVersion).toBe(2);
  });

  test('opens whole although no write succeeds', async () => {
    const storage = createFakeStorage(storedValues);
    storage.setWritesFailing(true);
    const fullPhone = createPhone({ storage });
    fullPhone.connectivity.setOnline(false);
    await fullPhone.launch();
    await waitForHistory(fullPhone);

    expect(listEntitiesByType(fullPhone)).toEqual(expectedEntities);
  });

  test('keeps the account', () => {
    expect(phone.manager.state.getState().user).toEqual({ uid: 'uid1', email: 'planner@example.com' });
  });

  test('keeps the entitlement', () => {
    expect(phone.manager.entitlement.getState()).toMatchObject({ pro: true, productId: 'pro_yearly' });
  });

  test('keeps the pending and the rejected changes', () => {
    expect(phone.getStatus()).toMatchObject({
      pendingCount: 1,
      rejectedRecords: [{ type: 'task', id: 'rejected-task', reason: 'accountFull' }],
      hasDamagedData: false,
    });
  });

  test('keeps the local values', () => {
    expect(phone.localValues.getValue(createTextValue('captureText'))).toBe('Half a thought');
  });

  test('keeps the device values', () => {
    expect(phone.manager.deviceValues.getValue(createTextValue('appearance'))).toBe('dark');
  });
});

test('an export of version 1 imports every record except the insights', async () => {
  const phone = await createGuestPhone();
  await importText(phone.manager, JSON.stringify(exportFile));

  expect(listEntitiesByType(phone)).toEqual({ ...expectedEntities, insight: [] });
});

describe('a server that holds format 1', () => {
  let backend, uid, phone;

  beforeEach(async () => {
    ({
      backend,
      uid,
      phones: [phone],
    } = await createAccountPhones());
    backend.storeRecords(uid, exportFile.records);
    await phone.syncNow();
  });

  test('gives a new phone every record', () => {
    expect(listEntitiesByType(phone)).toEqual(expectedEntities);
  });

  test('leaves that phone nothing to push', () => {
    expect(phone.getStatus().pendingCount).toBe(0);
  });

  test('merges an edit of one working-hours bound with the stored other', async () => {
    updateSettings(phone, { workingHours: { start: '20:00' } });
    await phone.syncNow();

    expect(backend.listRecords(uid).find(({ type }) => type === 'settings').fields).toMatchObject({
      'workingHours.start': '20:00',
      'workingHours.end': '02:00',
    });
  });
});
