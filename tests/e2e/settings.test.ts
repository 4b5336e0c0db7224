import { startDatasetServer } from '../../dev/dataset-server';
import { addFavourites, getFavouriteRows } from '../../scripts/preview/favourite-actions';
import { openApp } from '../support/browser';
import { loadFixtureDataset } from '../support/fixture-dataset';

const BUNDLED_VERSION = loadFixtureDataset().meta.version;

let server;

beforeAll(async () => {
  server = await startDatasetServer(0, loadFixtureDataset());
});

afterAll(() => server.close());

async function updateData(page) {
  await page.getByRole('button', { name: 'Update data' }).tap();
  await page.getByText('Transmitter data updated').waitFor();
}

function getVersionText(page) {
  return page.getByText(/^Version /).innerText();
}

test('a downloaded dataset persists across a reload', async () => {
  const page = await openApp({ route: '/settings', datasetUrl: server.url });
  await updateData(page);
  await page.reload();
  expect(await getVersionText(page)).toBe(`Version ${BUNDLED_VERSION}.1`);
});

test('an update keeps the stored favourites', async () => {
  const page = await openApp({ datasetUrl: server.url });
  await addFavourites(page, ['Selby']);
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await updateData(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Favourites' }).tap();
  expect(await getFavouriteRows(page).innerText()).toContain('Selby');
});

test('Dark persists across a reload', async () => {
  const page = await openApp({ route: '/settings' });
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();
  await page.reload();
  const backgroundColor = await page
    .getByTestId('screen')
    .evaluate((element) => getComputedStyle(element).backgroundColor);
  expect(backgroundColor).toBe('rgb(12, 20, 18)');
});
