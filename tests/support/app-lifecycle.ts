import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts in the foreground, and returns a function that changes the app state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) =>
    act(async () => {
      AppState.currentState = appState;
      listeners.forEach((listener) => listener(appState));
    });
}
