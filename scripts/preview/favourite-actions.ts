import type { Locator, Page } from 'playwright-core';

import { waitForOnLayout } from './preview-page';

const DRAG_STEP_COUNT = 12;
const DRAG_STEP_SECONDS = 0.016;

/** Stars the first Nearby search result for each of `siteNames`, then opens Favourites. */
export async function addFavourites(page: Page, siteNames: readonly string[]): Promise<void> {
  for (const siteName of siteNames) {
    await page.getByRole('searchbox').fill(siteName);
    await page
      .getByTestId('site-row')
      .first()
      .getByRole('button', { name: `Add ${siteName} to favourites` })
      .click();
    await page.getByRole('button', { name: `Remove ${siteName} from favourites` }).waitFor();
  }
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByText('Swipe left to remove').waitFor();
}

export function getFavouriteRows(page: Page): Locator {
  const heading = page.getByRole('heading', { name: 'Favourites', exact: true });
  return page.getByTestId('screen').filter({ has: heading }).getByTestId('site-row');
}

/** Drags a finger from near a favourite's right edge by `offsetX`. The returned function lifts it. */
export async function dragFavourite(
  page: Page,
  siteName: string,
  offsetX: number,
): Promise<() => Promise<unknown>> {
  const row = getFavouriteRows(page).filter({ hasText: siteName });
  // A swipeable row ignores a drag that starts before `onLayout` has reported its width.
  await waitForOnLayout(row);
  const bounds = await row.boundingBox();
  if (!bounds) throw new Error(`The row for siteName "${siteName}" is not visible`);
  const x = bounds.x + bounds.width * 0.8;
  const y = bounds.y + bounds.height / 2;
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;

  // Fixed timestamps make the velocity, which counts towards the threshold, independent of load.
  function sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    step: number,
  ): Promise<unknown> {
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + (offsetX * step) / DRAG_STEP_COUNT, y }],
      timestamp: startSeconds + step * DRAG_STEP_SECONDS,
    });
  }

  await sendTouch('touchStart', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) await sendTouch('touchMove', step);
  return () => sendTouch('touchEnd', DRAG_STEP_COUNT + 1);
}
