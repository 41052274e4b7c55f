import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appJson from '../../app.json';
import { launchChromium } from '../playwright/launchChromium';
import { ROOT_DIRECTORY } from './paths';
import { runScript } from './runScript';

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const SOURCE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'source');

/** The widget's fonts, each named after its file, as Android names them. */
function createFontFaceRules(): string {
  const [, { fonts }] = appJson.expo.plugins.find(([name]) => name === 'react-native-android-widget') as [
    string,
    { fonts: string[] },
  ];
  return fonts
    .map((fontPath) => {
      const base64 = readFileSync(path.join(ROOT_DIRECTORY, fontPath), 'base64');
      return `@font-face { font-family: ${path.parse(fontPath).name}; src: url(data:font/ttf;base64,${base64}); }`;
    })
    .join('\n');
}

void runScript(async (context) => {
  const browser = await launchChromium();
  context.addCleanup(() => browser.close());
  const page = await browser.newPage();
  for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
    await page.setContent(readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));
    await page.addStyleTag({ content: createFontFaceRules() });
    const outputPath = path.join(ASSETS_DIRECTORY, `${path.parse(fileName).name}.png`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
  return 0;
});
