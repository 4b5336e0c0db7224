import { LOCALITIES } from '../../dev/localities';
import { setSimulatorState } from '../../scripts/preview/preview-page';
import { openApp } from '../support/browser';

/** FlatList mounts a batch of rows every 50 ms until it has filled its window. */
const BATCHING_DURATION_MS = 500;
const MAX_MOUNTED_ROW_COUNT = 30;
const IPHONE_SE = { width: 375, height: 667, insets: { top: 20, bottom: 0 } };

async function getFirstRowY(page) {
  return (await page.getByTestId('site-row').first().boundingBox()).y;
}

test('moves that reorder the full list mount no rows beyond its window', async () => {
  const page = await openApp({ preferences: { listRadiusKm: null } });
  await page.getByText('Best for TV').waitFor();
  const { latitude, longitude } = LOCALITIES.Berwick;
  const rowCounts = [];
  for (let step = 1; step <= 9; step += 1) {
    const position = { latitude: latitude + 0.003 * step, longitude: longitude - 0.005 * step };
    await setSimulatorState(page, { position });
    await page.waitForTimeout(BATCHING_DURATION_MS);
    rowCounts.push(await page.getByTestId('site-row').count());
  }
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('the rows start at the same height before and after the terrain loads', async () => {
  const loadingPage = await openApp({ terrainFault: 'stall' });
  await loadingPage.getByText('Checking the terrain').waitFor();
  const loadedPage = await openApp();
  await loadedPage.getByText('Best for TV').waitFor();
  expect(await getFirstRowY(loadedPage)).toBe(await getFirstRowY(loadingPage));
});

test('"Point to site" is in view at 375×667 with 200% text', async () => {
  const page = await openApp({ route: '/site/acma-23139', phone: IPHONE_SE, fontScale: 2 });
  const { y, height } = await page.getByRole('button', { name: 'Point to site' }).boundingBox();
  expect(y + height).toBeLessThanOrEqual(IPHONE_SE.height);
});
