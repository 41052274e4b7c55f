import {
  ACCOUNT_EDIT_RESERVE_BYTES,
  MAX_ACCOUNT_BYTES,
  MAX_ACCOUNT_RECORD_COUNT,
  MAX_BATCH_BYTES,
  MAX_RECORD_BYTES,
} from '@/contracts/limits';
import { countJsonBytes, createSyncRecord } from '@/contracts/syncRecord';
import {
  applyBatch,
  assertCurrentEpoch,
  createPullPage,
  INITIAL_ACCOUNT_SYNC_STATE as INITIAL_STATE,
  PULL_QUERY_LIMIT,
  startNextEpoch,
  validateBatch,
} from '@/contracts/syncServer';

const TASK_FIELDS = { title: 'Plan', date: null, order: 0, estimateMin: 30, status: 'open', createdAt: 1 };

const createTask = (id, fields = {}, updatedAt = 10) =>
  createSyncRecord('task', id, { ...TASK_FIELDS, ...fields }, updatedAt);

const createServerRecords = (count, fields?) =>
  Array.from({ length: count }, (_, index) => ({
    revision: index + 1,
    record: createTask(`task${index}`, fields),
  }));

describe('validateBatch', () => {
  const timebox = createSyncRecord(
    'timebox',
    'box',
    { start: 0, end: 900_000, source: 'manual', status: 'planned', isFixed: false },
    10,
  );

  test.each([
    ['a value that is not a record', 'text', 'invalid'],
    ['an empty title', createTask('bad', { title: '' }), 'invalid'],
    ['a live task without a title', createTask('bad', { title: null }), 'invalid'],
    ['a tombstone with an invalid status', createTask('bad', { deleted: true, status: null }), 'invalid'],
    ['a deleted flag that is not a boolean', createTask('bad', { deleted: 'yes' }), 'invalid'],
    ['an id with a slash', createTask('a/b'), 'invalid'],
    ['a field without a timestamp', { ...createTask('bad'), fieldUpdatedAt: { title: 10 } }, 'invalid'],
    ['an updatedAt that is not the latest timestamp', { ...createTask('bad'), updatedAt: 11 }, 'invalid'],
    [
      'a start and an end with different timestamps',
      { ...timebox, fieldUpdatedAt: { ...timebox.fieldUpdatedAt, end: 9 } },
      'invalid',
    ],
    ['an unknown type', createSyncRecord('entitlement', 'bad', { pro: true }, 10), 'invalid'],
    [
      'a type named like an Object method',
      createSyncRecord('constructor', 'bad', { pro: true }, 10),
      'invalid',
    ],
    ['an insight', createSyncRecord('insight', 'bad', { text: 'Forged' }, 10), 'readOnlyType'],
    [
      'a record over the size limit',
      createTask('bad', { attachment: 'x'.repeat(MAX_RECORD_BYTES) }),
      'tooLarge',
    ],
  ])('rejects %s and accepts the rest of the batch', (_description, value, reason) => {
    expect(validateBatch([value, createTask('good')])).toMatchObject({
      records: [{ id: 'good' }],
      rejectedRecords: [{ reason }],
    });
  });

  test.each([
    ['a tombstone without text', createTask('task', { deleted: true, title: null })],
    ['an unknown field', createTask('task', { labels: [['nested']] })],
    [
      'the longest notes in three-byte characters',
      createTask('task', { title: '計'.repeat(200), notes: '画'.repeat(4000) }),
    ],
  ])('accepts %s unchanged', (_description, record) => {
    expect(validateBatch([record])).toEqual({ records: [record], rejectedRecords: [] });
  });

  test('merges duplicates', () => {
    const { records } = validateBatch([
      createTask('task', { title: 'New' }, 20),
      createTask('task', { notes: 'Kept' }),
    ]);

    expect(records).toMatchObject([{ fields: { title: 'New', notes: 'Kept' } }]);
  });
});

