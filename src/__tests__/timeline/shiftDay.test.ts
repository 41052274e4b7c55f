import { planDayShift } from '@/domain/scheduling/shiftDay';

import {
  createEvent,
  createSession,
  createTimeboxEntry,
  formatInterval,
  toInstant,
  toInterval,
} from './fixtures';

const missedEmail = createTimeboxEntry('Email', '09:00-09:30', { status: 'missed' });

/** Shifts at 10:05. Every task whose timeboxes have ended is unplaced. */
function shiftDay(entries, options = {}) {
  const now = toInstant('10:05');
  const unplacedTaskIds = entries
    .filter(({ title }) => entries.every((other) => other.title !== title || other.end <= now))
    .map(({ title }) => title);
  const input = {
    entries,
    unplacedTaskIds,
    now,
    dayEnd: toInstant('22:00'),
    timerInterval: null,
    timerTaskId: null,
    ...options,
  };
  const { moves, removals } = planDayShift(input);
  return {
    moves: moves.map((move) => `${move.entry.title} ${formatInterval(move)}`),
    removals: removals.map(({ title }) => title),
  };
}

test('moves a missed timebox to the next grid step', () => {
  expect(shiftDay([missedEmail]).moves).toEqual(['Email 10:15-10:45']);
});

test('pushes displaced timeboxes later, in order', () => {
  const entries = [
    missedEmail,
    createTimeboxEntry('Report', '10:30-11:30'),
    createTimeboxEntry('Call', '11:30-11:45'),
  ];
  expect(shiftDay(entries).moves).toEqual(['Email 10:15-10:45', 'Report 10:45-11:45', 'Call 11:45-12:00']);
});

test('leaves a later timebox that nothing displaces', () => {
  expect(shiftDay([missedEmail, createTimeboxEntry('Report', '14:00-15:00')]).moves).toEqual([
    'Email 10:15-10:45',
  ]);
});

test('skips the time of events, routines and fixed timeboxes', () => {
  const entries = [
    missedEmail,
    createEvent('Meeting', '10:15-11:00'),
    createEvent('Stretch', '11:00-11:20', { kind: 'routine' }),
    createTimeboxEntry('Dentist', '11:45-12:30', { isFixed: true }),
  ];
  expect(shiftDay(entries).moves).toEqual(['Email 12:30-13:00']);
});

test('uses the time of a done timebox', () => {
  const entries = [missedEmail, createTimeboxEntry('Report', '10:15-11:00', { status: 'done' })];
  expect(shiftDay(entries).moves).toEqual(['Email 10:15-10:45']);
});

test('never moves a fixed timebox, even a missed one', () => {
  expect(
    shiftDay([createTimeboxEntry('Dentist', '09:00-09:30', { status: 'missed', isFixed: true })]),
  ).toEqual({
    moves: [],
    removals: [],
  });
});

test('gives an interrupted timebox the time that it still needs', () => {
  const interrupted = createTimeboxEntry('Report', '09:00-10:00', {
    sessions: [createSession('09:00-09:35')],
  });
  expect(shiftDay([interrupted]).moves).toEqual(['Report 10:15-10:45']);
});

test('leaves a missed timebox whose task has been given another time', () => {
  expect(shiftDay([missedEmail, createTimeboxEntry('Email', '15:00-15:30')]).moves).toEqual([]);
});

test('moves a timebox that overlaps the running timer', () => {
  const entries = [
    createTimeboxEntry('Report', '09:00-10:00', { status: 'active' }),
    createTimeboxEntry('Call', '10:15-10:45'),
  ];
  expect(shiftDay(entries, { timerInterval: toInterval('10:05-10:25') }).moves).toEqual(['Call 10:30-11:00']);
});

test('removes what no longer fits in the working hours', () => {
  const entries = [missedEmail, createTimeboxEntry('Report', '10:30-11:30')];
  expect(shiftDay(entries, { dayEnd: toInstant('11:30') })).toEqual({
    moves: ['Email 10:15-10:45'],
    removals: ['Report'],
  });
});

test('keeps a confirmed overlap when no timebox is overdue', () => {
  const entries = [createEvent('Meeting', '11:00-12:00'), createTimeboxEntry('Notes', '11:30-12:00')];
  expect(shiftDay(entries).moves).toEqual([]);
});

