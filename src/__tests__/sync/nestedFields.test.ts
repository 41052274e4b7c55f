import { mergeRecords } from '@/contracts/mergeRecords';
import { nestFields } from '@/contracts/nestedFields';
import { createSyncRecord } from '@/contracts/syncRecord';
import { getSettings, updateSettings } from '@/repositories/settings';
import { createAccountPhones, disposePhones, syncPhones, updateTask } from '@test/support/phones';
import { seedRecord, seedTask } from '@test/support/seeds';

import { createRoutineFields } from '../routines/createRoutineFields';

const routineFields = createRoutineFields();
const [water, stretch, dress] = routineFields.steps;

let phones, phoneA, phoneB;

beforeEach(async () => {
  ({ phones } = await createAccountPhones(2));
  [phoneA, phoneB] = phones;
  seedRecord(phoneA, 'routine', routineFields);
  await syncPhones(phones);
});
afterEach(disposePhones);

const setSteps = ({ records }, steps) =>
  records.write([{ operation: 'update', type: 'routine', id: 'morning', fields: { steps } }]);
const listSteps = ({ records }) => records.getRecord('routine', 'morning').steps;
const createStep = (id) => ({ id, title: id, minutes: 5 });

describe('two offline phones', () => {
  test.each([
    [
      'each add a step',
      [water, stretch, dress, createStep('a')],
      [water, stretch, dress, createStep('b')],
      [water, stretch, dress, createStep('a'), createStep('b')],
    ],
    [
      'rename and resize one step',
      [{ ...water, title: 'Tea' }, stretch, dress],
      [{ ...water, minutes: 9 }, stretch, dress],
      [{ ...water, title: 'Tea', minutes: 9 }, stretch, dress],
    ],
    ['remove different steps', [stretch, dress], [water, stretch], [stretch]],
    ['move one step and remove another', [water, dress, stretch], [stretch, dress], [dress, stretch]],
  ])('%s, and both edits stand', async (_description, stepsOnA, stepsOnB, expectedSteps) => {
    setSteps(phoneA, stepsOnA);
    setSteps(phoneB, stepsOnB);
    await syncPhones(phones);

    expect(phones.map(listSteps)).toEqual([expectedSteps, expectedSteps]);
  });

  test('keep one working-hours bound each', async () => {
    updateSettings(phoneA, { workingHours: { start: '06:00' } });
    updateSettings(phoneB, { workingHours: { end: '18:00' } });
    await syncPhones(phones);

    expect(getSettings(phoneA.records).workingHours).toEqual({ start: '06:00', end: '18:00' });
  });

  test('keep one pomodoro value each', async () => {
    updateSettings(phoneA, { pomodoro: { work: 50 } });
    updateSettings(phoneB, { pomodoro: { break: 10 } });
    await syncPhones(phones);

    expect(getSettings(phoneB.records).pomodoro).toEqual({ work: 50, break: 10, cycles: 4 });
  });
});

test.each([
  ['an addition', [water, stretch, dress, createStep('a')]],
  ['a removal', [water, dress]],
  ['a move', [dress, water, stretch]],
])('undo reverts %s of a step', (_description, steps) => {
  setSteps(phoneA, steps)();

  expect(listSteps(phoneA)).toEqual(routineFields.steps);
});

test('null removes one key of an object field', () => {
  const id = seedTask(phoneA, { title: 'Essay', carriedFrom: { '2027-01-10': true, '2027-01-11': true } });
  updateTask(phoneA, id, { carriedFrom: { '2027-01-11': null } });

  expect(phoneA.records.getRecord('task', id).carriedFrom).toEqual({ '2027-01-10': true });
});

test('a step that format 1 removed stays removed after a merge with an older copy', () => {
  const olderCopy = createSyncRecord('routine', 'morning', routineFields, 1);
  const newerCopy = createSyncRecord('routine', 'morning', { ...routineFields, steps: [water] }, 2);

  expect(nestFields('routine', mergeRecords(olderCopy, newerCopy).fields).steps).toEqual([water]);
});
