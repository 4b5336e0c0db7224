import type { Page } from 'playwright-core';

import { TOUCH_TARGET } from '../../src/features/ui/theme';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

/** Throws if a visible control has no label, or is smaller than `TOUCH_TARGET`. */
export async function assertAccessibleControls(page: Page): Promise<void> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        ariaLabel,
        textContent,
        offsetWidth,
        offsetHeight,
      })),
    );
  const invalidControls = controls.filter(
    ({ ariaLabel, offsetWidth, offsetHeight }) =>
      !ariaLabel || Math.min(offsetWidth, offsetHeight) < TOUCH_TARGET,
  );
  if (invalidControls.length > 0) {
    throw new Error(
      `Controls lack a label or a ${TOUCH_TARGET}-point target: ${JSON.stringify(invalidControls)}`,
    );
  }
}
