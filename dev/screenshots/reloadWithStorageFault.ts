import type { Page } from 'playwright-core';

/** AsyncStorage's web build resolves with whatever `getItem` returns, so a pending promise stalls the read. */
const FAULT_STATEMENTS = {
  stall: 'return new Promise(() => {})',
  throw: `throw new Error('Injected read failure')`,
  corrupt: `return '{'`,
};

/** The oldest dated records. A launch does not wait for them. */
export const OLDEST_SEGMENT_KEY_SUFFIX = '/segment/dated-0';

/** Relaunches the app. Each read of a key that ends with `keySuffix` then has the fault. */
export async function reloadWithStorageFault(
  page: Page,
  fault: keyof typeof FAULT_STATEMENTS,
  keySuffix: string,
): Promise<void> {
  await page.addInitScript(`{
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.endsWith(${JSON.stringify(keySuffix)})) ${FAULT_STATEMENTS[fault]};
      return getItem.call(this, key);
    };
  }`);
  await page.reload();
}