describe('applyBatch', () => {
  const applyRecords = (state, records, storedRecords) =>
    applyBatch(
      state,
      { records, serverTime: 100 },
      storedRecords.map((record) => ({ revision: 0, record })),
    );

  test('gives a revision only to the records that change', () => {
    const { state, changedRecords } = applyRecords(
      INITIAL_STATE,
      [createTask('same'), createTask('new')],
      [createTask('same')],
    );

    expect(changedRecords).toEqual([{ revision: 1, record: createTask('new') }]);
    expect(state).toMatchObject({ revision: 1, recordCount: 1 });
  });

  test('counts the bytes of an edited record once', () => {
    const editedTask = createTask('task', { notes: 'Longer' }, 20);
    const { state } = applyRecords(INITIAL_STATE, [createTask('task')], []);

    expect(applyRecords(state, [editedTask], [createTask('task')]).state.byteCount).toBe(
      countJsonBytes(editedTask),
    );
  });

  describe('when the reserve for edits is used up', () => {
    const state = { ...INITIAL_STATE, byteCount: MAX_ACCOUNT_BYTES + ACCOUNT_EDIT_RESERVE_BYTES };
    const applyTitle = (title) =>
      applyRecords(state, [createTask('task', { title }, 20)], [createTask('task')]);

    test('rejects an edit that grows a record', () => {
      expect(applyTitle('Plan the week').rejectedRecords).toMatchObject([{ reason: 'accountFull' }]);
    });

    test('accepts an edit that shrinks a record', () => {
      expect(applyTitle('P').changedRecords).toHaveLength(1);
    });
  });

  describe.each([{ recordCount: MAX_ACCOUNT_RECORD_COUNT }, { byteCount: MAX_ACCOUNT_BYTES }])(
    'in a full account, with %j',
    (usage) => {
      const fullState = { ...INITIAL_STATE, ...usage };
      const records = [createTask('new'), createTask('old', { deleted: true }, 20)];

      test('rejects a new record', () => {
        expect(applyRecords(fullState, records, [createTask('old')]).rejectedRecords).toMatchObject([
          { id: 'new', reason: 'accountFull' },
        ]);
      });

      test('accepts an edit', () => {
        expect(applyRecords(fullState, records, [createTask('old')]).changedRecords).toMatchObject([
          { record: { id: 'old' } },
        ]);
      });
    },
  );

  test('rejects a merged record that exceeds the size limit', () => {
    const storedRecord = createTask('task', { first: 'x'.repeat(MAX_RECORD_BYTES / 2) });
    const { rejectedRecords } = applyRecords(
      INITIAL_STATE,
      [createTask('task', { second: 'x'.repeat(MAX_RECORD_BYTES / 2) })],
      [storedRecord],
    );

    expect(rejectedRecords).toEqual([{ type: 'task', id: 'task', reason: 'tooLarge' }]);
  });
});

describe('createPullPage', () => {
  test('holds at most 500 records', () => {
    expect(createPullPage(createServerRecords(PULL_QUERY_LIMIT), 0)).toMatchObject({
      cursor: 500,
      hasMore: true,
    });
  });

  test('is bounded in bytes', () => {
    const page = createPullPage(createServerRecords(300, { notes: 'x'.repeat(4000) }), 0);

    expect(countJsonBytes(page.records)).toBeLessThanOrEqual(MAX_BATCH_BYTES);
    expect(page).toMatchObject({ cursor: page.records.length, hasMore: true });
  });

  test('keeps the cursor when nothing has changed', () => {
    expect(createPullPage([], 42)).toEqual({ records: [], cursor: 42, hasMore: false });
  });
});

test('a stale epoch fails with the current epoch and the time of the deletion', () => {
  expect(() => assertCurrentEpoch(startNextEpoch(INITIAL_STATE, 5000), 0)).toThrow(
    expect.objectContaining({ details: { dataEpoch: 1, dataDeletedAt: 5000 } }),
  );
});
