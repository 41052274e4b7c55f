import type { Page } from 'playwright-core';

/** Long enough for a screen to slide in, during which a click can miss its control. */
export const TRANSITION_DURATION_MS = 1500;

/** Presses each control in turn, by label. Covered screens stay in the page, and the top one comes last. */
export async function pressControls(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await page.getByLabel(label, { exact: true }).last().click();
}
