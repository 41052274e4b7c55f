import { z } from 'zod';

import {
  createGuestPhone,
  disposePhones,
  findStorageKeys,
  isTextStored,
  relaunchPhone,
} from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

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

// The prefix moves the chunk boundaries into the surrogate pairs.
describe.each(['', 'x'])('a long draft with the prefix %p', (prefix) => {
  beforeEach(() => saveDraft(prefix + LONG_DRAFT));

  test('is stored in values of at most 512 KB', () => {
    const byteCounts = Array.from(phone.storage.values.values(), (value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(512_000);
  });

  test('survives the UTF-8 encoding of native storage', async () => {
    for (const [key, value] of phone.storage.values)
      phone.storage.values.set(key, Buffer.from(value).toString());
    await relaunchPhone(phone);

    // A failing `toBe` on the texts would print megabytes.
    expect(phone.localValues.getValue(draftValue) === prefix + LONG_DRAFT).toBe(true);
  });
});

test('an interrupted write of a long draft leaves the previous one intact', async () => {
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
