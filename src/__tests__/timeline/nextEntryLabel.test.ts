import { getNextEntryLabel } from '@/domain/timeline/nextEntryLabel';

import { createEvent, createTimeboxEntry, toInstant } from './fixtures';

const report = createTimeboxEntry('Report', '10:00-11:00');
const entries = [createEvent('Standup', '09:00-09:15'), report, createEvent('Seminar', '12:00-13:00')];
const formatTime = (instant) => new Date(instant).toISOString().slice(11, 16);

test.each([
  ['08:00', 'First at 09:00: Standup'],
  ['09:05', 'Until 09:15: Standup'],
  ['09:30', 'Then at 12:00: Seminar'],
  ['10:30', 'Next at 12:00: Seminar'],
  ['13:00', undefined],
])('beside a 10:00 timebox at %s the label is %s', (time, expected) => {
  expect(getNextEntryLabel(entries, report, toInstant(time), formatTime)).toBe(expected);
});
