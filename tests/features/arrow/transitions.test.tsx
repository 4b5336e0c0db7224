import { screen } from 'expo-router/testing-library';

import { MOUNT_DANDENONG_ID, renderArrow } from './render-arrow';
import { LOCALITIES } from '../../../dev/localities';
import { flushAppUpdates, pressControl } from '../../support/render-app';

const TARGET = { siteId: MOUNT_DANDENONG_ID };
/** Mount Dandenong is at 359° from Berwick, and at 84° from Werribee. */
const { Berwick, Werribee } = LOCALITIES;

/** Reports good accuracy on subscription, so that no pending accuracy hides a stale alignment. */
const compassSource = {
  watchCompass(listener) {
    listener({ magneticHeadingDeg: null, isAccurate: true });
    return () => {};
  },
};

describe('a phone that points elsewhere plays no haptic pulse', () => {
  test('when the first position gives the target a bearing', async () => {
    const app = await renderArrow(TARGET, { position: null, trueHeadingDeg: 0 });
    await app.setSimulatorState({ position: Werribee });
    expect(screen.getByText('Turn right 84°')).toBeVisible();
    expect(app.simulator.getState().hapticPulseCount).toBe(0);
  });

  test('when the first position adds the declination to the heading', async () => {
    // With no position the simulator has no declination, so both states are 359° magnetic.
    const app = await renderArrow(TARGET, { position: null, trueHeadingDeg: 359 });
    await app.setSimulatorState({ position: Berwick, trueHeadingDeg: 11 });
    expect(screen.getByText('Turn left 12°')).toBeVisible();
    expect(app.simulator.getState().hapticPulseCount).toBe(0);
  });

  test('when a precise position corrects the bearing of an approximate one', async () => {
    const app = await renderArrow(TARGET, { positionAccuracyM: 5000, trueHeadingDeg: 359 });
    await app.setSimulatorState({
      position: { ...Berwick, longitude: 145.3 },
      positionAccuracyM: 8,
    });
    expect(screen.getByText('Turn right 12°')).toBeVisible();
    expect(app.simulator.getState().hapticPulseCount).toBe(0);
  });

  test.each([
    ['the background', (app) => app.setAppState('background'), (app) => app.setAppState('active')],
    ['another screen', () => pressControl('No picture?'), () => pressControl('Back')],
  ])('when it returns from %s', async (_, deactivateScreen, activateScreen) => {
    const app = await renderArrow(TARGET, { trueHeadingDeg: 359 }, { compassSource });
    await deactivateScreen(app);
    await app.setSimulatorState({ trueHeadingDeg: 90, hapticPulseCount: 0 });
    await activateScreen(app);
    await flushAppUpdates();
    expect(screen.getByText('Turn left 91°')).toBeVisible();
    expect(app.simulator.getState().hapticPulseCount).toBe(0);
  });
});

test('a GPS fix 60 m away does not repeat the haptic pulse', async () => {
  const app = await renderArrow(TARGET, { trueHeadingDeg: 359 });
  await app.setSimulatorState({ position: { ...Berwick, longitude: 145.3507 } });
  expect(screen.getByText('On target')).toBeVisible();
  expect(app.simulator.getState().hapticPulseCount).toBe(1);
});
