import { LOCALITIES } from '../../dev/localities';
import { setSimulatorState, SMALL_PHONE, STANDARD_PHONE } from '../../scripts/preview/preview-page';
import { openApp } from '../support/browser';

const MOUNT_DANDENONG_BEARING_DEG = 359.2;

function openExplore({ simulatorState = {}, ...options } = {}) {
  return openApp({
    route: '/explore',
    simulatorState: { cameraPermission: 'granted', trueHeadingDeg: 0, ...simulatorState },
    preferences: { exploreTypes: ['DTV'], exploreRadiusKm: 25 },
    ...options,
  });
}

/** The box of each label's card, all read in one frame. */
function readCards(page) {
  return page.locator('[data-testid="site-label"] [role="button"]').evaluateAll((cards) =>
    cards.map((card) => ({
      ...card.getBoundingClientRect().toJSON(),
      name: card.ariaLabel,
      isTruncated: Array.from(card.querySelectorAll('div')).some(
        (child) => child.scrollWidth > child.clientWidth,
      ),
    })),
  );
}

/** Sets `trueHeadingDeg`, and waits until the label positions have changed and are stable. */
async function setHeading(page, trueHeadingDeg) {
  const readSnapshot = async () => JSON.stringify(await readCards(page));
  const initialSnapshot = await readSnapshot();
  await setSimulatorState(page, { trueHeadingDeg });
  let snapshot = initialSnapshot;
  let previousSnapshot;
  while (snapshot === initialSnapshot || snapshot !== previousSnapshot) {
    for (let frameIndex = 0; frameIndex < 8; frameIndex++) {
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    previousSnapshot = snapshot;
    snapshot = await readSnapshot();
  }
}

function doBoxesOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

test('turning across north slides a label along its row', async () => {
  const page = await openExplore({ simulatorState: { trueHeadingDeg: 10 } });
  const label = page.getByRole('button', { name: 'Best for TV' });
  const initialBox = await label.boundingBox();
  await setHeading(page, MOUNT_DANDENONG_BEARING_DEG - 15);
  const { x, y, width } = await label.boundingBox();
  expect((100 * (x + width / 2)) / STANDARD_PHONE.width).toBeCloseTo(75, 0);
  expect(y).toBe(initialBox.y);
});

test('a user allows the camera, turns to a site and taps through to it', async () => {
  const page = await openExplore({
    simulatorState: { cameraPermission: 'undetermined', trueHeadingDeg: 120 },
  });
  await page.getByRole('button', { name: 'Turn on camera' }).tap();
  await page.getByRole('button', { name: '7 sites to your left' }).waitFor();
  await setHeading(page, 0);
  await page.getByRole('button', { name: 'Selby' }).tap();
  await page.getByRole('heading', { name: 'Selby' }).waitFor();
  expect(page.url()).toContain('/site/acma-');
});

test('a 3:4 frame fits between the chips and the radius on a small phone', async () => {
  const page = await openExplore({ phone: SMALL_PHONE });
  await page.getByRole('button', { name: 'Best for TV' }).waitFor();
  const frameBox = await page.getByTestId('camera-frame').boundingBox();
  const chipBox = await page.getByRole('checkbox', { name: 'FM' }).boundingBox();
  const radiusBox = await page.getByRole('radiogroup').boundingBox();
  expect(frameBox).toMatchObject({ width: 288, height: 384 });
  expect(frameBox.y).toBeGreaterThanOrEqual(chipBox.y + chipBox.height);
  expect(frameBox.y + frameBox.height).toBeLessThanOrEqual(radiusBox.y);
});

test('the calibration warning is inside the frame at 375×667 with 200% text', async () => {
  const page = await openExplore({
    phone: { ...SMALL_PHONE, width: 375, height: 667 },
    fontScale: 2,
    simulatorState: { compass: 'uncalibrated' },
  });
  const warningBox = await page.getByText('Calibrate compass').boundingBox();
  const frameBox = await page.getByTestId('camera-frame').boundingBox();
  expect(warningBox.y).toBeGreaterThan(frameBox.y);
  expect(warningBox.y + warningBox.height).toBeLessThan(frameBox.y + frameBox.height);
  expect(warningBox.width).toBeLessThan(frameBox.width);
});

test.each([
  ['a standard phone', {}],
  ['a small phone', { phone: SMALL_PHONE }],
  ['200% text', { fontScale: 2 }],
])('every label is legible during a full turn in central Sydney with %s', async (_, options) => {
  const page = await openExplore({
    ...options,
    simulatorState: { position: LOCALITIES.Sydney },
    preferences: { exploreRadiusKm: 100 },
  });
  await page.getByRole('button', { name: 'Best for TV' }).waitFor();
  const frameBox = await page
    .getByTestId('camera-frame')
    .evaluate((frame) => frame.getBoundingClientRect().toJSON());
  for (let headingDeg = 60; headingDeg <= 360; headingDeg += 60) {
    await setHeading(page, headingDeg);
    const cards = (await readCards(page)).filter((card) => doBoxesOverlap(card, frameBox));
    const overlappingCards = cards.filter((first) =>
      cards.some((second) => first !== second && doBoxesOverlap(first, second)),
    );
    expect(cards).not.toHaveLength(0);
    expect(overlappingCards).toEqual([]);
    expect(cards.filter(({ isTruncated }) => isTruncated)).toEqual([]);
  }
});
