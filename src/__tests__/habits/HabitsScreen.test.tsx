import { screen } from '@testing-library/react-native';

import { listDates } from '@/domain/dates/calendarDates';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { listHabits } from '@/repositories/habits';
import { createFakeClock } from '@test/fakes/createFakeClock';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText, pressControl } from '@test/support/interactions';
import { advanceTime, readStoredRecords, renderApp, settleApp, suspendApp } from '@test/support/renderApp';

import { seedHabit } from './seedHabit';

function renderHabits(habits, { dateTime, timeZone } = {}) {
  const clock = createFakeClock({ now: dateTime && Date.parse(dateTime), timeZone });
  return renderApp({
    services: createFakeServices({ clock }),
    link: 'habits',
    seed: (context) => habits.forEach((habit) => seedHabit(context, habit)),
  });
}

async function readHabits(services) {
  return listHabits(await readStoredRecords(services));
}

async function readCheckedDates(services) {
  const checks = (await readStoredRecords(services)).listAll('habitCheck');
  return checks.filter(({ checked }) => checked).map(({ date }) => date);
}

describe('adding a habit', () => {
  test('stores the trimmed name and the chosen colour', async () => {
    const services = await renderHabits([]);
    await pressControl('Add a habit');
    await enterText('Name', '  Floss ');
    await pressControl('pink');
    await pressControl('Add habit');
    expect(screen.getByLabelText('Floss, Start a streak today')).toBeOnTheScreen();
    expect(await readHabits(services)).toMatchObject([{ name: 'Floss', color: 'pink' }]);
  });

  test('a suggestion fills in the name', async () => {
    await renderHabits([]);
    await pressControl('Stretch');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stretch');
  });

  test('preselects a colour that no habit has', async () => {
    await renderHabits([{ name: 'Read', color: 'blue' }]);
    await pressControl('New habit');
    expect(screen.getByLabelText('violet')).toBeChecked();
  });

  test.each([
    ['   ', 'Give your habit a name'],
    ['x'.repeat(81), 'Use up to 80 characters'],
  ])('refuses the name %j and keeps the text', async (name, expectedError) => {
    await renderHabits([]);
    await pressControl('New habit');
    await enterText('Name', name);
    await pressControl('Add habit');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name').props.value).toBe(name);
  });

  test('closing the sheet asks before it discards a typed name', async () => {
    await renderHabits([]);
    await pressControl('New habit');
    await enterText('Name', 'Floss');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Floss');
  });
});

describe('editing a habit', () => {
  const habit = { name: 'Read', checkedDates: ['2027-01-11'] };

  test('a new name and colour keep the streak', async () => {
    const services = await renderHabits([habit]);
    await pressControl('Read, 1-day streak');
    await pressControl('Edit habit');
    await enterText('Name', 'Read a chapter');
    await pressControl('green');
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByLabelText('Read a chapter, 1-day streak')).toBeOnTheScreen();
    expect(await readHabits(services)).toMatchObject([{ color: 'green' }]);
  });

  test('a new colour keeps a name that another device saved while the sheet was open', async () => {
    const seed = (context) => seedHabit(context, habit);
    const services = await renderApp({ account: 'free', link: 'habits', seed });
    await pressControl('Read, 1-day streak');
    await pressControl('Edit habit');
    const [{ id, ...fields }] = await readHabits(services);
    services.backend.writeServerRecord('uid1', 'habit', id, { ...fields, name: 'Study' });
    await suspendApp(services, MINUTE_MS);
    await settleApp(2000);
    await pressControl('green');
    await pressControl('Save');
    expect(await readHabits(services)).toMatchObject([{ name: 'Study', color: 'green' }]);
  });

  test('archiving removes the check row', async () => {
    await renderHabits([habit]);
    await pressControl('Read, 1-day streak');
    await pressControl('Archive habit');
    expect(screen.queryByLabelText('Read today')).not.toBeOnTheScreen();
  });

  test('archiving keeps the history on the board', async () => {
    await renderHabits([habit]);
    await pressControl('Read, 1-day streak');
    await pressControl('Archive habit');
    expect(screen.getByLabelText('Read (archived), 1 of 11 days')).toBeOnTheScreen();
  });

  test('archiving keeps the misses of a month without a check', async () => {
    await renderHabits([{ name: 'Read', createdDate: '2026-12-01' }]);
    await pressControl('Read, Start a streak today');
    await pressControl('Archive habit');
    await pressControl('Previous month');
    expect(screen.getByLabelText('Read (archived), 0 of 31 days')).toBeOnTheScreen();
  });

  test('Undo reverts archiving', async () => {
    await renderHabits([habit]);
    await pressControl('Read, 1-day streak');
    await pressControl('Archive habit');
    await pressControl('Undo');
    expect(screen.getByLabelText('Read, 1 of 11 days')).toBeOnTheScreen();
  });

  test('a restored habit has no misses for the days it was archived', async () => {
    const archivedPeriods = [{ startDate: '2027-01-03', endDate: null }];
    await renderHabits([{ name: 'Read', archived: true, archivedPeriods, checkedDates: ['2027-01-01'] }]);
    await pressControl('Archived habits, 1');
    await pressControl('Restore Read');
    expect(screen.getByLabelText('Read today')).not.toBeChecked();
    expect(screen.getByLabelText('Read, 1 of 2 days')).toBeOnTheScreen();
  });
});

