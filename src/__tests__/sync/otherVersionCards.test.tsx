import { screen } from '@testing-library/react-native';

import { TEST_TODAY } from '@test/fakes/createFakeClock';
import { pressControl } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { createRoutineFields } from '../routines/createRoutineFields';

test('Retrospect keeps both versions of an answer', async () => {
  const fields = { id: TEST_TODAY, date: TEST_TODAY, retroWell: 'Ran', 'versions.other0.retroWell': 'Read' };
  await renderApp({
    link: `retrospect?date=${TEST_TODAY}`,
    seed: (context) => seedRecord(context, 'dayPlan', fields),
  });
  await pressControl('Keep both');

  expect(screen.getByLabelText('What went well?').props.value).toBe('Ran\n\nRead');
});

test('the routine editor switches to the other title of a step', async () => {
  const routine = createRoutineFields();
  const fields = { ...routine, [`versions.other0.steps.${routine.steps[0].id}.title`]: 'Tea' };
  await renderApp({ link: 'routines', seed: (context) => seedRecord(context, 'routine', fields) });
  await pressControl(`Edit ${routine.name}`);
  await pressControl('Use this');

  expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
});
