import type { Locator, Page } from 'playwright-core';

const DRAG_STEP_COUNT = 12;

/** Stars the first Nearby search result for each of `siteNames`, then opens Favourites. */
export async function addFavourites(page: Page, siteNames: readonly string[]): Promise<void> {
  for (const siteName of siteNames) {
    await page.getByRole('searchbox').fill(siteName);
    await page.getByRole('button', { name: `Nearest match: ${siteName}` }).waitFor();
    await page
      .getByRole('button', { name: `Add ${siteName} to favourites` })
      .first()
      .click();
    await page.getByRole('button', { name: `Remove ${siteName} from favourites` }).waitFor();
  }
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByText('Tap a site to point to it').waitFor();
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
  // A trial tap only waits until the row is laid out and can receive touches.
  await row.tap({ trial: true });
  const bounds = await row.boundingBox();
  if (!bounds) throw new Error(`The row for siteName "${siteName}" is not visible`);
  const x = bounds.x + bounds.width * 0.8;
  const y = bounds.y + bounds.height / 2;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const touchPoints = [{ x: x + (offsetX * step) / DRAG_STEP_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
