import { normaliseAngleDeg } from './angle';
import { RADIANS_PER_DEGREE } from './radians';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** A point on the unit sphere, in Earth-centred axes. */
export interface UnitVector {
  x: number;
  y: number;
  z: number;
}

const EARTH_RADIUS_KM = 6371;

export const KM_PER_DEGREE_OF_LATITUDE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const originLatitudeRad = origin.latitude * RADIANS_PER_DEGREE;
  const destinationLatitudeRad = destination.latitude * RADIANS_PER_DEGREE;
  const longitudeDeltaRad = (destination.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const latitudeSine = Math.sin((destinationLatitudeRad - originLatitudeRad) / 2);
  const longitudeSine = Math.sin(longitudeDeltaRad / 2);
  const haversine =
    latitudeSine * latitudeSine +
    Math.cos(originLatitudeRad) * Math.cos(destinationLatitudeRad) * longitudeSine * longitudeSine;
  // Rounding can take `haversine` just above 1 for antipodal points.
  return 2 * EARTH_RADIUS_KM * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

/** Initial great-circle bearing, clockwise from true north, in [0, 360). */
export function calculateBearingDeg(origin: Coordinates, destination: Coordinates): number {
  const originLatitudeRad = origin.latitude * RADIANS_PER_DEGREE;
  const destinationLatitudeRad = destination.latitude * RADIANS_PER_DEGREE;
  const longitudeDeltaRad = (destination.longitude - origin.longitude) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDeltaRad) * Math.cos(destinationLatitudeRad);
  const north =
    Math.cos(originLatitudeRad) * Math.sin(destinationLatitudeRad) -
    Math.sin(originLatitudeRad) * Math.cos(destinationLatitudeRad) * Math.cos(longitudeDeltaRad);
  return normaliseAngleDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

export function convertToUnitVector({ latitude, longitude }: Coordinates): UnitVector {
  const latitudeRad = latitude * RADIANS_PER_DEGREE;
  const longitudeRad = longitude * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latitudeRad) * Math.cos(longitudeRad),
    y: Math.cos(latitudeRad) * Math.sin(longitudeRad),
    z: Math.sin(latitudeRad),
  };
}

/** The straight line between two `UnitVector`s that are `distanceKm` apart; ∞ past the antipode. */
export function calculateChordLength(distanceKm: number): number {
  const centralAngleRad = distanceKm / EARTH_RADIUS_KM;
  return centralAngleRad < Math.PI ? 2 * Math.sin(centralAngleRad / 2) : Infinity;
}
