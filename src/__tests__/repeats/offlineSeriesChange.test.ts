import { deleteTask, setTaskStatus } from '@/repositories/tasks';
import { applyToFollowing } from '@/repositories/taskSeriesEdits';
import { removeTaskTime, setTaskTime } from '@/repositories/taskTime';
import { createAccountPhones, disposePhones, syncPhones, updateTask } from '@test/support/phones';
import { addSeries, generateOccurrences, getTask, listStartTimes, setDate } from '@test/support/series';

const WEDNESDAY_ID = 'gym_2027-01-13';
const THURSDAY_ID = 'gym_2027-01-14';
const SATURDAY = '2027-01-16';
const STEPS = [
  { id: 'warm-up', title: 'Warm up' },
  { id: 'lift', title: 'Lift' },
];

let phones, phone, offlinePhone;

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  ({ phones } = await createAccountPhones(2));
  [phone, offlinePhone] = phones;
  addSeries(phone, { startTime: '08:15' });
  applyToFollowing(phone, getTask(phone, 'gym'), { notes: 'Towel', steps: STEPS, estimateMin: 90 });
  await syncPhones(phones);
  await generateOccurrences(...phones);
  offlinePhone.connectivity.setOnline(false);
  setDate(phone, '2027-01-13');
});
afterEach(disposePhones);

async function changeTimeFromWednesday(startTime) {
  if (startTime) setTaskTime(phone, getTask(phone, WEDNESDAY_ID), startTime);
  else removeTaskTime(phone, getTask(phone, WEDNESDAY_ID));
  applyToFollowing(phone, getTask(phone, WEDNESDAY_ID), { startTime });
  await generateOccurrences(phone);
  await phone.syncNow();
}

async function changeValuesFromWednesday(values) {
  applyToFollowing(phone, getTask(phone, WEDNESDAY_ID), values);
  await generateOccurrences(phone);
  await phone.syncNow();
}

/** `launchedPhones` commit the past occurrences before the first sync. */
async function reconnectOnSaturday(launchedPhones = phones) {
  setDate(phone, SATURDAY);
  await generateOccurrences(...launchedPhones);
  offlinePhone.connectivity.setOnline(true);
  await syncPhones([offlinePhone, phone]);
  await generateOccurrences(...phones);
  await syncPhones(phones);
}

const listThursdayTimes = () => phones.map((device) => listStartTimes(device, THURSDAY_ID));
const listThursdayValues = (field) => phones.map((device) => getTask(device, THURSDAY_ID)[field]);

test.each(['07:45', '09:00'])('a past occurrence keeps the new time %s', async (startTime) => {
  await changeTimeFromWednesday(startTime);
  await reconnectOnSaturday();
  expect(listThursdayTimes()).toEqual([[startTime], [startTime]]);
});

test('the new time also wins while it is provisional', async () => {
  await changeTimeFromWednesday('07:45');
  await reconnectOnSaturday([offlinePhone]);
  expect(listThursdayTimes()).toEqual([['07:45'], ['07:45']]);
});

test('a removed time does not return', async () => {
  await changeTimeFromWednesday(null);
  await reconnectOnSaturday();
  expect(listThursdayTimes()).toEqual([[], []]);
});

test('a later rename of the series on the offline phone does not restore the old time', async () => {
  await changeTimeFromWednesday('07:45');
  phone.clock.setNow(phone.clock.getNow() + 60_000);
  applyToFollowing(offlinePhone, getTask(offlinePhone, WEDNESDAY_ID), { title: 'Swim' });
  await generateOccurrences(offlinePhone);
  await reconnectOnSaturday();
  expect(listThursdayTimes()).toEqual([['07:45'], ['07:45']]);
});

test.each([
  ['title', 'Aerobics', 'Aerobics'],
  ['estimateMin', 45, 45],
  ['notes', null, undefined],
  ['steps', [STEPS[1]], [STEPS[1]]],
])('a past occurrence keeps the new %s', async (field, value, expectedValue) => {
  await changeValuesFromWednesday({ [field]: value });
  await reconnectOnSaturday();
  expect(listThursdayValues(field)).toEqual([expectedValue, expectedValue]);
});

