import type { Page } from 'playwright-core';

/** Long enough for a screen to slide in, during which a click can miss its control. */
export const TRANSITION_DURATION_MS = 1500;

/** The app ignores a tap that comes sooner after another in the same spot. */
const PRESS_INTERVAL_MS = 350;

/** Presses each control in turn, by label. Covered screens stay in the page, and the top one comes last. */
export async function pressControls(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    await page.waitForTimeout(PRESS_INTERVAL_MS);
    await page.getByLabel(label, { exact: true }).last().click();
  }
}
