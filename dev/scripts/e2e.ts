import path from 'node:path';

import { findChromium } from '../playwright/launchChromium';
import { DEV_DIRECTORY } from './paths';
import { runJest } from './runJest';
import { runScript } from './runScript';
import { serveDirectory } from './serveDirectory';
import { startExpo } from './startExpo';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

void runScript(async (context) => {
  // A missing browser fails here, before the slow export.
  const chromiumPath = findChromium();
  const webExport = startExpo(context, [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  if ((await webExport.exitCode) !== 0) throw new Error('The web export failed.');

  return runJest(context, ['--config', 'test/e2e/jest.config.js', '--runInBand', ...process.argv.slice(2)], {
    CHROMIUM_PATH: chromiumPath,
    E2E_ORIGIN: await serveDirectory(OUTPUT_DIRECTORY),
  });
});
