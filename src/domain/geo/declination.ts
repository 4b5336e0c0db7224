import { model as createMagneticModel } from 'geomagnetism';

import type { Coordinates } from './geodesy';

// geomagnetism throws for a date outside the validity of its World Magnetic Model editions.
const MODEL_START_MS = Date.UTC(2015, 0, 1);
const MODEL_END_MS = Date.UTC(2029, 10, 13);

/** Degrees by which magnetic north is east of true north: true = magnetic + declination. */
export function calculateDeclinationDeg(coordinates: Coordinates, date: Date): number {
  const modelDate = new Date(Math.min(Math.max(date.getTime(), MODEL_START_MS), MODEL_END_MS));
  return createMagneticModel(modelDate).point([coordinates.latitude, coordinates.longitude]).decl;
}
