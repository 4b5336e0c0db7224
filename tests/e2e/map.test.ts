import { SMALL_PHONE } from '../../scripts/preview/preview-page';
import { addSiteByLongPress, chooseLocality, pressMarker } from '../../scripts/scenes/map.scenes';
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
async function getStableCentre(locator) {
  await (await locator.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function getUserDotCentre(page) {
  return getStableCentre(page.getByRole('img', { name: 'Your location' }));
}

function calculateDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Moves touches along `getTouchPoints(progress)`, and ends them when `waitForRelease` resolves. */
async function performTouch(page, getTouchPoints, waitForRelease = () => page.waitForTimeout(200)) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', getTouchPoints(0));
  // The first move is long, so that a slow machine cannot turn a drag into a long press.
  for (let step = STEP_COUNT / 5; step <= STEP_COUNT; step++) {
    await dispatchTouch('touchMove', getTouchPoints(step / STEP_COUNT));
  }
  await waitForRelease();
  await dispatchTouch('touchEnd', []);
}

test('a drag that starts on a pin pans the map and selects nothing', async () => {
  const page = await openMap();
  const pin = page.getByLabel(PIN_LABEL);
  const { x, y } = await getStableCentre(pin);
  await performTouch(
    page,
    (progress) => [{ x, y: y - 150 * progress }],
    () =>
      waitUntilPassing(async () => {
        const heldCentre = await getStableCentre(pin);
        expect(calculateDistance(heldCentre, { x, y: y - 150 })).toBeLessThanOrEqual(31);
      }),
  );
  expect(await page.getByTestId('site-callout').count()).toBe(0);
});

test('a pinch outwards zooms in about its focal point', async () => {
  const page = await openMap();
  const pin = page.getByLabel(PIN_LABEL);
  const pinCentre = await getStableCentre(pin);
  const pinTip = { x: pinCentre.x, y: pinCentre.y + 16 };
  const initialDistance = calculateDistance(pinTip, await getUserDotCentre(page));
  await performTouch(page, (progress) =>
    [-1, 1].map((sign) => ({ x: pinTip.x, y: pinTip.y + sign * (50 + 100 * progress) })),
  );
  const distance = calculateDistance(pinTip, await getUserDotCentre(page));
  expect(distance).toBeGreaterThan(initialDistance * 1.8);
  expect(calculateDistance(pinCentre, await getStableCentre(pin))).toBeLessThan(10);
});

test('a double tap zooms in one level about the tap', async () => {
  const page = await openMap();
  const { x, y } = await getUserDotCentre(page);
  await page.mouse.dblclick(x, y + 200);
  await page.getByLabel('Group of 30 sites').waitFor({ state: 'detached' });
  await waitUntilPassing(async () => {
    expect((await getUserDotCentre(page)).y).toBeCloseTo(y - 200, -1);
  });
});

/** Whether a tap on the centre of `locator` would reach it without scrolling. */
function isTappable(locator) {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

test.each([
  ['375×667 with 200% text', { width: 375, height: 667 }, 2],
  ['320×568', { width: 320, height: 568 }, 1],
])('at %s, the selected pin and "Point to site" are both in view', async (_, size, fontScale) => {
  const page = await openApp({ route: '/map', phone: { ...SMALL_PHONE, ...size }, fontScale });
  await chooseLocality(page, 'Echuca');
  await pressMarker(page, /^Mount Alexander pin/);
  await page.getByText(/km from Echuca/).waitFor();
  const pin = page.getByLabel(/^Mount Alexander pin/);
  await waitUntilPassing(async () => expect(await isTappable(pin)).toBe(true));
  expect(await isTappable(page.getByLabel('Point to site'))).toBe(true);
});

test("a toast does not cover the callout's buttons", async () => {
  const page = await openApp({ route: '/map', phone: SMALL_PHONE });
  await addSiteByLongPress(page);
  await page.getByText('Saved Hill test').waitFor();
  expect(await isTappable(page.getByLabel('Point to site'))).toBe(true);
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
  await page.touchscreen.tap(130, 520);
  await callout.waitFor({ state: 'detached' });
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
