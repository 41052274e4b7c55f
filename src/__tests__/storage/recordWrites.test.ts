import { DEFAULT_SETTINGS, SETTINGS_ID } from '@/contracts/defaultSettings';
import { TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import {
  createGuestPhone,
  deleteTask,
  disposePhones,
  listTaskTitles,
  updateTask,
} from '@test/support/phones';
import { seedTask, seedTimebox } from '@test/support/seeds';

let phone, records, taskId;

beforeEach(async () => {
  phone = await createGuestPhone();
  ({ records } = phone);
  taskId = seedTask(phone, { title: 'Write report', notes: 'Two pages' });
});
afterEach(disposePhones);

const getSyncRecord = (id) => phone.manager.listPendingRecords().find((record) => record.id === id);

describe('write', () => {
  test('timestamps only the fields that change', () => {
    phone.clock.setNow(TEST_NOW + 5000);
    updateTask(phone, taskId, { title: 'Write report', status: 'done' });

    expect(getSyncRecord(taskId).fieldUpdatedAt).toMatchObject({ title: TEST_NOW, status: TEST_NOW + 5000 });
  });

  test('omits a cleared field that was never set', () => {
    updateTask(phone, taskId, { status: 'done', priority: null });

    expect(getSyncRecord(taskId).fields).not.toHaveProperty('priority');
  });

  test('keeps timestamps increasing when the clock goes back', () => {
    phone.clock.setNow(TEST_NOW - 60_000);
    updateTask(phone, taskId, { status: 'done' });

    expect(getSyncRecord(taskId).updatedAt).toBe(TEST_NOW + 1);
  });

  test('calls no listener when nothing changes', () => {
    const listener = jest.fn();
    records.subscribe(listener);
    updateTask(phone, taskId, { title: 'Write report' });

    expect(listener).not.toHaveBeenCalled();
  });

  test('skips an update of a deleted record', () => {
    deleteTask(phone, taskId);
    updateTask(phone, taskId, { title: 'Back again' });

    expect(listTaskTitles(phone)).toEqual([]);
  });

  test('applies none of the changes if one is invalid', () => {
    const changes = [{ title: 'Valid' }, { estimateMin: -1 }].map((fields) => ({
      operation: 'update',
      type: 'task',
      id: taskId,
      fields,
    }));

    expect(() => records.write(changes)).toThrow(/estimateMin/);
    expect(listTaskTitles(phone)).toEqual(['Write report']);
  });

  test('refuses an id that the server would reject', () => {
    expect(() => seedTask(phone, { id: 'a/b', title: 'Task' })).toThrow('id is malformed');
  });
});

describe('undo', () => {
  test('restores the edited fields and leaves later edits of other fields', () => {
    const undo = updateTask(phone, taskId, { title: 'Renamed', priority: 1 });
    updateTask(phone, taskId, { status: 'done' });
    undo();

    expect(records.getRecord('task', taskId)).toMatchObject({
      title: 'Write report',
      priority: null,
      status: 'done',
    });
  });

  test('reverts several changes of one record', () => {
    const undo = records.write([
      { operation: 'update', type: 'task', id: taskId, fields: { title: 'Renamed' } },
      { operation: 'delete', type: 'task', id: taskId },
    ]);
    undo();

    expect(listTaskTitles(phone)).toEqual(['Write report']);
  });

  test('of an edit does not restore a record that was deleted since', () => {
    const undo = updateTask(phone, taskId, { title: 'Renamed' });
    deleteTask(phone, taskId);
    undo();

    expect(listTaskTitles(phone)).toEqual([]);
  });

  test('of a creation deletes the record', () => {
    const fields = { habitId: 'read', date: TEST_TODAY, checked: true };
    const undo = records.write([{ operation: 'upsert', type: 'habitCheck', id: 'check', fields }]);
    undo();

    expect(records.getRecord('habitCheck', 'check')).toBeUndefined();
  });

  test('of a new day plan clears its fields, since a tombstone would erase another phone’s reflection', () => {
    const undo = records.write([
      { operation: 'upsert', type: 'dayPlan', id: TEST_TODAY, fields: { date: TEST_TODAY, doneCount: 2 } },
    ]);
    undo();

    expect(getSyncRecord(TEST_TODAY).fields).toEqual({ date: TEST_TODAY, doneCount: null, deleted: false });
  });

  test('of a first setting restores the default', () => {
    const undo = records.write([
      { operation: 'upsert', type: 'settings', id: SETTINGS_ID, fields: { defaultFocusMin: 50 } },
    ]);
    undo();

    expect(records.getRecord('settings', SETTINGS_ID).defaultFocusMin).toBe(DEFAULT_SETTINGS.defaultFocusMin);
  });
});

describe('reads', () => {
  test('listByDate follows a task to Later', () => {
    updateTask(phone, taskId, { date: null });

    expect(records.listByDate('task', TEST_TODAY)).toEqual([]);
    expect(records.listByDate('task', null)).toMatchObject([{ id: taskId }]);
  });

  test('listByStart spans midnight and excludes the end of the interval', () => {
    seedTimebox(phone, { title: 'Before', time: '22:30' });
    seedTimebox(phone, { title: 'First', time: '23:00' });
    seedTimebox(phone, { title: 'Second', date: '2027-01-13', time: '00:30' });
    seedTimebox(phone, { title: 'After', date: '2027-01-13', time: '01:00' });
    const interval = { start: Date.parse('2027-01-12T23:00Z'), end: Date.parse('2027-01-13T01:00Z') };

    expect(records.listByStart('timebox', interval).map(({ title }) => title)).toEqual(['First', 'Second']);
  });

  test('listByStart accepts an unbounded interval', () => {
    seedTimebox(phone, { title: 'Lunch', time: '12:00' });

    expect(records.listByStart('timebox', { start: TEST_NOW, end: Infinity })).toHaveLength(1);
  });

  test('an index includes earlier records and follows later writes', () => {
    const index = { type: 'task', getKey: (task) => (task.status === 'open' ? 'open' : null) };
    expect(records.listByIndex(index, 'open')).toHaveLength(1);

    updateTask(phone, taskId, { status: 'done' });
    expect(records.listByIndex(index, 'open')).toEqual([]);
  });

  test('a list keeps its reference across a write to another day', () => {
    const tasks = records.listByDate('task', TEST_TODAY);
    seedTask(phone, { title: 'Tomorrow', date: '2027-01-13' });

    expect(records.listByDate('task', TEST_TODAY)).toBe(tasks);
  });
});
