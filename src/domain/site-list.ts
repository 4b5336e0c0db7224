import type { Coordinates } from './geodesy';
import type { TypeFilter } from './site';
import { sortRowsByDistance } from './site-distance';
import {
  createTypeFilterMask,
  getSitesAtRows,
  type IndexedSite,
  type SiteIndex,
} from './site-index';
import { searchRows } from './site-search';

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
  sites: IndexedSite[];
  /** The number of sites that match `query`, but not `types` or `radiusKm`. */
  excludedMatchCount: number;
}

function filterRowsByType(
  { typeFilterMasks }: SiteIndex,
  rowIndexes: readonly number[],
  types: readonly TypeFilter[],
): readonly number[] {
  if (types.length === 0) return rowIndexes;
  const selectedMask = createTypeFilterMask(types);
  return rowIndexes.filter(
    (rowIndex) => ((typeFilterMasks[rowIndex] as number) & selectedMask) !== 0,
  );
}

/** An omitted filter selects every site. */
export function listSites(siteIndex: SiteIndex, filters: Partial<SiteListFilters>): SiteList {
  const { origin, query = '', types = [], radiusKm } = filters;
  const queryRows = searchRows(siteIndex, query);
  const typeRows = filterRowsByType(siteIndex, queryRows, types);
  const listedRows = origin
    ? sortRowsByDistance(siteIndex, typeRows, origin, radiusKm ?? Infinity)
    : typeRows;
  return {
    sites: getSitesAtRows(siteIndex, listedRows),
    excludedMatchCount: queryRows.length - listedRows.length,
  };
}
