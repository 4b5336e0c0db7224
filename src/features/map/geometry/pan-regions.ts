import type { Coordinates } from '@/domain/geo/geodesy';

import { calculateEnclosingBounds, expandBounds, type Bounds } from './map-bounds';
import { findNearestPoint } from './map-camera';
import { projectCoordinates } from './map-projection';

// A pan region is a rectangle, in world units, where the camera's centre may be.

/** Two rectangles cover the mainland and Tasmania with less ocean than one would. */
export const CONTINENT_REGIONS = [
  [
    { latitude: -10.5, longitude: 112.5 },
    { latitude: -35.5, longitude: 154 },
  ],
  [
    { latitude: -9, longitude: 135 },
    { latitude: -44, longitude: 154 },
  ],
].map((corners) => calculateEnclosingBounds(corners.map(projectCoordinates)));

/** A quarter of a degree in world units, which covers the island around a site. */
const OFFSHORE_MARGIN = 0.25 / 360;

/** For each of `destinations` outside `CONTINENT_REGIONS`, a region that connects it to them. */
export function listOffshoreRegions(destinations: readonly (Coordinates | null)[]): Bounds[] {
  return destinations.flatMap((destination) => {
    if (destination === null) return [];
    const point = projectCoordinates(destination);
    const nearestPoint = findNearestPoint(CONTINENT_REGIONS, point, 0);
    if (nearestPoint.x === point.x && nearestPoint.y === point.y) return [];
    return expandBounds(calculateEnclosingBounds([point, nearestPoint]), OFFSHORE_MARGIN);
  });
}
