import { calculateDistanceKm, type Coordinates } from './geodesy';
import type { Position } from './position';

/** A locality or point that the user chose to measure from. */
export interface ChosenOrigin extends Coordinates {
  name: string;
}

export type Origin = Position | ChosenOrigin;

const ARRIVAL_RADIUS_KM = 2;
/** About 100 m. */
const POINT_NAME_DECIMAL_PLACES = 3;

export function isChosenOrigin(origin: Origin | null): origin is ChosenOrigin {
  return origin !== null && 'name' in origin;
}

/** An origin that is named by its coordinates: "-36.73, 146.96". */
export function createPointOrigin({ latitude, longitude }: Coordinates): ChosenOrigin {
  const name = [latitude, longitude]
    .map((degrees) => Number(degrees.toFixed(POINT_NAME_DECIMAL_PLACES)))
    .join(', ');
  return { name, latitude, longitude };
}

/** True when `position` is within 2 km of `destination` and `previousPosition` was not. */
export function hasArrived(
  destination: Coordinates,
  previousPosition: Coordinates | null,
  position: Coordinates,
): boolean {
  function isAtDestination(point: Coordinates | null): boolean {
    return point !== null && calculateDistanceKm(point, destination) <= ARRIVAL_RADIUS_KM;
  }
  return isAtDestination(position) && !isAtDestination(previousPosition);
}
