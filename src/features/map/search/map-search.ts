import type { ChosenOrigin, Origin } from '@/domain/geo/origin';
import { combineSearchResults, type CombinedSearchResult } from '@/domain/search/combined-search';
import { searchOrigins, type OriginOption } from '@/domain/search/origin-search';
import { createSearchKey } from '@/domain/search/search-key';
import type { TypeFilter } from '@/domain/sites/site';
import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';
import { listSites, type SiteListFilters } from '@/domain/sites/site-list';
import type { SiteTarget } from '@/domain/sites/site-target';
import { loadLocalityIndex } from '@/features/common/localities/bundled-localities';

export interface MapSearchProps {
  origin: Origin | null;
  typeFilters: readonly TypeFilter[];
  onSelectSite: (site: IndexedSite, target: SiteTarget) => void;
  onSelectOrigin: (origin: ChosenOrigin) => void;
}

export function searchMap(
  siteIndex: SiteIndex,
  filters: Omit<SiteListFilters, 'radiusKm'>,
): CombinedSearchResult {
  return combineSearchResults(
    listSites(siteIndex, filters),
    searchOrigins(loadLocalityIndex(), filters.query),
  );
}

/** The only locality whose name is `query`, or the only result of any kind. */
export function findUnambiguousOrigin(
  { originOptions, sites }: CombinedSearchResult,
  query: string,
): OriginOption | undefined {
  if (originOptions.length === 1 && sites.length === 0) return originOptions[0];
  // A state or postcode may follow the name.
  const queryKey = createSearchKey(query);
  const exactOptions = originOptions.filter(({ name }) =>
    queryKey.startsWith(createSearchKey(name)),
  );
  return exactOptions.length === 1 ? exactOptions[0] : undefined;
}
