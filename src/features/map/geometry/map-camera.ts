import { calculateBoundsCentre, calculateEnclosingBounds, type Bounds } from './map-bounds';
import type { WorldPoint } from './map-projection';

/** The point at the map's centre, and a zoom level on the same scale as Google's. */
export interface MapCamera extends WorldPoint {
  zoom: number;
}

/** A displacement in screen points, rightwards and downwards. */
export interface ScreenOffset {
  x: number;
  y: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 16;
export const TILE_SIZE = 256;
/** In screen points. */
const PAN_MARGIN = 64;

/** The world's width in screen points. */
export function calculateWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

/** Where `point` appears, relative to the map's centre. */
export function calculateScreenOffset(camera: MapCamera, point: WorldPoint): ScreenOffset {
  'worklet';
  const worldSize = calculateWorldSize(camera.zoom);
  return { x: (point.x - camera.x) * worldSize, y: (point.y - camera.y) * worldSize };
}

/** The point that appears at `offset` from the map's centre, limited to the world's edges. */
export function calculateWorldPoint(camera: MapCamera, offset: ScreenOffset): WorldPoint {
  'worklet';
  const worldSize = calculateWorldSize(camera.zoom);
  return {
    x: clampValue(camera.x + offset.x / worldSize, 0, 1),
    y: clampValue(camera.y + offset.y / worldSize, 0, 1),
  };
}

/** Moves the map's content by `translation`. */
export function panCamera(camera: MapCamera, translation: ScreenOffset): MapCamera {
  'worklet';
  const { x, y } = calculateWorldPoint(camera, { x: -translation.x, y: -translation.y });
  return { x, y, zoom: camera.zoom };
}

/** Changes the zoom and keeps the point at `focalOffset` where it is. */
export function zoomCamera(
  camera: MapCamera,
  zoomChange: number,
  focalOffset: ScreenOffset,
): MapCamera {
  'worklet';
  const { x, y } = calculateWorldPoint(camera, focalOffset);
  const zoom = clampValue(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  return panCamera({ x, y, zoom }, focalOffset);
}

/** Centres `points` in `screenArea`, at the highest zoom up to `maxZoom` that fits them. */
export function fitCameraToPoints(
  points: readonly WorldPoint[],
  screenArea: Bounds,
  maxZoom: number,
): MapCamera {
  const worldBounds = calculateEnclosingBounds(points);
  const worldSize = Math.min(
    (screenArea.maxX - screenArea.minX) / (worldBounds.maxX - worldBounds.minX),
    (screenArea.maxY - screenArea.minY) / (worldBounds.maxY - worldBounds.minY),
  );
  const zoom = clampValue(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom);
  return panCamera(
    { ...calculateBoundsCentre(worldBounds), zoom },
    calculateBoundsCentre(screenArea),
  );
}

/** The shortest pan that puts `point` inside `screenArea`. */
export function panCameraToPoint(
  camera: MapCamera,
  point: WorldPoint,
  screenArea: Bounds,
): MapCamera {
  const { x, y } = calculateScreenOffset(camera, point);
  return panCamera(camera, {
    x: clampValue(x, screenArea.minX, screenArea.maxX) - x,
    y: clampValue(y, screenArea.minY, screenArea.maxY) - y,
  });
}

/** The point nearest to `point` that is within `margin` of one of `regions`, in world units. */
export function findNearestPoint(
  regions: readonly Bounds[],
  point: WorldPoint,
  margin: number,
): WorldPoint {
  'worklet';
  let nearestPoint = point;
  let nearestDistance = Infinity;
  for (const { minX, minY, maxX, maxY } of regions) {
    const x = clampValue(point.x, minX - margin, maxX + margin);
    const y = clampValue(point.y, minY - margin, maxY + margin);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance < nearestDistance) {
      nearestPoint = { x, y };
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}

/** Limits the centre of `camera` to within `PAN_MARGIN` of one of `panRegions`. */
export function constrainCamera(camera: MapCamera, panRegions: readonly Bounds[]): MapCamera {
  'worklet';
  const { x, y } = findNearestPoint(
    panRegions,
    camera,
    PAN_MARGIN / calculateWorldSize(camera.zoom),
  );
  return { x, y, zoom: camera.zoom };
}

/** Whether the cameras are within `maxOffset` screen points and `maxZoomChange` of each other. */
export function areCamerasClose(
  first: MapCamera,
  second: MapCamera,
  maxOffset: number,
  maxZoomChange: number,
): boolean {
  'worklet';
  const { x, y } = calculateScreenOffset(first, second);
  return Math.hypot(x, y) <= maxOffset && Math.abs(first.zoom - second.zoom) <= maxZoomChange;
}
