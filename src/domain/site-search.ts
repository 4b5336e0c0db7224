import { describeAreaServed } from './regulator-codes';
import { createSearchKey } from './search-key';
import {
  createSearchFields,
  createTuningToken,
  parsePlaceAndState,
  parseSearchPatterns,
  type SearchFields,
} from './search-patterns';
import type { Transmitter, TransmitterType } from './site';
import { getSitesAtRows, type IndexedSite, type SiteIndex } from './site-index';
import { createTextColumn, findMatchingRows, type TextColumn } from './text-column';

export type SearchMatch =
  | { field: 'name' | 'officialName' | 'licenceArea' }
  | { field: 'transmitter'; transmitter: Transmitter };

type SearchColumns = Record<keyof SearchFields, TextColumn>;

/** Filled by the first search of an index, so that a launch does not pay for it. */
const searchColumnsCache = new WeakMap<SiteIndex, SearchColumns>();

function buildSearchColumns(siteIndex: SiteIndex): SearchColumns {
  const rows = siteIndex.sites.map(createSearchFields);
  return {
    keys: createTextColumn(rows.map(({ keys }) => keys)),
    tuning: createTextColumn(rows.map(({ tuning }) => tuning)),
    name: createTextColumn(rows.map(({ name }) => name)),
  };
}

function getSearchColumns(siteIndex: SiteIndex): SearchColumns {
  const columns = searchColumnsCache.get(siteIndex) ?? buildSearchColumns(siteIndex);
  searchColumnsCache.set(siteIndex, columns);
  return columns;
}

function sortDistinctRows(rowIndexes: readonly number[]): number[] {
  return [...new Set(rowIndexes)].sort((first, second) => first - second);
}

function matchRows(siteIndex: SiteIndex, query: string): number[] {
  const columns = getSearchColumns(siteIndex);
  return parseSearchPatterns(query).flatMap(({ field, substring }) =>
    findMatchingRows(columns[field], substring),
  );
}

/** The rows for a query such as "Orange NSW". */
function matchRowsInState(siteIndex: SiteIndex, query: string): number[] {
  const placeAndState = parsePlaceAndState(query);
  if (placeAndState === null) return [];
  // "Mount Tas" is the start of Mount Tassie, not a mountain in Tasmania.
  const key = createSearchKey(query);
  if (siteIndex.sites.some(({ nameKey }) => nameKey.includes(key))) return [];
  return matchRows(siteIndex, placeAndState.placeName).filter(
    (rowIndex) => siteIndex.sites[rowIndex]?.state === placeAndState.state,
  );
}

/** The row indexes of the sites that match `query`, ascending. A blank query matches all. */
export function searchRows(siteIndex: SiteIndex, query: string): readonly number[] {
  if (query.trim() === '') return siteIndex.allRowIndexes;
  return sortDistinctRows(matchRows(siteIndex, query).concat(matchRowsInState(siteIndex, query)));
}

/** The sites whose names, area, call sign, frequency or channel match, in name order. */
export function searchSites(siteIndex: SiteIndex, query: string): IndexedSite[] {
  return getSitesAtRows(siteIndex, searchRows(siteIndex, query));
}

function findMatchingField(site: IndexedSite, query: string): SearchMatch | null {
  const patterns = parseSearchPatterns(query);
  const matchesField = (field: keyof SearchFields, text: string): boolean =>
    patterns.some((pattern) => pattern.field === field && text.includes(pattern.substring));
  const matchesKey = (text: string | null): boolean =>
    matchesField('keys', createSearchKey(text ?? ''));

  const tuningMatch = site.transmitters.find((transmitter) =>
    matchesField('tuning', createTuningToken(transmitter)),
  );
  if (tuningMatch) return { field: 'transmitter', transmitter: tuningMatch };

  const field = (['name', 'licenceArea', 'officialName'] as const).find((candidate) =>
    matchesKey(site[candidate]),
  );
  if (field) return { field };
  if (matchesKey(describeAreaServed(site.licenceArea ?? ''))) return { field: 'licenceArea' };

  const callSignMatch = site.transmitters.find(({ callSign }) => matchesKey(callSign));
  return callSignMatch ? { field: 'transmitter', transmitter: callSignMatch } : null;
}

/** Why `searchSites` returned `site` for `query`. */
export function findSearchMatch(site: IndexedSite, query: string): SearchMatch {
  const placeName = parsePlaceAndState(query)?.placeName ?? query;
  return findMatchingField(site, query) ?? findMatchingField(site, placeName) ?? { field: 'name' };
}

/** The type of the transmitter that matched `query`, if a call sign, frequency or channel did. */
export function findMatchedType(site: IndexedSite, query: string): TransmitterType | undefined {
  const match = findSearchMatch(site, query);
  return match.field === 'transmitter' ? match.transmitter.type : undefined;
}
