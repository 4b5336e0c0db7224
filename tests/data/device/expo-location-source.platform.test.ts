import { Accuracy } from 'expo-location';
import { Linking, Platform } from 'react-native';

import { expoLocationSource } from '@/data/device/expo-location-source';

import {
  BLOCKED_RESPONSE,
  emitNativeEvent,
  flushPromises,
  GRANTED_RESPONSE,
  nativeLocation,
} from '../../support/fake-expo-location-module';

jest.mock(
  'expo-location/build/ExpoLocation',
  () => jest.requireActual('../../support/fake-expo-location-module').nativeLocation,
);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
});

const IS_ANDROID = Platform.OS === 'android';
const COORDINATES = { latitude: -33.87, longitude: 151.21 };

function emitFix({ accuracy = 8 } = {}) {
  const location = { coords: { ...COORDINATES, accuracy }, timestamp: Date.now() };
  emitNativeEvent(nativeLocation.watchPositionImplAsync, 'Expo.locationChanged', { location });
}

function startWatch() {
  const onPosition = jest.fn();
  const onError = jest.fn();
  return {
    onPosition,
    onError,
    unsubscribe: expoLocationSource.watchPosition(onPosition, onError),
  };
}

test.each([
  ['granted', GRANTED_RESPONSE],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', BLOCKED_RESPONSE],
])('converts the permission state %s', async (expected, response) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValueOnce(response);
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValueOnce(response);
  expect(await expoLocationSource.getPermission()).toBe(expected);
  expect(await expoLocationSource.requestPermission()).toBe(expected);
});

test('reports disabled services', async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect(await expoLocationSource.areServicesEnabled()).toBe(false);
});

test('opens the location services settings only on Android', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  expect(await expoLocationSource.openServicesSettings()).toBe(IS_ANDROID);
  expect(sendIntent.mock.calls).toEqual(
    IS_ANDROID ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
});

test('limits the age of the last known position', async () => {
  await expoLocationSource.getLastKnownPosition(60_000);
  expect(nativeLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
});

describe('watchPosition', () => {
  test('requests GPS with no distance filter and no settings dialog', () => {
    startWatch();
    expect(nativeLocation.watchPositionImplAsync.mock.lastCall[1]).toMatchObject({
      accuracy: Accuracy.High,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test.each([
    [2000, 2000],
    [-1, null],
    [0, null],
    [null, null],
  ])('converts a fix with an accuracy of %s', (accuracy, accuracyM) => {
    const { onPosition } = startWatch();
    emitFix({ accuracy });
    expect(onPosition).toHaveBeenCalledWith({ ...COORDINATES, accuracyM, timestampMs: Date.now() });
  });

  test('reports a rejection (comapeo-mobile#1948)', async () => {
    nativeLocation.watchPositionImplAsync.mockRejectedValueOnce(new Error('Not authorized'));
    const { onError } = startWatch();
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('logs the error of a rejection', async () => {
    const error = new Error('Not authorized');
    nativeLocation.watchPositionImplAsync.mockRejectedValueOnce(error);
    startWatch();
    await flushPromises();
    expect(console.warn).toHaveBeenCalledWith(expect.any(String), error);
  });

  test('reports the end of the native stream', () => {
    const { onError } = startWatch();
    emitNativeEvent(nativeLocation.watchPositionImplAsync, 'Expo.locationError', {
      reason: 'Denied',
    });
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('removes a watch that was stopped before it started', async () => {
    startWatch().unsubscribe();
    await flushPromises();
    const [watchId] = nativeLocation.watchPositionImplAsync.mock.lastCall;
    expect(nativeLocation.removeWatchAsync).toHaveBeenCalledWith(watchId);
  });

  test('reports no fix after it is stopped', async () => {
    const { onPosition, unsubscribe } = startWatch();
    unsubscribe();
    emitFix();
    await flushPromises();
    expect(onPosition).not.toHaveBeenCalled();
  });

  if (IS_ANDROID) {
    test('defers removal without permission until the watch resumes', async () => {
      nativeLocation.getForegroundPermissionsAsync.mockResolvedValueOnce(BLOCKED_RESPONSE);
      startWatch().unsubscribe();
      await flushPromises();
      expect(nativeLocation.removeWatchAsync).not.toHaveBeenCalled();
      emitFix();
      await flushPromises();
      expect(nativeLocation.removeWatchAsync).toHaveBeenCalled();
    });
  }
});
