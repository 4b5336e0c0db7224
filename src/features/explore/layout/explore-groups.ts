import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { assessBearingQuality } from '@/domain/geo/position';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';
import {
  calculateSiteOffset,
  groupCoLocatedMasts,
  type SiteOffset,
} from '@/domain/sites/co-location';
import { TRANSMITTER_TYPES, type TransmitterType } from '@/domain/sites/site';
import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';
import { listSites } from '@/domain/sites/site-list';

/** The furthest that a mast may be from the stem of the label that it shares. */
const MAX_GROUP_ANGLE_DEG = 3;
/** Nine in ten locality points are within this distance of their settlement. */
const CHOSEN_ORIGIN_ERROR_KM = 2;

export interface ExploreQuery {
  origin: Origin;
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

export interface ExploreSites {
  /** The most important group is first. */
  groups: SiteGroup[];
  /** Sites within the origin's error, whose bearing is unknown. */
  tooCloseSites: IndexedSite[];
}

function isTooClose(origin: Origin, { distanceKm }: SiteOffset): boolean {
  if (isChosenOrigin(origin)) return distanceKm < CHOSEN_ORIGIN_ERROR_KM;
  return assessBearingQuality(origin, distanceKm) === 'too-close';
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

/** By tier, then by total power, then nearest first. The best TV site ignores `radiusKm`. */
function rankSites(
  siteIndex: SiteIndex,
  { origin, types, radiusKm, tvRecommendations }: ExploreQuery,
): RankedSite[] {
  const selectedTypes = types.length > 0 ? types : TRANSMITTER_TYPES;
  const tvChoices = selectedTypes.includes('DTV') ? tvRecommendations.map(({ site }) => site) : [];
  const { sites } = listSites(siteIndex, { origin, types, radiusKm });
  return [...new Set([...tvChoices.slice(0, 1), ...sites])]
    .map((site) => ({
      isBestForTv: site === tvChoices[0],
      tier: getPriorityTier(site, tvChoices),
      powerWatts: sumPowerWatts(site, selectedTypes),
      ...calculateSiteOffset(origin, site),
    }))
    .sort((first, second) => first.tier - second.tier || second.powerWatts - first.powerWatts);
}

/** Every site that matches `query` is in exactly one group, or in `tooCloseSites`. */
export function groupExploreSites(siteIndex: SiteIndex, query: ExploreQuery): ExploreSites {
  const rankedSites = rankSites(siteIndex, query);
  const labelledSites = rankedSites.filter((offset) => !isTooClose(query.origin, offset));
  return {
    groups: groupCoLocatedMasts(labelledSites, MAX_GROUP_ANGLE_DEG).map((group) => {
      const { site, distanceKm, bearingDeg, isBestForTv } = group[0];
      return { site, distanceKm, bearingDeg, isBestForTv, masts: group.map((mast) => mast.site) };
    }),
    tooCloseSites: rankedSites
      .filter((offset) => isTooClose(query.origin, offset))
      .map(({ site }) => site),
  };
}
