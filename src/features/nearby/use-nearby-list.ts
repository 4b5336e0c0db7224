import { useState } from 'react';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { TV_NETWORKS } from '@/domain/reception/tv-networks';
import { combineSearchResults, type CombinedSearchResult } from '@/domain/search/combined-search';
import { listMatchingStationTransmitters } from '@/domain/search/station-search';
import type { Transmitter } from '@/domain/sites/site';
import { listSites, type SiteListFilters } from '@/domain/sites/site-list';
import { useOriginSearch } from '@/features/common/localities/use-origin-search';
import { useOrigin } from '@/features/common/location/location-provider';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { isTvSelected } from '@/features/common/sites/type-selection';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';

const NO_FILTERS = { types: [], radiusKm: null };

export interface NearbyList extends CombinedSearchResult {
  /** The filters in effect: `radiusKm` is `null` without an origin. */
  filters: SiteListFilters & { origin: Origin | null };
  /** The candidates of "Best for" a station. `null` without an origin, or if the query names none. */
  stationTransmitters: readonly Transmitter[] | null;
  /** Identifies the user's query, filters and chosen origin. A GPS fix does not change it. */
  filterKey: string;
  /** Ignores the types and radius until `filterKey` changes. */
  showExcludedMatches: () => void;
}

/** "ABC" and "SBS" are also words in the names of several radio stations. */
function isTvNetworkSearch({ query, types }: SiteListFilters): boolean {
  return (
    isTvSelected(types) && TV_NETWORKS.some((name) => name.toLowerCase() === query.toLowerCase())
  );
}

export function useNearbyList(query: string): NearbyList {
  const siteIndex = useSiteIndex();
  const origin = useOrigin();
  const originSearch = useOriginSearch(query);
  const [types] = usePreference('listTypes');
  const [radiusKm] = usePreference('listRadiusKm');
  const [unfilteredKey, setUnfilteredKey] = useState<string | null>(null);
  const filterKey = JSON.stringify([query, types, radiusKm, isChosenOrigin(origin) && origin]);
  const isUnfiltered = unfilteredKey === filterKey;
  if (unfilteredKey !== null && !isUnfiltered) setUnfilteredKey(null);

  const filters = isUnfiltered
    ? { origin, query, ...NO_FILTERS }
    : { origin, query, types, radiusKm: origin ? radiusKm : null };
  const result = combineSearchResults(listSites(siteIndex, filters), originSearch);
  const hasSites = result.sites.length + result.excludedMatchCount > 0;
  const stationTransmitters =
    origin && hasSites && !isTvNetworkSearch(filters)
      ? listMatchingStationTransmitters(siteIndex, filters)
      : [];
  return {
    ...result,
    stationTransmitters: stationTransmitters.length > 0 ? stationTransmitters : null,
    filters,
    filterKey,
    showExcludedMatches: () => setUnfilteredKey(filterKey),
  };
}
