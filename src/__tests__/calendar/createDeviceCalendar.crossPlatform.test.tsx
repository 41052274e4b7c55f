import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';

import { getDayEvents } from '@/domain/calendar/calendarEvents';
import { getDayInterval } from '@/domain/dates/wallClock';
import { createDeviceCalendar } from '@/services/calendar/createDeviceCalendar';

jest.mock('expo-calendar', () => ({
  AttendeeStatus: { DECLINED: 'declined' },
  Availability: { FREE: 'free' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const reportError = jest.fn();

const WORK_CALENDAR = { id: '1', title: 'Work', color: '#CC73E1', source: { name: 'Exchange' } };

/** Like both systems, returns the events that overlap the requested range. */
function setDeviceEvents(events) {
  const defaults = { id: '7', calendarId: '1', title: 'Meeting', allDay: false, availability: 'busy' };
  ExpoCalendar.listEvents.mockImplementation(async (_, rangeStart, rangeEnd) =>
    events
      .map((event) => ({ ...defaults, ...event }))
      .filter(({ startDate, endDate }) => new Date(startDate) < rangeEnd && new Date(endDate) > rangeStart),
  );
}

function createNativeAllDayEvent(firstDate, lastDate, timeZone) {
  const isAndroid = Platform.OS === 'android';
  const { start } = getDayInterval(firstDate, isAndroid ? 'UTC' : timeZone);
  const { end } = getDayInterval(lastDate, isAndroid ? 'UTC' : timeZone);
  const endDate = new Date(isAndroid ? end : end - 1000).toISOString();
  return { allDay: true, startDate: new Date(start).toISOString(), endDate };
}

async function readDayEvents(date, timeZone = 'UTC') {
  return getDayEvents(await createDeviceCalendar(reportError).listEvents(date, timeZone), date, timeZone);
}

async function countAllDayEvents(dates, timeZone) {
  const days = await Promise.all(dates.map((date) => readDayEvents(date, timeZone)));
  return days.map(({ allDayEvents }) => allDayEvents.length);
}

const MORNING = { startDate: '2027-05-12T10:00:00.000Z', endDate: '2027-05-12T11:00:00.000Z' };

beforeEach(() => {
  reportError.mockClear();
  ExpoCalendar.getCalendars.mockResolvedValue([WORK_CALENDAR]);
});

describe.each(['America/Denver', 'Australia/Brisbane'])('in %s', (timeZone) => {
  const dates = ['2027-05-11', '2027-05-12', '2027-05-13', '2027-05-14'];

  test('an all-day event on 12 May is shown on 12 May only', async () => {
    setDeviceEvents([createNativeAllDayEvent('2027-05-12', '2027-05-12', timeZone)]);
    expect(await countAllDayEvents(dates, timeZone)).toEqual([0, 1, 0, 0]);
  });

  test('an all-day event of two days is shown on both', async () => {
    setDeviceEvents([createNativeAllDayEvent('2027-05-12', '2027-05-13', timeZone)]);
    expect(await countAllDayEvents(dates, timeZone)).toEqual([0, 1, 1, 0]);
  });

  test('an all-day event takes no time', async () => {
    setDeviceEvents([createNativeAllDayEvent('2027-05-12', '2027-05-12', timeZone)]);
    expect((await readDayEvents('2027-05-12', timeZone)).timedEvents).toEqual([]);
  });
});

test('an event that crosses midnight is on both days only', async () => {
  setDeviceEvents([{ startDate: '2027-05-12T23:00:00.000Z', endDate: '2027-05-13T01:00:00.000Z' }]);
  const days = await Promise.all(
    ['2027-05-11', '2027-05-12', '2027-05-13'].map((date) => readDayEvents(date)),
  );
  expect(days.map(({ timedEvents }) => timedEvents.length)).toEqual([0, 1, 1]);
});

test('the occurrences of a recurring event have different ids', async () => {
  setDeviceEvents([MORNING, { startDate: '2027-05-12T15:00:00.000Z', endDate: '2027-05-12T16:00:00.000Z' }]);
  const [first, second] = (await readDayEvents('2027-05-12')).timedEvents;
  expect(first.id).not.toBe(second.id);
});

test.each([
  ['busy', true],
  ['tentative', true],
  ['notSupported', true],
  ['free', false],
])('an event with the availability %s has isBusy %s', async (availability, isBusy) => {
  setDeviceEvents([{ ...MORNING, availability }]);
  expect((await readDayEvents('2027-05-12')).timedEvents).toMatchObject([{ isBusy }]);
});

test('a cancelled event is left out', async () => {
  setDeviceEvents([{ ...MORNING, status: 'canceled' }]);
  expect((await readDayEvents('2027-05-12')).timedEvents).toEqual([]);
});

test.each([
  ['declined', 'accepted', 0],
  ['accepted', 'declined', 1],
  ['pending', 'declined', 1],
])(
  'an invitation with the own status %s and another guest’s %s gives %i events',
  async (ownStatus, otherStatus, eventCount) => {
    const getAttendees = async () => [
      { isCurrentUser: false, status: otherStatus },
      { isCurrentUser: true, status: ownStatus },
    ];
    setDeviceEvents([{ ...MORNING, organizer: { isCurrentUser: false }, getAttendees }]);
    expect((await readDayEvents('2027-05-12')).timedEvents).toHaveLength(eventCount);
  },
);

test('the attendees of the user’s own events are not read', async () => {
  const getAttendees = jest.fn();
  setDeviceEvents([
    { ...MORNING, getAttendees },
    { ...MORNING, organizer: { isCurrentUser: true }, getAttendees },
  ]);
  await readDayEvents('2027-05-12');
  expect(getAttendees).not.toHaveBeenCalled();
});

test('an event without a title gets a neutral one', async () => {
  setDeviceEvents([{ ...MORNING, title: null }]);
  expect((await readDayEvents('2027-05-12')).timedEvents).toMatchObject([{ title: 'Event' }]);
});

describe.each([
  ['Arabic', '٠١٢٣٤٥٦٧٨٩'],
  ['Persian', '۰۱۲۳۴۵۶۷۸۹'],
  ['Bengali', '০১২৩৪৫৬৭৮৯'],
  ['Devanagari', '०१२३४५६७८९'],
  ['Burmese', '၀၁၂၃၄၅၆၇၈၉'],
])('with %s digits', (_, digits) => {
  function setLocalizedEvent(event) {
    const localizeDigits = (text) => text.replace(/\d/g, (digit) => digits[digit]);
    ExpoCalendar.listEvents.mockResolvedValue([
      { ...event, startDate: localizeDigits(event.startDate), endDate: localizeDigits(event.endDate) },
    ]);
  }

  test('a timed event keeps its times', async () => {
    setLocalizedEvent({ startDate: '2027-05-12T13:46:00.000Z', endDate: '2027-05-12T18:59:00.000Z' });
    expect(await createDeviceCalendar(reportError).listEvents('2027-05-12', 'UTC')).toMatchObject([
      { start: Date.UTC(2027, 4, 12, 13, 46), end: Date.UTC(2027, 4, 12, 18, 59) },
    ]);
  });

  test('an all-day event keeps its date', async () => {
    setLocalizedEvent(createNativeAllDayEvent('2027-05-12', '2027-05-12', 'UTC'));
    expect(await countAllDayEvents(['2027-05-11', '2027-05-12', '2027-05-13'], 'UTC')).toEqual([0, 1, 0]);
  });
});

test.each([
  { allDay: true, startDate: 'unknown' },
  { allDay: false, endDate: '' },
  { allDay: false, startDate: null },
])('the unreadable event %j is reported, and the others are listed', async (fields) => {
  ExpoCalendar.listEvents.mockResolvedValue([
    { ...MORNING, ...fields },
    { ...MORNING, title: 'Dentist' },
  ]);
  const events = await createDeviceCalendar(reportError).listEvents('2027-05-12', 'UTC');
  expect(events).toMatchObject([{ title: 'Dentist' }]);
  expect(reportError).toHaveBeenCalledTimes(1);
});

test('lists the visible calendars', async () => {
  ExpoCalendar.getCalendars.mockResolvedValue([
    WORK_CALENDAR,
    { ...WORK_CALENDAR, id: '2', isVisible: false },
  ]);
  expect(await createDeviceCalendar(reportError).listCalendars()).toEqual([
    { id: '1', title: 'Work', accountName: 'Exchange', color: '#CC73E1' },
  ]);
});

test('lists only calendars of events, which needs no access to Reminders on iOS', async () => {
  await createDeviceCalendar(reportError).listCalendars();
  expect(ExpoCalendar.getCalendars).toHaveBeenLastCalledWith('event');
});

test('requests full access, because write-only access cannot read', async () => {
  ExpoCalendar.requestCalendarPermissions.mockResolvedValue({ status: 'granted', granted: true });
  expect(await createDeviceCalendar(reportError).requestPermission()).toBe('granted');
  expect(ExpoCalendar.requestCalendarPermissions).toHaveBeenCalledWith();
});
