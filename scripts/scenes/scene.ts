import type { Page } from 'playwright-core';

import type { PageOptions } from '../preview/preview-page';

/** One state of one screen. Each `*.scenes.ts` file here exports an array named `scenes`. */
export interface Scene extends PageOptions {
  name: string;
  /** The user's actions between launch and the screenshot. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that appears once the state is reached. */
  expectedText: string;
}
