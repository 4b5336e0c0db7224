import type { ScreenOffset } from './map-camera';

export interface LineSegment {
  midpoint: ScreenOffset;
  length: number;
  angleRad: number;
}

/**
 * Trims the parts of a line that lie further along it than `radius` from the map's centre. The
 * start moves by a multiple of `dashPeriod`, so the dashes do not slide during a pan.
 */
export function trimDashedLine(
  start: ScreenOffset,
  end: ScreenOffset,
  radius: number,
  dashPeriod: number,
): LineSegment {
  'worklet';
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const centreDistance = -(start.x * cosine + start.y * sine);
  const startDistance = Math.floor(Math.max(0, centreDistance - radius) / dashPeriod) * dashPeriod;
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
