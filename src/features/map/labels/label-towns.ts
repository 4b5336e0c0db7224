import type { Locality } from '@/domain/search/locality';

import { calculateScreenOffset, type ScreenOffset } from '../geometry/map-camera';
import { projectCoordinates, unprojectPoint } from '../geometry/map-projection';
import {
  calculateMetresPerPoint,
  calculateWorldBounds,
  type MapViewport,
} from '../geometry/map-viewport';

const MAX_TOWN_COUNT = 60;
/** In screen points. The label of a town any nearer to a larger one could be read as naming that. */
const MIN_TOWN_SEPARATION = 32;
/** A city's radius is this times the square root of its population: 49 km for Melbourne. */
const CITY_RADIUS_FACTOR_M = 22;
/** In screen points. Suburbs are labelled once their city's radius exceeds this. */
const MIN_CITY_RADIUS_FOR_SUBURBS = 160;
/** The smallest labelled population at each zoom. Higher zooms have no minimum. */
const MIN_POPULATION_BY_ZOOM: Record<number, number> = {
  3: 100_000,
  4: 20_000,
  5: 2000,
  6: 300,
  7: 50,
};

interface ExclusionZone extends ScreenOffset {
  radius: number;
}

/** The localities in `viewport` that are distinct from every larger one. Both lists are largest first. */
export function listLabelTowns(localities: readonly Locality[], viewport: MapViewport): Locality[] {
  const { camera } = viewport;
  const { minX, minY, maxX, maxY } = calculateWorldBounds(viewport);
  const { latitude: north, longitude: west } = unprojectPoint({ x: minX, y: minY });
  const { latitude: south, longitude: east } = unprojectPoint({ x: maxX, y: maxY });
  const minPopulation = MIN_POPULATION_BY_ZOOM[Math.floor(camera.zoom)] ?? 0;
  const metresPerPoint = calculateMetresPerPoint(camera);
  const towns: Locality[] = [];
  const exclusionZones: ExclusionZone[] = [];

  for (const locality of localities) {
    const { latitude, longitude, population } = locality;
    if (population < minPopulation || towns.length === MAX_TOWN_COUNT) break;
    if (latitude < south || latitude > north || longitude < west || longitude > east) continue;
    const { x, y } = calculateScreenOffset(camera, projectCoordinates(locality));
    if (exclusionZones.some((zone) => Math.hypot(zone.x - x, zone.y - y) < zone.radius)) continue;

    const cityRadius = (CITY_RADIUS_FACTOR_M * Math.sqrt(population)) / metresPerPoint;
    const suburbRadius = cityRadius < MIN_CITY_RADIUS_FOR_SUBURBS ? cityRadius : 0;
    exclusionZones.push({ x, y, radius: Math.max(suburbRadius, MIN_TOWN_SEPARATION) });
    towns.push(locality);
  }
  return towns;
}
