import { formatProgress } from '@/domain/tasks/progress';
import { getDayCounts } from '@/repositories/taskCounts';
import { carryOverTasks, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createAccountPhones, disposePhones, syncPhones } from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

const TOMORROW = '2027-01-13';
const THURSDAY = '2027-01-14';

let phones, checkingPhone, movingPhone, taskId;

const readDays = ({ records }) =>
  [TEST_TODAY, TOMORROW, THURSDAY].map((date) => formatProgress(getDayCounts(records, date)));

async function expectDaysAfterSync(expectedCounts) {
  await syncPhones(phones);
  phones.forEach((phone) => expect(readDays(phone)).toEqual(expectedCounts));
}

beforeEach(async () => {
  ({ phones } = await createAccountPhones(2));
  [checkingPhone, movingPhone] = phones;
  taskId = seedTask(checkingPhone, { title: 'Report' });
  await syncPhones(phones);
});
afterEach(disposePhones);

describe('a task that one phone checks while another carries it', () => {
  beforeEach(() => {
    setTaskStatus(checkingPhone, [taskId], 'done');
    carryOverTasks(movingPhone, [taskId], TOMORROW);
  });

  test('is done on the day of the check', async () => {
    await expectDaysAfterSync(['1 of 1 done', null, null]);
  });

  test('is not missed on the days that it was carried through', async () => {
    carryOverTasks(movingPhone, [taskId], THURSDAY);

    await expectDaysAfterSync(['1 of 1 done', null, null]);
  });

  test('stays on the day of the check when it is reopened', async () => {
    await syncPhones(phones);
    setTaskStatus(movingPhone, [taskId], 'open');

    await expectDaysAfterSync(['0 of 1 done', null, null]);
  });

  test('can then be moved', async () => {
    await syncPhones(phones);
    moveTasks(movingPhone, [taskId], TOMORROW);

    expect(movingPhone.records.getRecord('task', taskId).date).toBe(TOMORROW);
  });
});

describe('a task that one phone checks while another drops it', () => {
  beforeEach(() => {
    setTaskStatus(checkingPhone, [taskId], 'done');
    setTaskStatus(movingPhone, [taskId], 'dropped');
  });

  test('is done', async () => {
    await expectDaysAfterSync(['1 of 1 done', null, null]);
  });

  test.each(['open', 'dropped'])('can then be set to %s', async (status) => {
    await syncPhones(phones);
    setTaskStatus(movingPhone, [taskId], status);
    await syncPhones(phones);

    expect(checkingPhone.records.getRecord('task', taskId).status).toBe(status);
  });
});

test('an undone check does not hold the task on its day', async () => {
  const undoCheck = setTaskStatus(checkingPhone, [taskId], 'done');
  undoCheck();
  carryOverTasks(movingPhone, [taskId], TOMORROW);

  await expectDaysAfterSync(['0 of 1 done', '0 of 1 done', null]);
});

test('a done task can be moved to Later', () => {
  setTaskStatus(checkingPhone, [taskId], 'done');
  moveTasks(checkingPhone, [taskId], null);

  expect(checkingPhone.records.getRecord('task', taskId).date).toBeNull();
});
