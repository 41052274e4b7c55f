import { listDeletedItems } from '@/repositories/recentlyDeleted';
import { deleteTask, setTaskStatus } from '@/repositories/tasks';
import { applyToFollowing, deleteFollowing } from '@/repositories/taskSeriesEdits';
import { setTaskTime } from '@/repositories/taskTime';
import { createAccountPhones, disposePhones, syncPhones, updateTask } from '@test/support/phones';
import {
  addSeries,
  DAILY,
  generateOccurrences,
  getTask,
  listStartTimes,
  listTaskDates,
  setDate,
} from '@test/support/series';

const STEPS = [
  { id: 'warm-up', title: 'Warm up' },
  { id: 'lift', title: 'Lift' },
];

afterEach(disposePhones);

/** Both phones have the series, and neither has generated an occurrence. */
async function createPhonesWithSeries(draft) {
  const { phones } = await createAccountPhones(2);
  addSeries(phones[0], draft);
  await syncPhones(phones);
  return phones;
}

async function syncAndGenerate(phones) {
  await syncPhones(phones);
  await generateOccurrences(...phones);
  await syncPhones(phones);
}

test('two phones offline across a day change have one occurrence, with one set of steps', async () => {
  const phones = await createPhonesWithSeries({ startTime: '17:30' });
  applyToFollowing(phones[0], getTask(phones[0], 'gym'), { steps: STEPS });
  await syncPhones(phones);
  setDate(phones[0], '2027-01-13');
  await generateOccurrences(...phones);
  updateTask(phones[0], 'gym_2027-01-13', { steps: [{ ...STEPS[0], isDone: true }, STEPS[1]] });
  updateTask(phones[1], 'gym_2027-01-13', { steps: [STEPS[0], { ...STEPS[1], isDone: true }] });
  await syncAndGenerate(phones);

  for (const phone of phones) {
    const tasks = phone.records.listByDate('task', '2027-01-13');
    expect(tasks.map(({ steps }) => steps)).toEqual([STEPS.map((step) => ({ ...step, isDone: true }))]);
    expect(listStartTimes(phone, 'gym_2027-01-13')).toEqual(['17:30']);
  }
});

test.each([
  ['checked', (phone, id) => setTaskStatus(phone, [id], 'done'), ['done']],
  ['deleted', deleteTask, []],
])(
  'an occurrence that A %s stays so when B generates and sends it later',
  async (_, edit, expectedStatuses) => {
    const phones = await createPhonesWithSeries({ recurrence: { ...DAILY, interval: 2 } });
    setDate(phones[0], '2027-01-14');
    await generateOccurrences(phones[0]);
    edit(phones[0], 'gym_2027-01-14');
    setDate(phones[0], '2027-01-15');
    await generateOccurrences(phones[1]);
    await syncAndGenerate(phones);

    for (const { records } of phones) {
      expect(records.listByDate('task', '2027-01-14').map(({ status }) => status)).toEqual(expectedStatuses);
    }
  },
);

test('none remain when A ends the series while offline B generates two more weeks', async () => {
  const phones = await createPhonesWithSeries({ startTime: '17:30' });
  await generateOccurrences(...phones);
  deleteFollowing(phones[0], getTask(phones[0], 'gym_2027-01-13'));
  setDate(phones[1], '2027-01-27');
  await generateOccurrences(phones[1]);
  await syncAndGenerate(phones);

  for (const phone of phones) {
    expect(listTaskDates(phone)).toEqual(['2027-01-12']);
    expect(phone.records.listAll('timebox').map(({ date }) => date)).toEqual(['2027-01-12']);
    expect(listDeletedItems(phone.records).map(({ id }) => id)).toEqual(['gym_2027-01-13']);
  }
});

test('an occurrence whose time B changed survives the end of its series', async () => {
  const phones = await createPhonesWithSeries({ startTime: '17:30' });
  await generateOccurrences(...phones);
  deleteFollowing(phones[0], getTask(phones[0], 'gym_2027-01-13'));
  setTaskTime(phones[1], getTask(phones[1], 'gym_2027-01-15'), '19:00');
  await syncAndGenerate(phones);
  expect(listTaskDates(phones[0])).toEqual(['2027-01-12', '2027-01-15']);
});

test('both phones completing an "after it is done" task on different days make one next occurrence', async () => {
  const phones = await createPhonesWithSeries({ recurrence: { ...DAILY, interval: 3, isAfterDone: true } });
  setTaskStatus(phones[0], ['gym'], 'done');
  setDate(phones[1], '2027-01-13');
  setTaskStatus(phones[1], ['gym'], 'done');
  await generateOccurrences(...phones);
  await syncAndGenerate(phones);
  expect(phones.map(listTaskDates)).toEqual(Array(2).fill(['2027-01-12', '2027-01-16']));
});

test('generating upcoming occurrences leaves nothing to push', async () => {
  const [phone] = await createPhonesWithSeries({ startTime: '17:30' });
  await generateOccurrences(phone);
  expect(listTaskDates(phone)).toHaveLength(15);
  expect(phone.getStatus().pendingCount).toBe(0);
});

test('a rename of one occurrence offers no other version on a phone with a newer template', async () => {
  const phones = await createPhonesWithSeries();
  await generateOccurrences(...phones);
  updateTask(phones[0], 'gym_2027-01-14', { title: 'Swim' });
  applyToFollowing(phones[1], getTask(phones[1], 'gym'), { title: 'Weights' });
  await generateOccurrences(phones[1]);
  setTaskStatus(phones[1], ['gym_2027-01-14'], 'done');
  await syncAndGenerate(phones);
  expect(getTask(phones[1], 'gym_2027-01-14')).toMatchObject({ title: 'Swim', status: 'done' });
  expect(phones[1].records.listOtherVersions('task', 'gym_2027-01-14')).toEqual([]);
});
