import { createSearchKey } from './search-key';
import type { IndexedSite, SiteIndex } from './site-index';
import { searchSites } from './site-search';
import type { Town } from './town';

export interface MapSearchResults {
  sites: IndexedSite[];
  towns: Town[];
  /** How many of the leading `sites` have a name that starts with the query. */
  namedSiteCount: number;
}

/** Exact names first, then names that start with `key`, then the rest, each in its given order. */
function rankByName<Match extends { nameKey: string }>(matches: Match[], key: string): Match[] {
  return [
    ...matches.filter(({ nameKey }) => nameKey === key),
    ...matches.filter(({ nameKey }) => nameKey !== key && nameKey.startsWith(key)),
    ...matches.filter(({ nameKey }) => !nameKey.startsWith(key)),
  ];
}

export function searchMap(
  siteIndex: SiteIndex,
  towns: readonly Town[],
  query: string,
): MapSearchResults {
  const key = createSearchKey(query);
  const matchingTowns = key === '' ? [] : towns.filter(({ nameKey }) => nameKey.includes(key));
  const sites = rankByName(searchSites(siteIndex, query), key);
  return {
    sites,
    towns: rankByName(matchingTowns, key),
    namedSiteCount: sites.filter(({ nameKey }) => nameKey.startsWith(key)).length,
  };
}