test('restarts a late timebox that has not been started', () => {
  expect(shiftDay([createTimeboxEntry('Report', '09:15-11:15')]).moves).toEqual(['Report 10:15-12:15']);
});

test('leaves a timebox that began 5 minutes ago', () => {
  expect(shiftDay([createTimeboxEntry('Report', '10:00-11:00')]).moves).toEqual([]);
});

test('leaves a current timebox whose task has the running timer', () => {
  const timer = { timerTaskId: 'Report', timerInterval: toInterval('10:05-10:25') };
  expect(shiftDay([createTimeboxEntry('Report', '09:15-11:15')], timer).moves).toEqual([]);
});

test('leaves a late timebox that fits nowhere', () => {
  const plan = shiftDay([createTimeboxEntry('Report', '09:15-11:15')], { dayEnd: toInstant('11:30') });
  expect(plan).toEqual({ moves: [], removals: [] });
});

test('an upcoming priority keeps its time', () => {
  const entries = [missedEmail, createTimeboxEntry('Thesis', '10:30-11:30', { isPriority: true })];
  expect(shiftDay(entries).moves).toEqual(['Email 11:30-12:00']);
});

test('never removes a priority to fit a missed timebox', () => {
  const entries = [missedEmail, createTimeboxEntry('Thesis', '10:30-11:30', { isPriority: true })];
  expect(shiftDay(entries, { dayEnd: toInstant('11:30') })).toEqual({ moves: [], removals: [] });
});

test('a missed priority gets the first free time', () => {
  const thesis = createTimeboxEntry('Thesis', '09:30-10:00', { status: 'missed', isPriority: true });
  expect(shiftDay([missedEmail, thesis]).moves).toEqual(['Thesis 10:15-10:45', 'Email 10:45-11:15']);
});

test('shortens an interrupted timebox whose session started early', () => {
  const interrupted = createTimeboxEntry('Report', '09:00-10:00', {
    sessions: [createSession('08:57-09:32')],
  });
  expect(shiftDay([interrupted]).moves).toEqual(['Report 10:15-10:45']);
});

test('a timebox with no task keeps its time when it fits nowhere else', () => {
  const entries = [missedEmail, createTimeboxEntry('Break', '10:15-11:00', { task: undefined })];
  expect(shiftDay(entries, { dayEnd: toInstant('11:15') })).toEqual({ moves: [], removals: [] });
});

test('removes nothing when nothing moves', () => {
  const options = { dayEnd: toInstant('11:00'), timerInterval: toInterval('10:05-10:45') };
  expect(shiftDay([createTimeboxEntry('Call', '10:30-11:00')], options)).toEqual({ moves: [], removals: [] });
});

describe('with deadlines', () => {
  const createDueEntry = (title, times, dueDate, fields = {}) =>
    createTimeboxEntry(title, times, { task: { id: title, status: 'open', dueDate }, ...fields });
  const missedEssay = createDueEntry('Essay', '08:00-09:00', '2027-01-19', { status: 'missed' });
  const upcomingProblems = createDueEntry('Problems', '10:30-11:30', '2027-01-12');

  test('the missed timebox with the nearest deadline gets the first free time', () => {
    const problems = createDueEntry('Problems', '09:30-10:00', '2027-01-12', { status: 'missed' });
    expect(shiftDay([missedEssay, problems]).moves).toEqual(['Problems 10:15-10:45', 'Essay 10:45-11:45']);
  });

  test('a later deadline never displaces a nearer one', () => {
    expect(shiftDay([missedEssay, upcomingProblems]).moves).toEqual(['Essay 11:30-12:30']);
  });

  test('removes the displaced timebox without a deadline first', () => {
    const entries = [
      createTimeboxEntry('Thesis', '09:00-10:00', { status: 'missed', isPriority: true }),
      createTimeboxEntry('Laundry', '10:15-10:30'),
      upcomingProblems,
    ];
    expect(shiftDay(entries, { dayEnd: toInstant('12:15') })).toEqual({
      moves: ['Thesis 10:15-11:15', 'Problems 11:15-12:15'],
      removals: ['Laundry'],
    });
  });
});
