import { act, screen } from 'expo-router/testing-library';

import { ArrowGlyph } from '@/features/common/heading/bearing-arrow';

import {
  advancePastSensorTimeouts,
  chooseTown,
  LOOKOUT_HILL_ID,
  MOUNT_DANDENONG_ID,
  renderArrow,
  renderBerwickArrow,
  renderGumerachaArrow,
} from './render-arrow';
import { bundledTerrain } from '../../support/bundled-terrain';
import { pressControl } from '../../support/render-app';
import { fixtureSiteIndex } from '../../support/site-indexes';

const ALIGNED = { trueHeadingDeg: 359 };
const NEAR_MOUNT_DANDENONG = { latitude: -37.8375, longitude: 145.3467 };
const UPWEY_ID = 'acma-150789';

function getArrowColor() {
  return screen.getByTestId('guidance-arrow').findByType(ArrowGlyph).props.color;
}

describe.each([
  ['normal', async () => {}],
  ['expanded', () => pressControl('Expand')],
])('in %s mode', (_, enterMode) => {
  async function renderAlignedArrow() {
    const app = await renderBerwickArrow(ALIGNED);
    await enterMode();
    expect(getArrowColor()).toBe('success');
    return app;
  }

  test.each([
    [{ compass: 'uncalibrated' }, 'Calibrate compass'],
    [{ positionAccuracyM: 3000 }, 'Approximate location'],
  ])('%j keeps the arrow, not green, and warns "%s"', async (simulatorState, expectedText) => {
    const { setSimulatorState } = await renderAlignedArrow();
    await setSimulatorState(simulatorState);
    await advancePastSensorTimeouts();
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(getArrowColor()).toBe('warning');
  });

  test.each([
    [{ position: null, clockOffsetMs: 5 * 60_000 }, 'Waiting for GPS'],
    [{ locationPermission: 'blocked' }, 'Location off'],
    [{ compass: 'absent' }, 'No compass reading'],
    [{ pitchDeg: 180 }, 'Hold the phone level'],
    [{ position: NEAR_MOUNT_DANDENONG }, 'Too close to aim'],
  ])('%j removes the arrow and says "%s"', async (simulatorState, expectedText) => {
    const { setSimulatorState } = await renderAlignedArrow();
    await setSimulatorState(simulatorState);
    await advancePastSensorTimeouts();
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByTestId('guidance-arrow')).toBeNull();
  });

  test.each([{ positionAccuracyM: 3000 }, { locationPermission: 'blocked' }])(
    '%j offers the system settings',
    async (simulatorState) => {
      const { simulator } = await renderBerwickArrow({
        ...simulatorState,
        promptAnswer: 'blocked',
      });
      await enterMode();
      await pressControl('Open settings');
      expect(simulator.getState().settingsOpenCount).toBe(1);
    },
  );

  test('an Unlikely target offers the best site in one tap', async () => {
    await renderArrow({ siteId: LOOKOUT_HILL_ID });
    await enterMode();
    expect(screen.getByText('Unlikely to work here')).toBeVisible();
    await pressControl('Aim at Mount Dandenong instead');
    expect(screen.getByText(/^2[12].\d km/)).toBeVisible();
  });
});

describe('an aligned phone is "Roughly ahead", with no haptic pulse,', () => {
  function expectUnconfirmedAlignment({ simulator }) {
    expect(screen.getByText('Roughly ahead')).toBeVisible();
    expect(simulator.getState().hapticPulseCount).toBe(0);
  }

  test('with a 3 km position error', async () => {
    expectUnconfirmedAlignment(await renderBerwickArrow({ ...ALIGNED, positionAccuracyM: 3000 }));
  });

  test('with an uncalibrated compass, before the warning appears', async () => {
    expectUnconfirmedAlignment(await renderBerwickArrow({ ...ALIGNED, compass: 'uncalibrated' }));
  });

  test('with no rotation sensor to check the pose', async () => {
    const app = await renderArrow({ siteId: MOUNT_DANDENONG_ID }, ALIGNED, {
      HeadingSensor: () => null,
    });
    await advancePastSensorTimeouts();
    expectUnconfirmedAlignment(app);
  });

  test('for a target that terrain makes Unlikely', async () => {
    const warburton = { latitude: -37.753, longitude: 145.69 };
    expectUnconfirmedAlignment(
      await renderArrow({ siteId: UPWEY_ID }, { position: warburton, trueHeadingDeg: 242 }),
    );
  });

  test('for a target beyond 150 km when the terrain fails to load', async () => {
    const loadTerrain = () => Promise.reject(new Error('ENOSPC'));
    expectUnconfirmedAlignment(
      await renderArrow({ siteId: LOOKOUT_HILL_ID }, { trueHeadingDeg: 294 }, { loadTerrain }),
    );
  });

  test('for an FM target beyond 150 km', async () => {
    expectUnconfirmedAlignment(
      await renderArrow({ siteId: LOOKOUT_HILL_ID, type: 'FM' }, { trueHeadingDeg: 294 }),
    );
  });

  test('while the terrain loads', async () => {
    const loadTerrain = () => new Promise(() => {});
    expectUnconfirmedAlignment(
      await renderArrow({ siteId: MOUNT_DANDENONG_ID }, ALIGNED, { loadTerrain }),
    );
  });

  test('from a chosen origin, which is named', async () => {
    const app = await renderBerwickArrow({ ...ALIGNED, locationPermission: 'blocked' });
    await chooseTown('Berwick');
    await advancePastSensorTimeouts();
    expect(screen.getByText('Measured from Berwick')).toBeVisible();
    expectUnconfirmedAlignment(app);
  });
});

describe('"On target" appears', () => {
  test('when the compass watch never reports an accuracy', async () => {
    const compassSource = { watchCompass: () => () => {} };
    await renderArrow({ siteId: MOUNT_DANDENONG_ID }, ALIGNED, { compassSource });
    await advancePastSensorTimeouts();
    expect(screen.getByText('On target')).toBeVisible();
  });

  test('when the terrain finishes loading', async () => {
    let resolveTerrain;
    const loadTerrain = () => new Promise((resolve) => (resolveTerrain = resolve));
    await renderArrow({ siteId: MOUNT_DANDENONG_ID }, ALIGNED, { loadTerrain });
    await act(async () => resolveTerrain(bundledTerrain));
    expect(screen.getByText('On target')).toBeVisible();
  });
});

test('a site 3.8 km away is not called too close when the position error is 3 km', async () => {
  await renderGumerachaArrow({ positionAccuracyM: 3000 });
  expect(screen.getByText('No direction yet')).toBeVisible();
});

test('an AM target beyond 150 km has no warning', async () => {
  const site = fixtureSiteIndex.sites.find(
    ({ name, types }) => name === 'Cobar' && types.includes('AM'),
  );
  await renderArrow({ siteId: site.id, type: 'AM' });
  expect(screen.getByText('Stand a few steps from the van or any steel')).toBeVisible();
});

test('a compass problem takes precedence over an Unlikely grade', async () => {
  await renderArrow({ siteId: LOOKOUT_HILL_ID }, { compass: 'uncalibrated' });
  await advancePastSensorTimeouts();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Calibrate compass/);
});
