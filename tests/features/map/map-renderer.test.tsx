import { screen } from 'expo-router/testing-library';

import {
  emitMapEvent,
  HOBART_REGION,
  MapView,
  queryNativeMap,
  renderLoadingMap,
  renderReadyMap,
} from './google/render-google-map';
import { getMarkerOffset, NEARBY_PIN } from './map-queries';
import { LOCALITIES } from '../../../dev/localities';
import { pressControl } from '../../support/render-app';
import { openTab } from '../../support/tab-bar';

test.each([
  ['without a key', { dependencies: { TileMap: null } }],
  ['when offline', { simulatorState: { isOnline: false } }],
  ['when the user prefers the offline map', { preferences: { prefersOfflineMap: true } }],
])('%s, the native map never mounts and pins show', async (_, options) => {
  await renderLoadingMap(options);
  expect(queryNativeMap()).toBeNull();
  expect(screen.getByLabelText(NEARBY_PIN)).toBeOnTheScreen();
});

test('the native map unmounts when the user leaves the tab', async () => {
  await renderReadyMap();
  await openTab('Settings');
  expect(queryNativeMap()).toBeNull();
});

test('the native map returns with the camera that the user left', async () => {
  await renderReadyMap();
  await pressControl('Zoom in');
  await openTab('Settings');
  await openTab('Map');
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
