require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Under Jest, `scheduleOnUI` defers with a timer, and each `renderRouter` call discards pending
// timers. A frame callback that is never unregistered stops all later ones, so run the job at once.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnUI: (worklet, ...args) => worklet(...args),
}));

// expo-router/testing-library mocks Reanimated on import. Loading the actual module first keeps
// frame callbacks and animated styles real.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  // The actual hook throws under Jest. A test supplies samples with `mockReturnValue({ sensor })`.
  useAnimatedSensor: jest.fn(function useSilentSensor() {
    const { useSharedValue } = jest.requireActual('react-native-reanimated');
    return { sensor: useSharedValue({ qx: 0, qy: 0, qz: 0, qw: 0 }) };
  }),
}));
require('react-native-reanimated').setUpTests();
