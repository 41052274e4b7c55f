import type { Locator, Page } from 'playwright-core';

import { toMinuteOfDay } from '@/domain/dates/wallClock';

export const MINUTE_HEIGHT = 1.6;

const MOVE_STEP_COUNT = 10;

export function createMousePointer(page: Page) {
  return {
    async press({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    moveTo: ({ x, y }) => page.mouse.move(x, y, { steps: MOVE_STEP_COUNT }),
    release: () => page.mouse.up(),
  };
}

/** Sends touch events, which Playwright's own API offers only as taps. */
export async function createTouchPointer(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  const sendTouch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position;
  return {
    press(point) {
      position = point;
      return sendTouch('touchStart', [point]);
    },
    async moveTo({ x, y }) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        await sendTouch('touchMove', [
          { x: position.x + (x - position.x) * fraction, y: position.y + (y - position.y) * fraction },
        ]);
      }
      position = { x, y };
    },
    release: () => sendTouch('touchEnd', []),
  };
}

/** The first boxes mount while the timeline is still hidden, before its initial scroll. */
export async function waitForInitialScroll(page: Page) {
  const scroller = await page.getByTestId('timeline-scroller').elementHandle();
  await page.waitForFunction((element) => getComputedStyle(element).opacity === '1', scroller);
}

export async function getCenterPoint(locator: Locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A point just under the line of `time`, on the timeline that is shown. */
export async function getTimePoint(page: Page, time: string) {
  const { x, y, width } = await page.getByTestId('timeline-cells').last().boundingBox();
  return { x: x + width / 2, y: y + toMinuteOfDay(time) * MINUTE_HEIGHT + 8 };
}

export async function startDrag(page: Page, pointer, point) {
  await pointer.press(point);
  await page.getByTestId('drag-preview').waitFor();
}

export async function endDrag(page: Page, pointer) {
  await pointer.release();
  await page.getByTestId('drag-preview').waitFor({ state: 'detached' });
}

/** A long press at `from`, a drag to `to` and a release. */
export async function performDrag(page: Page, pointer, from, to) {
  await startDrag(page, pointer, from);
  await pointer.moveTo(to);
  await endDrag(page, pointer);
}

export function listTimeboxLabels(page: Page) {
  return page
    .getByTestId('timeline')
    .last()
    .getByLabel(/ – .*, (planned|active|done|missed)/)
    .evaluateAll((elements) => elements.map((element) => element.getAttribute('aria-label')));
}
