import { calculateSiteOffset, groupCoLocatedMasts, type SiteOffset } from './co-location';
import type { Coordinates } from './geodesy';
import { TRANSMITTER_TYPES, type TransmitterType } from './site';
import type { IndexedSite, SiteIndex } from './site-index';
import { listSites } from './site-list';
import type { TvRecommendation } from './tv-recommendation';

/** The furthest that a mast may be from the stem of the label that it shares. */
const MAX_GROUP_ANGLE_DEG = 3;

export interface ExploreQuery {
  origin: Coordinates;
  /** Combined with OR. An empty array selects every type. */
  types: readonly TransmitterType[];
  radiusKm: number;
  /** The recommendations for `origin`, best first. */
  tvRecommendations: readonly TvRecommendation[];
}

interface RankedSite extends SiteOffset {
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
  const { sites } = listSites(siteIndex, { origin, types, radiusKm });
  return sites
    .map((site) => ({
      isBestForTv: site === tvChoices[0],
      tier: getPriorityTier(site, tvChoices),
      powerWatts: sumPowerWatts(site, selectedTypes),
      ...calculateSiteOffset(origin, site),
    }))
    .sort((first, second) => first.tier - second.tier || second.powerWatts - first.powerWatts);
}

/** Every site that matches `query`, in exactly one group. The most important group is first. */
export function groupExploreSites(siteIndex: SiteIndex, query: ExploreQuery): SiteGroup[] {
  return groupCoLocatedMasts(rankSites(siteIndex, query), MAX_GROUP_ANGLE_DEG).map((group) => {
    const { site, distanceKm, bearingDeg, isBestForTv } = group[0];
    return { site, distanceKm, bearingDeg, isBestForTv, masts: group.map((mast) => mast.site) };
  });
}
