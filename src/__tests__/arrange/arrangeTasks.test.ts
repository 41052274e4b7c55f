import { arrangeTasks } from '@/domain/arrange/arrangeTasks';

const getTime = (time) => Date.parse(`2027-01-12T${time}:00Z`);
const createInterval = (start, end) => ({ start: getTime(start), end: getTime(end) });
const createPlacement = (taskId, start, end) => ({ taskId, ...createInterval(start, end) });
const createTask = (id, durationMinutes, fields) => ({
  id,
  title: id,
  priority: null,
  durationMinutes,
  ...fields,
});

const WINDOWS = [createInterval('09:00', '11:00')];

test('a placement gets the duration of its task', () => {
  expect(arrangeTasks([createTask('a', 60)], [createPlacement('a', '09:30', '09:45')], WINDOWS)).toEqual([
    createPlacement('a', '09:30', '10:30'),
  ]);
});

test('the local fill places what the model omitted', () => {
  const tasks = [createTask('a', 30), createTask('b', 30)];
  expect(arrangeTasks(tasks, [createPlacement('b', '10:00', '10:30')], WINDOWS)).toEqual([
    createPlacement('a', '09:00', '09:30'),
    createPlacement('b', '10:00', '10:30'),
  ]);
});

test('a priority takes the time that the model gave to an ordinary task', () => {
  const tasks = [createTask('priority', 120, { priority: 1 }), createTask('ordinary', 30)];
  expect(arrangeTasks(tasks, [createPlacement('ordinary', '09:00', '09:30')], WINDOWS)).toEqual([
    createPlacement('priority', '09:00', '11:00'),
  ]);
});

test('a placement that splits the only window moves, so that every task fits', () => {
  const tasks = [createTask('a', 30), createTask('b', 90)];
  expect(arrangeTasks(tasks, [createPlacement('a', '09:45', '10:15')], WINDOWS)).toHaveLength(2);
});

test('a task takes its typed length if only that fits', () => {
  expect(arrangeTasks([createTask('a', 150, { typedMinutes: 15 })], [], WINDOWS)).toEqual([
    createPlacement('a', '09:00', '09:15'),
  ]);
});

test('a task that no window holds is omitted', () => {
  expect(arrangeTasks([createTask('a', 135)], [], WINDOWS)).toEqual([]);
});
