import { Typography } from '@/components/ui/Typography';
import { advanceTime } from '@test/support/renderApp';

import { renderSession } from '../focus/focusSupport';
import { POMODORO } from './timerFixtures';

// Every screen and card draws its text with Typography, so its calls show what re-rendered.
jest.mock('@/components/ui/Typography', () => {
  const actual = jest.requireActual('@/components/ui/Typography');
  return { ...actual, Typography: jest.fn(actual.Typography) };
});

async function listTextsRenderedByTick(link) {
  const services = await renderSession({ link, session: { plan: POMODORO } });
  await advanceTime(services, 5000);
  Typography.mockClear();
  await advanceTime(services, 1000);
  return Typography.mock.calls.map(([props]) => props.children);
}

test('a tick re-renders only the digits', async () => {
  expect(await listTextsRenderedByTick('focus')).toEqual(['24:54']);
});

test('a tick re-renders nothing on Today', async () => {
  expect(await listTextsRenderedByTick('today')).toEqual([]);
});
