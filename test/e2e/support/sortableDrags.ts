import type { Locator } from 'playwright-core';

/** Waits until `predicate`, which runs in the browser, is true of the element of `locator`. */
async function waitForElement(locator: Locator, predicate, value?) {
  const element = await locator.elementHandle();
  await locator.page().waitForFunction(predicate, { element, value });
}

/** Sortable.Grid accepts a drag once it has measured its rows and positioned them absolutely. */
export function waitForRowLayout(rowContent: Locator) {
  return waitForElement(rowContent, ({ element }) =>
    element.closest('[style*="position: absolute"][style*="z-index"]'),
  );
}

/** Sortable.Grid scales the dragged row up. */
export function waitForDragStart(rowContent: Locator) {
  return waitForElement(
    rowContent,
    ({ element }) => element.getBoundingClientRect().width > 1.01 * element.offsetWidth,
  );
}

export function waitUntilAbove(rowContent: Locator, maxY: number) {
  return waitForElement(
    rowContent,
    ({ element, value }) => element.getBoundingClientRect().bottom < value,
    maxY,
  );
}
