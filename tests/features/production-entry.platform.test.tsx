import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import Constants from 'expo-constants';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry, Platform, UIManager } from 'react-native';
import { makeMutable, useAnimatedSensor } from 'react-native-reanimated';

import { LOCALITIES } from '../../dev/localities';
import { createSqlJsDatabase } from '../../dev/sql-js-database';
import { vectors } from '../fixtures/attitude-vectors.json';
import { mockAppState } from '../support/app-lifecycle';
import { emitNativeEvent, nativeLocation } from '../support/fake-expo-location-module';
import { pressControl, settleApp } from '../support/render-app';

// On import, this package opens a socket to the Metro server.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
  useKeepAwake: jest.fn(),
}));
jest.mock(
  'expo-location/build/ExpoLocation',
  () => jest.requireActual('../support/fake-expo-location-module').nativeLocation,
);
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

/** Loads the entry point of a build that has a Google Maps key for Android only. */
function loadRegisteredApp() {
  Constants.expoConfig.extra = { hasGoogleMapsKey: { ios: false, android: true } };
  UIManager.hasViewManagerConfig = () => true;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  return getComponent();
}

const App = loadRegisteredApp();
let rotationSensor;

async function emitRotationSample(vectorId) {
  rotationSensor.set(vectors.find(({ id }) => id === vectorId)[Platform.OS]);
  await settleApp();
}

async function emitFix(coordinates) {
  const location = { coords: { ...coordinates, accuracy: 8 }, timestamp: Date.now() };
  act(() =>
    emitNativeEvent(nativeLocation.watchPositionImplAsync, 'Expo.locationChanged', { location }),
  );
  await settleApp();
}

beforeEach(async () => {
  jest.useRealTimers();
  openDatabaseAsync.mockResolvedValue(await createSqlJsDatabase());
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: new Date('2027-01-07T02:00:00Z') });
  mockAppState();
  rotationSensor = makeMutable({ qx: 0, qy: 0, qz: 0, qw: 0 });
  useAnimatedSensor.mockReturnValue({ sensor: rotationSensor });

  render(<App />);
  await settleApp();
  await pressControl('Continue');
  await emitFix(LOCALITIES.Berwick);
});

test('the first launch seeds the database and lists nearby sites', () => {
  expect(screen.getByText('87 sites within 100 km')).toBeVisible();
});

test('the splash screen is hidden', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a magnetic north sample guides by true north', async () => {
  await pressControl(/^Best for TV/);
  await emitRotationSample('topEdge_azimuth0_elevation0_roll0');
  expect(screen.getByText('Turn left 13°')).toBeVisible();
});

test('reaching the target plays a haptic pulse', async () => {
  // Mount Dandenong is at magnetic north from here.
  await emitFix({ latitude: -38.033, longitude: 145.294 });
  await pressControl(/^Best for TV/);
  await emitRotationSample('topEdge_azimuth0_elevation0_roll0');
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('expanded mode keeps the screen awake', async () => {
  await pressControl(/^Best for TV/);
  await pressControl('Expand');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test('Explore labels the best TV site over the device camera', async () => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ granted: true });
  await pressControl('Explore', 'tab');
  await emitRotationSample('camera_azimuth0_elevation0_roll0');
  expect(screen.root.findAllByProps({ facing: 'back' })).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: /^Mount Dandenong.*Best for TV$/ })).toBeVisible();
});

test('Map shows pins', async () => {
  await pressControl('Map', 'tab');
  expect(screen.getByRole('button', { name: /^Frankston pin/ })).toBeOnTheScreen();
});

test("Map mounts Google's renderer only on the platform that has a key", async () => {
  await pressControl('Map', 'tab');
  const nativeMaps = screen.queryAllByTestId('google-map', { includeHiddenElements: true });
  expect(nativeMaps).toHaveLength(Platform.select({ ios: 0, android: 1 }));
});
