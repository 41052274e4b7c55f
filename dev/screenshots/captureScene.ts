import path from 'node:path';
import type { Browser } from 'playwright-core';

import { openPreview } from '../playwright/openPreview';
import { SMALL_PHONE, STANDARD_PHONE } from '../playwright/phones';
import type { Scene } from './Scene';

/** Longer than any transition in the app. */
const SETTLE_MS = 600;

/** Writes `<name>.<scheme>.<width>.png` for each colour scheme and phone. */
export async function captureScene(browser: Browser, scene: Scene, outputDirectory: string): Promise<void> {
  for (const phone of scene.isMain ? [STANDARD_PHONE, SMALL_PHONE] : [STANDARD_PHONE]) {
    const page = await openPreview(browser, scene, { phone, deviceScaleFactor: 2 });
    const saveImage = (variant: string): Promise<unknown> =>
      page.screenshot({
        path: path.join(outputDirectory, `${scene.name}.${variant}.${phone.viewport.width}.png`),
      });
    try {
      await scene.prepare?.(page);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await saveImage(colorScheme);
      }
    } catch (error) {
      await saveImage('failed');
      throw error;
    } finally {
      await page.context().close();
    }
  }
}
