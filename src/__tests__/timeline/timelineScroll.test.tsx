import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { MINUTE_MS } from '@/domain/dates/wallClock';
import { pressControl } from '@test/support/interactions';
import { renderApp, suspendApp } from '@test/support/renderApp';
import { getTimeY, seedTaskWithTimebox } from '@test/support/timeline';

const VISIBLE_HEIGHT = 400;
const { scrollTo } = ScrollView.prototype;

let services;

async function visitSettings(durationMinutes) {
  await pressControl('Settings');
  services.clock.setNow(services.clock.getNow() + durationMinutes * MINUTE_MS);
  await pressControl('Back');
}

function expectScrolledTo(time) {
  expect(scrollTo).toHaveBeenLastCalledWith({ y: getTimeY(time) - VISIBLE_HEIGHT / 4 });
}

beforeEach(async () => {
  services = await renderApp({
    link: 'plan?step=timebox',
    seed: (context) => seedTaskWithTimebox(context, 'Report', '10:00'),
  });
  fireEvent(screen.getByTestId('timeline-visible-area'), 'layout', {
    nativeEvent: { layout: { height: VISIBLE_HEIGHT } },
  });
  scrollTo.mockClear();
});

test('scrolls to the current time on return from the background', async () => {
  await suspendApp(services, 180 * MINUTE_MS);
  expectScrolledTo('12:00');
});

test('scrolls to the current time after a long visit to another screen', async () => {
  await visitSettings(180);
  expectScrolledTo('12:00');
});

test('keeps its position after a short visit to another screen', async () => {
  await visitSettings(5);
  expect(scrollTo).not.toHaveBeenCalled();
});
