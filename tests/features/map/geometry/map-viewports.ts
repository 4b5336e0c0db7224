import * as fc from 'fast-check';

import { MAX_ZOOM, MIN_ZOOM } from '@/features/map/geometry/map-camera';
import { projectCoordinates } from '@/features/map/geometry/map-projection';

export const ZOOM_LEVELS = Array.from(
  { length: MAX_ZOOM - MIN_ZOOM + 1 },
  (_, index) => MIN_ZOOM + index,
);

export function createViewport(coordinates, zoom, size = { width: 430, height: 850 }) {
  return { camera: { ...projectCoordinates(coordinates), zoom }, ...size };
}

export const australianCoordinates = fc.record({
  latitude: fc.integer({ min: -44_000, max: -10_000 }).map((value) => value / 1000),
  longitude: fc.integer({ min: 112_000, max: 155_000 }).map((value) => value / 1000),
});
