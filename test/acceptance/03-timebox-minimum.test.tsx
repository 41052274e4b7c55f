import { getDurationMin } from '@/domain/dates/intervals';

import { readStoredRecords, renderApp } from '../support/renderApp';
import { listTimeboxLabels, resizeTimebox, seedBoxedTask } from '../support/timeline';

test('a timebox that is resized to 10 minutes snaps back to 15', async () => {
  const services = await renderApp({
    link: 'plan?step=timebox',
    seed: (context) => seedBoxedTask(context, 'Report', '10:00', { durationMin: 60 }),
  });

  await resizeTimebox('Report', { fromMin: 60, toMin: 10 });

  expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 10:15, planned']);
  const records = await readStoredRecords(services);
  expect(getDurationMin(records.getRecord('timebox', 'Report'))).toBe(15);
});