test('an occurrence that was checked offline gets the new title', async () => {
  await changeValuesFromWednesday({ title: 'Aerobics' });
  setTaskStatus(offlinePhone, [THURSDAY_ID], 'done');
  await reconnectOnSaturday();
  expect(getTask(offlinePhone, THURSDAY_ID)).toMatchObject({ title: 'Aerobics', status: 'done' });
});

test('an earlier edit beats the new generated value', async () => {
  updateTask(offlinePhone, THURSDAY_ID, { title: 'Boxing' });
  phone.clock.setNow(phone.clock.getNow() + 60_000);
  await changeValuesFromWednesday({ title: 'Swim' });
  await reconnectOnSaturday();
  expect(listThursdayValues('title')).toEqual(['Boxing', 'Boxing']);
});

test('an occurrence that was deleted offline stays deleted', async () => {
  deleteTask(offlinePhone, THURSDAY_ID);
  await changeValuesFromWednesday({ title: 'Swim' });
  await reconnectOnSaturday();
  expect(getTask(phone, THURSDAY_ID)).toBeUndefined();
});

test('an occurrence before the change keeps its title if the series arrives first', async () => {
  applyToFollowing(phone, getTask(phone, 'gym_2027-01-15'), { title: 'Swim' });
  const { title, valueChangedDates } = phone.records.getRecord('taskSeries', 'gym');
  offlinePhone.records.write([
    { operation: 'update', type: 'taskSeries', id: 'gym', fields: { title, valueChangedDates } },
  ]);
  await generateOccurrences(offlinePhone);
  await reconnectOnSaturday();
  expect(listThursdayValues('title')).toEqual(['Gym', 'Gym']);
});

describe('two phones that change different values', () => {
  const FRIDAY_ID = 'gym_2027-01-15';

  async function changeInTurn(...changes) {
    for (const [device, taskId, values] of changes) {
      phone.clock.setNow(phone.clock.getNow() + 60_000);
      updateTask(device, taskId, values);
      applyToFollowing(device, getTask(device, taskId), values);
      await generateOccurrences(device);
    }
  }

  test('both reach an occurrence that the later phone committed', async () => {
    await changeInTurn(
      [phone, WEDNESDAY_ID, { title: 'Swim' }],
      [offlinePhone, WEDNESDAY_ID, { notes: 'Mat' }],
    );
    await reconnectOnSaturday();
    expect([...listThursdayValues('title'), ...listThursdayValues('notes')]).toEqual([
      'Swim',
      'Swim',
      'Mat',
      'Mat',
    ]);
  });

  test('both reach an occurrence that the later phone edited', async () => {
    await changeInTurn(
      [phone, WEDNESDAY_ID, { title: 'Swim' }],
      [offlinePhone, WEDNESDAY_ID, { notes: 'Mat' }],
    );
    updateTask(offlinePhone, THURSDAY_ID, { label: 'Health' });
    await generateOccurrences(offlinePhone);
    await reconnectOnSaturday();
    expect(getTask(phone, THURSDAY_ID)).toMatchObject({ title: 'Swim', notes: 'Mat', label: 'Health' });
  });

  test.each(['earlier', 'later'])('a day before the %s change gets only the other one', async (order) => {
    const changes = [
      [phone, FRIDAY_ID, { title: 'Swim' }],
      [offlinePhone, WEDNESDAY_ID, { notes: 'Mat' }],
    ];
    await changeInTurn(...(order === 'earlier' ? changes : changes.reverse()));
    await reconnectOnSaturday();
    expect([...listThursdayValues('title'), ...listThursdayValues('notes')]).toEqual([
      'Gym',
      'Gym',
      'Mat',
      'Mat',
    ]);
  });

  test('a day before the earlier change keeps its title if the phones sync on the same day', async () => {
    await changeInTurn([phone, FRIDAY_ID, { title: 'Swim' }], [offlinePhone, WEDNESDAY_ID, { notes: 'Mat' }]);
    offlinePhone.connectivity.setOnline(true);
    await syncPhones(phones);
    await generateOccurrences(...phones);
    await syncPhones(phones);
    expect([...listThursdayValues('title'), ...listThursdayValues('notes')]).toEqual([
      'Gym',
      'Gym',
      'Mat',
      'Mat',
    ]);
  });
});

