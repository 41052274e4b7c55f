import { getCreationTime } from '@/contracts/syncRecord';

import { TEST_NOW, TEST_TODAY } from '../fakes/createFakeClock';
import { hasDeterministicId } from './createEditLog';

const DATES = [TEST_TODAY, '2027-01-11', '2027-01-13', '2026-12-01', '2026-11-01'];
const QUARTER_HOUR_MS = 900_000;

/** The epoch in which an edit of `record` must survive, or null if Delete data may erase it. */
function getGuaranteedEpoch({ backend, editLog }, appProcess, user, record) {
  if (!user || appProcess.isDeletingData) return null;
  const { dataEpoch, dataDeletedAt } = backend.getSyncState(user.uid);
  const isCreatedSince =
    !hasDeterministicId(record) && !editLog.wasErased(record) && getCreationTime(record) > dataDeletedAt;
  return dataEpoch === 0 || appProcess.pulledEpoch === dataEpoch || isCreatedSince ? dataEpoch : null;
}

/** Runs `write`, and adds each field that it timestamped to the edit log. */
async function logEdits(simulation, device, write) {
  const { appProcess } = device;
  const { user, workspace } = device.getState();
  const recordsBefore = new Set(appProcess.manager.listPendingRecords());
  write();

  const changedRecords = appProcess.manager
    .listPendingRecords()
    .filter((record) => !recordsBefore.has(record));
  const edits = changedRecords.flatMap((record) => {
    const fields = Object.keys(record.fields).filter(
      (field) => record.fieldUpdatedAt[field] === record.updatedAt,
    );
    const isTimestampReplaced =
      (hasDeterministicId(record) && !workspace.records.isHistoryLoaded()) ||
      (record.type === 'settings' && !user);
    const dataEpoch = getGuaranteedEpoch(simulation, appProcess, user, record);
    return simulation.editLog.addEdits(record, fields, {
      uid: user?.uid,
      dataEpoch,
      isOrdered: !isTimestampReplaced,
    });
  });
  if (!user && !appProcess.isDeletingData) device.guestEdits.push(...edits);

  const isSaved = await workspace.records.flush().then(
    () => true,
    () => false,
  );
  edits.forEach((edit) => Object.assign(edit, { isSaved }));
}

/** `getChanges` receives the random source, the records and a function that creates ids named for their owner. */
const createEditAction = (getChanges) => (simulation, device) => {
  const { user, workspace } = device.getState();
  const createId = () => `${user?.uid ?? 'guest'}-${simulation.createId()}`;
  const changes = getChanges(simulation.random, workspace.records, createId);
  return logEdits(simulation, device, () =>
    device.appProcess.undoStack.push(workspace.records.write(changes)),
  );
};

const createText = (random) => `Text ${random.getInteger(0, 9999)}`;

function createTasks(random, createId, taskCount) {
  const date = random.pickItem([...DATES, null]);
  return Array.from({ length: taskCount }, (_, order) => ({
    operation: 'upsert',
    type: 'task',
    id: createId(),
    fields: { title: createText(random), date, order, estimateMin: 30, status: 'open', createdAt: TEST_NOW },
  }));
}

function createInterval(random, start = TEST_NOW + random.getInteger(-200, 40) * QUARTER_HOUR_MS) {
  return { start, end: start + random.getInteger(1, 8) * QUARTER_HOUR_MS };
}

/** Picks among few records, so that the devices often edit the same one. */
function pickRecord(random, records, type) {
  const sortedRecords = [...records.listAll(type)].sort((a, b) => (a.id < b.id ? -1 : 1));
  return random.pickItem(random.getBoolean(0.7) ? sortedRecords.slice(0, 3) : sortedRecords);
}

const editSettings = createEditAction((random) => [
  {
    operation: 'upsert',
    type: 'settings',
    id: 'settings',
    fields: { defaultFocusMin: random.getInteger(5, 180) },
  },
]);

export const editActions = {
  // Each device edits one field just after it has started to sync, so that pulls merge into dirty records.
  editConcurrently: (simulation) =>
    Promise.all(
      simulation.devices.map(async (device) => {
        const { manager } = device.appProcess;
        void manager.syncNow();
        await simulation.scheduler.waitForTurn();
        if (!device.appProcess.isAlive || device.getState().status !== 'ready') return;
        await editSettings(simulation, device);
        if (simulation.random.getBoolean()) await manager.syncNow();
      }),
    ),

  addTask: createEditAction((random, _records, createId) => createTasks(random, createId, 1)),

  // The long paste needs several batches and several pages.
  pasteTasks: createEditAction((random, _records, createId) =>
    createTasks(random, createId, random.getBoolean(0.005) ? 600 : random.getInteger(2, 40)),
  ),

  editTask: createEditAction((random, records) => {
    const task = pickRecord(random, records, 'task');
    const fields = random.pickItem([
      { title: createText(random) },
      { notes: random.pickItem([createText(random), null]) },
      { status: random.pickItem(['open', 'done', 'dropped']) },
      { date: random.pickItem([...DATES, null]), order: random.getInteger(0, 99) },
    ]);
    return task ? [{ operation: 'update', type: 'task', id: task.id, fields }] : [];
  }),

  deleteRecord: createEditAction((random, records) => {
    const type = random.pickItem(['task', 'task', 'timebox']);
    const entity = pickRecord(random, records, type);
    return entity ? [{ operation: 'delete', type, id: entity.id }] : [];
  }),

  editTimebox: createEditAction((random, records, createId) => {
    const timebox = pickRecord(random, records, 'timebox');
    if (timebox && random.getBoolean(0.8)) {
      const fields = createInterval(random, random.getBoolean() ? timebox.start : undefined);
      return [{ operation: 'update', type: 'timebox', id: timebox.id, fields }];
    }
    const fields = {
      ...createInterval(random),
      title: 'Lunch',
      source: 'manual',
      status: 'planned',
      isFixed: true,
    };
    return [{ operation: 'upsert', type: 'timebox', id: createId(), fields }];
  }),

  editDeterministicRecord: createEditAction((random) => {
    const date = random.pickItem(DATES);
    const change = random.pickItem([
      {
        type: 'habitCheck',
        id: `read_${date}`,
        fields: { habitId: 'read', date, checked: random.getBoolean() },
      },
      {
        type: 'dayPlan',
        id: date,
        fields: { date, [random.pickItem(['retroWell', 'retroNote'])]: createText(random) },
      },
      { type: 'settings', id: 'settings', fields: { defaultFocusMin: random.getInteger(5, 180) } },
    ]);
    return [{ operation: 'upsert', ...change }];
  }),

  undo: (simulation, device) => logEdits(simulation, device, () => device.appProcess.undoStack.pop()?.()),
};
