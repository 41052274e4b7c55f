import { openPlanStep } from './support/openPlanStep';

const openBrainstorm = (titles = []) => openPlanStep('brainstorm', titles);

async function swipeRow(page, title, distance) {
  const row = page.getByLabel(`Edit ${title}`);
  await row.click({ trial: true });
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 15 });
  await page.mouse.up();
}

test('one tap and fast typing add five whole tasks', async () => {
  const titles = ['Stamps', 'Bin bags', 'Ring vet', 'Pay rent', 'Tea'];
  const page = await openBrainstorm();
  await page.getByLabel('Add a task').click();
  await page.keyboard.type(`${titles.join('\n')}\n`);

  await page.getByText('5 tasks · 2h 30m').waitFor();
  for (const title of titles) await page.getByLabel(`Edit ${title}`, { exact: true }).waitFor();
  expect(await page.getByLabel('Add a task').inputValue()).toBe('');
});

test('a new row at the end of a long list scrolls into view', async () => {
  const page = await openBrainstorm(Array.from({ length: 300 }, (_, index) => `Task ${index}`));
  await page.getByLabel('Add a task').click();
  await page.keyboard.type('Newest\n');

  const row = await page.getByLabel('Edit Newest').elementHandle();
  const { y: inputY } = await page.getByLabel('Add a task').boundingBox();
  await page.waitForFunction(({ element, maxY }) => element.getBoundingClientRect().bottom < maxY, {
    element: row,
    maxY: inputY,
  });
  expect((await row.boundingBox()).y).toBeGreaterThan(0);
});

test('confirming a Japanese conversion adds no task and duplicates no text', async () => {
  const page = await openBrainstorm();
  await page.getByLabel('Add a task').click();
  const session = await page.context().newCDPSession(page);
  for (const text of ['ぎゅう', 'ぎゅうにゅう', '牛乳']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '牛乳' });

  expect(await page.getByLabel('Add a task').inputValue()).toBe('牛乳');
  expect(await page.getByText('No tasks yet').isVisible()).toBe(true);
});

test.each([
  [140, 'Completed “Stamps”'],
  [-140, 'Moved “Stamps” to Later'],
])('a swipe of %i pt shows %s and opens no sheet', async (distance, message) => {
  const page = await openBrainstorm(['Stamps', 'Tea']);
  await swipeRow(page, 'Stamps', distance);

  await page.getByText(message).waitFor();
  expect(await page.getByLabel('Title', { exact: true }).count()).toBe(0);
});

test('a swipe to the left opens no sheet for the task that reuses its row', async () => {
  const page = await openBrainstorm(Array.from({ length: 30 }, (_, index) => `Task ${index} of 30`));
  await swipeRow(page, 'Task 1 of 30', -140);

  await page.getByText('Moved “Task 1 of 30” to Later').waitFor();
  expect(await page.getByLabel('Title', { exact: true }).count()).toBe(0);
});

test('the rows that remain after swipes open on a tap', async () => {
  const page = await openBrainstorm(['Stamps', 'Tea']);
  await swipeRow(page, 'Stamps', -140);
  await page.getByText('Moved “Stamps” to Later').waitFor();
  await swipeRow(page, 'Tea', 140);
  await page.getByText('Completed “Tea”').waitFor();
  // A row ignores taps until it has closed over its action.
  await page.getByText('Reopen', { exact: true }).waitFor({ state: 'detached' });
  await page.getByLabel('Edit Tea').click();

  expect(await page.getByLabel('Title').inputValue()).toBe('Tea');
});
