import { z } from 'zod';

import {
  createGuestPhone,
  disposePhones,
  findStorageKeys,
  isTextStored,
  relaunchPhone,
} from '../../../test/support/phones';
import { seedTask } from '../../../test/support/seeds';

const draftValue = { key: 'draft', schema: z.string(), defaultValue: '' };
const LONG_DRAFT = '🌊'.repeat(600_000);

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});
afterEach(disposePhones);

async function saveDraft(text) {
  phone.localValues.setValue(draftValue, text);
  await phone.records.flush();
}

test('a value survives a relaunch', async () => {
  await saveDraft('Buy milk');
  await relaunchPhone(phone);

  expect(phone.localValues.getValue(draftValue)).toBe('Buy milk');
});

test('a stored value that fails its schema reads as the default', async () => {
  await saveDraft('Buy milk');
  await relaunchPhone(phone);

  expect(phone.localValues.getValue({ key: 'draft', schema: z.number(), defaultValue: 7 })).toBe(7);
});

test('a stored object keeps its reference between reads', async () => {
  const listValue = { key: 'list', schema: z.array(z.string()), defaultValue: [] };
  phone.localValues.setValue(listValue, ['one']);
  await relaunchPhone(phone);

  expect(phone.localValues.getValue(listValue)).toBe(phone.localValues.getValue(listValue));
});

test.each(['', 'x'])(
  'a long draft with the prefix %p survives UTF-8 storage in values of at most 512 KB',
  async (prefix) => {
    await saveDraft(prefix + LONG_DRAFT);
    for (const [key, value] of phone.storage.values) {
      const bytes = Buffer.from(value);
      expect(bytes.length).toBeLessThanOrEqual(512_000);
      phone.storage.values.set(key, bytes.toString());
    }
    await relaunchPhone(phone);

    expect(phone.localValues.getValue(draftValue) === prefix + LONG_DRAFT).toBe(true);
  },
);

test('an interrupted write of a long draft leaves the previous one whole', async () => {
  await saveDraft(LONG_DRAFT);
  phone.storage.setWritesFailing((key) => /chunk-\d-3$/.test(key));
  await expect(saveDraft('x'.repeat(900_000))).rejects.toThrow();
  await phone.launch();

  expect(phone.localValues.getValue(draftValue) === LONG_DRAFT).toBe(true);
});

test('clearing a long draft removes its chunks', async () => {
  await saveDraft(LONG_DRAFT);
  await saveDraft('');

  expect(findStorageKeys(phone, /chunk/)).toEqual([]);
});

test('a draft stays stored until the task that was made from it is stored', async () => {
  await saveDraft('Buy milk');
  phone.storage.setWritesFailing((key) => key.includes('segment'));
  seedTask(phone, { title: 'Buy milk' });
  await expect(saveDraft('')).rejects.toThrow();

  expect(isTextStored(phone, 'Buy milk')).toBe(true);
});

test('a device value outlives Delete data and a relaunch', async () => {
  phone.manager.deviceValues.setValue(draftValue, 'dark');
  await phone.manager.deleteData();
  await relaunchPhone(phone);

  expect(phone.manager.deviceValues.getValue(draftValue)).toBe('dark');
});
