import {
  addFavourites,
  dragFavourite,
  getFavouriteRows,
} from '../../scripts/preview/favourite-actions';
import { STANDARD_PHONE, waitForOnLayout } from '../../scripts/preview/preview-page';
import { openApp } from '../support/browser';

/** Sorted by neither name nor distance. */
const SITE_NAMES = ['Upwey', 'Selby', 'Kallista', 'Rowville'];
const REMAINING_NAMES = ['Upwey', 'Kallista', 'Rowville'];

async function openFavourites() {
  const page = await openApp();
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

async function removeSelbyBySwipe(page) {
  const endDrag = await dragFavourite(page, 'Selby', -220);
  await endDrag();
  await page.getByText('Removed Selby').waitFor();
}

test('a swipe removes the row and does not open Arrow', async () => {
  const page = await openFavourites();
  await removeSelbyBySwipe(page);
  expect(page.url()).toMatch(/\/favourites$/);
  expect(await getRowNames(page)).toEqual(REMAINING_NAMES);
});

test('a mouse drag removes the row and does not open Arrow', async () => {
  const page = await openFavourites();
  const row = getSelbyRow(page);
  await waitForOnLayout(row);
  await row.dragTo(row, { targetPosition: { x: 10, y: 30 }, steps: 12, force: true });
  await page.getByText('Removed Selby').waitFor();
  expect(page.url()).toMatch(/\/favourites$/);
});

test('after a short swipe, the row closes and accepts a tap', async () => {
  const page = await openFavourites();
  const endDrag = await dragFavourite(page, 'Selby', -40);
  await endDrag();
  await getSelbyRow(page).tap();
  await page.waitForURL(/\/arrow/);
  await page.getByRole('button', { name: 'Back' }).tap();
  expect(await getRowNames(page)).toEqual(SITE_NAMES);
});

test('after a failed write, the swiped row closes and accepts a tap', async () => {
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
  await removeSelbyBySwipe(page);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await getSelbyRow(page).waitFor();
  await page.reload();
  expect(await getRowNames(page)).toEqual(SITE_NAMES);
});

test('the toast is in the lower half and above the tab bar', async () => {
  const page = await openApp();
  await addFavourites(page, ['Selby']);
  await page.getByRole('button', { name: 'Remove Selby' }).tap();
  const toastBounds = await page.getByTestId('toast').boundingBox();
  const tabBarBounds = await page.getByRole('tablist').boundingBox();
  expect(toastBounds.y).toBeGreaterThan(STANDARD_PHONE.height / 2);
  expect(toastBounds.y + toastBounds.height).toBeLessThan(tabBarBounds.y);
});
