import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { listDates } from '@/domain/dates/calendarDates';
import { loadPosterAssets } from '@/screens/MonthRecapScreen/poster/loadPosterAssets';
import { pressControl } from '@test/support/interactions';
import { renderApp, settleApp } from '@test/support/renderApp';

import { readPosterAssets } from './readPosterAssets';
import { seedHabit } from './seedHabit';

jest.mock('@/screens/MonthRecapScreen/poster/loadPosterAssets');
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const SHARE_ERROR = 'The image couldn’t be shared. Try again.';
/** The sizes that setUpPhone.js reports to FlashList. */
const ROW_HEIGHT = 56;
const VIEWPORT = { width: 390, height: 844 };
const REPLAY_DURATION_MS = 3500;

/** The list mounts only the rows near the viewport, and each habit has two. */
async function scrollToBoardFooter(habitCount) {
  const y = Math.max(0, 2 * habitCount * ROW_HEIGHT - VIEWPORT.height / 2);
  const nativeEvent = { contentOffset: { x: 0, y }, layoutMeasurement: VIEWPORT, contentSize: VIEWPORT };
  fireEvent.scroll(screen.getByLabelText('Habit 0 🌊 today'), { nativeEvent });
  await settleApp();
}

async function openRecap(habitCount = 1) {
  const services = await renderApp({
    link: 'habits',
    seed: (context) => {
      for (let index = 0; index < habitCount; index += 1) {
        seedHabit(context, { name: `Habit ${index} 🌊`, checkedDates: listDates('2027-01-02', 5) });
      }
    },
  });
  await scrollToBoardFooter(habitCount);
  await pressControl('Replay month');
  await settleApp();
  return services;
}

const getPoster = () => screen.getByLabelText(/^January 2027:/);

/** Returns the data URI of the image that is captured. */
async function shareImage() {
  await pressControl('Share image');
  const image = screen.getByTestId('recap-capture', { includeHiddenElements: true });
  const { uri } = image.props.source;
  fireEvent(image, 'load');
  await settleApp();
  return uri;
}

beforeEach(() => {
  loadPosterAssets.mockImplementation(async () => readPosterAssets());
  useReducedMotion.mockReturnValue(false);
});

test('describes the month’s totals', async () => {
  await openRecap(2);
  expect(getPoster()).toHaveAccessibleName(
    'January 2027: 2 habits, 10 ticks, 5 days in a row, 5 perfect days',
  );
});

test('plays the month and then stops', async () => {
  await openRecap();
  expect(getPoster()).toBeBusy();
  await settleApp(REPLAY_DURATION_MS);
  expect(getPoster()).not.toBeBusy();
});

test('can be played again', async () => {
  await openRecap();
  await settleApp(REPLAY_DURATION_MS);
  await pressControl('Replay again');
  expect(getPoster()).toBeBusy();
});

test('shows the finished month at once with reduced motion', async () => {
  useReducedMotion.mockReturnValue(true);
  await openRecap();
  expect(getPoster()).not.toBeBusy();
  expect(screen.queryByLabelText('Replay again')).not.toBeOnTheScreen();
});

test.each([1, 20])('shares a 1080 by 1920 image of %i habits', async (habitCount) => {
  await openRecap(habitCount);
  const uri = await shareImage();
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBase64(uri.replace('data:image/png;base64,', '')),
  );
  expect([image.width(), image.height()]).toEqual([1080, 1920]);
});

test('opens the share sheet once, titled with the month', async () => {
  const { sharing } = await openRecap();
  await shareImage();
  expect(sharing.shareView.mock.calls.map(([, title]) => title)).toEqual(['Tidebox January 2027']);
});

test('a share during the replay has the finished month', async () => {
  await openRecap();
  const uriDuringReplay = await shareImage();
  await settleApp(REPLAY_DURATION_MS);
  // Comparing with toBe would print both data URIs on a failure.
  expect((await shareImage()) === uriDuringReplay).toBe(true);
});

test('a cancelled share shows no error and leaves the button ready', async () => {
  await openRecap();
  await shareImage();
  expect(screen.queryByText(SHARE_ERROR)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Share image')).not.toBeBusy();
});

test('a failed share is reported until a retry succeeds', async () => {
  const { sharing } = await openRecap();
  sharing.shareView.mockRejectedValueOnce(new Error('no space left'));
  await shareImage();
  expect(screen.getByText(SHARE_ERROR)).toBeOnTheScreen();
  await shareImage();
  expect(screen.queryByText(SHARE_ERROR)).not.toBeOnTheScreen();
});

test('offers a retry when the poster’s assets fail to load', async () => {
  loadPosterAssets.mockRejectedValueOnce(new Error('read failed'));
  await openRecap();
  await pressControl('Try again');
  expect(getPoster()).toBeOnTheScreen();
});
