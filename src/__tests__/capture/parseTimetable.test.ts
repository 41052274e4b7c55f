import { parseCapture } from '@/domain/capture/parseCapture';

/** A Monday. */
const today = '2027-01-04';
const parseDraft = (text, options = {}) => parseCapture(text, { today, ...options }).drafts[0];

test.each([
  'Lecture every Monday until 26 March at 10am',
  'Lecture every Monday at 10am until 26 March',
  'Lecture every Monday 10-11am #stats until 26 March',
])('%j sets the end date of the recurrence', (text) => {
  expect(parseDraft(text)).toMatchObject({
    title: 'Lecture',
    startTime: '10:00',
    recurrence: { weekdays: [1], endDate: '2027-03-26' },
  });
});

test.each([
  ['Stats MWF 10-11am', [1, 3, 5]],
  ['Stats every mwf 10am', [1, 3, 5]],
  ['Stats TTh at 10am', [2, 4]],
])('%j repeats on the abbreviated weekdays', (text, weekdays) => {
  expect(parseDraft(text)).toMatchObject({ title: 'Stats', startTime: '10:00', recurrence: { weekdays } });
});

test.each([
  ['Essay (due fri)', { dueDate: '2027-01-08' }],
  ['Essay (by Friday)', { dueDate: '2027-01-08' }],
  ['Essay (on Friday)', { date: '2027-01-08' }],
])('%j parses the preposition inside the parentheses', (text, fields) => {
  expect(parseDraft(text)).toEqual({ title: 'Essay', ...fields });
});

test.each([
  ['Stats every mon 9-10', '09:00', 60],
  ['Stats every Monday, 2-4', '14:00', 120],
  ['Stats MWF 11-1 #uni', '11:00', 120],
  ['Stats mon 9-10', '09:00', 60],
  ['Stats on Friday 9 to 11', '09:00', 120],
  ['Stats tomorrow 9.30-10.30', '09:30', 60],
  ['Stats 15 Jan 14-16', '14:00', 120],
  ['every mon 9-10 Stats', '09:00', 60],
  ['Fri 9-10 Stats', '09:00', 60],
])('%j applies the bare range after its day', (text, startTime, estimateMin) => {
  expect(parseDraft(text)).toMatchObject({ title: 'Stats', startTime, estimateMin });
});

test.each([
  'Drink every day 2-3 litres',
  'Tomorrow 2-3 apples',
  'Read pages 10-12 tomorrow',
  'Do 3-4 every day',
  'Conference March 3-5',
  'Essay due fri 9-10',
])('%j applies no time', (text) => {
  expect(parseDraft(text).startTime).toBeUndefined();
});

describe('at 00:30, with working hours that end at 02:00', () => {
  const options = { timeOfDay: '00:30', workingHours: { start: '10:00', end: '02:00' } };

  test.each([
    ['today 3pm', '15:00'],
    ['this morning', '10:00'],
    ['this afternoon at 4', '16:00'],
  ])('%j is on the calendar date', (phrase, startTime) => {
    expect(parseDraft(`Email ${phrase}`, options)).toEqual({ title: 'Email', date: '2027-01-05', startTime });
  });

  test.each(['today', 'today 1am', 'tonight at 1'])('%j is on the planning date', (phrase) => {
    expect(parseDraft(`Email ${phrase}`, options).date).toBe(today);
  });

  test('"at 1:30" is in an hour', () => {
    expect(parseDraft('Sleep at 1:30', options)).toEqual({ title: 'Sleep', startTime: '01:30' });
  });

  test('"at 3" is in the next afternoon', () => {
    expect(parseDraft('Lab at 3', options)).toEqual({ title: 'Lab', date: '2027-01-05', startTime: '15:00' });
  });
});
