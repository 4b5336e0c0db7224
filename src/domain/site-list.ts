import type { Coordinates } from './geodesy';
import type { TypeFilter } from './site';
import { sortSitesByDistance } from './site-distance';
import { createTypeFilterMask, type IndexedSite, type SiteIndex } from './site-index';
import { searchSites } from './site-search';

export interface SiteListFilters {
  origin: Coordinates | null;
  query: string;
  /** Combined with OR. An empty array selects every type. */
  types: readonly TypeFilter[];
  /** `null` selects every distance. It does not apply without an `origin`. */
  radiusKm: number | null;
}

export interface SiteList {
  /** Nearest first, or in name order without an `origin`. */
  sites: readonly IndexedSite[];
  /** The number of sites that match `query`, but not `types` or `radiusKm`. */
  excludedMatchCount: number;
}

export function filterSitesByType(
  sites: readonly IndexedSite[],
  types: readonly TypeFilter[],
): readonly IndexedSite[] {
  if (types.length === 0) return sites;
  const selectedMask = createTypeFilterMask(types);
  return sites.filter((site) => (site.typeFilterMask & selectedMask) !== 0);
}

export function listSites(siteIndex: SiteIndex, filters: SiteListFilters): SiteList {
  const { origin, query, types, radiusKm } = filters;
  const queryMatches = searchSites(siteIndex, query);
  const typeMatches = filterSitesByType(queryMatches, types);
  const sites = origin
    ? sortSitesByDistance(typeMatches, origin, radiusKm ?? Infinity)
    : typeMatches;
  return { sites, excludedMatchCount: queryMatches.length - sites.length };
}
