import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from '../playwright/launchChromium';
import { ROOT_DIRECTORY } from './paths';
import { runScript } from './runScript';

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const SOURCE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'source');

void runScript(async (context) => {
  const browser = await launchChromium();
  context.addCleanup(() => browser.close());
  const page = await browser.newPage();
  for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
    await page.setContent(readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));
    const outputPath = path.join(ASSETS_DIRECTORY, `${path.parse(fileName).name}.png`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
  return 0;
});
