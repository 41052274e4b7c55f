import { updateSettings } from '@/repositories/settings';
import { applyToFollowing } from '@/repositories/taskSeriesEdits';
import { setTaskTime } from '@/repositories/taskTime';
import { listTaskTimeboxes } from '@/repositories/timeboxes';
import { createGuestPhone, disposePhones } from '@test/support/phones';
import { addSeries, generateOccurrences, getTask, setDate } from '@test/support/series';

const NIGHT_HOURS = { start: '10:00', end: '02:00' };
const DAY_HOURS = { start: '10:00', end: '23:00' };

afterEach(disposePhones);

async function setWorkingHours(phone, workingHours) {
  updateSettings(phone, { workingHours });
  await generateOccurrences(phone);
}

async function createPhoneWithSeries(workingHours, startTime = '01:00') {
  const phone = await createGuestPhone();
  updateSettings(phone, { workingHours });
  addSeries(phone, { startTime });
  await generateOccurrences(phone);
  return phone;
}

async function flyToNewYork(phone) {
  phone.clock.setTimeZone('America/New_York');
  await generateOccurrences(phone);
}

function listUtcStarts({ records }, taskId) {
  return listTaskTimeboxes(records, taskId).map(({ start }) => new Date(start).toISOString().slice(0, 16));
}

test('an earlier end of the day leaves the occurrence of today in the coming night', async () => {
  const phone = await createPhoneWithSeries(NIGHT_HOURS);
  setDate(phone, '2027-01-14');
  await setWorkingHours(phone, DAY_HOURS);
  expect(listUtcStarts(phone, 'gym_2027-01-14')).toEqual(['2027-01-15T01:00']);
});

test('a later end of the day leaves an early occurrence on its calendar date', async () => {
  const phone = await createPhoneWithSeries(DAY_HOURS);
  await setWorkingHours(phone, NIGHT_HOURS);
  expect(listUtcStarts(phone, 'gym_2027-01-14')).toEqual(['2027-01-14T01:00']);
});

test.each([
  ['23:00', '01:00', '2027-01-15T01:00'],
  ['01:00', '23:00', '2027-01-14T23:00'],
])('retiming a series from %s to %s keeps the planning date', async (oldTime, startTime, expectedStart) => {
  const phone = await createPhoneWithSeries(NIGHT_HOURS, oldTime);
  setTaskTime(phone, getTask(phone, 'gym'), startTime);
  applyToFollowing(phone, getTask(phone, 'gym'), { startTime });
  await generateOccurrences(phone);
  expect(listUtcStarts(phone, 'gym_2027-01-14')).toEqual([expectedStart]);
});

test('travel leaves a stored timebox in its night when that is outside the working hours', async () => {
  const phone = await createPhoneWithSeries(NIGHT_HOURS);
  await setWorkingHours(phone, DAY_HOURS);
  await flyToNewYork(phone);
  expect(listUtcStarts(phone, 'gym')).toEqual(['2027-01-13T06:00']);
});
