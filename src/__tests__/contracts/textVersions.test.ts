import fc from 'fast-check';

import { mergeRecords } from '@/contracts/mergeRecords';
import { createSyncRecord } from '@/contracts/syncRecord';
import { listOtherVersions, listSlots } from '@/contracts/textVersions';
import { writeFields } from '@/storage/records/writeFields';

const DEVICE_IDS = ['a', 'b', 'c'];
const task = createSyncRecord('task', 'task', { notes: 'Original' }, 1);

// Few instants, so that ties and clocks that run backwards are common.
const stepArbitrary = fc.record({
  deviceId: fc.constantFrom(...DEVICE_IDS),
  mergedDeviceId: fc.option(fc.constantFrom(...DEVICE_IDS), { freq: 2 }),
  now: fc.integer({ min: 1, max: 8 }),
});

test('the visible text and the other versions are exactly the texts that no author saw and replaced', () => {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 16, size: 'max' }), (steps) => {
    const recordsByDevice = Object.fromEntries(DEVICE_IDS.map((deviceId) => [deviceId, task]));
    const expectedTexts = new Set(['Original']);
    for (const [index, { deviceId, mergedDeviceId, now }] of steps.entries()) {
      const record = recordsByDevice[deviceId];
      if (mergedDeviceId) {
        recordsByDevice[deviceId] = mergeRecords(record, recordsByDevice[mergedDeviceId]);
        continue;
      }
      expectedTexts.delete(record.fields.notes);
      expectedTexts.add(`Text ${index}`);
      recordsByDevice[deviceId] = writeFields(record, { notes: `Text ${index}` }, { now, deviceId });
    }
    const merged = Object.values(recordsByDevice).reduce((first, second) => mergeRecords(first, second));

    expect(new Set([merged.fields.notes, ...listOtherVersions(merged).map(({ text }) => text)])).toEqual(
      expectedTexts,
    );
  });
  fc.assert(property, { numRuns: 2000 });
});

test('conflicts that nobody resolves keep every replaced text', () => {
  let record = task;
  for (let round = 1; round <= 20; round += 1) {
    const [first, second] = ['a', 'b'].map((deviceId, index) =>
      writeFields(record, { notes: `${deviceId}${round}` }, { now: round * 10 + index, deviceId }),
    );
    record = mergeRecords(first, second);
  }

  expect(listOtherVersions(record).map(({ text }) => text)).toEqual(
    Array.from({ length: 20 }, (_, index) => `a${20 - index}`),
  );
});

test('edits without a conflict reuse one slot', () => {
  let record = task;
  for (let now = 2; now <= 20; now += 1) {
    record = writeFields(record, { notes: `Text ${now}` }, { now, deviceId: 'a' });
  }

  expect(listSlots(record)).toEqual(['versions.base.notes', 'versions.a0.notes']);
});
