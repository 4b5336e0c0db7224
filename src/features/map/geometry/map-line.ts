import { calculateScreenOffset, type ScreenOffset } from './map-camera';
import type { WorldPoint } from './map-projection';
import type { MapViewport } from './map-viewport';

export interface MapLine {
  start: WorldPoint;
  end: WorldPoint;
}

/**
 * The part of `line` that can be in `viewport`, in screen points: at most the viewport's diagonal
 * plus `step`. The start moves by a multiple of `step`, so dashes do not slide during a pan.
 */
export function trimLine(
  line: MapLine,
  { camera, width, height }: MapViewport,
  step: number,
): { midpoint: ScreenOffset; length: number; angleRad: number } {
  'worklet';
  const start = calculateScreenOffset(camera, line.start);
  const end = calculateScreenOffset(camera, line.end);
  const radius = Math.hypot(width, height) / 2;
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const centreDistance = -(start.x * cosine + start.y * sine);
  const startDistance = Math.floor(Math.max(0, centreDistance - radius) / step) * step;
  const endDistance = Math.min(
    Math.hypot(end.x - start.x, end.y - start.y),
    centreDistance + radius,
  );
  const length = Math.max(0, endDistance - startDistance);
  const midpointDistance = startDistance + length / 2;
  return {
    midpoint: { x: start.x + cosine * midpointDistance, y: start.y + sine * midpointDistance },
    length,
    angleRad,
  };
}
