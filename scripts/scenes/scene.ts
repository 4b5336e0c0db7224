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

/** Takes a `page` that was opened with the options of `scene` to that scene's state. */
export async function prepareScene(page: Page, scene: Scene): Promise<void> {
  await scene.prepare?.(page);
  await page.getByText(scene.expectedText).filter({ visible: true }).first().waitFor();
}
