import { pressControls } from '../../playwright/pressControls';
import { BILLING_PORT } from '../../servers/ports';
import { OLDEST_SEGMENT_KEY_SUFFIX, reloadWithStorageFault } from '../reloadWithStorageFault';
import type { Scene } from '../Scene';

/** The first day of the sample history. */
const OLDEST_DATE = '2026-09-10';

/** Opens `link` while the history never finishes loading, then presses each of `labels`. */
function createLoadingScene(name: string, link: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name,
    link,
    hasHistory: true,
    async prepare(page) {
      await reloadWithStorageFault(page, 'stall', OLDEST_SEGMENT_KEY_SUFFIX);
      await pressControls(page, ...labels);
      await page.getByLabel('Loading').last().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createLoadingScene('today-loading', `today?date=${OLDEST_DATE}`),
  createLoadingScene('plan-loading', `plan?date=${OLDEST_DATE}`),
  createLoadingScene('retrospect-loading', `retrospect?date=${OLDEST_DATE}`),
  createLoadingScene('reflections-loading', `retrospect?date=${OLDEST_DATE}`, 'Earlier reflections'),
  createLoadingScene('habits-loading', 'habits', 'Previous month'),
  createLoadingScene('habit-detail-loading', 'habits', 'Stretch', 'Previous month'),
  createLoadingScene('insights-loading', 'insights'),
  {
    name: 'search-loading',
    link: 'plan?step=brainstorm',
    hasHistory: true,
    async prepare(page) {
      await reloadWithStorageFault(page, 'stall', OLDEST_SEGMENT_KEY_SUFFIX);
      await pressControls(page, 'Search tasks');
      await page.getByLabel('Search all tasks').fill('thesis');
    },
  },
  {
    name: 'paywall-loading',
    link: 'insights',
    async prepare(page) {
      await page.route(`**:${BILLING_PORT}/plans`, () => {});
      await pressControls(page, 'Unlock details');
    },
  },
];
