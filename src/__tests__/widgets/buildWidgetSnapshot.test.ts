import { LOCKED_NOTICE, OPEN_APP_NOTICE } from '@/domain/widgets/widgetNotices';
import { dropPastEntries, getCurrentEntry, widgetSnapshotSchema } from '@/domain/widgets/widgetSnapshot';

import { createSnapshot, createTimebox, toInstant } from './snapshotFixtures';

function getContent(dayAndTime, overrides) {
  return getCurrentEntry(createSnapshot(overrides), toInstant(dayAndTime)).content;
}

function createEntitlement(expiry) {
  return { pro: true, productId: 'pro_monthly', expiresAt: toInstant(expiry) };
}

describe('the headline', () => {
  test.each([
    ['12T09:29', 'Next, at 09:30', 'Write', 'today?timeboxId=write'],
    ['12T09:30', 'Now, until 10:45', 'Write', 'today?timeboxId=write'],
    ['12T10:45', 'Next, at 13:00', 'Walk', 'today?timeboxId=walk'],
    ['12T13:30', 'Nothing more planned', 'Open Retrospect', 'retrospect'],
    ['13T00:00', 'Nothing planned', 'Plan your day', 'plan'],
  ])('at %s reads "%s"', (time, label, title, path) => {
    expect(getContent(time).headline).toMatchObject({ label, title, url: `tidebox://${path}` });
  });

  test('has the icon and colour of its title', () => {
    expect(getContent('12T13:00').headline.appearance).toEqual({ icon: 'walk', color: 'green' });
  });

  test('skips a timebox that is done', () => {
    const timeboxes = [
      createTimebox('Write', '12T09:30', '12T10:45', 'done'),
      createTimebox('Walk', '12T13:00', '12T13:30'),
    ];

    expect(getContent('12T10:00', { timeboxes }).headline.title).toBe('Walk');
  });

  test('keeps a timebox that crosses midnight', () => {
    const timeboxes = [createTimebox('Shift', '12T23:00', '13T01:00')];

    expect(getContent('13T00:30', { timeboxes }).headline.label).toBe('Now, until 01:00');
  });

  test('follows the 12-hour setting', () => {
    expect(getContent('12T12:00', { is24HourClock: false }).headline.label).toBe('Next, at 1:00 PM');
  });
});

describe('the habits', () => {
  test('are counted, with the unchecked ones first', () => {
    expect(getContent('12T09:00')).toMatchObject({
      habitSummary: 'Habits · 1 of 2',
      habits: [
        { name: 'Read', isChecked: false },
        { name: 'Drink water', isChecked: true },
      ],
    });
  });

  test('have an empty state', () => {
    expect(getContent('12T09:00', { habits: [] }).habitSummary).toBe('No habits yet');
  });
});

test('the date and the checks change at local midnight', () => {
  const overrides = { timeZone: 'America/Los_Angeles' };

  expect(getContent('13T07:58', overrides)).toMatchObject({
    dateLabel: 'Tue 12 Jan',
    habitSummary: 'Habits · 1 of 2',
  });
  expect(getContent('13T08:02', overrides)).toMatchObject({
    dateLabel: 'Wed 13 Jan',
    habitSummary: 'Habits · 0 of 2',
  });
});

test('after its last day the snapshot asks for the app to be opened', () => {
  expect(getContent('14T23:59').kind).toBe('day');
  expect(getContent('15T00:00')).toEqual(OPEN_APP_NOTICE);
});

describe('the Pro lock', () => {
  test.each([
    ['no entitlement', null],
    ['an entitlement that has expired', createEntitlement('11T12:00')],
  ])('hides all data from a user with %s', (_name, entitlement) => {
    expect(createSnapshot({ entitlement }).map(({ content }) => content)).toEqual([LOCKED_NOTICE]);
  });

  test('begins at the instant of expiry and stays', () => {
    const overrides = { entitlement: createEntitlement('12T10:00') };

    expect(getContent('12T09:59', overrides).kind).toBe('day');
    expect(getContent('12T10:00', overrides)).toEqual(LOCKED_NOTICE);
    expect(getContent('20T10:00', overrides)).toEqual(LOCKED_NOTICE);
  });
});

test('a snapshot is unchanged by storage as JSON', () => {
  const snapshot = createSnapshot();

  expect(widgetSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
});

test('dropping past entries starts the snapshot at the current one', () => {
  const [first, second] = dropPastEntries(createSnapshot(), toInstant('12T10:00'));

  expect([first.start, second.start]).toEqual([toInstant('12T09:30'), toInstant('12T10:45')]);
});

test.each([
  ['13T02:59', 'Tue 12 Jan'],
  ['13T03:00', 'Wed 13 Jan'],
])('with working hours of 16:00 to 03:00 the date at %s is %s', (dayAndTime, dateLabel) => {
  expect(getContent(dayAndTime, { workingHours: { start: '16:00', end: '03:00' } })).toMatchObject({
    dateLabel,
  });
});
