import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  getTargetName,
  MOUNT_DANDENONG_ID,
  renderArrow,
  renderBerwickArrow,
  renderGumerachaArrow,
} from './render-arrow';
import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { pressControl, renderApp, typeText } from '../../support/render-app';
import { getRotationDeg, recordRenderedTexts } from '../../support/screen-queries';

const CANBERRA = { latitude: -35.28, longitude: 149.13 };

describe('turning', () => {
  test.each([
    [310, 'Turn right 49°', 'Stand a few steps from the van or any steel'],
    [30, 'Turn left 31°', 'Stand a few steps from the van or any steel'],
    [2, 'On target', 'Pick a tree or pole straight ahead and aim that way'],
  ])(
    'heading %d° shows "%s" above "%s"',
    async (trueHeadingDeg, expectedHeadline, expectedHint) => {
      await renderBerwickArrow({ trueHeadingDeg });
      expect(screen.getByText(expectedHeadline)).toBeVisible();
      expect(screen.getByText(expectedHint)).toBeVisible();
    },
  );

  test('only the headline renders', async () => {
    const { setSimulatorState } = await renderBerwickArrow();
    const renderedTexts = await recordRenderedTexts(() =>
      setSimulatorState({ trueHeadingDeg: 280 }),
    );
    expect(renderedTexts).toContain('Turn right 79°');
    expect(renderedTexts.filter((text) => !/^Turn right/.test(text))).toEqual([]);
  });

  test('the arrow is within 2° of a 90° step after 300 ms', async () => {
    const { simulator } = await renderBerwickArrow({ trueHeadingDeg: 269 });
    act(() => simulator.setState({ trueHeadingDeg: 359 }));
    await advanceTime(300);
    expect(Math.abs(getRotationDeg(screen.getByTestId('guidance-arrow')))).toBeLessThan(2);
  });

  test('drifting within 8° of the target gives one haptic pulse', async () => {
    const { simulator, setSimulatorState } = await renderBerwickArrow();
    for (const trueHeadingDeg of [359, 6, 359]) await setSimulatorState({ trueHeadingDeg });
    expect(simulator.getState().hapticPulseCount).toBe(1);
  });

  test('announcements are throttled, except for "On target"', async () => {
    const { setSimulatorState } = await renderBerwickArrow();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await setSimulatorState({ trueHeadingDeg: 330 });
    await setSimulatorState({ trueHeadingDeg: 359 });
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['On target']]);
  });

  test('nothing is announced from behind another screen', async () => {
    await renderBerwickArrow({ trueHeadingDeg: 359 });
    AccessibilityInfo.announceForAccessibility.mockClear();
    await pressControl('No picture?');
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('the distance and bearing', () => {
  test('the true bearing leads, and the magnetic bearing follows', async () => {
    await renderGumerachaArrow();
    expect(screen.getByText('3.8 km · 354° N')).toBeVisible();
    expect(screen.getByText('345° magnetic')).toBeVisible();
  });

  test('are labelled as from the phone while another origin is chosen', async () => {
    await renderApp();
    await typeText('Search sites', 'Halls Gap');
    await pressControl(/^Halls Gap.*VIC 3381/);
    await pressControl(/Best for TV/);
    await pressControl('Point to site');
    expect(screen.getByText('Measured from where you are, not from Halls Gap.')).toBeVisible();
  });

  test('a GPS fix 550 m away renders only the changed figures', async () => {
    const { setSimulatorState } = await renderBerwickArrow();
    const renderedTexts = await recordRenderedTexts(() =>
      setSimulatorState({ position: { latitude: -38.03, longitude: 145.345 } }),
    );
    expect(renderedTexts.flat()).toEqual(['21.4 km · 0° N', '348°', ' magnetic', 'Turn right 50°']);
  });
});

describe('the target', () => {
  test('defaults to the nearest site', async () => {
    await renderApp({ route: '/arrow' });
    expect(getTargetName()).toBe('Narre Warren');
  });

  test('follows Best for TV from Berwick to Canberra', async () => {
    const { setSimulatorState } = await renderBerwickArrow();
    await setSimulatorState({ position: CANBERRA });
    expect(getTargetName()).toBe('Black Mountain');
    expect(screen.getByText(/^3.0 km/)).toBeVisible();
    expect(screen.getByText(/^Vertical/)).toBeVisible();
  });

  test.each([
    [1.9, 'Mount Dandenong'],
    [2.1, 'Selby'],
  ])('after a move of %d km into Belgrave is %s', async (distanceKm, expectedName) => {
    const belgrave = { latitude: -37.909, longitude: 145.354 };
    const position = { ...belgrave, latitude: belgrave.latitude - distanceKm / 111.2 };
    const { setSimulatorState } = await renderBerwickArrow({ position });
    await setSimulatorState({ position: belgrave });
    expect(getTargetName()).toBe(expectedName);
  });

  test('stays when the user opened that site', async () => {
    const { setSimulatorState } = await renderArrow({ siteId: MOUNT_DANDENONG_ID, type: 'DTV' });
    await setSimulatorState({ position: CANBERRA });
    expect(getTargetName()).toBe('Mount Dandenong');
  });

  test('keeps its type in Site Detail', async () => {
    await renderArrow({ siteId: MOUNT_DANDENONG_ID, type: 'FM' });
    await pressControl(/^Mount Dandenong, TV/);
    expect(screen).toHaveSearchParams({ id: MOUNT_DANDENONG_ID, type: 'FM' });
  });

  test('warns of expired TV licences although its FM licence is current', async () => {
    await renderArrow({ siteId: 'acma-153597', type: 'DTV' });
    expect(screen.getByText('TV from this site may not be on air.')).toBeVisible();
  });
});

describe('the signal row', () => {
  test('gives the grade and its equipment advice', async () => {
    await renderGumerachaArrow();
    expect(screen.getByText('Strong estimate · A caravan antenna should do')).toBeVisible();
  });

  test('opens the terrain profile', async () => {
    await renderGumerachaArrow();
    await pressControl(/Show the signal path$/);
    expect(screen.getByLabelText(/^Terrain profile to Mount Gould. Clear path/)).toBeVisible();
  });

  test('has the path but no grade for radio', async () => {
    await renderArrow(
      { siteId: MOUNT_DANDENONG_ID, type: 'FM' },
      { position: LOCALITIES.Werribee },
    );
    expect(screen.getByLabelText('Clear path · Show the signal path')).toBeVisible();
  });

  test('does not reopen its sheet after a position with no path', async () => {
    const { setSimulatorState } = await renderArrow({ siteId: MOUNT_DANDENONG_ID, type: 'FM' });
    await pressControl(/Show the signal path$/);
    await setSimulatorState({ position: CANBERRA });
    await setSimulatorState({ position: LOCALITIES.Berwick });
    expect(screen.queryByText('Signal from Mount Dandenong')).toBeNull();
  });
});
