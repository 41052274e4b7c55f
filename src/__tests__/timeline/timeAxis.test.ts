import { DEFAULT_SETTINGS } from '@/contracts/defaultSettings';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { getDropInterval } from '@/domain/timeline/dropInterval';
import { createTimeAxis, getAxisInstant, getAxisMinute, getPickedMinute } from '@/domain/timeline/timeAxis';

import { axis, toInstant } from './fixtures';

const createNewYorkAxis = (date) => createTimeAxis(date, DEFAULT_SETTINGS.workingHours, 'America/New_York');

describe.each([
  ['2027-03-14', '19:00'],
  ['2027-11-07', '20:00'],
])('New York on %s', (date, utcTime) => {
  test('the 15:00 label is the instant of 15:00', () => {
    expect(getAxisInstant(createNewYorkAxis(date), 900)).toBe(toInstant(utcTime, date));
  });

  test('the instant of 15:00 is drawn on the 15:00 label', () => {
    expect(getAxisMinute(createNewYorkAxis(date), toInstant(utcTime, date))).toBe(900);
  });
});

test('a timebox that is moved across a clock change keeps its length', () => {
  const timebox = { start: toInstant('14:00', '2027-03-14'), end: toInstant('16:00', '2027-03-14') };
  const interval = getDropInterval(
    createNewYorkAxis('2027-03-14'),
    { startMinute: 60, endMinute: 180 },
    timebox,
  );
  expect(getDurationMinutes(interval)).toBe(120);
});

test('an instant of the day before has a negative minute', () => {
  expect(getAxisMinute(axis, toInstant('23:30', '2027-01-11'))).toBe(-30);
});

test('a negative minute is an instant of the day before', () => {
  expect(getAxisInstant(axis, -30)).toBe(toInstant('23:30', '2027-01-11'));
});

describe('working hours of 21:00-02:00', () => {
  const nightAxis = createTimeAxis('2027-01-12', { start: '21:00', end: '02:00' }, 'Europe/London');

  test('extend the axis to 02:00 of the next day', () => {
    expect(nightAxis.endMinute).toBe(26 * 60);
  });

  test('put 01:00 after midnight when it is picked from the evening', () => {
    expect(getPickedMinute(nightAxis, '01:00', 21 * 60)).toBe(25 * 60);
  });
});
