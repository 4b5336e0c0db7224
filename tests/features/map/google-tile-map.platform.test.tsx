import { fireEvent, screen } from 'expo-router/testing-library';
import { UIManager } from 'react-native';

import { getMarkerOffset, NEARBY_PIN } from './map-queries';
import { renderMap } from './render-map';
import { LOCALITIES } from '../../../dev/localities';
import { AUSTRALIA_REGION } from '../../../src/domain/map-viewport';
import { LIGHT_THEME } from '../../../src/features/ui/theme';
import { pressControl, settleApp } from '../../support/render-app';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// react-native-maps checks for its native views on import.
UIManager.hasViewManagerConfig = () => true;
const { default: MapView, Polyline } = jest.requireActual('react-native-maps');

const { GoogleTileMap } = jest.requireActual('../../../src/features/map/google-tile-map');

const HOBART_REGION = { ...LOCALITIES.Hobart, latitudeDelta: 0.2, longitudeDelta: 0.2 };

function queryNativeMap() {
  return screen.queryByTestId('google-map', { includeHiddenElements: true });
}

async function emitMapEvent(eventName, nativeEvent = {}) {
  fireEvent(queryNativeMap(), eventName, { nativeEvent });
  await settleApp();
}

function renderLoadingMap(options = {}) {
  return renderMap({ dependencies: { TileMap: GoogleTileMap }, ...options });
}

async function renderReadyMap(options = {}) {
  const app = await renderLoadingMap(options);
  await emitMapEvent('mapReady');
  return app;
}

async function renderMapWithSelection() {
  await renderReadyMap();
  fireEvent.press(screen.getByLabelText(NEARBY_PIN));
  await emitMapEvent('press', { action: 'marker-press' });
}

describe('the choice of renderer', () => {
  test.each([
    ['without a key', { dependencies: { TileMap: null } }],
    ['when offline', { simulatorState: { isOnline: false } }],
    ['when the user prefers the offline map', { preferences: { prefersOfflineMap: true } }],
  ])('%s, the native map never mounts and pins show', async (_, options) => {
    await renderLoadingMap(options);
    expect(queryNativeMap()).toBeNull();
    expect(screen.getByLabelText(NEARBY_PIN)).toBeOnTheScreen();
  });

  test('the native map does not mount before the Map tab opens', async () => {
    await renderLoadingMap({ route: '/' });
    expect(queryNativeMap()).toBeNull();
  });

  test('the native map unmounts when the user leaves the tab', async () => {
    await renderReadyMap();
    await pressControl('Settings', 'tab');
    expect(queryNativeMap()).toBeNull();
  });

  test('the native map returns with the camera that the user left', async () => {
    await renderReadyMap();
    await pressControl('Zoom in');
    await pressControl('Settings', 'tab');
    await pressControl('Map', 'tab');
    expect(queryNativeMap().props.initialCamera.zoom).toBe(9);
  });

  test('the offline map shows the pins while the native map is not ready', async () => {
    await renderLoadingMap();
    expect(screen.getByTestId('offline-map')).toContainElement(screen.getByLabelText(NEARBY_PIN));
  });

  test('the ready native map replaces the offline map', async () => {
    await renderReadyMap();
    expect(screen.queryByTestId('offline-map')).toBeNull();
  });

  test('the key switches to the offline map', async () => {
    await renderReadyMap();
    await pressControl('Map key');
    await pressControl('Always offline', 'radio');
    expect(queryNativeMap()).toBeNull();
  });

  test('after a reconnection, the offline map stays until the new native map is ready', async () => {
    const { setSimulatorState } = await renderReadyMap();
    await setSimulatorState({ isOnline: false });
    await setSimulatorState({ isOnline: true });
    expect(screen.getByTestId('offline-map')).toBeVisible();
  });

  test("the offline map keeps the native map's viewport", async () => {
    const { setSimulatorState } = await renderReadyMap();
    await emitMapEvent('regionChangeComplete', { region: HOBART_REGION });
    await setSimulatorState({ isOnline: false, position: LOCALITIES.Hobart });
    expect(getMarkerOffset('Your location')).toEqual({ x: 0, y: 0 });
    expect(screen.getByLabelText('Map scale: 2 km')).toBeVisible();
  });

  test("the native map keeps the offline map's viewport", async () => {
    const setCamera = jest.spyOn(MapView.prototype, 'setCamera');
    await renderLoadingMap();
    await pressControl('Zoom in');
    await emitMapEvent('regionChangeComplete', { region: HOBART_REGION });
    await emitMapEvent('mapReady');
    expect(setCamera.mock.lastCall[0]).toMatchObject({
      center: { latitude: expect.closeTo(LOCALITIES.Berwick.latitude) },
      zoom: 9,
    });
  });
});

