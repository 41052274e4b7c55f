import { pressControls } from '../../dev/playwright/pressControls';
import { openApp } from './support/openApp';
import { waitForDragStart, waitForRowLayout, waitUntilAbove } from './support/sortableDrags';

test('dragging a step by its handle reorders the saved routine', async () => {
  const page = await openApp({ link: 'routines' });
  // Plan's preload would stall the editor's transition, during which the handle seems to be at rest.
  await page.getByLabel('Step 1: Brainstorm').waitFor({ state: 'attached' });
  await pressControls(page, 'Morning reset');
  const firstHandle = page.getByTestId('step-handle-0');
  const thirdHandle = page.getByTestId('step-handle-2');
  await waitForRowLayout(firstHandle);
  await firstHandle.hover();
  const { x, y, width, height } = await thirdHandle.boundingBox();

  await page.mouse.down();
  await waitForDragStart(firstHandle);
  await page.mouse.move(x + width / 2, y + height / 2 + 10, { steps: 20 });
  await waitUntilAbove(thirdHandle, y + height / 2);
  await page.mouse.up();
  await page.getByLabel('Step 3', { exact: true }).filter({ hasText: 'Drink water' }).waitFor();
  await pressControls(page, 'Save routine');
  await page.getByLabel('Save routine').waitFor({ state: 'detached' });
  await pressControls(page, 'Edit Morning reset');

  const stepInputs = page.getByLabel(/^Step \d$/);
  await stepInputs.first().waitFor();
  expect(await stepInputs.evaluateAll((inputs) => inputs.map((input) => input.value))).toEqual([
    'Stretch',
    'Wash and dress',
    'Drink water',
    'Plan the day',
  ]);
});

test('an added step takes the focus', async () => {
  const page = await openApp({ link: 'routines' });
  await pressControls(page, 'Morning reset', 'Add a step');

  await page.locator('textarea:focus').waitFor();

  expect(await page.locator('textarea:focus').getAttribute('aria-label')).toBe('Step 5');
});
