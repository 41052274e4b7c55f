import { openApp } from './support/openApp';

test('in a touch browser, the page keeps the height of the window when a screen slides in', async () => {
  const page = await openApp({ isMobile: true, link: 'routines' });

  await page.getByLabel('New routine').tap();
  await page.getByLabel('Save routine').tap({ trial: true });

  expect(await page.evaluate('document.body.clientHeight')).toBe(page.viewportSize().height);
});
