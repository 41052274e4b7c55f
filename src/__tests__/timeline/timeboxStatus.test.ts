import { getCurrentOrNextTimebox } from '@/domain/timeboxes/currentTimebox';
import { getTimeboxStatus } from '@/domain/timeboxes/timeboxStatus';

import { createSession, createTimeboxEntry, toInstant, toInterval } from './fixtures';

const details = createTimeboxEntry('Report', '09:00-10:00');

test.each([
  ['planned until it ends', {}, '09:59', 'planned'],
  ['missed once it ends with no session and an open task', {}, '10:00', 'missed'],
  ['never missed without a task', { task: undefined }, '10:00', 'planned'],
  ['not missed when its task was dropped', { task: { status: 'dropped' } }, '10:00', 'planned'],
  [
    'active while a session runs',
    { sessions: [createSession('09:00-10:00', { state: 'running' })] },
    '09:30',
    'active',
  ],
  ['planned after an abandoned session', { sessions: [createSession('09:00-09:10')] }, '11:00', 'planned'],
  ['done when that is stored', { timebox: { ...details.timebox, status: 'done' } }, '11:00', 'done'],
])('a timebox is %s', (_name, overrides, time, expected) => {
  expect(getTimeboxStatus({ ...details, ...overrides }, toInstant(time))).toBe(expected);
});

describe('getCurrentOrNextTimebox', () => {
  const timeboxes = [
    { id: 'later', status: 'planned', ...toInterval('14:00-15:00') },
    { id: 'done', status: 'done', ...toInterval('11:00-12:00') },
    { id: 'first', status: 'planned', ...toInterval('09:00-10:00') },
  ];

  test.each([
    ['09:30', 'first'],
    ['10:00', 'later'],
    ['15:00', undefined],
  ])('at %s selects %s', (time, expected) => {
    expect(getCurrentOrNextTimebox(timeboxes, toInstant(time))?.id).toBe(expected);
  });
});
