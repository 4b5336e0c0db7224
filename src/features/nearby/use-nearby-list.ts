import { useMemo, useState } from 'react';

import type { Position } from '../../domain/location';
import { listSites, type SiteList, type SiteListFilters } from '../../domain/site-list';
import { usePosition } from '../location/location-provider';
import { usePreference } from '../preferences/preferences-provider';
import { useSiteIndex } from '../sites/sites-provider';

export interface NearbyList extends SiteList {
  /** The filters in effect: `radiusKm` is `null` without a position. */
  filters: SiteListFilters & { origin: Position | null };
  /** Identifies the user's query and filters. It does not change with the position. */
  filterKey: string;
  /** Ignores the types and radius until the query or either of them changes. */
  showExcludedMatches: () => void;
}

export function useNearbyList(query: string): NearbyList {
  const siteIndex = useSiteIndex();
  const origin = usePosition();
  const [types] = usePreference('listTypes');
  const [radiusKm] = usePreference('listRadiusKm');
  const filterKey = JSON.stringify([query, types, radiusKm]);
  const [unfilteredKey, setUnfilteredKey] = useState<string | null>(null);
  const isUnfiltered = unfilteredKey === filterKey;
  if (unfilteredKey !== null && !isUnfiltered) setUnfilteredKey(null);

  const filters = useMemo(
    () =>
      isUnfiltered
        ? { origin, query, types: [], radiusKm: null }
        : { origin, query, types, radiusKm: origin ? radiusKm : null },
    [isUnfiltered, origin, query, types, radiusKm],
  );
  const siteList = useMemo(() => listSites(siteIndex, filters), [siteIndex, filters]);
  return {
    ...siteList,
    filters,
    filterKey,
    showExcludedMatches: () => setUnfilteredKey(filterKey),
  };
}
