import type { TypeFilter } from '@/domain/sites/site';
import {
  compareByName,
  hasSelectedType,
  type IndexedSite,
  type SiteIndex,
} from '@/domain/sites/site-index';

import { parseLocalityQueries } from './locality-query';
import type { SearchIndex, SiteEntry } from './search-index';
import { createSearchKey } from './search-key';
import {
  createPhraseReading,
  MAX_QUERY_LENGTH,
  parseQueryReadings,
  type QueryReading,
} from './search-query';
import { createEntryFilter, EXACT_RANK, findBestMatch, type SiteMatch } from './site-match';
import { findSpellingCorrections } from './spelling';

export type { SearchMatch } from './site-match';

interface SiteMatches {
  /** Unordered. */
  sites: IndexedSite[];
  /** The number of other sites that would match with no type selected. */
  otherTypeCount: number;
  /** Ranks one of `sites`. It is separate so that a list ranks only the sites within its radius. */
  rankSite: (site: IndexedSite) => SiteMatch;
}

const MAX_CORRECTION_COUNT = 8;

/** The sites that match any of `readings` and have a transmitter of `types`. */
function findSites(
  searchIndex: SearchIndex,
  readings: readonly QueryReading[],
  types: readonly TypeFilter[],
): IndexedSite[] {
  const sites: IndexedSite[] = [];
  for (const reading of readings) {
    const earlierSites = new Set(sites);
    const matchesReading = createEntryFilter(reading, types);
    searchIndex.findEntries(reading.requiredKeys).forEach((entry) => {
      if (!earlierSites.has(entry.site) && matchesReading(entry)) sites.push(entry.site);
    });
  }
  return sites;
}

function matchReadings(
  searchIndex: SearchIndex,
  readings: readonly QueryReading[],
  types: readonly TypeFilter[],
): SiteMatches {
  const sites = findSites(searchIndex, readings, types);
  const anyTypeSites = types.length === 0 ? sites : findSites(searchIndex, readings, []);
  return {
    sites,
    otherTypeCount: anyTypeSites.length - sites.length,
    rankSite: (site) =>
      findBestMatch(searchIndex.entryBySite.get(site) as SiteEntry, readings, types),
  };
}

/** For a query that is only punctuation, such as "%", and so has an empty key. */
function matchVerbatim(
  siteIndex: SiteIndex,
  text: string,
  types: readonly TypeFilter[],
): SiteMatches {
  const anyTypeSites = siteIndex.sites.filter(({ name }) => name.includes(text));
  const sites = anyTypeSites.filter((site) => hasSelectedType(site, types));
  return {
    sites,
    otherTypeCount: anyTypeSites.length - sites.length,
    rankSite: (site) => ({ site, rank: EXACT_RANK, reason: { field: 'name' }, isStation: false }),
  };
}

function hasPhraseMatch(searchIndex: SearchIndex, query: string): boolean {
  return findSites(searchIndex, [createPhraseReading(createSearchKey(query))], []).length > 0;
}

/**
 * A query that ends in a state is also read with that state's abbreviation: "Halls Gap, Victoria" as
 * "Halls Gap VIC". One that matches as a phrase, such as "Mount Victoria", is not.
 */
export function listReadings(searchIndex: SearchIndex, query: string): QueryReading[] {
  const stateQueries = parseLocalityQueries(query).flatMap(({ name, states }) =>
    name !== '' && states?.length === 1 ? `${name} ${states[0]}` : [],
  );
  const hasState = stateQueries.length > 0 && !hasPhraseMatch(searchIndex, query);
  return (hasState ? [query, ...stateQueries] : [query]).flatMap(parseQueryReadings);
}

/** A partly typed station name is completed here, since a query matches only its whole words. */
function listCorrectionReadings(searchIndex: SearchIndex, queryKey: string): QueryReading[] {
  const names = searchIndex.getNames();
  const completions = names.filter(({ nameKey }) => nameKey.startsWith(queryKey));
  return [...new Set([...completions, ...findSpellingCorrections(names, queryKey)])]
    .slice(0, MAX_CORRECTION_COUNT)
    .map(({ nameKey }, correctionRank) => ({ ...createPhraseReading(nameKey), correctionRank }));
}

function hasAnyMatch({ sites, otherTypeCount }: SiteMatches): boolean {
  return sites.length + otherTypeCount > 0;
}

/** The matches of `query` or, if it has none of any type, of its spelling corrections. */
export function findSiteMatches(
  siteIndex: SiteIndex,
  query: string,
  types: readonly TypeFilter[],
): SiteMatches & { isCorrection: boolean } {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  const queryKey = createSearchKey(text);
  if (queryKey === '') return { ...matchVerbatim(siteIndex, text, types), isCorrection: false };

  const searchIndex = siteIndex.getSearchIndex();
  const result = matchReadings(searchIndex, listReadings(searchIndex, text), types);
  if (hasAnyMatch(result)) return { ...result, isCorrection: false };

  const corrections = matchReadings(
    searchIndex,
    listCorrectionReadings(searchIndex, queryKey),
    types,
  );
  return { ...corrections, isCorrection: hasAnyMatch(corrections) };
}

export function compareByRank(first: SiteMatch, second: SiteMatch): number {
  return first.rank - second.rank;
}

/** The sites that match `query`, or its spelling corrections, by rank and then by name. */
export function searchSites(siteIndex: SiteIndex, query: string): IndexedSite[] {
  const { sites, rankSite } = findSiteMatches(siteIndex, query, []);
  return sites
    .sort(compareByName)
    .map(rankSite)
    .sort(compareByRank)
    .map(({ site }) => site);
}
