import { calculateAngleDifferenceDeg } from './angle';
import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from './geodesy';
import { TRANSMITTER_TYPES, type TransmitterType } from './site';
import { findSitesWithinRadius, type SiteDistance } from './site-distance';
import type { IndexedSite, SiteIndex } from './site-index';
import { CO_LOCATION_RADIUS_KM, type TvRecommendation } from './tv-recommendation';

/** The furthest that a mast may be from the stem of the label that it shares. */
const MAX_GROUP_ANGLE_DEG = 3;
const BUCKET_COUNT = 360 / MAX_GROUP_ANGLE_DEG;

export interface ExploreQuery {
  origin: Coordinates;
  /** Combined with OR. An empty array selects every type. */
  types: readonly TransmitterType[];
  radiusKm: number;
  /** The recommendations for `origin`, best first. */
  tvRecommendations: readonly TvRecommendation[];
}

interface RankedSite extends SiteDistance {
  bearingDeg: number;
  isBestForTv: boolean;
}

/** Co-located masts that share one label. The other fields describe the first of `masts`. */
export interface SiteGroup extends RankedSite {
  masts: IndexedSite[];
}

function getPriorityTier(site: IndexedSite, tvChoices: readonly IndexedSite[]): number {
  if (site === tvChoices[0]) return 0;
  if (site.source === 'custom') return 1;
  return tvChoices.includes(site) ? 2 : 3;
}

function sumPowerWatts(site: IndexedSite, types: readonly TransmitterType[]): number {
  return site.transmitters
    .filter(({ type }) => types.includes(type))
    .reduce((totalWatts, { powerWatts }) => totalWatts + (powerWatts ?? 0), 0);
}

/** By tier, then by total power, then nearest first. */
function rankSites(
  siteIndex: SiteIndex,
  { origin, types, radiusKm, tvRecommendations }: ExploreQuery,
): RankedSite[] {
  const selectedTypes = types.length > 0 ? types : TRANSMITTER_TYPES;
  const tvChoices = selectedTypes.includes('DTV') ? tvRecommendations.map(({ site }) => site) : [];
  return findSitesWithinRadius(siteIndex.sites, origin, radiusKm)
    .filter(({ site }) => site.types.some((type) => selectedTypes.includes(type)))
    .map(({ site, distanceKm }) => ({
      site,
      distanceKm,
      bearingDeg: calculateBearingDeg(origin, site),
      isBestForTv: site === tvChoices[0],
      tier: getPriorityTier(site, tvChoices),
      powerWatts: sumPowerWatts(site, selectedTypes),
    }))
    .sort((first, second) => first.tier - second.tier || second.powerWatts - first.powerWatts);
}

function canShareLabel(first: RankedSite, second: RankedSite): boolean {
  return (
    // This comparison rejects most pairs before any trigonometry.
    Math.abs(first.distanceKm - second.distanceKm) <= CO_LOCATION_RADIUS_KM &&
    first.site.source === 'official' &&
    second.site.source === 'official' &&
    Math.abs(calculateAngleDifferenceDeg(first.bearingDeg, second.bearingDeg)) <=
      MAX_GROUP_ANGLE_DEG &&
    calculateDistanceKm(first.site, second.site) <= CO_LOCATION_RADIUS_KM
  );
}

/** Every site that matches `query`, in exactly one group. The most important group is first. */
export function groupExploreSites(siteIndex: SiteIndex, query: ExploreQuery): SiteGroup[] {
  const groups: SiteGroup[] = [];
  // Each group is in its own bearing's bucket and both adjacent ones, so a site searches only one.
  const buckets = Array.from({ length: BUCKET_COUNT }, (): SiteGroup[] => []);
  for (const rankedSite of rankSites(siteIndex, query)) {
    const { site, distanceKm, bearingDeg, isBestForTv } = rankedSite;
    const bucketIndex = Math.floor(bearingDeg / MAX_GROUP_ANGLE_DEG);
    const existingGroup = buckets[bucketIndex]?.find((group) => canShareLabel(group, rankedSite));
    if (existingGroup) {
      existingGroup.masts.push(site);
      continue;
    }
    const group = { site, distanceKm, bearingDeg, isBestForTv, masts: [site] };
    groups.push(group);
    for (const offset of [-1, 0, 1]) buckets.at((bucketIndex + offset) % BUCKET_COUNT)?.push(group);
  }
  return groups;
}
