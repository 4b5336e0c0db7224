import { getPosition } from 'suncalc';

import { normaliseAngleDeg } from './angle';
import type { Coordinates } from './geodesy';

/** Clockwise from true north. */
export interface SunBearings {
  sunBearingDeg: number | null;
  shadowBearingDeg: number | null;
}

/** A higher sun has no direction that a person can judge. */
const MAX_ALTITUDE_DEG = 70;
/** A lower sun casts no distinct shadow. */
const MIN_SHADOW_ALTITUDE_DEG = 3;

/** Each bearing is `null` while the sun's altitude makes it unusable. */
export function calculateSunBearings(
  { latitude, longitude }: Coordinates,
  date: Date,
): SunBearings {
  // suncalc 2 gives degrees, with the azimuth clockwise from north.
  const { azimuth, altitude } = getPosition(date, latitude, longitude);
  if (altitude < 0 || altitude > MAX_ALTITUDE_DEG) {
    return { sunBearingDeg: null, shadowBearingDeg: null };
  }
  return {
    sunBearingDeg: azimuth,
    shadowBearingDeg: altitude < MIN_SHADOW_ALTITUDE_DEG ? null : normaliseAngleDeg(azimuth + 180),
  };
}
