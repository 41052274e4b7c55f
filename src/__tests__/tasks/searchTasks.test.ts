import { findMatchingExcerpt, searchTasks } from '@/domain/tasks/searchTasks';

const createTask = (title, fields = {}) => ({ id: title, title, status: 'open', createdAt: 0, ...fields });

test.each([
  ['Réserver le CAFÉ', 'cafe'],
  ['cafe', 'Café'],
  ['Cafe\u0301', 'café'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Mum’s present', "mum's"],
  ['ＡＢＣ社', 'abc'],
  ['Call the bank', 'bank\u3000call '],
  ['Learn C++ (basics)', 'c++ ('],
])('%j matches the query %j', (title, query) => {
  expect(searchTasks([createTask(title)], query)).toHaveLength(1);
});

test.each(['', '  ', 'bank holiday', '.*'])('the query %j matches nothing', (query) => {
  expect(searchTasks([createTask('Call the bank')], query)).toEqual([]);
});

test('lists open tasks first, then the newest', () => {
  const tasks = [
    createTask('a1'),
    createTask('a2', { status: 'done', createdAt: 9 }),
    createTask('a3', { createdAt: 5 }),
  ];
  expect(searchTasks(tasks, 'a').map((task) => task.title)).toEqual(['a3', 'a1', 'a2']);
});

test('finds the line of the notes that matches', () => {
  expect(findMatchingExcerpt(createTask('Vet', { notes: 'Open at 9\nBooster due' }), 'boost')).toBe(
    'Booster due',
  );
});

test.each(['home', '#home', 'washer', 'tap home washer'])('the query %j finds a label or a step', (query) => {
  const task = createTask('Fix the tap', { label: 'Home', steps: [{ id: 'step', title: 'Buy a washer' }] });
  expect(searchTasks([task], query)).toEqual([task]);
});
