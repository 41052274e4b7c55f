import { createFakePermission } from './createFakePermission';

const CALENDARS = [
  { id: 'personal', title: 'Personal', accountName: 'iCloud', color: '#1BADF8' },
  { id: 'work', title: 'Work', accountName: 'Exchange', color: '#CC73E1' },
];

export function createFakeCalendar() {
  const permission = createFakePermission();
  const events = [];

  async function requirePermission() {
    const status = await permission.getPermissionStatus();
    if (status !== 'granted') throw new Error(`The calendar permission is ${status}`);
  }

  return {
    ...permission,
    listCalendars: jest.fn(async () => {
      await requirePermission();
      return CALENDARS;
    }),
    listEvents: jest.fn(async () => {
      await requirePermission();
      return [...events];
    }),

    /** The app sees the event only once the permission is granted. */
    addTimedEvent({ title, start, end, isBusy = true, calendarId = 'personal' }) {
      events.push({ id: `event-${events.length}`, calendarId, title, isAllDay: false, start, end, isBusy });
    },
    addAllDayEvent({ title, firstDate, lastDate = firstDate, calendarId = 'personal' }) {
      events.push({ id: `event-${events.length}`, calendarId, title, isAllDay: true, firstDate, lastDate });
    },
  };
}