describe('an occurrence that only the offline phone has generated', () => {
  const DISTANT_DATE = '2027-02-20';
  const DISTANT_ID = `gym_${DISTANT_DATE}`;

  beforeEach(async () => {
    await offlinePhone.records.loadDay(DISTANT_DATE);
    await generateOccurrences(offlinePhone);
  });

  test('gets the new title and keeps its edit', async () => {
    updateTask(offlinePhone, DISTANT_ID, { notes: 'New shoes' });
    await changeValuesFromWednesday({ title: 'Aerobics', notes: 'Mat' });
    await reconnectOnSaturday();

    const expectedTask = { title: 'Aerobics', notes: 'New shoes' };
    expect(phones.map((device) => getTask(device, DISTANT_ID))).toMatchObject([expectedTask, expectedTask]);
  });

  test('gets the new time if it passed while the other phone was closed', async () => {
    await changeTimeFromWednesday('07:45');
    setDate(phone, '2027-02-22');
    await generateOccurrences(...phones);
    offlinePhone.connectivity.setOnline(true);
    await syncPhones([offlinePhone, phone]);
    await generateOccurrences(...phones);

    expect(phones.map((device) => listStartTimes(device, DISTANT_ID))).toEqual([['07:45'], ['07:45']]);
  });

  test('gets the new title if it passed while the other phone was closed', async () => {
    await changeValuesFromWednesday({ title: 'Aerobics' });
    setDate(phone, '2027-02-22');
    await generateOccurrences(...phones);
    offlinePhone.connectivity.setOnline(true);
    await syncPhones([offlinePhone, phone]);
    await generateOccurrences(...phones);

    expect(phones.map((device) => getTask(device, DISTANT_ID).title)).toEqual(['Aerobics', 'Aerobics']);
  });
});

test('a change from a past occurrence leaves the days before the change as they were', async () => {
  setDate(phone, SATURDAY);
  await generateOccurrences(phone);
  await changeValuesFromWednesday({ title: 'Aerobics' });
  expect(getTask(phone, THURSDAY_ID).title).toBe('Gym');
});

describe('after days offline without an edit', () => {
  beforeEach(async () => {
    setDate(offlinePhone, SATURDAY);
    await generateOccurrences(offlinePhone);
  });

  async function deleteDataAndReconnect() {
    await phone.manager.deleteData();
    offlinePhone.connectivity.setOnline(true);
    await offlinePhone.syncNow();
  }

  test('no change is counted', () => {
    expect(offlinePhone.getStatus().pendingCount).toBe(0);
  });

  test('only an edit is listed as waiting', () => {
    updateTask(offlinePhone, THURSDAY_ID, { title: 'Swim' });
    expect(offlinePhone.manager.listPendingRecords().map(({ id }) => id)).toEqual([THURSDAY_ID]);
  });

  test('sign-out reports no kept change', async () => {
    expect(await offlinePhone.manager.signOut()).toEqual({ keptChangeCount: 0 });
  });

  test('Delete data on another phone holds nothing', async () => {
    await deleteDataAndReconnect();
    expect(await offlinePhone.manager.listHeldRecords()).toEqual([]);
  });

  test('Delete data on another phone holds an edited timebox with its generated task', async () => {
    setTaskTime(offlinePhone, getTask(offlinePhone, 'gym_2027-01-17'), '19:00');
    await generateOccurrences(offlinePhone);
    await deleteDataAndReconnect();
    const heldRecords = await offlinePhone.manager.listHeldRecords();
    expect(heldRecords.map(({ type }) => type).sort()).toEqual(['task', 'timebox']);
  });
});
