import { calculateDistanceKm, KM_PER_DEGREE_OF_LATITUDE, type Coordinates } from './geodesy';
import type { IndexedSite } from './site-index';

export interface SiteDistance {
  site: IndexedSite;
  distanceKm: number;
}

/** The members of `sites` within `radiusKm` of `origin`, nearest first. */
export function findSitesWithinRadius(
  sites: readonly IndexedSite[],
  origin: Coordinates,
  radiusKm: number,
): SiteDistance[] {
  // A site outside this latitude band is outside the radius, so it needs no trigonometry.
  const minLatitude = origin.latitude - radiusKm / KM_PER_DEGREE_OF_LATITUDE;
  const maxLatitude = origin.latitude + radiusKm / KM_PER_DEGREE_OF_LATITUDE;
  const siteDistances: SiteDistance[] = [];
  for (const site of sites) {
    if (site.latitude < minLatitude || site.latitude > maxLatitude) continue;
    const distanceKm = calculateDistanceKm(origin, site);
    if (distanceKm <= radiusKm) siteDistances.push({ site, distanceKm });
  }
  return siteDistances.sort((first, second) => first.distanceKm - second.distanceKm);
}
