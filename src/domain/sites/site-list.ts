import type { Coordinates } from '@/domain/geo/geodesy';
import { compareByRank, findSiteMatches, type SearchMatch } from '@/domain/search/site-search';

import type { TypeFilter } from './site';
import { sortSitesByDistance } from './site-distance';
import { compareByName, hasSelectedType, type IndexedSite, type SiteIndex } from './site-index';

export interface SiteListFilters {
  origin: Coordinates | null;
  query: string;
  /** Combined with OR. An empty array selects every type. */
  types: readonly TypeFilter[];
  /** `null` selects every distance. It does not apply without an `origin`. */
  radiusKm: number | null;
}

export interface SiteList {
  /** By match rank, and then nearest first, or in name order without an `origin`. */
  sites: IndexedSite[];
  /** Why each of `sites` matches `query`. Empty for a blank `query`. */
  matchBySiteId: ReadonlyMap<string, SearchMatch>;
  /** The number of sites that match `query`, but not `types` or `radiusKm`. */
  excludedMatchCount: number;
  /** Whether the matches are for other spellings of `query`, which itself matches no site. */
  isCorrection: boolean;
}

/** Applies `types` and `radiusKm`. Nearest first, or in name order without an `origin`. */
export function sortSites(
  sites: readonly IndexedSite[],
  { origin, radiusKm, types = [] }: Partial<SiteListFilters>,
): IndexedSite[] {
  return origin
    ? sortSitesByDistance(sites, origin, radiusKm ?? Infinity, types)
    : sites.filter((site) => hasSelectedType(site, types)).sort(compareByName);
}

/** An omitted filter selects every site. */
export function listSites(siteIndex: SiteIndex, filters: Partial<SiteListFilters>): SiteList {
  const { query = '', types = [] } = filters;
  if (query.trim() === '') {
    const sites = sortSites(siteIndex.sites, filters);
    const excludedMatchCount = siteIndex.sites.length - sites.length;
    return { sites, matchBySiteId: new Map(), excludedMatchCount, isCorrection: false };
  }

  const { sites, otherTypeCount, isCorrection, rankSite } = findSiteMatches(
    siteIndex,
    query,
    types,
  );
  const matches = sortSites(sites, filters).map(rankSite).sort(compareByRank);
  return {
    sites: matches.map(({ site }) => site),
    matchBySiteId: new Map(matches.map(({ site, reason }) => [site.id, reason])),
    excludedMatchCount: sites.length - matches.length + otherTypeCount,
    isCorrection,
  };
}
