import { describeRecurrence } from '@/domain/recurrence/describeRecurrence';
import { findLatestDate, getFirstDate, listNextDates } from '@/domain/recurrence/recurrenceDates';

const daily = { frequency: 'daily', interval: 1 };
const weekly = { frequency: 'weekly', interval: 1 };
const monthly = { frequency: 'monthly', interval: 1 };
const yearly = { frequency: 'yearly', interval: 1 };

test.each([
  [{ ...daily, interval: 3 }, '2027-01-30', ['2027-01-30', '2027-02-02', '2027-02-05']],
  [weekly, '2027-01-12', ['2027-01-12', '2027-01-19', '2027-01-26']],
  [{ ...weekly, weekdays: [0, 1, 4] }, '2027-01-12', ['2027-01-14', '2027-01-17', '2027-01-18']],
  [{ ...weekly, interval: 2, weekdays: [1] }, '2027-01-12', ['2027-01-18', '2027-02-01', '2027-02-15']],
  [monthly, '2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31']],
  [{ ...monthly, dayOfMonth: 31 }, '2028-02-03', ['2028-02-29', '2028-03-31', '2028-04-30']],
  [{ ...monthly, interval: 6, dayOfMonth: 1 }, '2027-01-12', ['2027-02-01', '2027-08-01', '2028-02-01']],
  [
    { ...monthly, nthWeekday: { ordinal: 2, weekday: 2 } },
    '2027-01-13',
    ['2027-02-09', '2027-03-09', '2027-04-13'],
  ],
  [
    { ...monthly, nthWeekday: { ordinal: -1, weekday: 5 } },
    '2027-01-12',
    ['2027-01-29', '2027-02-26', '2027-03-26'],
  ],
  [yearly, '2028-02-29', ['2028-02-29', '2029-02-28', '2030-02-28']],
  [{ ...yearly, month: 2, dayOfMonth: 29 }, '2026-03-01', ['2027-02-28', '2028-02-29', '2029-02-28']],
  [{ ...daily, endDate: '2027-01-13' }, '2027-01-12', ['2027-01-12', '2027-01-13']],
])('%j from %s falls on %j', (recurrence, fromDate, expectedDates) => {
  expect(listNextDates(recurrence, getFirstDate(recurrence, fromDate), fromDate, 3)).toEqual(expectedDates);
});

test('an interval keeps its phase years after the start', () => {
  const dates = listNextDates({ ...weekly, interval: 2 }, '2027-01-12', '2031-01-01', 2);
  expect(dates).toEqual(['2031-01-07', '2031-01-21']);
});

test.each([
  [{ ...monthly, dayOfMonth: 20 }, '2027-03-05', '2027-02-20'],
  [{ ...daily, endDate: '2027-01-25' }, '2027-03-05', '2027-01-25'],
  [daily, '2027-01-19', undefined],
])('the latest date of %j up to %s is %s', (recurrence, toDate, expectedDate) => {
  expect(findLatestDate(recurrence, '2027-01-20', toDate)).toBe(expectedDate);
});

test.each([
  [daily, 'Every day'],
  [{ ...weekly, weekdays: [6, 1, 4] }, 'Mon, Thu, Sat'],
  [{ ...weekly, weekdays: [1, 2, 3, 4, 5] }, 'Weekdays'],
  [{ ...weekly, weekdays: [2] }, 'Every Tue'],
  [{ ...weekly, interval: 2 }, 'Every 2 weeks'],
  [{ ...weekly, interval: 2, weekdays: [1, 5] }, 'Every 2 weeks on Mon, Fri'],
  [{ ...monthly, dayOfMonth: 31 }, 'Every month on the 31st'],
  [{ ...monthly, nthWeekday: { ordinal: -1, weekday: 5 } }, 'Every month on the last Fri'],
  [{ ...yearly, month: 3, dayOfMonth: 3 }, 'Every year on 3 Mar'],
  [{ ...daily, interval: 3, isAfterDone: true }, '3 days after it’s done'],
])('%j reads "%s"', (recurrence, expectedText) => {
  expect(describeRecurrence(recurrence)).toBe(expectedText);
});
