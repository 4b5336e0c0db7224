import { calculateDistanceKm, type Coordinates } from '@/domain/geo/geodesy';
import type { Transmitter } from '@/domain/sites/site';

import { calculateEarthBulgeM, getAntennaAltitudes, type DiffractionPath } from './diffraction';
import { SAMPLES_PER_DEGREE, type Terrain } from './terrain';

export const MAX_PATH_LENGTH_KM = 150;
const MAX_POINT_SPACING_KM = 0.4;
const MIN_POINT_COUNT = 5;
const DEFAULT_TRANSMITTER_HEIGHT_M = 20;
const RECEIVER_HEIGHT_M = 10;

/** `horizon`: only the Earth's curvature blocks the sight line. */
export type Obstruction = 'none' | 'hills' | 'horizon';

export interface SignalPath extends DiffractionPath {
  obstruction: Obstruction;
}

function listNearestGridLines(degrees: number): number[] {
  const nearestIndex = Math.round(degrees * SAMPLES_PER_DEGREE);
  return [-1, 0, 1].map((offset) => (nearestIndex + offset) / SAMPLES_PER_DEGREE);
}

/** The highest of the nine nearest samples: masts stand on summits, which averaging lowers. */
function findSiteElevationM(terrain: Terrain, site: Coordinates): number {
  const longitudes = listNearestGridLines(site.longitude);
  const elevationsM = listNearestGridLines(site.latitude).flatMap((latitude) =>
    longitudes.map((longitude) => terrain.getElevationM(latitude, longitude) ?? 0),
  );
  return Math.max(...elevationsM);
}

/** Linear in degrees, which over 150 km stays within about one sample of the great circle. */
function sampleElevationsM(terrain: Terrain, site: Coordinates, origin: Coordinates): number[] {
  const intervalCount = Math.max(
    MIN_POINT_COUNT - 1,
    Math.ceil(calculateDistanceKm(site, origin) / MAX_POINT_SPACING_KM),
  );
  const { latitude, longitude } = site;
  const latitudeStep = (origin.latitude - latitude) / intervalCount;
  const longitudeStep = (origin.longitude - longitude) / intervalCount;
  const elevationsM = [findSiteElevationM(terrain, site)];
  for (let index = 1; index <= intervalCount; index++) {
    elevationsM.push(
      terrain.getElevationM(latitude + latitudeStep * index, longitude + longitudeStep * index) ??
        0,
    );
  }
  return elevationsM;
}

function findObstruction(path: DiffractionPath): Obstruction {
  const { distanceKm, elevationsM } = path;
  const { transmitterAltitudeM, receiverAltitudeM } = getAntennaAltitudes(path);
  const lastIndex = elevationsM.length - 1;
  let obstruction: Obstruction = 'none';
  for (let index = 1; index < lastIndex; index++) {
    const fraction = index / lastIndex;
    const sightLineM = transmitterAltitudeM + (receiverAltitudeM - transmitterAltitudeM) * fraction;
    const clearanceM = sightLineM - (elevationsM[index] as number);
    if (clearanceM < 0) return 'hills';
    if (clearanceM < calculateEarthBulgeM(distanceKm * fraction, distanceKm))
      obstruction = 'horizon';
  }
  return obstruction;
}

/** The path from `transmitter`, at `site`, to `origin` over ground at sea level. */
export function createSmoothEarthPath(
  site: Coordinates,
  transmitter: Transmitter,
  origin: Coordinates,
): DiffractionPath {
  return {
    distanceKm: calculateDistanceKm(site, origin),
    frequencyMhz: transmitter.frequencyValue,
    transmitterHeightM: transmitter.antennaHeightM ?? DEFAULT_TRANSMITTER_HEIGHT_M,
    receiverHeightM: RECEIVER_HEIGHT_M,
    elevationsM: new Array<number>(MIN_POINT_COUNT).fill(0),
  };
}

/** `null` if `site` has no tile, so its terrain is unknown. Any other missing tile is sea. */
export function traceSignalPath(
  site: Coordinates,
  transmitter: Transmitter,
  origin: Coordinates,
  terrain: Terrain,
): SignalPath | null {
  if (terrain.getElevationM(site.latitude, site.longitude) === null) return null;
  const path = {
    ...createSmoothEarthPath(site, transmitter, origin),
    elevationsM: sampleElevationsM(terrain, site, origin),
  };
  return { ...path, obstruction: findObstruction(path) };
}
