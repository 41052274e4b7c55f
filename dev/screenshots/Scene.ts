import type { Page } from 'playwright-core';

import type { PreviewOptions } from '../playwright/PreviewOptions';

/** One screen in one state. Each file in scenes/ exports an array of them as `scenes`. */
export interface Scene extends PreviewOptions {
  /** The start of its images' file names. */
  name: string;
  /** Also captures the scene on a small phone. */
  isMain?: boolean;
  /** Brings the opened app into the state to capture. */
  prepare?: (page: Page) => Promise<unknown>;
}
