import { applyToFollowing } from '@/repositories/taskSeriesEdits';
import { setTaskTime } from '@/repositories/taskTime';
import {
  createAccountPhones,
  createPhone,
  disposePhones,
  syncPhones,
  TEST_CREDENTIALS,
} from '@test/support/phones';
import { addSeries, generateOccurrences, getTask, listStartTimes, setDate } from '@test/support/series';
import { exportText, importText } from '@test/support/transfer';

const WEDNESDAY_ID = 'gym_2027-01-13';
const THURSDAY_ID = 'gym_2027-01-14';
const DAY_MS = 86_400_000;

let phone, fastPhone, skewMs;

function changeSeriesFromWednesday(device, title, startTime) {
  setTaskTime(device, getTask(device, WEDNESDAY_ID), startTime);
  applyToFollowing(device, getTask(device, WEDNESDAY_ID), { title, startTime });
}

/** On Tuesday, `fastPhone` changes the series with its clock on Wednesday, then commits Thursday with it on Friday. */
beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { phones, backend, clock } = await createAccountPhones();
  [phone] = phones;
  addSeries(phone, { startTime: '18:15' });
  await phone.syncNow();
  skewMs = 0;
  fastPhone = createPhone({ backend, clock: { ...clock, getNow: () => clock.getNow() + skewMs } });
  await fastPhone.launch();
  await fastPhone.manager.signIn(TEST_CREDENTIALS);
  await fastPhone.syncNow();
  await generateOccurrences(phone, fastPhone);

  [phone, fastPhone].forEach(({ connectivity }) => connectivity.setOnline(false));
  skewMs = DAY_MS;
  changeSeriesFromWednesday(fastPhone, 'Swim', '19:00');
  await generateOccurrences(fastPhone);
  skewMs = 3 * DAY_MS;
  await generateOccurrences(fastPhone);
  skewMs = 0;
});
afterEach(disposePhones);

async function syncFastPhone() {
  fastPhone.connectivity.setOnline(true);
  await fastPhone.syncNow();
}

async function changeSeriesLater() {
  phone.clock.setNow(phone.clock.getNow() + 600_000);
  changeSeriesFromWednesday(phone, 'Boxing', '20:00');
  await generateOccurrences(phone);
}

async function listThursdaysOnFriday() {
  setDate(phone, '2027-01-15');
  await generateOccurrences(phone);
  phone.connectivity.setOnline(true);
  await syncPhones([phone, fastPhone]);
  return [phone, fastPhone].map((device) =>
    [getTask(device, THURSDAY_ID).title, ...listStartTimes(device, THURSDAY_ID)].join(' '),
  );
}

test('an occurrence from a fast clock loses to a later change of the series', async () => {
  await syncFastPhone();
  await changeSeriesLater();

  expect(await listThursdaysOnFriday()).toEqual(['Boxing 20:00', 'Boxing 20:00']);
});

test('an occurrence from a fast clock beats one from before its change of the series', async () => {
  await syncFastPhone();

  expect(await listThursdaysOnFriday()).toEqual(['Swim 19:00', 'Swim 19:00']);
});

test('an occurrence in a backup from a fast clock replaces no later change of the series', async () => {
  const fileText = await exportText(fastPhone.manager);
  await syncFastPhone();
  await changeSeriesLater();
  // Thursday is stored, and the source version in the file is still in the future.
  phone.records.write([{ operation: 'commit', type: 'task', id: THURSDAY_ID }]);
  phone.connectivity.setOnline(true);
  await phone.syncNow();
  await importText(phone.manager, fileText);

  expect(getTask(phone, THURSDAY_ID).title).toBe('Boxing');
});
