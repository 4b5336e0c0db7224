import { act, screen } from 'expo-router/testing-library';
import { Dimensions, processColor, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getMarkerOffset } from './map-queries';
import { renderMap } from './render-map';
import { settleApp } from '../../support/render-app';

async function performGesture(testId, finalValues) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0, scale: 1 },
    { state: State.ACTIVE, ...finalValues },
    { state: State.END, ...finalValues },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  // Inertia lasts longer than one `settleApp`.
  await settleApp();
  await settleApp();
}

beforeEach(() => renderMap());

test('the map stays where a slow pan leaves it', async () => {
  await performGesture('map-pan', {
    translationX: 150,
    translationY: -40,
    velocityX: 0,
    velocityY: 0,
  });
  expect(getMarkerOffset('Your location')).toEqual({ x: 150, y: -40 });
});

test('the map travels on after a fast pan', async () => {
  await performGesture('map-pan', {
    translationX: 50,
    translationY: 0,
    velocityX: 900,
    velocityY: 0,
  });
  expect(getMarkerOffset('Your location').x).toBeGreaterThan(200);
});

test('a pinch zooms about its focal point', async () => {
  const { width, height } = Dimensions.get('window');
  await performGesture('map-pinch', { scale: 3, focalX: width / 2 + 50, focalY: height / 2 });
  expect(getMarkerOffset('Your location')).toEqual({ x: -100, y: 0 });
});

test('a pinch stops at the highest zoom', async () => {
  await performGesture('map-pinch', { scale: 10_000 });
  expect(screen.getByLabelText('Map scale: 100 m')).toBeVisible();
  expect(screen.getByLabelText('Zoom in')).toBeDisabled();
});

test("a chip's whole target has a background, which stops Android passing its touches to the map", () => {
  const { style } = screen.getByLabelText(/^TV at map centre/).props;
  const alpha = processColor(StyleSheet.flatten(style).backgroundColor) >>> 24;
  expect(alpha).toBeGreaterThan(0);
});
