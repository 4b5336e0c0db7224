import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../support/app-lifecycle';
import { pressControl, renderApp, settleApp } from '../../support/render-app';
import { getRotationDeg, recordRenderedTexts } from '../../support/screen-queries';
import { bundledSiteIndex } from '../../support/site-indexes';

/** From Berwick, facing 310°, with Mount Dandenong at 359°. */
async function openBestTvSite(simulatorState = {}) {
  const app = await renderApp({ simulatorState });
  await pressControl(/^Best for TV/);
  return app;
}

describe('turning', () => {
  test.each([
    [310, 'Turn right 49°'],
    [11, 'Turn left 12°'],
    [2, 'On target'],
  ])('heading %d° shows "%s"', async (trueHeadingDeg, expectedText) => {
    await openBestTvSite({ trueHeadingDeg });
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('the bearing is shown as true and as magnetic', async () => {
    await openBestTvSite();
    expect(screen.getByLabelText('True: 359° N')).toBeVisible();
    expect(screen.getByLabelText('Magnetic: 347°')).toBeVisible();
  });

  test('only the turn text renders', async () => {
    const { setSimulatorState } = await openBestTvSite();
    const renderedTexts = await recordRenderedTexts(() =>
      setSimulatorState({ trueHeadingDeg: 359 }),
    );
    expect(renderedTexts).toContain('On target');
    expect(renderedTexts.filter((text) => !/^(Turn|On target)/.test(text))).toEqual([]);
  });

  test('the arrow is within 2° of a 90° step after 300 ms', async () => {
    const { simulator } = await openBestTvSite({ trueHeadingDeg: 269 });
    act(() => simulator.setState({ trueHeadingDeg: 359 }));
    await advanceTime(300);
    expect(Math.abs(getRotationDeg(screen.getByTestId('guidance-arrow')))).toBeLessThan(2);
  });

  test('drifting within 8° of the target gives one haptic pulse', async () => {
    const { simulator, setSimulatorState } = await openBestTvSite();
    for (const trueHeadingDeg of [359, 6, 359]) await setSimulatorState({ trueHeadingDeg });
    expect(simulator.getState().hapticPulseCount).toBe(1);
  });

  test('announcements are throttled, except for "On target"', async () => {
    const { setSimulatorState } = await openBestTvSite();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await setSimulatorState({ trueHeadingDeg: 330 });
    await setSimulatorState({ trueHeadingDeg: 359 });
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['On target']]);
  });
});

describe('states', () => {
  test.each([
    [{ compass: 'uncalibrated' }, 'Calibrate compass'],
    [{ positionAccuracyM: 2000 }, 'Approximate location'],
  ])('%j keeps the arrow and warns "%s"', async (simulatorState, expectedText) => {
    await openBestTvSite(simulatorState);
    await advanceTime(4000);
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByTestId('guidance-arrow')).toBeVisible();
  });

  test.each([
    [{ position: null }, 'Waiting for GPS'],
    [{ locationPermission: 'blocked' }, 'Location off'],
    [{ compass: 'absent' }, 'No compass reading'],
    [{ pitchDeg: 180 }, 'Hold the phone level'],
    [{ position: { latitude: -34.9789, longitude: 138.7086 } }, 'Too close to aim'],
  ])('%j draws no arrow and says "%s"', async (simulatorState, expectedText) => {
    await renderApp({ route: '/arrow?siteId=acma-23139', simulatorState });
    await advanceTime(4000);
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByTestId('guidance-arrow')).toBeNull();
  });

  test('an approximate location offers the system settings', async () => {
    const { simulator } = await openBestTvSite({ positionAccuracyM: 2000 });
    await pressControl('Open settings');
    expect(simulator.getState().settingsOpenCount).toBe(1);
  });

  test('with no compass the dial is north-up', async () => {
    await openBestTvSite({ compass: 'absent' });
    await advanceTime(4000);
    expect(getRotationDeg(screen.getByTestId('compass-rose', { hidden: true }))).toBe(0);
  });

  test('without a position the dial is labelled "Magnetic"', async () => {
    await renderApp({ route: '/arrow?siteId=acma-23139', simulatorState: { position: null } });
    expect(screen.getByText('Magnetic')).toBeVisible();
  });

  test('a site whose licences have all ended says so', async () => {
    const site = bundledSiteIndex.sites.find(({ transmitters }) =>
      transmitters.every(({ status }) => status === 'expired'),
    );
    await renderApp({ route: `/arrow?siteId=${site.id}` });
    expect(screen.getByRole('alert')).toHaveTextContent(/^Licence ended/);
  });

  test('ended TV licences are reported although the site has a current FM licence', async () => {
    await renderApp({ route: '/arrow?siteId=acma-153597&type=DTV' });
    expect(screen.getByText('Digital TV from this site may not be on air.')).toBeVisible();
  });

  test('the target defaults to the nearest site', async () => {
    await renderApp({ route: '/arrow' });
    expect(screen.getByRole('button', { name: 'Narre Warren, change site' })).toBeVisible();
  });
});

describe('expanded mode', () => {
  async function expandArrow(simulatorState) {
    const app = await openBestTvSite(simulatorState);
    await pressControl('Expand');
    return app;
  }

  test('a tap restarts the wake lock timeout', async () => {
    const { simulator } = await expandArrow();
    await advanceTime(10_000);
    await pressControl(/Keep the screen on$/);
    await advanceTime(115_000);
    expect(simulator.getState().isWakeLockHeld).toBe(true);
  });

  test('a screen reader gets the distance', async () => {
    await expandArrow();
    expect(screen.getByLabelText(/^21.7 km/)).toBeVisible();
  });

  test('exiting releases the wake lock', async () => {
    const { simulator } = await expandArrow();
    await pressControl('Exit full screen');
    expect(simulator.getState().isWakeLockHeld).toBe(false);
  });

  test('system back collapses the arrow and stays on the screen', async () => {
    await expandArrow();
    act(() => router.back());
    await settleApp();
    expect(screen.getByText('Turn right 49°')).toBeVisible();
  });

  test('expanding while on target gives no second pulse', async () => {
    const { simulator } = await expandArrow({ trueHeadingDeg: 359 });
    expect(simulator.getState().hapticPulseCount).toBe(1);
  });
});
