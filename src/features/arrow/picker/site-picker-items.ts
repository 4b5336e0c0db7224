import type { Coordinates } from '@/domain/geo/geodesy';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';
import type { SearchMatch } from '@/domain/search/site-search';
import { listSameStationTransmitters } from '@/domain/search/station-search';
import type { Favourite, TransmitterType } from '@/domain/sites/site';
import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';
import { listSites } from '@/domain/sites/site-list';
import { createSiteTarget, type SiteTarget } from '@/domain/sites/site-target';
import { BEST_FOR_TV_LABEL } from '@/features/common/sites/site-labels';

import type { ArrowTarget } from '../use-arrow-target';

interface PickerOption {
  site: IndexedSite;
  match?: SearchMatch;
  recommendation?: TvRecommendation;
}

export interface PickerItem extends PickerOption {
  sectionTitle: string;
  indexInSection: number;
  isLast: boolean;
}

interface PickerInput {
  siteIndex: SiteIndex;
  favourites: readonly Favourite[];
  recommendations: readonly TvRecommendation[];
  origin: Coordinates | null;
  query: string;
  /** Where `query` matches several of a site's transmitters, one of this type is preferred. */
  type: TransmitterType;
}

function createSection(sectionTitle: string, options: readonly PickerOption[]): PickerItem[] {
  return options.map((option, index) => ({
    ...option,
    sectionTitle,
    indexInSection: index,
    isLast: index === options.length - 1,
  }));
}

/** TV choices, then favourites, then every site by distance. A query lists only its matches. */
export function listPickerItems({
  siteIndex,
  favourites,
  recommendations,
  origin,
  query,
  type,
}: PickerInput): PickerItem[] {
  const { sites, matchBySiteId, isCorrection } = listSites(siteIndex, { origin, query });
  if (query !== '') {
    const typeMatches = listSites(siteIndex, { origin, query, types: [type] }).matchBySiteId;
    return createSection(
      isCorrection ? 'Similar names' : 'Matches',
      sites.map((site) => ({
        site,
        match: typeMatches.get(site.id) ?? matchBySiteId.get(site.id),
      })),
    );
  }

  const favouriteSites = favourites.flatMap(({ siteId }) => siteIndex.siteById.get(siteId) ?? []);
  return [
    ...createSection(
      BEST_FOR_TV_LABEL,
      recommendations.map((recommendation) => ({ site: recommendation.site, recommendation })),
    ),
    ...createSection(
      'Favourites',
      favouriteSites.map((site) => ({ site })),
    ),
    ...createSection(
      origin ? 'Nearby' : 'All sites',
      sites.map((site) => ({ site })),
    ),
  ];
}

/** Targets what the query matched, or else keeps the type and station of `currentTarget`. */
export function createPickerTarget(
  siteIndex: SiteIndex,
  { site, match }: PickerOption,
  currentTarget: ArrowTarget | null,
): SiteTarget {
  if (currentTarget === null) return createSiteTarget(site, [], match?.transmitter);
  const { type, transmitterId } = currentTarget;
  const station = currentTarget.site.transmitters.find(({ id }) => id === transmitterId);
  const sameStation =
    station &&
    listSameStationTransmitters(siteIndex, station).find(
      (transmitter) => transmitter.siteId === site.id && transmitter.type === type,
    );
  return createSiteTarget(site, [type], match?.transmitter ?? sameStation);
}
