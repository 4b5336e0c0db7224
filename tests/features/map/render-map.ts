import { act } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushAppUpdates, pressControl, renderApp, typeText } from '../../support/render-app';
import { openTab } from '../../support/tab-bar';

/** Jest's default window is 750×1334 at 200% text size, and mounts far more markers than a phone. */
export function renderMap({ windowSize = { width: 390, height: 844 }, ...options } = {}) {
  Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
  return renderApp({ route: '/map', ...options });
}

export async function chooseLocality(name) {
  await typeText('Search the map', name);
  await pressControl(new RegExp(`^${name}, [A-Z]+ \\d{4}$`));
}

export async function chooseLocalityOnNearby(name) {
  await openTab('Nearby');
  await pressControl(/^Measure from/);
  await typeText('Search towns', name);
  await pressControl(new RegExp(`^${name}, [A-Z]+ \\d{4}$`));
}

/** Resolves before the gesture's inertia ends. */
export async function startGesture(testId, finalValues) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, ...finalValues, translationX: 0, translationY: 0, scale: 1 },
    { state: State.ACTIVE, ...finalValues },
    { state: State.END, ...finalValues },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

export async function performGesture(testId, finalValues) {
  await startGesture(testId, finalValues);
  // Inertia lasts longer than one `flushAppUpdates`.
  await flushAppUpdates();
  await flushAppUpdates();
}

export function panMap(translationX, translationY, velocityX = 0) {
  return performGesture('map-pan', { translationX, translationY, velocityX, velocityY: 0 });
}
