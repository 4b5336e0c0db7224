import type { Page } from 'playwright-core';

import { TOUCH_TARGET } from '@/features/common/ui/theme';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

type Control = Pick<HTMLElement, 'ariaLabel' | 'textContent' | 'offsetWidth' | 'offsetHeight'>;

/** The visible controls that have no label, or are smaller than `TOUCH_TARGET`. */
export async function findInaccessibleControls(page: Page): Promise<Control[]> {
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
  return controls.filter(
    ({ ariaLabel, offsetWidth, offsetHeight }) =>
      !ariaLabel || Math.min(offsetWidth, offsetHeight) < TOUCH_TARGET,
  );
}
