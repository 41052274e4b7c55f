import { addDaysToDate, listDates } from '@/domain/dates/calendarDates';
import { createFakeClock, TEST_NOW, TEST_TODAY } from '@test/fakes/createFakeClock';
import {
  createGuestPhone,
  disposePhones,
  findStorageKeys,
  relaunchPhone,
  updateTask,
  waitForHistory,
} from '@test/support/phones';
import { seedRecord, seedTask, seedTimebox } from '@test/support/seeds';
import { seedTasks } from '@test/support/seedTasks';
import { exportText } from '@test/support/transfer';

const OLD_DATE = '2026-06-01';

let phone, storage;

beforeEach(async () => {
  phone = await createGuestPhone();
  ({ storage } = phone);
});
afterEach(disposePhones);

/** Appends ten segments of an old day, so that the earlier records are not in the last segment. */
function seedHistory() {
  seedTasks(phone, 320, { date: '2026-07-01' });
}

/** Relaunches with a history that cannot be read. The returned function lets it load. */
async function launchWithoutHistory() {
  await phone.records.flush();
  storage.setReadsFailing((key) => key.endsWith('dated-8'));
  await phone.launch();
  return async () => {
    storage.setReadsFailing(false);
    // An export retries the history load without the retry delay.
    await exportText(phone.manager);
  };
}

async function listWrittenKeys(operation) {
  await phone.records.flush();
  const writtenKeys = [];
  storage.setWriteListener((key) => writtenKeys.push(key.split('/').slice(3).join('/')));
  await operation();
  await phone.records.flush();
  return writtenKeys;
}

test('a segment holds 32 records', async () => {
  seedTasks(phone, 65);
  await phone.records.flush();

  const segmentSizes = findStorageKeys(phone, /segment/).map(
    (key) => JSON.parse(storage.values.get(key)).length,
  );
  expect(segmentSizes).toEqual([32, 32, 1]);
});

test('an edit rewrites only the segment of its record', async () => {
  const taskId = seedTask(phone, { title: 'First' });
  seedHistory();

  expect(await listWrittenKeys(() => updateTask(phone, taskId, { status: 'done' }))).toEqual([
    'segment/dated-0',
  ]);
});

test('a record stays in its segment when its date changes', async () => {
  const taskId = seedTask(phone, { title: 'Moved' });
  seedHistory();

  expect(await listWrittenKeys(() => updateTask(phone, taskId, { date: null }))).toEqual([
    'index/later',
    'segment/dated-0',
  ]);
});

test('the manifest and the index are written before the segment', async () => {
  expect(await listWrittenKeys(() => seedTask(phone, { title: 'First' }))).toEqual([
    'manifest',
    `index/${TEST_TODAY}`,
    'segment/dated-0',
  ]);
});

test('a launch writes nothing', async () => {
  seedHistory();

  expect(await listWrittenKeys(() => relaunchPhone(phone))).toEqual([]);
});

test('the first screen has today, yesterday and the undated records, but not the history', async () => {
  seedTask(phone, { title: 'Today' });
  seedTask(phone, { title: 'Yesterday', date: '2027-01-11' });
  seedTask(phone, { title: 'Later', date: null });
  seedRecord(phone, 'settings', { id: 'settings', defaultFocusMin: 50 });
  seedHistory();
  await launchWithoutHistory();

  const { records } = phone;
  expect([TEST_TODAY, '2027-01-11', null].map((date) => records.listByDate('task', date).length)).toEqual([
    1, 1, 1,
  ]);
  expect(records.getRecord('settings', 'settings')).toBeDefined();
  expect(records.isDayLoaded('2026-07-01')).toBe(false);
});

test.each([
  ['Pacific/Kiritimati', '2027-01-11', '10:00'],
  ['America/Los_Angeles', '2027-01-13', '07:30'],
])('the first screen in %s has the timeboxes of the local day', async (timeZone, date, time) => {
  phone = await createGuestPhone({ storage, clock: createFakeClock({ timeZone }) });
  const id = seedTimebox(phone, { title: 'Edge of the day', date, time });
  seedHistory();
  await launchWithoutHistory();

  expect(phone.records.getRecord('timebox', id)).toBeDefined();
});

