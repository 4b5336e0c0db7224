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

/** Keeps the centre, and zooms out by whole levels until `point` is within `radius` screen points. */
export function zoomOutToPoint(camera: MapCamera, point: WorldPoint, radius: number): MapCamera {
  const { x, y } = calculateScreenOffset(camera, point);
  const zoomChange = Math.min(0, Math.floor(Math.log2(radius / Math.hypot(x, y))));
  return zoomCamera(camera, zoomChange, { x: 0, y: 0 });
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