describe('GoogleTileMap', () => {
  test("uses Google's tiles without its toolbar", async () => {
    await renderReadyMap();
    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      provider: 'google',
      toolbarEnabled: false,
    });
  });

  test("draws the user's dot itself, without showsUserLocation", async () => {
    await renderReadyMap();
    expect(queryNativeMap().props.showsUserLocation).toBeUndefined();
    expect(screen.getByLabelText('Your location').props.coordinate.longitude).toBeCloseTo(
      LOCALITIES.Berwick.longitude,
    );
  });

  test("a pin is childless and has its primary type's colour", async () => {
    await renderReadyMap();
    const pin = screen.getByLabelText(NEARBY_PIN);
    expect(pin).toHaveProp('pinColor', LIGHT_THEME.colors.fm);
    expect(pin).toBeEmptyElement();
  });

  test('a cluster stops tracking its view once drawn', async () => {
    await renderReadyMap();
    await settleApp();
    expect(screen.getByLabelText('Group of 31 sites')).toHaveProp('tracksViewChanges', false);
  });

  test('pressing a pin opens its callout and draws a line to it', async () => {
    await renderMapWithSelection();
    expect(screen.getByTestId('site-callout')).toHaveTextContent(/^Frankston/);
    expect(screen.UNSAFE_getByType(Polyline).props.coordinates[1]).toEqual(
      screen.getByLabelText(NEARBY_PIN).props.coordinate,
    );
  });

  test('pressing the background closes the callout', async () => {
    await renderMapWithSelection();
    await emitMapEvent('press');
    expect(screen.queryByTestId('site-callout')).toBeNull();
  });

  test('the zoom buttons move the native camera', async () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
    await renderReadyMap();
    await pressControl('Zoom out');
    expect(animateCamera).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 7 }));
  });

  test('pressing a pin holds the camera, which iOS would centre on it', async () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockClear();
    await renderMapWithSelection();
    expect(animateCamera.mock.lastCall[0].center.longitude).toBeCloseTo(
      LOCALITIES.Berwick.longitude,
    );
  });

  test('the first fix centres a map that has reported only its initial region', async () => {
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockClear();
    const { setSimulatorState } = await renderReadyMap({ simulatorState: { position: null } });
    const roundedRegion = { ...AUSTRALIA_REGION, longitude: AUSTRALIA_REGION.longitude + 0.02 };
    await emitMapEvent('regionChangeComplete', { region: roundedRegion });
    await setSimulatorState({ position: LOCALITIES.Hobart });
    expect(animateCamera.mock.lastCall[0].center.latitude).toBeCloseTo(LOCALITIES.Hobart.latitude);
  });

  test('a long press opens the editor at that point', async () => {
    await renderReadyMap();
    await emitMapEvent('longPress', { coordinate: { latitude: -34, longitude: 151 } });
    expect(screen).toHavePathnameWithParams('/site-editor?latitude=-34&longitude=151');
  });

  test.each([
    ['light', false],
    ['dark', true],
  ])('in %s appearance, having style rules is %s', async (appearance, expected) => {
    await renderReadyMap({ preferences: { appearance } });
    expect(JSON.parse(queryNativeMap().props.customMapStyleString).length > 0).toBe(expected);
  });
});
