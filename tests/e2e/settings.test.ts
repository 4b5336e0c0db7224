import { startDatasetServer } from '../../dev/dataset-server';
import { addFavourites, getFavouriteRows } from '../../scripts/preview/favourite-actions';
import { loadBundledDataset } from '../../src/data/bundled-dataset';
import { openApp } from '../support/browser';

const BUNDLED_VERSION = loadBundledDataset().meta.version;

let server;

beforeAll(async () => {
  server = await startDatasetServer(0);
});

afterAll(() => server.close());

/** Resolves to the message that reports the result. */
async function updateData(page) {
  await page.getByRole('button', { name: 'Update data' }).tap();
  return page.getByTestId('toast').innerText();
}

function getVersionLabel(page) {
  return page.getByLabel('Data version').getAttribute('aria-label');
}

test('a downloaded dataset survives a reload', async () => {
  const page = await openApp({ route: '/settings', datasetUrl: server.url });
  expect(await updateData(page)).toContain('Transmitter data updated');
  await page.reload();
  expect(await getVersionLabel(page)).toBe(`Data version: ${BUNDLED_VERSION}.1`);
});

test('an update keeps the stored favourites', async () => {
  const page = await openApp({ datasetUrl: server.url });
  await addFavourites(page, ['Selby']);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  expect(await updateData(page)).toContain('Transmitter data updated');
  await page.reload();
  await page.getByRole('tab', { name: 'Favourites' }).tap();
  expect(await getFavouriteRows(page).innerText()).toContain('Selby');
});

test('an update without a network reports it and keeps the version', async () => {
  const page = await openApp({ route: '/settings', datasetUrl: server.url });
  await page.context().setOffline(true);
  expect(await updateData(page)).toContain('Check your internet connection');
  expect(await getVersionLabel(page)).toBe(`Data version: ${BUNDLED_VERSION}`);
});

test('Dark survives a reload', async () => {
  const page = await openApp({ route: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
  await page.reload();
  const backgroundColor = await page
    .getByTestId('screen')
    .evaluate((element) => getComputedStyle(element).backgroundColor);
  expect(backgroundColor).toBe('rgb(12, 20, 18)');
});
