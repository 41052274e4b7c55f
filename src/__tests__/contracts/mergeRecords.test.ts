import fc from 'fast-check';

import { GENERATED_TIMESTAMP, SOURCE_VERSION_FIELD } from '@/contracts/generatedValues';
import { mergeRecords } from '@/contracts/mergeRecords';
import { createSyncRecord } from '@/contracts/syncRecord';
import { isSlot } from '@/contracts/textVersions';
import { parseEnvelope } from '@/contracts/validateRecord';

// Few timestamps and values, so that ties are common.
const timestampArbitrary = fc.integer({ min: GENERATED_TIMESTAMP, max: 4 });
const valueArbitrary = fc.constantFrom(null, true, false, 0, 7, 12, '', 'a', 'b', [1], { nested: [[1]] });
const stampedValueArbitrary = fc.tuple(valueArbitrary, timestampArbitrary);

const recordArbitrary = fc
  .record({
    start: fc.integer({ min: 0, max: 12 }),
    duration: fc.integer({ min: 1, max: 12 }),
    intervalUpdatedAt: timestampArbitrary,
    sourceVersion: fc.option(fc.integer({ min: 0, max: 2 })),
    stampedFields: fc.dictionary(
      fc.constantFrom(
        'title',
        'status',
        'deleted',
        'constructor',
        'versions.base.title',
        'versions.phone0.title',
      ),
      stampedValueArbitrary,
    ),
  })
  .map(({ start, duration, intervalUpdatedAt, sourceVersion, stampedFields }) => {
    const record = createSyncRecord('timebox', 'box', { start, end: start + duration }, intervalUpdatedAt);
    for (const [field, [value, updatedAt]] of Object.entries(stampedFields)) {
      // Only an edit writes a slot.
      if (isSlot(field) && updatedAt === GENERATED_TIMESTAMP) continue;
      record.fields[field] = value;
      record.fieldUpdatedAt[field] = updatedAt;
      record.updatedAt = Math.max(record.updatedAt, updatedAt);
    }
    if (sourceVersion !== null) {
      record.fields[SOURCE_VERSION_FIELD] = sourceVersion;
      record.fieldUpdatedAt[SOURCE_VERSION_FIELD] = GENERATED_TIMESTAMP;
    }
    return record;
  });

function checkProperty(assertion) {
  fc.assert(fc.property(recordArbitrary, recordArbitrary, recordArbitrary, assertion), { numRuns: 1000 });
}

test('is commutative', () => {
  checkProperty((a, b) => expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a)));
});

test('is associative', () => {
  checkProperty((a, b, c) =>
    expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c))),
  );
});

test('is idempotent by reference', () => {
  checkProperty((a, b) => {
    const merged = mergeRecords(a, b);
    expect(mergeRecords(merged, b)).toBe(merged);
  });
});

test('takes start and end from the same version', () => {
  const getInterval = ({ fields }) => [fields.start, fields.end];
  checkProperty((a, b) =>
    expect([getInterval(a), getInterval(b)]).toContainEqual(getInterval(mergeRecords(a, b))),
  );
});

test('yields a well-formed record', () => {
  checkProperty((a, b) => expect(parseEnvelope(mergeRecords(a, b))).not.toBeNull());
});

test('keeps the later value of each field', () => {
  const earlier = createSyncRecord('task', 'task', { title: 'Old', status: 'done' }, 1);
  const later = createSyncRecord('task', 'task', { title: 'New' }, 2);

  expect(mergeRecords(later, earlier).fields).toEqual({ title: 'New', status: 'done' });
});

test('breaks a tie by the greater serialized value', () => {
  const first = createSyncRecord('task', 'task', { title: 'A' }, 1);
  const second = createSyncRecord('task', 'task', { title: 'B' }, 1);

  expect(mergeRecords(first, second).fields.title).toBe('B');
});
