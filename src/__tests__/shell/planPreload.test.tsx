import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';

import { HOUR_MS } from '@/domain/dates/wallClock';
import { recordStepReached } from '@/repositories/dayPlans';
import { pressControl } from '@test/support/interactions';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { seedTask } from '@test/support/seeds';
import { getTimeY, seedTaskWithTimebox } from '@test/support/timeline';

const HIDDEN = { includeHiddenElements: true };
const VISIBLE_HEIGHT = 400;

function seedDayAtTimeboxStep(context) {
  seedTaskWithTimebox(context, 'Essay', '10:00');
  recordStepReached(context, '2027-01-12', 'timebox');
}

test('Plan is mounted behind Today after the launch, hidden from screen readers', async () => {
  await renderApp({ seed: (context) => seedTask(context, { title: 'Essay' }) });
  expect(screen.getByLabelText('Complete Essay', HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Step 1: Brainstorm')).toBeNull();
});

test('its first opening shows a check made since the launch', async () => {
  await renderApp({ seed: (context) => seedTaskWithTimebox(context, 'Essay', '10:00') });
  await pressControl(/^Done: Essay/);
  await pressControl('Plan');
  expect(screen.getByLabelText('Complete Essay')).toBeChecked();
});

test('its first opening, hours after the launch, scrolls the Timebox step to the current time', async () => {
  const services = await renderApp({ seed: seedDayAtTimeboxStep });
  await advanceTime(services, 3 * HOUR_MS);
  fireEvent(screen.getAllByTestId('timeline-visible-area', HIDDEN).at(-1), 'layout', {
    nativeEvent: { layout: { height: VISIBLE_HEIGHT } },
  });
  await pressControl('Plan');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: getTimeY('12:00') - VISIBLE_HEIGHT / 4,
  });
});

test('Android’s back button on Today does not go to the hidden Plan’s previous step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ seed: seedDayAtTimeboxStep });
  await act(async () => addListener.mock.calls.forEach(([, handleBack]) => handleBack()));
  await pressControl('Plan');
  expect(screen.getByLabelText('Step 3: Timebox')).toBeSelected();
});
