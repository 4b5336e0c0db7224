import { geoMercator } from 'd3-geo';
import * as fc from 'fast-check';

import { calculateDistanceKm } from '@/domain/geo/geodesy';
import {
  calculateScreenOffset,
  calculateWorldPoint,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  zoomCamera,
  fitCameraToPoints,
  panCameraToPoint,
} from '@/features/map/geometry/map-camera';
import { trimLine } from '@/features/map/geometry/map-line';
import { projectCoordinates, unprojectPoint } from '@/features/map/geometry/map-projection';
import {
  calculateScaleBar,
  calculateWorldBounds,
  fitCameraToRegion,
} from '@/features/map/geometry/map-viewport';

import { australianCoordinates, createViewport, ZOOM_LEVELS } from './map-viewports';
import { LOCALITIES } from '../../../../dev/localities';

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

describe('with a screen area', () => {
  const screenArea = { minX: -100, maxX: 100, minY: -50, maxY: 150 };
  const distantPoint = calculateWorldPoint(camera, { x: 400, y: 0 });

  test('fitCameraToPoints puts two points on opposite edges', () => {
    const fittedCamera = fitCameraToPoints([camera, distantPoint], screenArea, MAX_ZOOM);
    expectPointNear(calculateScreenOffset(fittedCamera, camera), { x: -100, y: 50 });
    expectPointNear(calculateScreenOffset(fittedCamera, distantPoint), { x: 100, y: 50 });
  });

  test('fitCameraToPoints uses maxZoom for a single point', () => {
    expect(fitCameraToPoints([camera], screenArea, 12).zoom).toBe(12);
  });

  test('panCameraToPoint moves an outside point to the nearest edge', () => {
    const pannedCamera = panCameraToPoint(camera, distantPoint, screenArea);
    expectPointNear(calculateScreenOffset(pannedCamera, distantPoint), { x: 100, y: 0 });
  });

  test('panCameraToPoint does not move for an inside point', () => {
    expect(panCameraToPoint(camera, camera, screenArea)).toEqual(camera);
  });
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

describe('trimLine', () => {
  function trimLineToCentre(startOffset) {
    const line = { start: calculateWorldPoint(camera, startOffset), end: camera };
    return trimLine(line, { camera, width: 600, height: 800 }, 9);
  }

  test('keeps a line that is inside the viewport', () => {
    const segment = trimLineToCentre({ x: 30, y: 40 });
    expect(segment.length).toBeCloseTo(50);
    expectPointNear(segment.midpoint, { x: 15, y: 20 });
  });

  test('trims a long line by whole steps', () => {
    expect(trimLineToCentre({ x: -9000, y: 0 }).length).toBeCloseTo(504);
  });
});
