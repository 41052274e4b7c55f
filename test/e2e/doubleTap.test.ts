import { openApp } from './support/openApp';

test('a double tap on a check does not also complete the task that moves under the finger', async () => {
  const page = await openApp({
    link: 'retrospect',
    createRecords: ({ today, now }) =>
      ['Stamps', 'Bin bags', 'Ring vet'].map((title, order) => ({
        type: 'task',
        id: `task${order}`,
        fields: { title, date: today, order, estimateMin: 30, status: 'open', createdAt: now },
      })),
  });

  await page.getByLabel('Complete Stamps').dblclick({ delay: 60 });

  await page.getByText('Completed “Stamps”').waitFor();
  expect(await page.getByText(/^Still open/).textContent()).toBe('Still open · 2');
});
