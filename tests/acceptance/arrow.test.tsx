import { screen } from 'expo-router/testing-library';

import { advanceTime } from '../support/app-lifecycle';
import { pressControl, renderApp } from '../support/render-app';
import { getRotationDeg } from '../support/screen-queries';
import { fixtureSiteIndex } from '../support/site-indexes';

const SITE = fixtureSiteIndex.siteById.get('acma-23139');

/** Faces north, 9.1 km west of the site, whose bearing is then 90°. */
function renderArrow() {
  const position = { latitude: SITE.latitude, longitude: SITE.longitude - 0.1 };
  return renderApp({
    route: `/arrow?siteId=${SITE.id}`,
    simulatorState: { position, trueHeadingDeg: 0 },
  });
}

describe('5. Relative bearing', () => {
  test('the arrow points right at heading 0°', async () => {
    await renderArrow();
    expect(getRotationDeg(screen.getByTestId('guidance-arrow'))).toBeCloseTo(90, 0);
  });

  test('the arrow points up after the phone turns to 90°', async () => {
    const { setSimulatorState } = await renderArrow();
    await setSimulatorState({ trueHeadingDeg: 90 });
    expect(getRotationDeg(screen.getByTestId('guidance-arrow'))).toBeCloseTo(0, 0);
  });
});

describe('6. Expanded mode', () => {
  test('it shows only the arrow and the distance', async () => {
    await renderArrow();
    await pressControl('Expand');
    expect(screen.getByTestId('guidance-arrow')).toBeVisible();
    expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual(['9.1 km']);
  });

  test('the screen stays awake for 2 minutes', async () => {
    const { simulator } = await renderArrow();
    await pressControl('Expand');
    await advanceTime(119_000);
    expect(simulator.getState().isWakeLockHeld).toBe(true);
    await advanceTime(1000);
    expect(simulator.getState().isWakeLockHeld).toBe(false);
  });
});
