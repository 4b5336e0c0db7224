import {
  calculateDistanceKm,
  type Coordinates,
  KM_PER_DEGREE_OF_LATITUDE,
} from '@/domain/geo/geodesy';

/** A suburb, town or landmark. */
export interface Locality extends Coordinates {
  name: string;
  /** An abbreviation such as "VIC". */
  state: string;
  postcode: string | null;
  /** For ranking only: a city has its whole population or its central suburb's. 0 if unknown. */
  population: number;
}

/**
 * The format of `assets/data/localities.json`: one column for each field, largest population first.
 * Unlike rows, columns load without an allocation for each locality.
 */
export type LocalityTable = { [Field in keyof Locality]: Locality[Field][] };

const MAX_NAMING_DISTANCE_KM = 50;
/** A locality is an area, so its point is about this far from most of its residents. */
const LOCALITY_RADIUS_KM = 1;
/** Prefers Ballarat to Ballarat Central, yet not Melbourne to Carlton. */
const POPULATION_EXPONENT = 1 / 8;

function readLocality(table: LocalityTable, rowIndex: number): Locality {
  return {
    name: table.name[rowIndex],
    state: table.state[rowIndex],
    postcode: table.postcode[rowIndex],
    latitude: table.latitude[rowIndex],
    longitude: table.longitude[rowIndex],
    population: table.population[rowIndex],
  } as Locality;
}

/** Largest population first. */
export function listLocalities(table: LocalityTable): Locality[] {
  return table.name.map((_, rowIndex) => readLocality(table, rowIndex));
}

/**
 * The locality that names `coordinates`, or `null` if none is within 50 km. Distance is weighted by
 * population, so that a town takes precedence over a caravan park inside it.
 */
export function findNearestLocality(
  table: LocalityTable,
  coordinates: Coordinates,
): Locality | null {
  const maxLatitudeOffsetDeg = MAX_NAMING_DISTANCE_KM / KM_PER_DEGREE_OF_LATITUDE;
  let nearestLocality: Locality | null = null;
  let minWeightedDistance = Infinity;

  table.latitude.forEach((latitude, rowIndex) => {
    if (Math.abs(latitude - coordinates.latitude) > maxLatitudeOffsetDeg) return;
    const locality = readLocality(table, rowIndex);
    const distanceKm = calculateDistanceKm(coordinates, locality);
    const weightedDistance =
      (distanceKm + LOCALITY_RADIUS_KM) / (locality.population + 1) ** POPULATION_EXPONENT;
    // Two names of one point tie, and the later row is kept: Uluru rather than Ayers Rock.
    if (distanceKm <= MAX_NAMING_DISTANCE_KM && weightedDistance <= minWeightedDistance) {
      nearestLocality = locality;
      minWeightedDistance = weightedDistance;
    }
  });
  return nearestLocality;
}
