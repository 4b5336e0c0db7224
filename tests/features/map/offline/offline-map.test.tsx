import { screen } from 'expo-router/testing-library';

import { getMarkerOffset, NEARBY_PIN } from '../map-queries';
import { panMap, performGesture, renderMap } from '../render-map';

/** The window's centre above the 56-point tab bar. */
const MAP_CENTRE = { x: 195, y: 394 };

function longPressMap({ x, y }) {
  return performGesture('map-long-press', { x: MAP_CENTRE.x + x, y: MAP_CENTRE.y + y });
}

let app;

beforeEach(async () => {
  app = await renderMap();
});

test('a position fix does not draw the basemap again', async () => {
  await app.setSimulatorState({ position: { latitude: -38.03, longitude: 145.345 } });
  // The first viewport's backdrop and detailed layer.
  expect(screen.getAllByTestId('basemap-layer', { includeHiddenElements: true })).toHaveLength(2);
});

test('a pan with zero velocity has no inertia', async () => {
  await panMap(150, -40);
  expect(getMarkerOffset('Your location')).toEqual({ x: 150, y: -40 });
});

test('a fast pan continues with inertia', async () => {
  await panMap(50, 0, 900);
  expect(getMarkerOffset('Your location').x).toBeGreaterThan(200);
});

test('a pinch zooms about its focal point', async () => {
  await performGesture('map-pinch', { scale: 3, focalX: MAP_CENTRE.x + 50, focalY: MAP_CENTRE.y });
  expect(getMarkerOffset('Your location')).toEqual({ x: -100, y: 0 });
});

test('a pinch stops at the highest zoom', async () => {
  await performGesture('map-pinch', { scale: 10_000 });
  expect(screen.getByLabelText('Map scale: 100 m')).toBeVisible();
  expect(screen.getByLabelText('Zoom in')).toBeDisabled();
});

test('a pan stops just south of Tasmania', async () => {
  await panMap(0, -20_000);
  // At this zoom, 1,700 points south of Berwick is 45° S.
  expect(getMarkerOffset('Your location').y).toBeGreaterThan(-1700);
});

test('a long press on the background opens the editor', async () => {
  await longPressMap({ x: -100, y: 250 });
  expect(screen).toHavePathname('/site-editor');
});

test('a long press on a pin selects it instead', async () => {
  await longPressMap(getMarkerOffset(NEARBY_PIN));
  expect(screen).toHavePathname('/map');
  expect(screen.getByTestId('site-callout')).toHaveTextContent(/^Frankston/);
});
