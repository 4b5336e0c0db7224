import type { Coordinates } from '@/domain/geo/geodesy';
import { isChosenOrigin, type Origin } from '@/domain/geo/origin';

import { createBounds, doBoundsOverlap, type Bounds } from './map-bounds';
import {
  calculateScreenOffset,
  fitCameraToPoints,
  panCameraToPoint,
  type MapCamera,
} from './map-camera';
import { projectCoordinates } from './map-projection';
import type { PinAreas } from './pin-area';

export const REGIONAL_ZOOM = 8;
const MAX_FRAMING_ZOOM = 14;
/** In zoom levels. Beyond this, the origin's pin and the site's would be too close to read. */
const MAX_REVEAL_ZOOM_CHANGE = 2;

export function frameOriginAndSite(
  origin: Coordinates,
  site: Coordinates,
  pinArea: Bounds,
  maxZoom = MAX_FRAMING_ZOOM,
): MapCamera {
  return fitCameraToPoints([origin, site].map(projectCoordinates), pinArea, maxZoom);
}

export function isInArea(camera: MapCamera, coordinates: Coordinates, pinArea: Bounds): boolean {
  const offset = calculateScreenOffset(camera, projectCoordinates(coordinates));
  return doBoundsOverlap(createBounds(offset, 1, 1), pinArea);
}

/** Shows `origin` and `bestTvSite`. The phone's position stays centred if the site is then in view. */
export function frameOrigin(
  origin: Origin,
  bestTvSite: Coordinates | undefined,
  pinArea: Bounds,
): MapCamera {
  const regionalCamera = { ...projectCoordinates(origin), zoom: REGIONAL_ZOOM };
  if (bestTvSite === undefined) return regionalCamera;
  if (isChosenOrigin(origin)) return frameOriginAndSite(origin, bestTvSite, pinArea);
  if (isInArea(regionalCamera, bestTvSite, pinArea)) return regionalCamera;
  return frameOriginAndSite(origin, bestTvSite, pinArea, REGIONAL_ZOOM);
}

/** Moves `site` clear of the callout. It zooms out if a pan would hide a visible `origin`. */
export function revealSite(
  camera: MapCamera,
  site: Coordinates,
  origin: Coordinates | null,
  { withCallout, withoutCallout }: PinAreas,
): MapCamera {
  const pannedCamera = panCameraToPoint(camera, projectCoordinates(site), withCallout);
  const wouldHideOrigin =
    origin &&
    isInArea(camera, origin, withoutCallout) &&
    !isInArea(pannedCamera, origin, withCallout);
  if (!wouldHideOrigin) return pannedCamera;
  const framedCamera = frameOriginAndSite(origin, site, withCallout, camera.zoom);
  return camera.zoom - framedCamera.zoom <= MAX_REVEAL_ZOOM_CHANGE ? framedCamera : pannedCamera;
}
