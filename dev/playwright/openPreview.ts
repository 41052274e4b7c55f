import type { Browser, Page } from 'playwright-core';

import { INITIAL_STATE_KEY } from '../browser/InitialState';
import { PREVIEW_URL } from '../previewAddress';
import { createInitialState, createPreviewDay, PREVIEW_TIME_ZONE } from './createInitialState';
import { STANDARD_PHONE, type Phone } from './phones';
import type { PreviewOptions } from './PreviewOptions';

/** Metro's first build of the bundle is slow. */
const LOAD_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 20_000;

interface BrowserOptions {
  origin?: string;
  phone?: Phone;
  deviceScaleFactor?: number;
}

/** Opens the app in a new browser context. Close it with `page.context().close()`. */
export async function openPreview(
  browser: Browser,
  options: PreviewOptions = {},
  { origin = PREVIEW_URL, phone = STANDARD_PHONE, deviceScaleFactor = 1 }: BrowserOptions = {},
): Promise<Page> {
  const day = createPreviewDay(options);
  const initialState = await createInitialState(options, day);
  const localStorage = Object.entries({
    // The reminder offer and the lock screen's timer appear only in the scenes that ask for them.
    'permission.notifications': 'granted',
    'standIn.notifier.isTimerStatusHidden': 'true',
    ...options.localStorage,
    ...(initialState && { [INITIAL_STATE_KEY]: JSON.stringify(initialState) }),
  }).map(([name, value]) => ({ name, value }));

  const context = await browser.newContext({
    viewport: phone.viewport,
    deviceScaleFactor,
    hasTouch: options.isMobile,
    isMobile: options.isMobile,
    locale: 'en-GB',
    timezoneId: PREVIEW_TIME_ZONE,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Metro would reload the page when a source file changes.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  await context.clock.install({ time: day.now });

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.safeAreaInsets });
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`Browser console: ${message.text()}`);
  });

  await page.goto(`${origin}/${options.link ?? ''}`);
  await Promise.race([
    page
      .locator('#root')
      .getByText(/\S/)
      .filter({ visible: true })
      .first()
      .waitFor({ timeout: LOAD_TIMEOUT_MS }),
    page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error)),
  ]);
  return page;
}
