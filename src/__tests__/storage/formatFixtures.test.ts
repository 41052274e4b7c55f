import { z } from 'zod';

import { recordFieldsSchemas } from '@/contracts/records';
import { createFakeStorage } from '@test/fakes/createFakeStorage';
import { createGuestPhone, createPhone, disposePhones, waitForHistory } from '@test/support/phones';

import exportFile from '../../../test/fixtures/export-version-1.json';
import expectedEntities from '../../../test/fixtures/storage-format-1.entities.json';
import storedValues from '../../../test/fixtures/storage-format-1.json';

// The fixtures are what released versions have written, so they are never regenerated.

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
      z.array(recordFieldsSchemas[type]).min(1).safeParse(phone.records.listAll(type)).error,
    ).toBeUndefined();
  });

  test('keeps every timestamp and tombstone', async () => {
    const { records } = JSON.parse(await phone.manager.exportData());

    expect(new Set(records)).toEqual(new Set(exportFile.records));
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
  await phone.manager.importData(JSON.stringify(exportFile));

  expect(listEntitiesByType(phone)).toEqual({ ...expectedEntities, insight: [] });
});
