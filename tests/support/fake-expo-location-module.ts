export const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };
export const BLOCKED_RESPONSE = { status: 'denied', granted: false, canAskAgain: false };

const listeners = new Map();

/** Replaces expo-location's native module, so that the library's JavaScript runs unchanged. */
export const nativeLocation = {
  getForegroundPermissionsAsync: jest.fn(async () => GRANTED_RESPONSE),
  requestForegroundPermissionsAsync: jest.fn(async () => GRANTED_RESPONSE),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(async () => null),
  watchPositionImplAsync: jest.fn(),
  watchDeviceHeading: jest.fn(),
  removeWatchAsync: jest.fn(),
  addListener(eventName, listener) {
    listeners.set(eventName, listener);
    return { remove: () => listeners.delete(eventName) };
  },
};

/** Sends an event to the latest watch that `startWatchMock` started. */
export function emitNativeEvent(startWatchMock, eventName, payload) {
  listeners.get(eventName)({ watchId: startWatchMock.mock.lastCall[0], ...payload });
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
