import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import * as timeboxDescriptions from '@/components/timeline/boxes/describeTimebox';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import * as daySchedule from '@/repositories/daySchedule';
import { pressControl } from '@test/support/interactions';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { settleApp } from '@test/support/time';
import { listTimeboxLabels, seedTaskWithTimebox } from '@test/support/timeline';

function seedDay(context) {
  seedTaskWithTimebox(context, 'Report', '09:00', { durationMinutes: 60 });
  seedTaskWithTimebox(context, 'Stretch', '08:50', { durationMinutes: 15 });
  seedTaskWithTimebox(context, 'Call', '12:00', { durationMinutes: 15 });
}

/** A box describes its timebox once in each render. */
function spyOnBoxRenders() {
  const spy = jest.spyOn(timeboxDescriptions, 'describeTimebox');
  return () => [...new Set(spy.mock.calls.map(([entry]) => entry.title))];
}

/** At 09:01, since the free time shrinks in the first minute after a quarter hour. */
async function renderDay(link) {
  const services = await renderApp({ link, seed: seedDay });
  await advanceTime(services, MINUTE_MS);
  return services;
}

afterEach(() => jest.restoreAllMocks());

describe.each(['today', 'plan?step=timebox'])('a minute tick at %s', (link) => {
  test('renders no box', async () => {
    const services = await renderDay(link);
    const listRenderedTitles = spyOnBoxRenders();
    await advanceTime(services, MINUTE_MS);
    expect(listRenderedTitles()).toEqual([]);
  });

  test('builds no schedule', async () => {
    const services = await renderDay(link);
    const spy = jest.spyOn(daySchedule, 'getDaySchedule');
    await advanceTime(services, MINUTE_MS);
    expect(spy).not.toHaveBeenCalled();
  });

  test('extends the shade of the current box', async () => {
    const services = await renderDay(link);
    const getShadeHeight = () => getAnimatedStyle(screen.getAllByTestId('elapsed-shade').at(-1)).height;
    await settleApp(100);
    const initialHeight = getShadeHeight();
    await advanceTime(services, MINUTE_MS);
    await settleApp(100);
    expect(getShadeHeight()).toBeGreaterThan(initialHeight);
  });

  test('marks a timebox as missed when it ends between two quarter hours', async () => {
    const services = await renderDay(link);
    await advanceTime(services, 4 * MINUTE_MS);
    expect(listTimeboxLabels()).toContainEqual(expect.stringContaining('Stretch, 08:50 – 09:05, missed'));
  });
});

test('the end of a timebox renders no box that only moves', async () => {
  const services = await renderApp({
    link: 'today',
    seed(context) {
      seedDay(context);
      seedTaskWithTimebox(context, 'Essay', '14:00', { durationMinutes: 120 });
      seedTaskWithTimebox(context, 'Walk', '18:00', { durationMinutes: 45 });
    },
  });
  await advanceTime(services, 59 * MINUTE_MS);
  const listRenderedTitles = spyOnBoxRenders();
  await advanceTime(services, MINUTE_MS);
  // The distance from Report to Call changes, since the now line is now between them.
  expect(listRenderedTitles()).toEqual(['Report', 'Call']);
});

test('a check renders only its box', async () => {
  await renderDay('today');
  const listRenderedTitles = spyOnBoxRenders();
  await pressControl('Done: Call');
  expect(listRenderedTitles()).toEqual(['Call']);
});
