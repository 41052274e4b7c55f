import { openApp } from './support/openApp';

const link = 'plan?step=timebox';
const TASK_COUNT = 10;

function createRecords({ today, now, toInstant }) {
  const task = { date: today, estimateMin: 30, status: 'open', createdAt: now };
  const timebox = { start: toInstant('20:00'), end: toInstant('21:00'), source: 'manual', status: 'planned' };
  return [
    { type: 'timebox', id: 'walk', fields: { ...timebox, title: 'Walk', isFixed: false } },
    ...Array.from({ length: TASK_COUNT }, (_, order) => ({
      type: 'task',
      id: `task${order}`,
      fields: { ...task, order, title: `Task ${order + 1}` },
    })),
  ];
}

test('a box outside the first viewport keeps its focus when its content mounts', async () => {
  const page = await openApp({ link, createRecords });
  const box = page.getByLabel('Walk, 20:00 – 21:00, planned');
  await page.getByLabel(/^Schedule Task 1 at/).click({ trial: true });
  expect(await box.textContent()).toBe('');

  await box.focus();

  await box.getByText('Walk').waitFor();
  expect(await box.evaluate((element) => element === document.activeElement)).toBe(true);
});

test('the tray scrolls to its last task', async () => {
  const page = await openApp({ link, createRecords });
  const lastCard = page.getByLabel(`Place Task ${TASK_COUNT}, 30 min`);
  await page.getByLabel('Place Task 1, 30 min').hover();
  expect(await lastCard.count()).toBe(0);

  for (let stepCount = 0; stepCount < 40 && (await lastCard.count()) === 0; stepCount += 1) {
    await page.mouse.wheel(100, 0);
    await page.waitForTimeout(100);
  }

  expect(await lastCard.count()).toBe(1);
});
