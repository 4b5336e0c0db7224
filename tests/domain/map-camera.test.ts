import { geoMercator } from 'd3-geo';
import * as fc from 'fast-check';

import { australianCoordinates, createViewport, ZOOM_LEVELS } from './map-viewports';
import { LOCALITIES } from '../../dev/localities';
import { calculateDistanceKm } from '../../src/domain/geodesy';
import {
  calculateScreenOffset,
  calculateWorldPoint,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  zoomCamera,
  zoomOutToPoint,
} from '../../src/domain/map-camera';
import { trimDashedLine } from '../../src/domain/map-line';
import { projectCoordinates, unprojectPoint } from '../../src/domain/map-projection';
import {
  calculateScaleBar,
  calculateWorldBounds,
  fitCameraToRegion,
} from '../../src/domain/map-viewport';

const viewport = createViewport(LOCALITIES.Hobart, 8);
const { camera } = viewport;

function expectPointNear(actual, { x, y }, digitCount = 5) {
  expect(actual).toMatchObject({
    x: expect.closeTo(x, digitCount),
    y: expect.closeTo(y, digitCount),
  });
}

test('the projection matches d3-geo', () => {
  const projection = geoMercator()
    .scale(0.5 / Math.PI)
    .translate([0.5, 0.5]);
  fc.assert(
    fc.property(australianCoordinates, (coordinates) => {
      const [x, y] = projection([coordinates.longitude, coordinates.latitude]);
      expectPointNear(projectCoordinates(coordinates), { x, y }, 10);
    }),
  );
});

test('unprojectPoint inverts the projection', () => {
  expect(calculateDistanceKm(unprojectPoint(camera), LOCALITIES.Hobart)).toBeCloseTo(0, 6);
});

test.each([
  [0, 8],
  [90, 8],
  [110, 7],
  [390, 6],
])('a point %i points from the centre is within 100 at zoom %i', (distance, expectedZoom) => {
  const point = calculateWorldPoint(camera, { x: distance, y: 0 });
  expect(zoomOutToPoint(camera, point, 100)).toEqual({ ...camera, zoom: expectedZoom });
});

test('a pole projects to the edge of the world', () => {
  expect(projectCoordinates({ latitude: -90, longitude: 0 }).y).toBeCloseTo(1);
});

test('a pan moves the content with the finger', () => {
  const translation = { x: 40, y: -25 };
  expectPointNear(calculateScreenOffset(panCamera(camera, translation), camera), translation);
});

test.each([-20, -1.3, 0.4, 20])('a zoom of %d keeps the focal point still', (zoomChange) => {
  const focalOffset = { x: 120, y: -200 };
  const focalPoint = calculateWorldPoint(camera, focalOffset);
  expectPointNear(
    calculateScreenOffset(zoomCamera(camera, zoomChange, focalOffset), focalPoint),
    focalOffset,
  );
});

test.each([
  [-20, MIN_ZOOM],
  [20, MAX_ZOOM],
])('a zoom of %d stops at %d', (zoomChange, expected) => {
  expect(zoomCamera(camera, zoomChange, { x: 0, y: 0 }).zoom).toBe(expected);
});

test('a camera is recovered from the region that it shows', () => {
  const { minX, minY, maxX, maxY } = calculateWorldBounds(viewport);
  const northWest = unprojectPoint({ x: minX, y: minY });
  const southEast = unprojectPoint({ x: maxX, y: maxY });
  const region = {
    latitude: (northWest.latitude + southEast.latitude) / 2,
    longitude: LOCALITIES.Hobart.longitude,
    latitudeDelta: northWest.latitude - southEast.latitude,
    longitudeDelta: southEast.longitude - northWest.longitude,
  };
  const recoveredCamera = fitCameraToRegion(region, viewport.width);
  expectPointNear(recoveredCamera, camera, 10);
  expect(recoveredCamera.zoom).toBe(8);
});

test.each(ZOOM_LEVELS)(
  'the scale bar is within 1%% of the haversine distance at zoom %d',
  (zoom) => {
    const { distanceM, width } = calculateScaleBar({ ...camera, zoom }, 96);
    const end = unprojectPoint(calculateWorldPoint({ ...camera, zoom }, { x: width, y: 0 }));
    expect((calculateDistanceKm(LOCALITIES.Hobart, end) * 1000) / distanceM).toBeCloseTo(1, 2);
  },
);

test('a line inside the radius is not trimmed', () => {
  const segment = trimDashedLine({ x: 0, y: 0 }, { x: 30, y: 40 }, 500, 9);
  expect(segment.length).toBe(50);
  expectPointNear(segment.midpoint, { x: 15, y: 20 });
});

test('a long line is trimmed by whole dashes', () => {
  expect(trimDashedLine({ x: -900_000, y: 0 }, { x: 0, y: 0 }, 500, 9).length).toBe(504);
});
