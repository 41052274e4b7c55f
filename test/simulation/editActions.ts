import { TEST_NOW, TEST_TODAY } from '../fakes/createFakeClock';
import { undoWrite, writeChanges } from './writeChanges';

const DATES = [TEST_TODAY, '2027-01-11', '2027-01-13', '2026-12-01', '2026-11-01'];
const QUARTER_HOUR_MS = 900_000;

/** `getChanges` receives the random source, the records, and functions that create a text and an id named for its owner. */
const createEditAction = (getChanges) => (simulation, device) => {
  const { random, textOracle } = simulation;
  const { user, workspace } = device.getState();
  const createId = () => `${user?.uid ?? 'guest'}-${simulation.createId()}`;
  const changes = getChanges({
    random,
    records: workspace.records,
    createId,
    createText: textOracle.createText,
  });
  return writeChanges(simulation, device, changes);
};

function createTasks({ random, createId, createText }, taskCount) {
  const date = random.pickItem([...DATES, null]);
  return Array.from({ length: taskCount }, (_, order) => ({
    operation: 'upsert',
    type: 'task',
    id: createId(),
    fields: { title: createText(), date, order, estimateMin: 30, status: 'open', createdAt: TEST_NOW },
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

const editSettings = createEditAction(({ random }) => {
  const fields = random.pickItem([
    { defaultFocusMin: random.getInteger(5, 180) },
    { workingHours: { [random.pickItem(['start', 'end'])]: `${random.getInteger(10, 23)}:00` } },
    { pomodoro: { [random.pickItem(['work', 'break'])]: random.getInteger(10, 20) } },
  ]);
  return [{ operation: 'upsert', type: 'settings', id: 'settings', fields }];
});

export const editActions = {
  // Each device edits one field just after it has started to sync, so that pulls merge into dirty records.
  editConcurrently: (simulation) =>
    Promise.all(
      simulation.devices.map(async (device) => {
        if (device.format1Phone) return;
        const { manager } = device.appProcess;
        void manager.syncNow();
        await simulation.scheduler.waitForTurn();
        if (!device.appProcess.isAlive || device.getState().status !== 'ready') return;
        await editSettings(simulation, device);
        if (simulation.random.getBoolean()) await manager.syncNow();
      }),
    ),

  addTask: createEditAction((context) => createTasks(context, 1)),

  editSettings,

  // The long paste needs several batches and several pages.
  pasteTasks: createEditAction((context) =>
    createTasks(context, context.random.getBoolean(0.005) ? 600 : context.random.getInteger(2, 40)),
  ),

  editTask: createEditAction(({ random, records, createText }) => {
    const task = pickRecord(random, records, 'task');
    const fields = random.pickItem([
      { title: createText() },
      { notes: random.pickItem([createText(), null]) },
      { status: random.pickItem(['open', 'done', 'dropped']) },
      { date: random.pickItem([...DATES, null]), order: random.getInteger(0, 99) },
    ]);
    return task ? [{ operation: 'update', type: 'task', id: task.id, fields }] : [];
  }),

  editSteps: createEditAction(({ random, records, createId, createText }) => {
    const routine = pickRecord(random, records, 'routine');
    const newStep = { id: createId(), title: createText(), minutes: 5 };
    if (!routine) {
      const fields = {
        name: createText(),
        isReminderOn: false,
        days: [],
        steps: [newStep],
        createdAt: TEST_NOW,
      };
      return [{ operation: 'upsert', type: 'routine', id: createId(), fields }];
    }
    const pickedStep = random.pickItem(routine.steps);
    const steps = random.pickItem([
      [...routine.steps, newStep],
      routine.steps.map((step) => (step === pickedStep ? { ...step, title: newStep.title } : step)),
      routine.steps.filter((step) => step !== pickedStep),
      routine.steps.toReversed(),
    ]);
    return [{ operation: 'update', type: 'routine', id: routine.id, fields: { steps } }];
  }),

  discardOtherVersion: createEditAction(({ random, records }) => {
    const type = random.pickItem(['task', 'routine', 'dayPlan']);
    const id = pickRecord(random, records, type)?.id;
    const version = id && random.pickItem(records.listOtherVersions(type, id));
    return version ? [{ operation: 'discardVersion', type, id, version }] : [];
  }),

  editRecentlyDeleted: createEditAction(({ random, records }) => {
    const record = random.pickItem(records.listRestorableRecords());
    const operation = random.pickItem(['restore', 'erase']);
    return record ? [{ operation, type: record.type, id: record.id, fields: {} }] : [];
  }),

  deleteRecord: createEditAction(({ random, records }) => {
    const type = random.pickItem(['task', 'task', 'task', 'timebox', 'routine']);
    const entity = pickRecord(random, records, type);
    return entity ? [{ operation: 'delete', type, id: entity.id }] : [];
  }),

  editTimebox: createEditAction(({ random, records, createId }) => {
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

  editDeterministicRecord: createEditAction(({ random, createText }) => {
    const date = random.pickItem([TEST_TODAY, ...DATES]);
    const change = random.pickItem([
      {
        type: 'habitCheck',
        id: `read_${date}`,
        fields: { habitId: 'read', date, checked: random.getBoolean() },
      },
      {
        type: 'dayPlan',
        id: date,
        fields: { date, [random.pickItem(['retroWell', 'retroNote'])]: createText() },
      },
    ]);
    return [{ operation: 'upsert', ...change }];
  }),

  undo: undoWrite,
};
