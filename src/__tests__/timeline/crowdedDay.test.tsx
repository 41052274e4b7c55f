import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { toLocalTime } from '@/domain/dates/wallClock';
import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedTimebox } from '@test/support/seeds';
import { settleApp } from '@test/support/time';
import { listTimeboxLabels, seedTaskWithTimebox, showWholeDay } from '@test/support/timeline';

const link = 'plan?step=timebox';

/** 40 timeboxes, each half hour from 02:00, that are named after their start. */
function seedLongDay(context) {
  for (let minute = 120; minute < 1320; minute += 30) {
    seedTimebox(context, { title: `At ${toLocalTime(minute)}`, time: toLocalTime(minute) });
  }
}

function seedOverlaps(context) {
  for (let index = 1; index <= 7; index += 1) seedTaskWithTimebox(context, `Task ${index}`, '10:00');
}

function measureVisibleArea() {
  fireEvent(screen.getByTestId('timeline-visible-area'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
}

const listMountedTitles = () => listTimeboxLabels().map((label) => label.split(',')[0]);

test('a timeline is hidden until it has scrolled to the current time', async () => {
  await renderApp({ link, seed: seedOverlaps });
  ScrollView.prototype.scrollTo.mockClear();
  expect(screen.getByTestId('timeline')).not.toBeVisible();
  measureVisibleArea();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('timeline')).toBeVisible();
});

describe('a short day', () => {
  beforeEach(async () => {
    await renderApp({
      link,
      seed(context) {
        seedTaskWithTimebox(context, 'Report', '10:00');
        seedTaskWithTimebox(context, 'Walk', '20:00');
      },
    });
    measureVisibleArea();
  });

  test('opens with the content of the boxes near the current time', () => {
    expect(screen.getByText('Report')).toBeOnTheScreen();
    expect(screen.queryByText('Walk')).not.toBeOnTheScreen();
  });

  test('has a labelled button for a box without content', async () => {
    await pressControl('Walk, 20:00 – 20:30, planned');
    expect(screen.getByRole('heading', { name: 'Walk' })).toBeOnTheScreen();
  });

  test('mounts the content of every box once the viewport leaves the initial range', async () => {
    showWholeDay();
    await settleApp(100);
    expect(screen.getByText('Walk')).toBeOnTheScreen();
  });
});

test('a long day mounts the boxes near the current time, its first and its last', async () => {
  await renderApp({ link, seed: seedLongDay });
  measureVisibleArea();
  const titles = listMountedTitles();
  expect(titles).toEqual(expect.arrayContaining(['At 02:00', 'At 09:00', 'At 11:00', 'At 21:30']));
  expect(titles.length).toBeLessThan(20);
});

test('every other box of a long day has a skeleton', async () => {
  await renderApp({ link, seed: seedLongDay });
  measureVisibleArea();
  expect(screen.getAllByTestId('skeleton-box')).toHaveLength(40 - listMountedTitles().length);
});

test('seven timeboxes at one time are four boxes and a count', async () => {
  await renderApp({ link, seed: seedOverlaps });
  expect(listMountedTitles()).toEqual(['Task 1', 'Task 2', 'Task 3', 'Task 4']);
  expect(screen.getByText('+3')).toBeOnTheScreen();
});

test('a timebox behind the count opens its actions', async () => {
  await renderApp({ link, seed: seedOverlaps });
  await pressControl('3 more from 10:00');
  await pressControl(/^Task 7/);
  expect(screen.queryByText('Also at this time')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Task 7' })).toBeOnTheScreen();
});
