import fc from 'fast-check';

import { getPeriodCounts } from '@/repositories/taskCounts';
import { carryOverTasks, deleteTask, moveTasks, setTaskStatus } from '@/repositories/tasks';
import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { createAccountPhones, disposePhones, syncPhones } from '@test/support/phones';
import { seedTask } from '@test/support/seeds';

const DATES = ['2027-01-10', '2027-01-11', TEST_TODAY, '2027-01-13'];
const PERIODS = [...DATES.map((date) => [date]), DATES.slice(1), DATES];
const ACTION_NAMES = ['add', 'check', 'move', 'carry', 'drop', 'delete', 'undo', 'sync'];

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...ACTION_NAMES),
  phoneIndex: fc.nat(1),
  taskIndex: fc.nat(5),
  date: fc.constantFrom(...DATES, null),
});

/**
 * The reference model is the list of the edits that a phone knows, each `{ time, id, fields }`. The latest edit
 * of a field wins, and each date that a task was carried from is a field.
 */
function listModelTasks(edits) {
  const tasksById = {};
  for (const { id, fields } of [...edits].sort((first, second) => first.time - second.time)) {
    tasksById[id] = { ...tasksById[id], ...fields, id };
  }
  return Object.values(tasksById).filter((task) => !task.isDeleted);
}

/** A checked task is done on the date of its check, also after an unseen drop. It was carried only from earlier dates. */
function resolveModelTask(task) {
  if (task.status === 'open' || !task.doneDate) return task;
  if (task.doneDate === task.date) return { ...task, status: 'done' };
  const laterEntries = DATES.filter((date) => date >= task.doneDate).map((date) => [date, false]);
  return { ...task, ...Object.fromEntries(laterEntries), status: 'done', date: task.doneDate };
}

function countModelTasks(edits, dates) {
  const tasks = listModelTasks(edits)
    .map(resolveModelTask)
    .filter((task) => dates.some((date) => task.date === date || task[date]));
  return {
    plannedCount: tasks.filter(({ status }) => status !== 'dropped').length,
    doneCount: tasks.filter(({ status, date }) => status === 'done' && dates.includes(date)).length,
    droppedCount: tasks.filter(({ status }) => status === 'dropped').length,
  };
}

/** Applies the action to `phone`, and returns its undo and the fields that it sets in the model's `task`. */
function applyTaskAction(phone, task, { actionName, date }) {
  if (actionName === 'delete') return { undo: deleteTask(phone, task.id), fields: { isDeleted: true } };
  if (actionName === 'check' || actionName === 'drop') {
    const checkedStatus = task.status === 'done' ? 'open' : 'done';
    const status = actionName === 'drop' ? 'dropped' : checkedStatus;
    const isCarriedToLater = task.date === null && DATES.some((carriedDate) => task[carriedDate]);
    const shownDate = status === 'done' && isCarriedToLater ? TEST_TODAY : task.date;
    const doneDate = status === 'done' ? shownDate : null;
    const fields = status === task.status ? {} : { status, date: shownDate, doneDate };
    return { undo: setTaskStatus(phone, [task.id], status), fields };
  }
  const undo = (actionName === 'carry' ? carryOverTasks : moveTasks)(phone, [task.id], date);
  if (task.date === date) return { undo, fields: {} };
  const isCarry = task.date !== null && (actionName === 'carry' || task.date < TEST_TODAY);
  const doneFields = task.status === 'done' && { doneDate: date };
  return { undo, fields: { date, ...doneFields, ...(isCarry && { [task.date]: true }) } };
}

/** `device` is a phone with its model: the known `edits`, and the last action that can be undone. */
function applyStep(device, step) {
  const { phone, lastAction } = device;
  const addEdit = (id, fields) => device.edits.push({ time: phone.clock.getNow(), id, fields });
  const tasks = listModelTasks(device.edits);
  const task = tasks[step.taskIndex % tasks.length];
  device.lastAction = null;
  if (step.actionName === 'add' || !task) {
    addEdit(seedTask(phone, { title: 'Task', date: step.date }), {
      date: step.date,
      status: 'open',
      doneDate: null,
    });
  } else if (step.actionName !== 'undo') {
    const { undo, fields } = applyTaskAction(phone, resolveModelTask(task), step);
    const changedNames = Object.keys(fields).filter((name) => fields[name] !== task[name]);
    const pickChanged = (source) => Object.fromEntries(changedNames.map((name) => [name, source[name]]));
    addEdit(task.id, pickChanged(fields));
    device.lastAction = { undo, id: task.id, previousFields: pickChanged(task) };
  } else if (lastAction) {
    lastAction.undo();
    addEdit(lastAction.id, lastAction.previousFields);
  }
}

async function syncDevices(devices) {
  await syncPhones(devices.map(({ phone }) => phone));
  const edits = new Set(devices.flatMap((device) => device.edits));
  for (const device of devices) Object.assign(device, { edits: [...edits], lastAction: null });
}

test('the counts on two phones equal those of the reference model after every step', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const { phones, clock } = await createAccountPhones(2);
      const devices = phones.map((phone) => ({ phone, edits: [], lastAction: null }));
      for (const step of [...steps, { actionName: 'sync' }]) {
        clock.setNow(clock.getNow() + 1000);
        if (step.actionName === 'sync') await syncDevices(devices);
        else applyStep(devices[step.phoneIndex], step);
        for (const { phone, edits } of devices) {
          const expectedCounts = PERIODS.map((dates) => countModelTasks(edits, dates));
          expect(PERIODS.map((dates) => getPeriodCounts(phone.records, dates))).toEqual(expectedCounts);
        }
      }
    },
  );
  await fc.assert(property.afterEach(disposePhones), { numRuns: 50 });
}, 60_000);
