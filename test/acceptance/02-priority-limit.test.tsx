import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions';
import { readStoredRecords, renderApp } from '../support/renderApp';
import { seedTask } from '../support/seeds';

test('a fourth star is refused with "Up to 3 priorities"', async () => {
  const services = await renderApp({
    link: 'plan?step=prioritize',
    seed: (context) => {
      ['Essay', 'Gym', 'Rent'].forEach((title, index) => seedTask(context, { title, priority: index + 1 }));
      seedTask(context, { id: 'fourth', title: 'Stamps' });
    },
  });

  await pressControl('Star Stamps');

  expect(screen.getByText('Up to 3 priorities')).toBeVisible();
  expect(screen.getByLabelText('Star Stamps')).not.toBeChecked();
  expect((await readStoredRecords(services)).getRecord('task', 'fourth').priority).toBeUndefined();
});
