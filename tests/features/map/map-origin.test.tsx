import { screen } from 'expo-router/testing-library';

import { getMarkerOffset, getTvChipLabel } from './map-queries';
import {
  chooseLocality,
  chooseLocalityOnNearby,
  panMap,
  renderMap,
  startGesture,
} from './render-map';
import { LOCALITIES } from '../../../dev/localities';
import { advanceTime } from '../../support/app-lifecycle';
import { flushAppUpdates, pressControl } from '../../support/render-app';
import { openTab } from '../../support/tab-bar';

const ACCESS_POLL_INTERVAL_MS = 2000;
const BALLARAT = { latitude: -37.562, longitude: 143.85 };

function expectMarkerClearOfControls(label) {
  const { x, y } = getMarkerOffset(label);
  expect(Math.abs(x)).toBeLessThan(150);
  expect(y).toBeGreaterThan(-200);
  expect(y).toBeLessThan(270);
}

describe('with the phone in Ballarat and Halls Gap chosen', () => {
  beforeEach(async () => {
    await renderMap({ simulatorState: { position: BALLARAT } });
    await chooseLocality('Halls Gap');
  });

  test('the chip names the town and its best TV site', () => {
    expect(getTvChipLabel()).toBe('TV at Halls Gap: Mount William, Fair estimate');
  });

  test('the town and its best TV site are framed', () => {
    expectMarkerClearOfControls('Chosen place: Halls Gap');
    expectMarkerClearOfControls(/^Mount William pin.*best TV site$/);
  });

  test('the callout has the offset from Halls Gap, the mounting and the grade', async () => {
    await pressControl(/best TV site$/);
    expect(screen.getByTestId('site-callout')).toHaveTextContent(
      /^Mount William.*17\.9 km from Halls Gap · 159° SSEHorizontal · UHFFair estimate/,
    );
  });

  test('Details measures from Halls Gap', async () => {
    await pressControl(/best TV site$/);
    await pressControl('Details');
    expect(screen.getByText('Measured from Halls Gap')).toBeVisible();
    expect(screen.getAllByText(/17\.9 km/)).not.toHaveLength(0);
  });

  test('"Use my location" returns to the phone', async () => {
    await pressControl('Use my location');
    expect(getTvChipLabel()).toMatch(/^TV at Ballarat/);
    expect(getMarkerOffset('Your location')).toEqual({ x: 0, y: 0 });
  });

  test("the zoom buttons keep the town's pin where it is", async () => {
    const pinOffset = getMarkerOffset('Chosen place: Halls Gap');
    await pressControl('Zoom in');
    await pressControl('Zoom in');
    expect(getMarkerOffset('Chosen place: Halls Gap')).toEqual(pinOffset);
  });

  test('choosing it again after a pan frames it again', async () => {
    await panMap(300, 300);
    await chooseLocality('Halls Gap');
    expectMarkerClearOfControls('Chosen place: Halls Gap');
  });
});

describe('Echuca at 375×667, after selecting its TV site and panning', () => {
  let initialChipLabel;

  beforeEach(async () => {
    await renderMap({ windowSize: { width: 375, height: 667 } });
    await chooseLocality('Echuca');
    initialChipLabel = getTvChipLabel();
    await pressControl(/best TV site$/);
    await panMap(40, -90);
  });

  test('has the same answer', () => {
    expect(initialChipLabel).toMatch(/^TV at Echuca: Mount Alexander/);
    expect(getTvChipLabel()).toBe(initialChipLabel);
  });

  test('is pinned and named', () => {
    expect(screen.getByLabelText('Chosen place: Echuca')).toBeOnTheScreen();
    expect(screen.getByTestId('origin-label', { includeHiddenElements: true })).toHaveTextContent(
      'Echuca',
    );
  });
});

describe('"Check TV here"', () => {
  test('is not offered until the map is panned', async () => {
    await renderMap();
    await chooseLocality('Echuca');
    expect(screen.queryByText('Check TV here')).toBeNull();
  });

  test('names the new origin by its nearest locality', async () => {
    await renderMap();
    await panMap(-105, -30);
    await pressControl('Check TV here');
    expect(getTvChipLabel()).toMatch(/^TV at Pin near Warragul: /);
  });

  test('uses the point that is under the crosshair during inertia', async () => {
    await renderMap();
    await panMap(-105, -30);
    await startGesture('map-pan', {
      translationX: 10,
      translationY: 0,
      velocityX: -300,
      velocityY: 0,
    });
    await advanceTime(100);
    const userOffset = getMarkerOffset('Your location');
    await pressControl('Check TV here');
    expect(getMarkerOffset('Your location')).toEqual(userOffset);
    expect(getMarkerOffset(/^Chosen place/).x).toBe(0);
  });

  test('pins the origin at the crosshair, and does not move the map', async () => {
    await renderMap();
    await panMap(-105, -30);
    await pressControl('Check TV here');
    expect(getMarkerOffset(/^Chosen place/)).toEqual({ x: 0, y: -16 });
    expect(getMarkerOffset('Your location')).toEqual({ x: -105, y: -30 });
  });
});

test('an origin chosen on Nearby is framed on returning to Map', async () => {
  await renderMap();
  await chooseLocalityOnNearby('Halls Gap');
  await openTab('Map');
  expectMarkerClearOfControls('Chosen place: Halls Gap');
});

test('a phone in Echuca is framed with its distant TV site on a small screen', async () => {
  const position = { latitude: -36.141, longitude: 144.752 };
  await renderMap({ simulatorState: { position }, windowSize: { width: 320, height: 568 } });
  expect(getMarkerOffset(/^Mount Alexander pin/).y).toBeLessThan(150);
});

describe('without a position', () => {
  const WAITING_FOR_GPS = { simulatorState: { position: null } };
  const LOCATION_OFF = { simulatorState: { locationPermission: 'blocked' } };

  test('the first fix centres the map', async () => {
    const { setSimulatorState } = await renderMap(WAITING_FOR_GPS);
    await setSimulatorState({ position: LOCALITIES.Hobart });
    expect(getMarkerOffset('Your location')).toEqual({ x: 0, y: 0 });
  });

  test('the first fix does not move a map that the user has moved', async () => {
    const { setSimulatorState } = await renderMap(WAITING_FOR_GPS);
    await pressControl('Zoom in');
    await setSimulatorState({ position: LOCALITIES.Hobart });
    expect(getMarkerOffset('Your location').y).toBeGreaterThan(100);
  });

  test('an origin chosen on Nearby is framed even at the centre of the country view', async () => {
    await renderMap(LOCATION_OFF);
    await chooseLocalityOnNearby('Coober Pedy');
    await openTab('Map');
    expect(screen.getByLabelText('Map scale: 500 m')).toBeVisible();
  });

  test('the recentre button explains that location is off', async () => {
    await renderMap(LOCATION_OFF);
    await pressControl('Centre on my location');
    expect(screen.getByText('Location off')).toBeVisible();
  });

  test('one press of the recentre button centres the map once location is on', async () => {
    const { setSimulatorState } = await renderMap(LOCATION_OFF);
    await pressControl('Zoom in');
    await pressControl('Centre on my location');
    await setSimulatorState({ locationPermission: 'granted' });
    await advanceTime(ACCESS_POLL_INTERVAL_MS);
    await flushAppUpdates();
    expect(getMarkerOffset('Your location')).toEqual({ x: 0, y: 0 });
  });
});
