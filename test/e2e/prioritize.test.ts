import { openPlanStep } from './support/openPlanStep';
import { waitForDragStart, waitForRowLayout, waitUntilAbove } from './support/sortableDrags';

const openPrioritize = (titles) => openPlanStep('prioritize', titles);
const getRow = (page, title) => page.getByLabel(`Reorder ${title}`, { exact: true });

/** The handle is the 44 pt column to the right of the row's text. */
async function getHandlePoint(page, title) {
  await waitForRowLayout(getRow(page, title));
  const { x, y, width, height } = await getRow(page, title).boundingBox();
  return { x: x + width + 22, y: y + height / 2 };
}

async function readPosition(page, title) {
  await getRow(page, title).click();
  return page.getByText(/^Number \d+ of/).textContent();
}

test('a drag by the handle reorders the rest', async () => {
  const page = await openPrioritize(['Essay', 'Gym', 'Rent', 'Stamps']);
  const target = await getHandlePoint(page, 'Rent');
  const start = await getHandlePoint(page, 'Essay');
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await waitForDragStart(getRow(page, 'Essay'));
  await page.mouse.move(target.x, target.y + 10, { steps: 20 });
  await waitUntilAbove(getRow(page, 'Rent'), target.y);
  await page.mouse.up();

  await page.getByText('Moved “Essay”').waitFor();
  expect(await readPosition(page, 'Essay')).toBe('Number 3 of 4');
});

test('a drag to the bottom edge scrolls a long list', async () => {
  const page = await openPrioritize(Array.from({ length: 200 }, (_, index) => `Task ${index}`));
  const start = await getHandlePoint(page, 'Task 0');
  const { y: footerY } = await page.getByLabel('Next: Timebox').boundingBox();
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await waitForDragStart(getRow(page, 'Task 0'));
  await page.mouse.move(start.x, footerY - 20, { steps: 20 });
  await waitUntilAbove(getRow(page, 'Task 15'), footerY - 120);
  await page.mouse.up();

  await page.getByText('Moved “Task 0”').waitFor();
  const [position] = (await readPosition(page, 'Task 0')).match(/\d+/);
  // The first screen shows six rows.
  expect(Number(position)).toBeGreaterThan(10);
});
