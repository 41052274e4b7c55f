import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { seedRecord } from '@test/support/seeds';

import { createRoutineFields } from './createRoutineFields';

test('with 100 routines, only the cards near the viewport are mounted', async () => {
  await renderApp({
    link: 'routines',
    seed: (context) => {
      for (let index = 0; index < 100; index += 1) {
        seedRecord(
          context,
          'routine',
          createRoutineFields({ id: `routine-${index}`, name: `Routine ${index}` }),
        );
      }
    },
  });

  expect(screen.getAllByLabelText(/^Edit Routine/).length).toBeLessThan(30);
});
