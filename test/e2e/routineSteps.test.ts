import { pressControls } from '../../dev/playwright/pressControls';
import { openApp } from './support/openApp';

test('dragging a step by its handle reorders the saved routine', async () => {
  const page = await openApp({ link: 'routines' });
  await pressControls(page, 'Morning reset');
  // The grid ignores touches until the screen has opened and its rows are measured.
  await page.waitForTimeout(1500);
  await page.getByTestId('step-handle-0').hover();
  const { x, y, width, height } = await page.getByTestId('step-handle-2').boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(x + width / 2, y + height / 2 + 10, { steps: 20 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  await page.waitForTimeout(400);
  await pressControls(page, 'Save routine');

  const stepsText = await page.getByText('›').textContent();
  expect(stepsText.split('›').map((title) => title.trim())).toEqual([
    'Stretch',
    'Wash and dress',
    'Drink water',
    'Plan the day',
  ]);
});

test('an added step takes the focus', async () => {
  const page = await openApp({ link: 'routines' });
  await pressControls(page, 'Morning reset', 'Add a step');

  await page.locator('input:focus').waitFor();

  expect(await page.locator('input:focus').getAttribute('aria-label')).toBe('Step 5');
});
