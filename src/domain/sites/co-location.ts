import { calculateAngleDifferenceDeg } from '@/domain/geo/angle';
import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from '@/domain/geo/geodesy';

import type { IndexedSite } from './site-index';

export const CO_LOCATION_RADIUS_KM = 3;
/** One antenna receives masts within this angle of its bearing. */
export const ANTENNA_BEAM_ANGLE_DEG = 15;

/** A site's distance and bearing from one origin. */
export interface SiteOffset {
  site: IndexedSite;
  distanceKm: number;
  bearingDeg: number;
}

type Group<Mast> = [leader: Mast, ...otherMasts: Mast[]];

export function calculateSiteOffset(origin: Coordinates, site: IndexedSite): SiteOffset {
  return {
    site,
    distanceKm: calculateDistanceKm(origin, site),
    bearingDeg: calculateBearingDeg(origin, site),
  };
}

function areCoLocated(first: SiteOffset, second: SiteOffset, maxAngleDeg: number): boolean {
  return (
    Math.abs(calculateAngleDifferenceDeg(first.bearingDeg, second.bearingDeg)) <= maxAngleDeg &&
    first.site.source === 'official' &&
    second.site.source === 'official' &&
    calculateDistanceKm(first.site, second.site) <= CO_LOCATION_RADIUS_KM
  );
}

/**
 * Each of `masts` joins the first group whose leader is within `CO_LOCATION_RADIUS_KM` and
 * `maxAngleDeg` of it, or leads a new group. A custom site is always alone.
 */
export function groupCoLocatedMasts<Mast extends SiteOffset>(
  masts: readonly Mast[],
  maxAngleDeg: number,
): Group<Mast>[] {
  const groups: Group<Mast>[] = [];
  // A group is in its own distance bucket and both adjacent ones, so a mast searches only one.
  const buckets: Record<number, Group<Mast>[]> = {};
  for (const mast of masts) {
    const bucketIndex = Math.floor(mast.distanceKm / CO_LOCATION_RADIUS_KM);
    const existingGroup = buckets[bucketIndex]?.find((group) =>
      areCoLocated(group[0], mast, maxAngleDeg),
    );
    if (existingGroup) {
      existingGroup.push(mast);
      continue;
    }
    const group: Group<Mast> = [mast];
    groups.push(group);
    for (const offset of [-1, 0, 1]) (buckets[bucketIndex + offset] ??= []).push(group);
  }
  return groups;
}
