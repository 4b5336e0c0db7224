import { KM_PER_DEGREE_OF_LATITUDE, type Coordinates } from '@/domain/geo/geodesy';
import { RADIANS_PER_DEGREE } from '@/domain/geo/radians';

import { createBounds, type Bounds } from './map-bounds';
import { calculateWorldSize, MIN_ZOOM, TILE_SIZE, type MapCamera } from './map-camera';
import { projectCoordinates, unprojectPoint } from './map-projection';

/** In screen points. */
export interface MapSize {
  width: number;
  height: number;
}

export interface MapViewport extends MapSize {
  camera: MapCamera;
}

/** A centre and the spans around it, in degrees. */
export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

/** The screen points that are drawn beyond each edge, for a pan to reveal before the next render. */
const OVERSCAN = 128;
/** The same for markers and labels, which are views of their own. */
export const MARKER_OVERSCAN = 96;

export const AUSTRALIA_REGION: MapRegion = {
  latitude: -29,
  longitude: 134.5,
  latitudeDelta: 34,
  longitudeDelta: 54,
};

export function addOverscan(
  { camera, width, height }: MapViewport,
  overscan = OVERSCAN,
): MapViewport {
  return { camera, width: width + 2 * overscan, height: height + 2 * overscan };
}

export function calculateWorldBounds({ camera, width, height }: MapViewport): Bounds {
  const worldSize = calculateWorldSize(camera.zoom);
  return createBounds(camera, width / worldSize, height / worldSize);
}

/** The camera that shows `region` across `width` screen points. */
export function fitCameraToRegion(region: MapRegion, width: number): MapCamera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const north = projectCoordinates({ latitude: latitude + latitudeDelta / 2, longitude });
  const south = projectCoordinates({ latitude: latitude - latitudeDelta / 2, longitude });
  const zoom = Math.max(MIN_ZOOM, Math.log2((width / TILE_SIZE) * (360 / longitudeDelta)));
  // Clustering floors the zoom, so 9.999 must become 10.
  return { x: north.x, y: (north.y + south.y) / 2, zoom: Math.round(zoom * 100) / 100 };
}

/** The ground distance of one screen point at the map's centre. */
export function calculateMetresPerPoint(camera: MapCamera): number {
  const latitudeRad = unprojectPoint(camera).latitude * RADIANS_PER_DEGREE;
  const parallelLengthM = 360 * KM_PER_DEGREE_OF_LATITUDE * 1000 * Math.cos(latitudeRad);
  return parallelLengthM / calculateWorldSize(camera.zoom);
}

/** The longest round distance at the map's centre that fits in `maxWidth` screen points. */
export function calculateScaleBar(
  camera: MapCamera,
  maxWidth: number,
): { distanceM: number; width: number } {
  const metresPerPoint = calculateMetresPerPoint(camera);
  const maxDistanceM = maxWidth * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((step) => step * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metresPerPoint };
}
