import { getDurationMinutes } from '@/domain/dates/intervals';

import { readStoredRecords, renderApp } from '../support/renderApp';
import { listTimeboxLabels, resizeTimebox, seedTaskWithTimebox } from '../support/timeline';

test('a timebox that is resized to 10 minutes snaps back to 15', async () => {
  const services = await renderApp({
    link: 'plan?step=timebox',
    seed: (context) => seedTaskWithTimebox(context, 'Report', '10:00', { durationMinutes: 60 }),
  });

  await resizeTimebox('Report', { fromMinutes: 60, toMinutes: 10 });

  expect(listTimeboxLabels()).toEqual(['Report, 10:00 – 10:15, planned']);
  const records = await readStoredRecords(services);
  expect(getDurationMinutes(records.getRecord('timebox', 'Report'))).toBe(15);
});
