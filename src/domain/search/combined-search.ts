import type { SiteList } from '@/domain/sites/site-list';

import type { OriginOption, OriginSearchResult } from './origin-search';

export interface CombinedSearchResult extends SiteList {
  originOptions: OriginOption[];
}

/** The sites and origins for one query. Corrections remain only if neither kind has a match. */
export function combineSearchResults(
  siteList: SiteList,
  originSearch: OriginSearchResult,
): CombinedSearchResult {
  const hasSiteMatch =
    !siteList.isCorrection && siteList.sites.length + siteList.excludedMatchCount > 0;
  const hasOriginMatch = !originSearch.isCorrection && originSearch.options.length > 0;
  const isCorrection = !hasSiteMatch && !hasOriginMatch;
  return {
    ...(hasSiteMatch || isCorrection
      ? siteList
      : { ...siteList, sites: [], excludedMatchCount: 0 }),
    originOptions: hasOriginMatch || isCorrection ? originSearch.options : [],
    isCorrection,
  };
}
