import assert from 'node:assert/strict';

import { addDaysToDate } from '@/domain/dates/calendarDates';
import { isAfterSeriesEnd } from '@/domain/recurrence/occurrences';
import { getGenerationChanges } from '@/repositories/occurrenceGeneration';
import { getEndSeriesChange, listSeriesTasks } from '@/repositories/taskSeries';
import { listTaskTimeboxes } from '@/repositories/timeboxes';

import { TEST_NOW, TEST_TODAY } from '../fakes/createFakeClock';
import { writeChanges } from './writeChanges';

const HORIZON_DAY_COUNT = 2;
const LAST_DAY_OFFSET = 4;

const sortById = (entities) => [...entities].sort((a, b) => (a.id < b.id ? -1 : 1));

function generateOccurrences(simulation, device, dayOffset) {
  const { records } = device.getState().workspace;
  if (!records.isHistoryLoaded()) return undefined;
  const today = addDaysToDate(TEST_TODAY, dayOffset);
  const range = { today, lastDate: addDaysToDate(today, HORIZON_DAY_COUNT), extraDates: [] };
  const seriesIds = new Set(records.listAll('task').flatMap(({ seriesId }) => seriesId ?? []));
  records.listAll('taskSeries').forEach(({ id }) => seriesIds.add(id));
  const context = { records, clock: device.clock };
  const changes = [...seriesIds].flatMap((id) => getGenerationChanges(context, id, range));
  return writeChanges(simulation, device, changes, { isUndoable: false });
}

function createSeriesChange({ random, createId }, user) {
  const fields = {
    title: 'Gym',
    steps: [{ id: 'lift', title: 'Lift' }],
    startTime: random.pickItem(['17:30', null]),
    timeboxMinutes: 30,
    recurrence: { frequency: 'daily', interval: random.getInteger(1, 2) },
    startDate: addDaysToDate(TEST_TODAY, -1),
    createdAt: TEST_NOW,
  };
  return { operation: 'upsert', type: 'taskSeries', id: `${user?.uid ?? 'guest'}-${createId()}`, fields };
}

export const seriesActions = {
  // The devices disagree on the date, as they do when some have been closed for days.
  generateOccurrences: (simulation, device) =>
    generateOccurrences(simulation, device, simulation.random.getInteger(0, LAST_DAY_OFFSET)),

  async editSeries(simulation, device) {
    const { random, textOracle } = simulation;
    const { user, workspace } = device.getState();
    const [series] = sortById(
      workspace.records.listAll('taskSeries').filter(({ deletedFrom }) => !deletedFrom),
    );
    const task = series && random.pickItem(sortById(listSeriesTasks(workspace.records, series.id)));
    if (!task) {
      if (!series) void writeChanges(simulation, device, [createSeriesChange(simulation, user)]);
      return seriesActions.generateOccurrences(simulation, device);
    }
    const updateTask = (fields) => ({ operation: 'update', type: 'task', id: task.id, fields });
    const updateSeries = (fields) => ({ operation: 'update', type: 'taskSeries', id: series.id, fields });
    const getChange = random.pickItem([
      () => updateTask({ status: 'done' }),
      () => updateTask({ notes: textOracle.createText() }),
      () => ({ operation: 'delete', type: 'task', id: task.id }),
      () =>
        updateSeries({
          title: random.pickItem(['Swim', 'Run']),
          valueChangedDates: { title: task.occurrenceDate },
        }),
      () =>
        updateSeries({
          steps: random.pickItem([[], [{ id: 'row', title: 'Row' }]]),
          valueChangedDates: { steps: task.occurrenceDate },
        }),
      () =>
        updateSeries({ startTime: random.pickItem(['07:45', null]), timeChangedDate: task.occurrenceDate }),
      () => updateSeries({ recurrence: { frequency: 'daily', interval: 3 } }),
      () => getEndSeriesChange(task),
    ]);
    return writeChanges(simulation, device, [getChange()]);
  },
};

/** Lets every device generate on the same date and sync. They must then show the same occurrences. */
export async function assertOccurrencesConverge(simulation) {
  const { devices } = simulation;
  for (const device of [...devices, ...devices, ...devices]) {
    await device.appProcess.manager.syncNow();
    await generateOccurrences(simulation, device, LAST_DAY_OFFSET);
    await device.appProcess.manager.syncNow();
  }
  const [firstTasks, ...otherTasks] = devices.map((device) => {
    const { records } = device.getState().workspace;
    const tasks = sortById(records.listAll('task').filter(({ seriesId }) => seriesId));
    for (const { id, seriesId, occurrenceDate } of tasks) {
      const series = records.getRecord('taskSeries', seriesId);
      const isUsed = listTaskTimeboxes(records, id).some((timebox) =>
        records.isEdited('timebox', timebox.id),
      );
      const isExpected = series && !isAfterSeriesEnd(series, occurrenceDate);
      assert(
        isExpected || isUsed || records.isEdited('task', id),
        `${device.name} keeps ${id} after its end`,
      );
    }
    return tasks;
  });
  for (const tasks of otherTasks)
    assert.deepEqual(tasks, firstTasks, 'The devices show different occurrences');
}
