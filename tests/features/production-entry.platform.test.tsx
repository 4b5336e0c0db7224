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
import { advanceTime, mockAppState } from '../support/app-lifecycle';
import {
  BLOCKED_RESPONSE,
  emitNativeEvent,
  GRANTED_RESPONSE,
  nativeLocation,
} from '../support/fake-expo-location-module';
import { pressControl, flushAppUpdates } from '../support/render-app';
import { openTab } from '../support/tab-bar';

// On import, this package opens a socket to the Metro server.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-asset', () => ({
  Asset: class MockAsset {
    static fromModule = () => new MockAsset();
    downloadAsync = async () =>
      Object.assign(this, { downloaded: true, localUri: 'assets/data/terrain.zip' });
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    bytes: async () => new Uint8Array(jest.requireActual('node:fs').readFileSync(uri)),
  })),
}));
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
jest.mock('../../assets/data/dataset.json', () =>
  jest.requireActual('../support/fixture-dataset').loadFixtureDataset(),
);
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

const MAGNETIC_NORTH_VECTOR_ID = 'topEdge_azimuth0_elevation0_roll0';
/** Mount Dandenong is at magnetic north from this position. */
const SOUTH_OF_MOUNT_DANDENONG = { latitude: -38.033, longitude: 145.294 };
const SAMPLE_INTERVAL_MS = 50;
const MINUTE_MS = 60_000;

const App = loadRegisteredApp();
let rotationSensor;
let sampleTimer;
let setAppState;

function emitCompassReading() {
  const heading = { magHeading: 0, trueHeading: -1, accuracy: 3 };
  act(() => emitNativeEvent(nativeLocation.watchDeviceHeading, 'Expo.headingChanged', { heading }));
}

/** As on a stationary phone, the compass reports once and the rotation sensor at a fixed rate. */
async function startHeadingSamples(vectorId) {
  emitCompassReading();
  const sample = vectors.find(({ id }) => id === vectorId)[Platform.OS];
  sampleTimer = setInterval(() => rotationSensor.set({ ...sample }), SAMPLE_INTERVAL_MS);
  await flushAppUpdates();
}

async function emitFix(coordinates, timestamp = Date.now()) {
  const location = { coords: { ...coordinates, accuracy: 8 }, timestamp };
  act(() =>
    emitNativeEvent(nativeLocation.watchPositionImplAsync, 'Expo.locationChanged', { location }),
  );
  await flushAppUpdates();
}

/** Moves the clock without running the frames in between, then runs one location poll. */
async function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(2000);
  await flushAppUpdates();
}

async function setPermissionInSettings(response) {
  await setAppState('background');
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
  await setAppState('active');
  await flushAppUpdates();
}

async function aimAtBestTvSite() {
  await emitFix(SOUTH_OF_MOUNT_DANDENONG);
  await pressControl(/^Best for TV/);
  await startHeadingSamples(MAGNETIC_NORTH_VECTOR_ID);
  expect(screen.getByText('On target')).toBeVisible();
}

function expectProblemInsteadOfTarget(problemTitle) {
  expect(screen.getByText(problemTitle)).toBeVisible();
  expect(screen.queryByText('On target')).toBeNull();
}

afterEach(() => clearInterval(sampleTimer));

beforeEach(async () => {
  jest.useRealTimers();
  openDatabaseAsync.mockResolvedValue(await createSqlJsDatabase());
  await AsyncStorage.clear();
  jest.useFakeTimers({ now: new Date('2027-01-07T02:00:00Z') });
  setAppState = mockAppState();
  impactAsync.mockClear();
  activateKeepAwakeAsync.mockClear();
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  rotationSensor = makeMutable({ qx: 0, qy: 0, qz: 0, qw: 0 });
  useAnimatedSensor.mockReturnValue({ sensor: rotationSensor });

  render(<App />);
  await flushAppUpdates();
  await pressControl('Continue');
  await emitFix(LOCALITIES.Berwick);
});

test('the first launch seeds the database and lists nearby sites', () => {
  expect(screen.getByText('87 sites within 100 km')).toBeVisible();
});

test('the bundled terrain grades the best TV site', () => {
  expect(screen.getAllByText(/Strong/)[0]).toBeVisible();
});

test('the splash screen is hidden', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a magnetic north sample guides by true north', async () => {
  await pressControl(/^Best for TV/);
  await startHeadingSamples(MAGNETIC_NORTH_VECTOR_ID);
  expect(screen.getByText('Turn left 13°')).toBeVisible();
});

test('reaching the target plays a haptic pulse', async () => {
  await aimAtBestTvSite();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('expanded mode keeps the screen awake', async () => {
  await pressControl(/^Best for TV/);
  await pressControl('Expand');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test('Explore labels the best TV site over the device camera', async () => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ granted: true });
  await openTab('Explore');
  await startHeadingSamples('camera_azimuth0_elevation0_roll0');
  expect(screen.root.findAllByProps({ facing: 'back' })).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: /^Mount Dandenong.*Best for TV$/ })).toBeVisible();
});

test('Map shows pins', async () => {
  await openTab('Map');
  expect(screen.getByRole('button', { name: /^Frankston pin/ })).toBeOnTheScreen();
});

test("Map mounts Google's renderer only on the platform that has a key", async () => {
  await openTab('Map');
  const nativeMaps = screen.queryAllByTestId('google-map', { includeHiddenElements: true });
  expect(nativeMaps).toHaveLength(Platform.select({ ios: 0, android: 1 }));
});

describe('a position watch that stops reporting', () => {
  let fixTimestampMs;

  beforeEach(async () => {
    fixTimestampMs = Date.now();
    await aimAtBestTvSite();
  });

  test('restarts after 1 minute', async () => {
    nativeLocation.watchPositionImplAsync.mockClear();
    await skipTime(MINUTE_MS);
    expect(nativeLocation.watchPositionImplAsync).toHaveBeenCalledTimes(1);
  });

  test('ends "On target" after 5 minutes', async () => {
    await skipTime(5 * MINUTE_MS);
    expectProblemInsteadOfTarget('Waiting for GPS');
  });

  test('does not restore the position from the cached fix of a restart', async () => {
    await skipTime(5 * MINUTE_MS);
    await emitFix(SOUTH_OF_MOUNT_DANDENONG, fixTimestampMs);
    expectProblemInsteadOfTarget('Waiting for GPS');
  });

  test('resumes the guidance with a new fix', async () => {
    await skipTime(5 * MINUTE_MS);
    await emitFix(SOUTH_OF_MOUNT_DANDENONG);
    expect(screen.getByText('On target')).toBeVisible();
  });
});

describe('a compass that stops', () => {
  beforeEach(async () => {
    await aimAtBestTvSite();
    clearInterval(sampleTimer);
    await advanceTime(2000);
  });

  test('ends "On target"', () => {
    expectProblemInsteadOfTarget('No compass reading');
  });

  test('resumes the guidance with new samples', async () => {
    await startHeadingSamples(MAGNETIC_NORTH_VECTOR_ID);
    expect(screen.getByText('On target')).toBeVisible();
  });
});

describe('a revoked location permission', () => {
  beforeEach(async () => {
    await aimAtBestTvSite();
    await setPermissionInSettings(BLOCKED_RESPONSE);
  });

  test('ends "On target"', () => {
    expectProblemInsteadOfTarget('Location off');
  });

  test('resumes the guidance once it is restored', async () => {
    await setPermissionInSettings(GRANTED_RESPONSE);
    emitCompassReading();
    await emitFix(SOUTH_OF_MOUNT_DANDENONG);
    expect(screen.getByText('On target')).toBeVisible();
  });
});
