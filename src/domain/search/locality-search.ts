import { listLocalities, type Locality, type LocalityTable } from './locality';
import { type LocalityQuery, parseLocalityQueries } from './locality-query';
import { createQueryKeys, createSearchKey } from './search-key';
import { findSpellingCorrections } from './spelling';

interface IndexEntry {
  locality: Locality;
  nameKey: string;
  /** The key of the name from each later word on, so that "Lofty" finds Mount Lofty. */
  suffixKeys: string[];
}

/** Largest population first. */
export type LocalityIndex = readonly IndexEntry[];

interface LocalityMatches {
  localities: Locality[];
  isCorrection: boolean;
}

function createSuffixKeys(name: string): string[] {
  const laterWords = name.split(' ').slice(1);
  return laterWords.map((_, wordIndex) => createSearchKey(laterWords.slice(wordIndex).join(' ')));
}

export function buildLocalityIndex(table: LocalityTable): LocalityIndex {
  return listLocalities(table).map((locality) => ({
    locality,
    nameKey: createSearchKey(locality.name),
    suffixKeys: createSuffixKeys(locality.name),
  }));
}

function hasWordPrefix({ nameKey, suffixKeys }: IndexEntry, queryKey: string): boolean {
  if (!nameKey.includes(queryKey)) return false;
  return nameKey.startsWith(queryKey) || suffixKeys.some((key) => key.startsWith(queryKey));
}

function matchQuery(
  localityIndex: LocalityIndex,
  { name, states, postcode }: LocalityQuery,
): { entries: IndexEntry[]; exactEntries: IndexEntry[] } {
  const queryKeys = createQueryKeys(name);
  const entries = queryKeys
    .flatMap((queryKey) => localityIndex.filter((entry) => hasWordPrefix(entry, queryKey)))
    .filter(({ locality }) => states === null || states.includes(locality.state))
    .filter(({ locality }) => postcode === null || locality.postcode === postcode)
    .sort((first, second) => second.locality.population - first.locality.population);
  return { entries, exactEntries: entries.filter(({ nameKey }) => queryKeys.includes(nameKey)) };
}

function listDistinctLocalities(entries: readonly IndexEntry[]): Locality[] {
  return [...new Set(entries)].map(({ locality }) => locality);
}

/** Exact names first, then by population. When nothing matches `text`, its spelling corrections. */
export function findLocalityMatches(localityIndex: LocalityIndex, text: string): LocalityMatches {
  const queries = parseLocalityQueries(text);
  const matches = queries.map((query) => matchQuery(localityIndex, query));
  // "Mount Vic" lists Mount Victoria, not every name in Victoria that starts with "Mount".
  const longestNameMatch = matches.find(({ entries }) => entries.length > 0);
  const entries = longestNameMatch
    ? [...matches.flatMap(({ exactEntries }) => exactEntries), ...longestNameMatch.entries]
    : queries.flatMap(({ name }) => findSpellingCorrections(localityIndex, createSearchKey(name)));
  return {
    localities: listDistinctLocalities(entries),
    isCorrection: !longestNameMatch && entries.length > 0,
  };
}

export function searchLocalities(localityIndex: LocalityIndex, query: string): Locality[] {
  return findLocalityMatches(localityIndex, query).localities;
}
