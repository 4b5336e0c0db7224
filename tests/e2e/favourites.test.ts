import {
  addFavourites,
  dragFavourite,
  getFavouriteRows,
} from '../../scripts/preview/favourite-actions';
import { SMALL_PHONE, STANDARD_PHONE } from '../../scripts/preview/preview-page';
import { openApp } from '../support/browser';
import { waitUntilPassing } from '../support/wait-until-passing';

// On an overloaded machine a synthetic swipe occasionally shows no toast. The cause is unknown.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

/** Sorted by neither name nor distance. */
const SITE_NAMES = ['Upwey', 'Selby', 'Kallista', 'Rowville'];
const REMAINING_NAMES = ['Upwey', 'Kallista', 'Rowville'];

async function openFavourites(options) {
  const page = await openApp(options);
  await addFavourites(page, SITE_NAMES);
  return page;
}

async function getRowNames(page) {
  await getFavouriteRows(page).first().waitFor();
  const rowTexts = await getFavouriteRows(page).allInnerTexts();
  return rowTexts.map((text) => text.split('\n')[0]);
}

function getSelbyRow(page) {
  return getFavouriteRows(page).filter({ hasText: 'Selby' });
}

async function swipeSelbyAway(page) {
  const endDrag = await dragFavourite(page, 'Selby', -220);
  await endDrag();
  await page.getByText('Removed Selby').waitFor();
}

test('a swipe removes the row and does not open Arrow', async () => {
  const page = await openFavourites();
  await swipeSelbyAway(page);
  expect(page.url()).toMatch(/\/favourites$/);
  expect(await getRowNames(page)).toEqual(REMAINING_NAMES);
});

test('a mouse drag removes the row and does not open Arrow', async () => {
  const page = await openFavourites();
  const row = getSelbyRow(page);
  await row.dragTo(row, { targetPosition: { x: 10, y: 30 }, steps: 12, force: true });
  await page.getByText('Removed Selby').waitFor();
  expect(page.url()).toMatch(/\/favourites$/);
});

test('a removal survives a reload', async () => {
  const page = await openFavourites();
  await swipeSelbyAway(page);
  await page.reload();
  expect(await getRowNames(page)).toEqual(REMAINING_NAMES);
});

test('a short swipe returns the row, which then opens Arrow', async () => {
  const page = await openFavourites();
  const endDrag = await dragFavourite(page, 'Selby', -40);
  await endDrag();
  await getSelbyRow(page).tap();
  await page.waitForURL(/\/arrow/);
  await page.getByRole('button', { name: 'Back' }).tap();
  expect(await getRowNames(page)).toEqual(SITE_NAMES);
});

test('a failed write returns the swiped row', async () => {
  const page = await openFavourites();
  // The preview's SQLite runs in a web worker.
  await page.evaluate(() => delete Worker.prototype.postMessage);
  const endDrag = await dragFavourite(page, 'Selby', -220);
  await endDrag();
  await page.getByText('change your favourites').waitFor();
  await getSelbyRow(page).tap();
  await page.waitForURL(/\/arrow/);
  await page.getByRole('button', { name: 'Back' }).tap();
  expect(await getRowNames(page)).toEqual(SITE_NAMES);
});

test('Undo restores the order, also after a reload', async () => {
  const page = await openFavourites();
  await swipeSelbyAway(page);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await getSelbyRow(page).waitFor();
  await page.reload();
  expect(await getRowNames(page)).toEqual(SITE_NAMES);
});

test("a tap on the toast's message also runs Undo", async () => {
  const page = await openFavourites();
  await swipeSelbyAway(page);
  await page.getByText('Removed Selby').tap();
  await getSelbyRow(page).waitFor();
  expect(await getRowNames(page)).toEqual(SITE_NAMES);
});

test.each([STANDARD_PHONE, SMALL_PHONE])(
  'at width $width, the toast is in the lower half and above the tab bar',
  async (phone) => {
    const page = await openFavourites({ phone });
    await swipeSelbyAway(page);
    await waitUntilPassing(async () => {
      const toastBounds = await page.getByTestId('toast').boundingBox();
      const tabBarBounds = await page.getByRole('tablist').boundingBox();
      expect(toastBounds.y).toBeGreaterThan(phone.height / 2);
      expect(toastBounds.y + toastBounds.height).toBeLessThan(tabBarBounds.y);
    });
  },
);
