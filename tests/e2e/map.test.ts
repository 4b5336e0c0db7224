import { openApp } from '../support/browser';
import { waitUntilPassing } from '../support/wait-until-passing';

const STEP_COUNT = 20;
const PIN_LABEL = /^Frankston pin/;

async function openMap() {
  const page = await openApp({ route: '/map' });
  await page.getByLabel(PIN_LABEL).waitFor();
  return page;
}

/** The centre of `locator`, once it has stopped moving. */
async function getRestingCentre(locator) {
  await (await locator.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getUserDotCentre(page) {
  return getRestingCentre(page.getByRole('img', { name: 'Your location' }));
}

function calculateDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Moves fingers along `getTouchPoints(progress)`, and holds them still until `hold` resolves. */
async function performTouch(page, getTouchPoints, hold = () => page.waitForTimeout(200)) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', getTouchPoints(0));
  // The first move is long, so that a slow machine cannot turn a drag into a long press.
  for (let step = STEP_COUNT / 5; step <= STEP_COUNT; step++) {
    await dispatchTouch('touchMove', getTouchPoints(step / STEP_COUNT));
  }
  await hold();
  await dispatchTouch('touchEnd', []);
}

test('a drag that starts on a pin pans the map and selects nothing', async () => {
  const page = await openMap();
  const pin = page.getByLabel(PIN_LABEL);
  const { x, y } = await getRestingCentre(pin);
  await performTouch(
    page,
    (progress) => [{ x, y: y - 150 * progress }],
    () =>
      waitUntilPassing(async () => {
        const heldCentre = await getRestingCentre(pin);
        expect(calculateDistance(heldCentre, { x, y: y - 150 })).toBeLessThanOrEqual(31);
      }),
  );
  expect(await page.getByTestId('site-callout').count()).toBe(0);
});

test('a pinch zooms about its focal point, and pins keep their size', async () => {
  const page = await openMap();
  const pin = page.getByLabel(PIN_LABEL);
  const pinCentre = await getRestingCentre(pin);
  const pinTip = { x: pinCentre.x, y: pinCentre.y + 16 };
  const initialDistance = calculateDistance(pinTip, await getUserDotCentre(page));
  await performTouch(page, (progress) =>
    [-1, 1].map((side) => ({ x: pinTip.x, y: pinTip.y + side * (50 + 100 * progress) })),
  );
  expect(calculateDistance(pinTip, await getUserDotCentre(page))).toBeGreaterThan(
    initialDistance * 1.8,
  );
  expect(calculateDistance(pinCentre, await getRestingCentre(pin))).toBeLessThan(10);
  expect((await pin.boundingBox()).width).toBeCloseTo(48);
});

test('a double tap zooms in one level about the tap', async () => {
  const page = await openMap();
  const { x, y } = await getUserDotCentre(page);
  await page.mouse.dblclick(x, y + 200);
  await page.getByLabel('Group of 31 sites').waitFor({ state: 'detached' });
  await waitUntilPassing(async () => {
    expect((await getUserDotCentre(page)).y).toBeCloseTo(y - 200, -1);
  });
});

test('searching for Bundaberg centres the map there', async () => {
  const page = await openMap();
  await page.getByLabel('Search the map').fill('Bundaberg');
  await page.getByRole('button', { name: 'Bundaberg, town in QLD' }).tap();
  await page.getByText('TV at map centre: Mount Goonaneman').waitFor();
  const label = page.getByTestId('town-label').getByText('Bundaberg', { exact: true });
  const crosshairCentre = await getRestingCentre(page.getByTestId('map-crosshair'));
  await waitUntilPassing(async () => {
    expect(calculateDistance(await getRestingCentre(label), crosshairCentre)).toBeLessThan(70);
  });
});

test('a site starred in its callout is in Favourites after a reload', async () => {
  const page = await openMap();
  await page.getByLabel(PIN_LABEL).tap();
  await page.getByLabel('Add Frankston to favourites').tap();
  await page.getByLabel('Remove Frankston from favourites').waitFor();
  await page.getByRole('tab', { name: 'Favourites' }).tap();
  await page.waitForURL(/favourites/);
  await page.reload();
  expect(await page.getByTestId('site-row').innerText()).toContain('Frankston');
});

test('the callout stays open until the background is tapped', async () => {
  const page = await openMap();
  const callout = page.getByTestId('site-callout');
  await page.getByLabel(PIN_LABEL).tap();
  // Outlasts the double-tap delay, after which the map also receives the pin's tap.
  await page.waitForTimeout(1000);
  expect(await callout.count()).toBe(1);
  await page.touchscreen.tap(60, 510);
  await callout.waitFor({ state: 'detached' });
});

test('"Show on map" selects the same site twice', async () => {
  const page = await openApp();
  for (let attempt = 0; attempt < 2; attempt++) {
    await page.getByRole('tab', { name: 'Nearby' }).tap();
    await page.getByRole('button', { name: /^Selby, / }).tap();
    await page.getByRole('button', { name: 'Show on map' }).tap();
    await page.getByTestId('site-callout').waitFor();
    await waitUntilPassing(async () => {
      expect((await getRestingCentre(page.getByLabel(/^Selby pin/))).x).toBeCloseTo(195, -1);
    });
    await page.getByLabel('Close Selby').tap();
    await page.getByLabel('Centre on my location').tap();
  }
});

test('a long press opens the editor at that point', async () => {
  const page = await openMap();
  const userDotCentre = await getUserDotCentre(page);
  await performTouch(
    page,
    () => [userDotCentre],
    () => page.waitForURL(/site-editor/),
  );
  const { searchParams } = new URL(page.url());
  expect(Number(searchParams.get('latitude'))).toBeCloseTo(-38.033, 1);
  expect(Number(searchParams.get('longitude'))).toBeCloseTo(145.35, 1);
});
