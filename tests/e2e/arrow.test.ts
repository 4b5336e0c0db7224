import { LOCALITIES } from '../../dev/localities';
import {
  setSimulatorState,
  SMALL_PHONE,
  STANDARD_PHONE,
  waitForOnLayout,
} from '../../scripts/preview/preview-page';
import { openApp, openShell } from '../support/browser';
import { waitUntilPassing } from '../support/wait-until-passing';

const LIGHTNING_RIDGE = { latitude: -29.428, longitude: 147.979 };
const MILDURA = { latitude: -34.1855, longitude: 142.1625 };
const SURFERS_PARADISE = { latitude: -28.0, longitude: 153.42 };

function createEveningState() {
  return {
    position: LOCALITIES.Gumeracha,
    clockOffsetMs: Date.parse('2027-01-08T08:00Z') - Date.now(),
  };
}

async function openBestTvArrow(options) {
  const page = await openApp(options);
  await page.getByRole('button', { name: 'Best for TV' }).tap();
  await page.getByText(/^Turn (left|right)/).waitFor();
  await waitForOnLayout(page.getByRole('button', { name: 'Expand' }));
  return page;
}

async function getBottomEdge(locator) {
  const { y, height } = await locator.boundingBox();
  return y + height;
}

test.each([
  ['Berwick, with several types', LOCALITIES.Berwick],
  ['Lightning Ridge, with a mounting mismatch', LIGHTNING_RIDGE],
  ['Surfers Paradise, with two regions', SURFERS_PARADISE],
  ['Mildura, with two rows of channels', MILDURA],
])('"No picture?" is above the home indicator at 390×844 in %s', async (_, position) => {
  const page = await openBestTvArrow({ simulatorState: { position } });
  const helpButton = page.getByRole('button', { name: 'No picture?' });
  expect(await getBottomEdge(helpButton)).toBeLessThanOrEqual(
    STANDARD_PHONE.height - STANDARD_PHONE.insets.bottom,
  );
});

test('a warning with a remedy does not move "No picture?" at 390×844', async () => {
  const page = await openBestTvArrow();
  const helpButton = page.getByRole('button', { name: 'No picture?' });
  const expectedBottomEdge = await getBottomEdge(helpButton);
  await setSimulatorState(page, { positionAccuracyM: 3000 });
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  expect(await getBottomEdge(helpButton)).toBe(expectedBottomEdge);
});

test('opening the channel table does not move its button at 390×844', async () => {
  const page = await openBestTvArrow({ simulatorState: { position: MILDURA } });
  const tableButton = page.getByRole('button', { name: 'All channels' });
  const expectedBottomEdge = await getBottomEdge(tableButton);
  await tableButton.tap();
  await waitForOnLayout(tableButton);
  expect(await getBottomEdge(tableButton)).toBe(expectedBottomEdge);
});

test('a mounting mismatch is in view with its instruction at 320×568', async () => {
  const page = await openBestTvArrow({
    phone: SMALL_PHONE,
    simulatorState: { position: LIGHTNING_RIDGE },
  });
  const mismatch = page.getByText('ABC is horizontal').filter({ visible: true });
  expect(await getBottomEdge(mismatch)).toBeLessThanOrEqual(SMALL_PHONE.height);
});

test('expanded mode fits a warning and the whole arrow at 320×568 with 200% text', async () => {
  const page = await openBestTvArrow({
    phone: SMALL_PHONE,
    fontScale: 2,
    simulatorState: { ...createEveningState(), compass: 'uncalibrated' },
  });
  await page.getByRole('button', { name: 'Expand' }).tap();
  const shadowButton = page.getByRole('button', { name: 'Aim by your shadow' });
  await shadowButton.waitFor();
  await setSimulatorState(page, { trueHeadingDeg: 353.6 });

  const arrow = page.getByTestId('guidance-arrow').locator('path');
  const distance = page.getByText('3.8 km').filter({ visible: true });
  await waitUntilPassing(async () => {
    const arrowBox = await arrow.boundingBox();
    expect(arrowBox.height).toBeGreaterThan(80);
    expect(arrowBox.y).toBeGreaterThanOrEqual(await getBottomEdge(shadowButton));
    expect(arrowBox.y + arrowBox.height).toBeLessThanOrEqual((await distance.boundingBox()).y);
    expect(await getBottomEdge(distance)).toBeLessThanOrEqual(SMALL_PHONE.height);
  });
});

test('a tap on the sun marker starts shadow mode', async () => {
  const page = await openBestTvArrow({ simulatorState: createEveningState() });
  await page.getByTestId('sun-marker').tap();
  expect(await page.getByText(/of your shadow$/).textContent()).toBe('Aim 84° left of your shadow');
});

test('the simulator panel sets the clock', async () => {
  const page = await openShell({ width: 1200, height: 900 });
  await page.getByLabel('Clock').fill('2028-03-01T09:30');
  const errorMs = await page.evaluate(() => {
    const { clockOffsetMs } = window.cooeeSimulator.getState();
    return Date.now() + clockOffsetMs - Date.parse('2028-03-01T09:30');
  });
  expect(Math.abs(errorMs)).toBeLessThan(60_000);
});
