import { openPlanStep } from './support/openPlanStep';

const openPrioritize = (titles) => openPlanStep('prioritize', titles);

/** Sortable.Grid accepts a drag once it has measured its rows and positioned them absolutely. */
function isPositionedAbsolutely(element) {
  let ancestor = element;
  while (ancestor && ancestor.style.position !== 'absolute') ancestor = ancestor.parentElement;
  return ancestor?.querySelectorAll('[role=checkbox]').length === 1;
}

/** The handle is the 44 pt column to the right of the row's text. */
async function getHandlePoint(page, title) {
  const star = await page.getByLabel(`Star ${title}`, { exact: true }).elementHandle();
  await page.waitForFunction(isPositionedAbsolutely, star);
  const { x, y, width, height } = await page.getByLabel(`Reorder ${title}`, { exact: true }).boundingBox();
  return { x: x + width + 22, y: y + height / 2 };
}

async function readPosition(page, title) {
  await page.getByLabel(`Reorder ${title}`, { exact: true }).click();
  return page.getByText(/^Number \d+ of/).textContent();
}

test('a drag by the handle reorders the rest', async () => {
  const page = await openPrioritize(['Essay', 'Gym', 'Rent', 'Stamps']);
  const target = await getHandlePoint(page, 'Rent');
  const start = await getHandlePoint(page, 'Essay');
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x, target.y + 10, { steps: 20 });
  await page.waitForTimeout(300);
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
  await page.waitForTimeout(300);
  await page.mouse.move(start.x, footerY - 20, { steps: 20 });
  const distantRow = await page.getByLabel('Reorder Task 15', { exact: true }).elementHandle();
  await page.waitForFunction(({ element, maxY }) => element.getBoundingClientRect().bottom < maxY, {
    element: distantRow,
    maxY: footerY - 120,
  });
  await page.mouse.up();

  await page.getByText('Moved “Task 0”').waitFor();
  const [position] = (await readPosition(page, 'Task 0')).match(/\d+/);
  // The first screen shows six rows.
  expect(Number(position)).toBeGreaterThan(10);
});
