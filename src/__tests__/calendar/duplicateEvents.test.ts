import { removeDuplicateEvents } from '@/domain/calendar/calendarEvents';

const event = {
  id: 'first',
  calendarId: 'work',
  title: 'Standup',
  isAllDay: false,
  start: 0,
  end: 900_000,
  isBusy: true,
};
const copy = { ...event, id: 'second', calendarId: 'personal' };

test('one event in two calendars is listed once', () => {
  expect(removeDuplicateEvents([event, copy])).toHaveLength(1);
});

test('it is busy if either calendar says so', () => {
  expect(removeDuplicateEvents([{ ...event, isBusy: false }, copy])).toMatchObject([{ isBusy: true }]);
});

test('one all-day event in two calendars is listed once', () => {
  const holiday = { title: 'Holiday', isAllDay: true, firstDate: '2027-01-12', lastDate: '2027-01-12' };
  expect(
    removeDuplicateEvents([
      { ...holiday, id: 'first' },
      { ...holiday, id: 'second' },
    ]),
  ).toHaveLength(1);
});

test.each([{ title: 'Review' }, { end: 1_800_000 }])('an event that differs by %j stays', (fields) => {
  expect(removeDuplicateEvents([event, { ...copy, ...fields }])).toHaveLength(2);
});
