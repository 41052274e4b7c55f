import type { Browser } from 'playwright-core';

import { launchChromium } from '../../../dev/playwright/launchChromium';
import { openPreview } from '../../../dev/playwright/openPreview';
import type { Phone } from '../../../dev/playwright/phones';
import type { PreviewOptions } from '../../../dev/playwright/PreviewOptions';

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

/** Opens the web build at E2E_ORIGIN as a guest. The page is closed after the test. */
export function openApp(options: Omit<PreviewOptions, 'account'> = {}, phone?: Phone) {
  return openPreview(browser, options, { origin: process.env.E2E_ORIGIN, phone });
}
