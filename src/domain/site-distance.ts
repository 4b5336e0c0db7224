import {
  calculateChordLength,
  calculateDistanceKm,
  convertToUnitVector,
  type Coordinates,
} from './geodesy';
import type { IndexedSite } from './site-index';

/** One step of a chord on the unit sphere is about 6 mm on the ground. */
const CHORD_STEP_COUNT = 1e9;

export interface SiteDistance {
  site: IndexedSite;
  distanceKm: number;
}

/**
 * The members of `sites` within `radiusKm` of `origin`, nearest first.
 *
 * Chords have the same order as great-circle distances and need no trigonometry. Each sort key is
 * the integer `chordSteps × siteCount + index`, because a typed array sorts in native code,
 * whereas Hermes would interpret a comparator about 20,000 times for the full list.
 */
export function sortSitesByDistance(
  sites: readonly IndexedSite[],
  origin: Coordinates,
  radiusKm: number,
): IndexedSite[] {
  const { x, y, z } = convertToUnitVector(origin);
  const maxSquaredChord = calculateChordLength(radiusKm) ** 2;
  const siteCount = sites.length;
  const sortKeys: number[] = [];
  sites.forEach(({ unitVector }, index) => {
    const deltaX = unitVector.x - x;
    const deltaY = unitVector.y - y;
    const deltaZ = unitVector.z - z;
    const squaredChord = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
    if (squaredChord > maxSquaredChord) return;
    sortKeys.push(Math.round(Math.sqrt(squaredChord) * CHORD_STEP_COUNT) * siteCount + index);
  });
  const sortedSites: IndexedSite[] = [];
  new Float64Array(sortKeys).sort().forEach((sortKey) => {
    sortedSites.push(sites[sortKey % siteCount] as IndexedSite);
  });
  return sortedSites;
}

/** The result of `sortSitesByDistance`, with each site's distance. */
export function findSitesWithinRadius(
  sites: readonly IndexedSite[],
  origin: Coordinates,
  radiusKm: number,
): SiteDistance[] {
  return sortSitesByDistance(sites, origin, radiusKm).map((site) => ({
    site,
    distanceKm: calculateDistanceKm(origin, site),
  }));
}
