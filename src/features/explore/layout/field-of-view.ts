import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';

export const FIELD_OF_VIEW_DEG = 60;

/** The x coordinate of `bearingDeg` in a frame centred on `headingDeg`. It is linear in the angle. */
export function projectBearing(bearingDeg: number, headingDeg: number, frameWidth: number): number {
  'worklet';
  const offsetDeg = calculateAngleDifferenceDeg(headingDeg, bearingDeg);
  return frameWidth * (0.5 + offsetDeg / FIELD_OF_VIEW_DEG);
}
