import { Platform } from 'react-native';

import { createExpoCompassSource } from '@/data/device/expo-compass-source';

import {
  emitNativeEvent,
  flushPromises,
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

function emitHeading(overrides = {}) {
  const heading = { magHeading: 77, trueHeading: -1, accuracy: 3, ...overrides };
  emitNativeEvent(nativeLocation.watchDeviceHeading, 'Expo.headingChanged', { heading });
}

function emitStreamError() {
  emitNativeEvent(nativeLocation.watchDeviceHeading, 'Expo.locationError', { reason: 'Failure' });
}

function addListener(source = createExpoCompassSource()) {
  const listener = jest.fn();
  return { source, listener, unsubscribe: source.watchCompass(listener) };
}

test.each([
  [77, 77],
  [0, 0],
  [-1, null],
])('converts a magnetic heading of %d to %s', (magHeading, expected) => {
  const { listener } = addListener();
  emitHeading({ magHeading });
  expect(listener.mock.lastCall[0].magneticHeadingDeg).toBe(expected);
});

test.each([
  [3, { ios: true, android: true }],
  [2, { ios: false, android: true }],
  [1, { ios: false, android: false }],
  [0, { ios: false, android: false }],
])('accuracy level %d is accurate: %j', (accuracy, expected) => {
  const { listener } = addListener();
  emitHeading({ accuracy });
  expect(listener.mock.lastCall[0].isAccurate).toBe(expected[Platform.OS]);
});

test('listeners share one native watch', () => {
  const first = addListener();
  const second = addListener(first.source);
  emitHeading();
  expect(nativeLocation.watchDeviceHeading).toHaveBeenCalledTimes(1);
  expect(first.listener).toHaveBeenCalledTimes(1);
  expect(second.listener).toHaveBeenCalledTimes(1);
});

test('a late listener receives the latest reading', () => {
  const { source } = addListener();
  emitHeading();
  expect(addListener(source).listener).toHaveBeenCalledWith({
    magneticHeadingDeg: 77,
    isAccurate: true,
  });
});

test('the native watch ends with its last listener', async () => {
  const first = addListener();
  const second = addListener(first.source);
  first.unsubscribe();
  await flushPromises();
  expect(nativeLocation.removeWatchAsync).not.toHaveBeenCalled();
  second.unsubscribe();
  await flushPromises();
  expect(nativeLocation.removeWatchAsync).toHaveBeenCalled();
});

test.each([
  [0, { ios: [], android: [{ magneticHeadingDeg: null, isAccurate: false }] }],
  [3, { ios: [], android: [] }],
])('after accuracy level %d, a silent new watch reports %j', (accuracy, expected) => {
  const { source, unsubscribe } = addListener();
  emitHeading({ accuracy });
  unsubscribe();
  expect(addListener(source).listener.mock.calls.flat()).toEqual(expected[Platform.OS]);
});

test('the next listener retries a rejected watch', async () => {
  nativeLocation.watchDeviceHeading.mockRejectedValueOnce(new Error('Not authorized'));
  const { source } = addListener();
  await flushPromises();
  addListener(source);
  expect(nativeLocation.watchDeviceHeading).toHaveBeenCalledTimes(2);
});

describe('after a stream error', () => {
  afterEach(() => jest.clearAllTimers());

  test('the reading is inaccurate and has no heading', () => {
    const { listener } = addListener();
    emitHeading();
    emitStreamError();
    expect(listener).toHaveBeenLastCalledWith({ magneticHeadingDeg: null, isAccurate: false });
  });

  test('the watch restarts', async () => {
    addListener();
    emitStreamError();
    await jest.advanceTimersByTimeAsync(3000);
    expect(nativeLocation.watchDeviceHeading).toHaveBeenCalledTimes(2);
  });

  test('the watch does not restart without listeners', async () => {
    const { unsubscribe } = addListener();
    emitStreamError();
    unsubscribe();
    await jest.advanceTimersByTimeAsync(3000);
    expect(nativeLocation.watchDeviceHeading).toHaveBeenCalledTimes(1);
  });
});
