import { openApp } from './support/openApp';

test('a double tap on Drop does not also drop the task that moves under the finger', async () => {
  const page = await openApp({
    link: 'retrospect',
    createRecords: ({ today, now }) =>
      ['Stamps', 'Bin bags', 'Ring vet'].map((title, order) => ({
        type: 'task',
        id: `task${order}`,
        fields: { title, date: today, order, estimateMin: 30, status: 'open', createdAt: now },
      })),
  });

  await page.getByLabel('Drop “Stamps”').dblclick({ delay: 60 });

  await page.getByText('Dropped').waitFor();
  expect(await page.getByText(/^Still open/).textContent()).toBe('Still open · 2');
});
