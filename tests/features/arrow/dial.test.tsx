import { screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import { normaliseAngleDeg } from '@/domain/geo/angle';
import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';

import { advancePastSensorTimeouts, chooseTown, renderGumerachaArrow } from './render-arrow';
import { LOCALITIES } from '../../../dev/localities';
import { pressControl } from '../../support/render-app';
import { getRotationDeg } from '../../support/screen-queries';

/** The simulator state for a clock at `isoTime`, given the time at which `renderApp` launches. */
function createClockState(isoTime) {
  return { clockOffsetMs: Date.parse(isoTime) - Date.parse('2027-01-07T02:00Z') };
}

const EVENING = createClockState('2027-01-08T08:00Z');
const NIGHT = createClockState('2027-01-08T14:00Z');

function getMarkerAngleDeg(testId) {
  const [{ translateX }, { translateY }] = getAnimatedStyle(screen.getByTestId(testId)).transform;
  return normaliseAngleDeg(Math.atan2(translateX, -translateY) / RADIANS_PER_DEGREE);
}

function getDialHeadingDeg() {
  return normaliseAngleDeg(-getRotationDeg(screen.getByTestId('compass-rose')));
}

test('with no compass the dial is north-up and has no alignment mark', async () => {
  await renderGumerachaArrow({ compass: 'absent' });
  await advancePastSensorTimeouts();
  expect(getDialHeadingDeg()).toBe(0);
  expect(screen.queryByTestId('alignment-mark')).toBeNull();
});

test('without a position the dial is labelled "Magnetic"', async () => {
  await renderGumerachaArrow({ position: null });
  expect(screen.getByText('Magnetic')).toBeVisible();
});

describe('other TV choices', () => {
  test('are marked by number at their bearing', async () => {
    await renderGumerachaArrow({ trueHeadingDeg: 0 });
    expect(getMarkerAngleDeg('choice-marker-2')).toBeCloseTo(223, 0);
  });

  test('are named when the phone points at one', async () => {
    await renderGumerachaArrow({ trueHeadingDeg: 223 });
    expect(screen.getByText('You’re facing Mount Lofty, choice 2')).toBeVisible();
  });

  test('are not named with an uncalibrated compass', async () => {
    await renderGumerachaArrow({ trueHeadingDeg: 223, compass: 'uncalibrated' });
    expect(screen.getByText('Stand a few steps from the van or any steel')).toBeVisible();
  });
});

describe('the sun marker', () => {
  test('is at the azimuth of the sun', async () => {
    await renderGumerachaArrow({ ...EVENING, trueHeadingDeg: 0 });
    expect(getMarkerAngleDeg('sun-marker')).toBeCloseTo(257.9, 0);
  });

  test('follows the clock while the phone is still', async () => {
    const { setSimulatorState } = await renderGumerachaArrow({ ...EVENING, trueHeadingDeg: 0 });
    await setSimulatorState(createClockState('2027-01-08T09:00Z'));
    await advancePastSensorTimeouts();
    expect(getMarkerAngleDeg('sun-marker')).toBeCloseTo(250.3, 0);
  });

  test.each([
    ['at night', NIGHT],
    [
      'with the sun 87° high',
      { ...createClockState('2027-01-08T03:00Z'), position: LOCALITIES['Alice Springs'] },
    ],
  ])('is absent %s, as is shadow mode', async (_, simulatorState) => {
    await renderGumerachaArrow({ ...simulatorState, compass: 'absent' });
    await advancePastSensorTimeouts();
    expect(screen.getByText('No compass reading')).toBeVisible();
    expect(screen.queryByTestId('sun-marker')).toBeNull();
    expect(screen.queryByLabelText(/Aim by your shadow/)).toBeNull();
  });
});

describe('shadow mode', () => {
  async function renderShadowMode() {
    const app = await renderGumerachaArrow(EVENING);
    await pressControl('Sun. Aim by your shadow');
    return app;
  }

  test('fixes the heading opposite the sun, however the phone turns', async () => {
    const { setSimulatorState } = await renderShadowMode();
    await setSimulatorState({ trueHeadingDeg: 200 });
    expect(getDialHeadingDeg()).toBeCloseTo(77.9, 0);
  });

  test('is never on target', async () => {
    const { simulator, setSimulatorState } = await renderShadowMode();
    await setSimulatorState({ trueHeadingDeg: 354 });
    expect(screen.getByText('Aim 84° left of your shadow')).toBeVisible();
    expect(simulator.getState().hapticPulseCount).toBe(0);
  });

  test('continues in expanded mode', async () => {
    await renderShadowMode();
    await pressControl('Expand');
    expect(getRotationDeg(screen.getByTestId('guidance-arrow'))).toBeCloseTo(-84.3, 0);
  });

  test.each(['absent', 'uncalibrated'])('is offered with an %s compass', async (compass) => {
    await renderGumerachaArrow({ ...EVENING, compass });
    await advancePastSensorTimeouts();
    await pressControl('Aim by your shadow');
    expect(getDialHeadingDeg()).toBeCloseTo(77.9, 0);
  });

  test('warns of a chosen origin on a phone with no compass', async () => {
    await renderGumerachaArrow({ ...EVENING, compass: 'absent', locationPermission: 'blocked' });
    await chooseTown('Gumeracha');
    await advancePastSensorTimeouts();
    await pressControl('Aim by your shadow');
    expect(screen.getByText('Approximate direction')).toBeVisible();
  });

  test('ends with "Use the compass"', async () => {
    await renderShadowMode();
    await pressControl('Use the compass');
    expect(getDialHeadingDeg()).toBeCloseTo(310, 0);
  });

  test('ends when the sun sets', async () => {
    const { setSimulatorState } = await renderShadowMode();
    await setSimulatorState(NIGHT);
    await advancePastSensorTimeouts();
    expect(screen.getByText('Turn right 44°')).toBeVisible();
  });
});
