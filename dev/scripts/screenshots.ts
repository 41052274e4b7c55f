import { readdirSync } from 'node:fs';
import path from 'node:path';

import { DEV_PROJECT } from '../emulators/emulatorProjects';
import { initializeEmulatorAdmin } from '../emulators/initializeEmulatorAdmin';
import { launchChromium } from '../playwright/launchChromium';
import { PREVIEW_URL } from '../previewAddress';
import { captureScene } from '../screenshots/captureScene';
import type { Scene } from '../screenshots/Scene';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runScript } from './runScript';

const SCENES_DIRECTORY = path.join(DEV_DIRECTORY, 'screenshots/scenes');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** A filter selects the scenes whose `<file>/<name>` contains it. No filter selects all. */
async function loadScenes(filters: string[]): Promise<Scene[]> {
  const selectedScenes: Scene[] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const { scenes } = (await import(path.join(SCENES_DIRECTORY, fileName))) as { scenes: Scene[] };
    const isSelected = ({ name }: Scene): boolean =>
      filters.length === 0 ||
      filters.some((filter) => `${path.parse(fileName).name}/${name}`.includes(filter));
    selectedScenes.push(...scenes.filter(isSelected));
  }
  if (selectedScenes.length === 0) throw new Error(`No scene matches "${filters.join('" or "')}".`);
  return selectedScenes;
}

void runScript(async (context) => {
  const scenes = await loadScenes(process.argv.slice(2));
  await fetch(`${PREVIEW_URL}/status`).catch(() => {
    throw new Error(`Nothing answers at ${PREVIEW_URL}. Start "npm run dev" first.`);
  });
  initializeEmulatorAdmin(DEV_PROJECT);
  const browser = await launchChromium();
  context.addCleanup(() => browser.close());

  let failureCount = 0;
  for (const scene of scenes) {
    try {
      await captureScene(browser, scene, OUTPUT_DIRECTORY);
      console.log(`Captured ${scene.name}`);
    } catch (error) {
      failureCount += 1;
      console.error(`Scene ${scene.name} failed: ${String(error)}`);
    }
  }
  console.log(`${scenes.length - failureCount} of ${scenes.length} scenes are in ${OUTPUT_DIRECTORY}`);
  return failureCount === 0 ? 0 : 1;
});