test('the first screen has only the newest three segments of Later', async () => {
  seedTasks(phone, 4 * 32, { date: null });
  await phone.records.flush();
  storage.setReadsFailing((key) => key.endsWith('later-0'));
  await phone.launch();

  expect(phone.records.listByDate('task', null)).toHaveLength(3 * 32);
});

test('loadDay loads a day ahead of the history', async () => {
  seedTask(phone, { title: 'Old', date: OLD_DATE });
  seedHistory();
  await launchWithoutHistory();
  await phone.records.loadDay(OLD_DATE);

  expect(phone.records.listByDate('task', OLD_DATE)).toMatchObject([{ title: 'Old' }]);
});

test('days that are requested together load in one update', async () => {
  seedHistory();
  await launchWithoutHistory();
  const dates = listDates(OLD_DATE, 7);
  const loadedCounts = [];
  phone.records.subscribe(() => loadedCounts.push(dates.filter(phone.records.isDayLoaded).length));
  await Promise.all(dates.map((date) => phone.records.loadDay(date)));

  expect(loadedCounts.filter((count) => count > 0)).toEqual([7]);
});

test('an unreadable day does not block a day that is requested with it', async () => {
  const otherDate = addDaysToDate(OLD_DATE, 10);
  seedHistory();
  await launchWithoutHistory();
  storage.setReadsFailing((key) => key.endsWith(`index/${OLD_DATE}`));
  void phone.records.loadDay(OLD_DATE);
  await phone.records.loadDay(otherDate);

  expect(phone.records.isDayLoaded(otherDate)).toBe(true);
});

test('a write to a deterministic id before its segment is loaded updates the stored record', async () => {
  seedRecord(phone, 'dayPlan', { id: OLD_DATE, date: OLD_DATE, retroWell: 'Kept', retroNote: 'Old' });
  seedHistory();
  const loadHistory = await launchWithoutHistory();

  phone.clock.setNow(TEST_NOW - 60_000);
  seedRecord(phone, 'dayPlan', { id: OLD_DATE, date: OLD_DATE, retroNote: 'New' });
  await phone.records.flush();
  await loadHistory();
  await relaunchPhone(phone);

  expect(phone.records.listAll('dayPlan')).toMatchObject([{ retroWell: 'Kept', retroNote: 'New' }]);
  expect(
    findStorageKeys(phone, /segment/).filter((key) => storage.values.get(key).includes('dayPlan')),
  ).toHaveLength(1);
});

test('the history load restores a missing index', async () => {
  seedTask(phone, { title: 'Today' });
  seedHistory();
  await phone.records.flush();
  await storage.multiRemove(findStorageKeys(phone, /index\/2027-01-12/));
  await relaunchPhone(phone);
  await launchWithoutHistory();

  expect(phone.records.listByDate('task', TEST_TODAY)).toHaveLength(1);
});

test('the history load removes a segment from the index of a day that it has left', async () => {
  const taskId = seedTask(phone, { title: 'Moved' });
  await phone.records.flush();
  updateTask(phone, taskId, { date: OLD_DATE });
  await relaunchPhone(phone);
  await phone.records.flush();

  expect(storage.values.get(findStorageKeys(phone, /index\/2027-01-12/)[0])).toBe('[]');
});

describe.each(['manifest', 'index/2027-01-12'])('after a launch with an unparsable %s', (keySuffix) => {
  beforeEach(async () => {
    seedTask(phone, { title: 'Today' });
    seedHistory();
    await phone.records.flush();
    await storage.setItem(findStorageKeys(phone, new RegExp(keySuffix))[0], '{"trunc');
    await phone.launch();
  });

  test('the first screen has today’s records', () => {
    expect(phone.records.listByDate('task', TEST_TODAY)).toHaveLength(1);
  });

  test('a write overwrites no record', async () => {
    seedTask(phone, { title: 'Added' });
    await waitForHistory(phone);
    await relaunchPhone(phone);

    expect(phone.records.listAll('task')).toHaveLength(322);
  });
});
