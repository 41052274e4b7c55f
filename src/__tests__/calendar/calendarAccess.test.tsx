import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/interactions';
import { relaunchApp, renderApp, settleApp, suspendApp } from '@test/support/renderApp';
import { seedTimebox } from '@test/support/seeds';

const TIMELINE_LINK = 'plan?step=timebox';
const CONNECT_PROMPT = 'Plan around your calendar. Connect';
const MEETING = {
  title: 'Team meeting',
  calendarId: 'work',
  start: Date.parse('2027-01-12T10:00Z'),
  end: Date.parse('2027-01-12T11:00Z'),
};

function renderCalendar(permission, link = TIMELINE_LINK) {
  const services = createFakeServices();
  services.calendar.setPermissionStatus(permission);
  services.calendar.addTimedEvent(MEETING);
  services.calendar.addAllDayEvent({ title: 'Bank holiday', firstDate: '2027-01-12' });
  return renderApp({
    services,
    link,
    seed: (context) => seedTimebox(context, { title: 'Gym', time: '17:00' }),
  });
}

const queryMeeting = () => screen.queryByText(MEETING.title);

describe('beside the timeline', () => {
  test('the permission is not requested until the user connects', async () => {
    const { calendar } = await renderCalendar('undetermined');
    expect(screen.getByLabelText(CONNECT_PROMPT)).toBeOnTheScreen();
    expect(calendar.requestPermission).not.toHaveBeenCalled();
  });

  test('connecting shows the timed and the all-day events', async () => {
    await renderCalendar('undetermined');
    await pressControl(CONNECT_PROMPT);
    expect(queryMeeting()).toBeOnTheScreen();
    expect(screen.getByText('Bank holiday')).toBeOnTheScreen();
    expect(screen.queryByLabelText(CONNECT_PROMPT)).not.toBeOnTheScreen();
  });

  test('a refusal leaves the layer empty and links to the system settings', async () => {
    const services = await renderCalendar('undetermined');
    services.calendar.setPermissionAnswer('denied');
    await pressControl(CONNECT_PROMPT);
    await pressControl('Calendar access is off. Open settings');
    expect(queryMeeting()).not.toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('a dismissed prompt stays hidden after a relaunch', async () => {
    const services = await renderCalendar('undetermined');
    await pressControl('Dismiss calendar suggestion');
    await relaunchApp(services, { link: TIMELINE_LINK });
    expect(screen.queryByLabelText(CONNECT_PROMPT)).not.toBeOnTheScreen();
  });

  test('an event from another app appears on resume, also offline', async () => {
    const services = await renderCalendar('granted');
    act(() => services.connectivity.setOnline(false));
    services.calendar.addTimedEvent({ ...MEETING, title: 'Dentist' });
    await suspendApp(services, 1000);
    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  test('revoking the permission removes the events on resume', async () => {
    const services = await renderCalendar('granted');
    expect(queryMeeting()).toBeOnTheScreen();
    services.calendar.setPermissionStatus('denied');
    await suspendApp(services, 1000);
    expect(queryMeeting()).not.toBeOnTheScreen();
  });

  test('a failed read offers a retry', async () => {
    const services = await renderCalendar('undetermined');
    services.calendar.listEvents.mockRejectedValue(new Error('provider unavailable'));
    await pressControl(CONNECT_PROMPT);
    services.calendar.listEvents.mockResolvedValue([{ ...MEETING, id: 'meeting', isAllDay: false }]);
    await pressControl('Your calendar couldn’t be read. Retry');
    expect(queryMeeting()).toBeOnTheScreen();
  });
});

describe('in Settings', () => {
  test('connecting lists the calendars, all shown', async () => {
    await renderCalendar('undetermined', 'settings');
    await pressControl('Calendar, Off');
    await pressControl('Connect calendar');
    expect(screen.getByLabelText('Show Personal')).toBeChecked();
    expect(screen.getByLabelText('Show Work')).toBeChecked();
  });

  test('a hidden calendar’s events are absent from the timeline after a relaunch', async () => {
    const services = await renderCalendar('granted', 'settings');
    await pressControl('Calendar, On');
    await pressControl('Show Work');
    await relaunchApp(services, { link: TIMELINE_LINK });
    expect(queryMeeting()).not.toBeOnTheScreen();
    expect(screen.getByText('Bank holiday')).toBeOnTheScreen();
  });

  test('denied access links to the system settings', async () => {
    const services = await renderCalendar('denied', 'settings');
    await pressControl('Calendar, Off');
    await pressControl('Open settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('a phone without calendars shows how to add one', async () => {
    const services = await renderCalendar('granted', 'settings');
    services.calendar.listCalendars.mockResolvedValue([]);
    await pressControl('Calendar, On');
    expect(screen.getByText('No calendars on this phone')).toBeOnTheScreen();
  });

  test('a failed list of calendars offers a retry', async () => {
    const services = await renderCalendar('granted', 'settings');
    services.calendar.listCalendars.mockRejectedValueOnce(new Error('provider unavailable'));
    await pressControl('Calendar, On');
    await pressControl('Try again');
    expect(screen.getByLabelText('Show Work')).toBeOnTheScreen();
  });
});

test('the calendar screen offers to connect when the permission cannot be read', async () => {
  const services = createFakeServices();
  services.calendar.getPermissionStatus = () => Promise.reject(new Error('Injected read failure'));
  await renderApp({ services, link: 'settings' });
  await settleApp(10_000);
  await pressControl(/^Calendar/);
  await settleApp(10_000);
  expect(screen.getByLabelText('Connect calendar')).toBeOnTheScreen();
});
