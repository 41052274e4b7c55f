import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { seedTaskWithTimebox } from '@test/support/timeline';

test('the agenda of 300 timeboxes mounts only the rows near the viewport', async () => {
  await renderApp({
    link: 'plan?step=done',
    seed(context) {
      for (let index = 0; index < 300; index++) seedTaskWithTimebox(context, `Errand ${index}`, '10:00');
    },
  });
  expect(screen.getByText('300 tasks')).toBeVisible();
  expect(screen.getAllByText(/^Errand /).length).toBeLessThan(25);
});