describe('a name that another habit has', () => {
  const TAKEN_MESSAGE = 'You already have a habit with this name';
  const habitsWithOneName = [{ name: 'Read' }, { name: 'Read', checkedDates: ['2027-01-11'] }];

  test('is refused for a new habit', async () => {
    const services = await renderHabits([{ name: 'Read' }]);
    await pressControl('New habit');
    await enterText('Name', 'read ');
    await pressControl('Add habit');
    expect(screen.getByText(TAKEN_MESSAGE)).toBeOnTheScreen();
    expect(await readHabits(services)).toHaveLength(1);
  });

  test('is refused as a new name', async () => {
    await renderHabits([{ name: 'Read' }, { name: 'Floss' }]);
    await pressControl('Floss, Start a streak today');
    await pressControl('Edit habit');
    await enterText('Name', 'Read');
    await pressControl('Save');
    expect(screen.getByText(TAKEN_MESSAGE)).toBeOnTheScreen();
  });

  test('points to restoring when a suggestion names an archived habit', async () => {
    await renderHabits([{ name: 'Stretch', archived: true }]);
    await pressControl('Stretch');
    await pressControl('Add habit');
    expect(screen.getByText(/Restore it from Archived habits/)).toBeOnTheScreen();
  });

  test('does not prevent editing a habit that already shares it', async () => {
    const services = await renderHabits(habitsWithOneName);
    await pressControl('Read, 1-day streak');
    await pressControl('Edit habit');
    await pressControl('green');
    await pressControl('Save');
    expect(await readHabits(services)).toMatchObject([{ color: 'blue' }, { color: 'green' }]);
  });

  test('leaves the checks of the two habits separate', async () => {
    await renderHabits(habitsWithOneName);
    await pressControl('Read, 1-day streak');
    await pressControl('Tuesday, 12 January');
    await pressControl('Back');
    expect(screen.getByLabelText('Read, 2-day streak')).toBeOnTheScreen();
    expect(screen.getByLabelText('Read, Start a streak today')).toBeOnTheScreen();
  });
});

describe('the board', () => {
  test('does not count the days before a habit existed', async () => {
    await renderHabits([{ name: 'Read', createdDate: '2027-01-10', checkedDates: ['2027-01-10'] }]);
    expect(screen.getByLabelText('Read, 1 of 2 days')).toBeOnTheScreen();
  });

  test('shows an earlier month with only the habits that existed in it', async () => {
    await renderHabits([
      { name: 'Read', createdDate: '2026-11-20', checkedDates: listDates('2026-12-01', 20) },
      { name: 'Floss' },
    ]);
    await pressControl('Previous month');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Read, 20 of 31 days')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Floss, .* days$/)).not.toBeOnTheScreen();
  });

  test('has no month after the current one', async () => {
    await renderHabits([{ name: 'Read' }]);
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  test('offers no replay of a month without checks', async () => {
    await renderHabits([{ name: 'Read' }]);
    expect(screen.getByLabelText('Replay month')).toBeDisabled();
  });
});

describe('a habit’s calendar', () => {
  test('checks a day seven days ago', async () => {
    const services = await renderHabits([{ name: 'Read' }]);
    await pressControl('Read, 0 of 11 days');
    await pressControl('Tuesday, 5 January');
    expect(await readCheckedDates(services)).toEqual(['2027-01-05']);
  });

  test('disables a day eight days ago', async () => {
    await renderHabits([{ name: 'Read' }]);
    await pressControl('Read, 0 of 11 days');
    expect(screen.getByLabelText('Monday, 4 January')).toBeDisabled();
  });

  test('filling a gap joins two streaks', async () => {
    await renderHabits([{ name: 'Read', checkedDates: ['2027-01-09', '2027-01-11'] }]);
    await pressControl('Read, 1-day streak');
    await pressControl('Sunday, 10 January');
    expect(screen.getByLabelText('3-day streak')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('checks from Monday to Wednesday are a streak of 3 on Thursday morning and of 0 on Friday', async () => {
    const habit = { name: 'Read', checkedDates: listDates('2027-01-11', 3) };
    const services = await renderHabits([habit], { dateTime: '2027-01-14T08:00Z' });
    expect(screen.getByLabelText('Read, 3-day streak')).toBeOnTheScreen();
    await suspendApp(services, 24 * 60 * MINUTE_MS);
    expect(screen.getByLabelText('Read, Start a streak today')).toBeOnTheScreen();
  });

  test('a check at 20:30 on 3 February in Los Angeles is stored and drawn on 3 February', async () => {
    const time = { dateTime: '2027-02-03T20:30-08:00', timeZone: 'America/Los_Angeles' };
    const services = await renderHabits([{ name: 'Read' }], time);
    await pressControl('Read today');
    await pressControl('Read, 1 of 3 days');
    expect(screen.getByLabelText('Wednesday, 3 February')).toBeChecked();
    expect(await readCheckedDates(services)).toEqual(['2027-02-03']);
  });

  test('a check at 18:00 in Berlin keeps its date and streak in Los Angeles', async () => {
    const time = { dateTime: '2027-01-12T18:00+01:00', timeZone: 'Europe/Berlin' };
    const services = await renderHabits([{ name: 'Read', checkedDates: ['2027-01-11'] }], time);
    await pressControl('Read today');
    services.clock.setTimeZone('America/Los_Angeles');
    await suspendApp(services, MINUTE_MS);
    expect(screen.getByLabelText('Read today')).toBeChecked();
    expect(screen.getByLabelText('Read, 2-day streak')).toBeOnTheScreen();
  });

  test.each([
    ['stays open', advanceTime],
    ['resumes', suspendApp],
  ])('a check uses the new date when the app %s from 23:58 to 00:02', async (_, elapseTime) => {
    const services = await renderHabits([{ name: 'Read' }], { dateTime: '2027-01-31T23:58Z' });
    await elapseTime(services, 4 * MINUTE_MS);
    await pressControl('Read today');
    expect(screen.getByText('February')).toBeOnTheScreen();
    expect(await readCheckedDates(services)).toEqual(['2027-02-01']);
  });
});
