import { describeAreaServed } from '@/domain/sites/regulator-codes';
import { TRANSMITTER_TYPES, type Transmitter } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';

import { createSearchKey, listTextSpellings } from './search-key';
import { getServiceKeys, type ServiceKeysCache } from './transmitter-keywords';

export interface SiteText {
  field: 'name' | 'licenceArea' | 'officialName';
  key: string;
  /** The offset in `key` of the start of each word, and of the end of the last. */
  wordBoundaries: number[];
}

export interface TransmitterEntry {
  transmitter: Transmitter;
  keywords: string[];
  callSignKey: string;
  /** "105.700", which starts with each partly typed form of the frequency. */
  frequencyText: string;
  /** "1057" for 105.7 MHz FM, as stations say it. Empty for other types. */
  fmDigits: string;
  /** Every key above, joined. */
  allKeys: string;
}

export interface SiteEntry {
  site: IndexedSite;
  texts: SiteText[];
  stateKey: string;
  /** In the primary order of their types, and then by descending power. */
  transmitterEntries: TransmitterEntry[];
  /** The keys of `texts`, joined. */
  siteKeys: string;
  /** Every key above, joined, so that one substring test rules out most sites. */
  allKeys: string;
}

interface SearchName {
  nameKey: string;
}

export interface SearchIndex {
  entryBySite: ReadonlyMap<IndexedSite, SiteEntry>;
  /** The entries whose `allKeys` contains every one of `keys`. */
  findEntries: (keys: readonly string[]) => SiteEntry[];
  /** The distinct site, area and station names that a spelling correction can offer. */
  getNames: () => SearchName[];
}

const LEADING_MOUNT = /^Mount /;

function createSiteTexts(field: SiteText['field'], text: string): SiteText[] {
  return listTextSpellings(text).map((wordKeys) => {
    let offset = 0;
    const wordBoundaries = [0].concat(wordKeys.map(({ length }) => (offset += length)));
    return { field, key: wordKeys.join(''), wordBoundaries };
  });
}

/** An area matches both as the regulator writes it ("NE Tasmania") and as the app shows it. */
function listSiteTexts({ name, licenceArea, officialName }: IndexedSite): SiteText[] {
  const area = licenceArea ?? '';
  const displayedArea = describeAreaServed(area);
  return createSiteTexts('name', name).concat(
    createSiteTexts('licenceArea', area),
    displayedArea === area ? [] : createSiteTexts('licenceArea', displayedArea),
    createSiteTexts('officialName', officialName ?? ''),
  );
}

function createTransmitterEntry(
  transmitter: Transmitter,
  cache: ServiceKeysCache,
): TransmitterEntry {
  const { callSignKey, keywords, joinedKeywords } = getServiceKeys(transmitter, cache);
  const frequencyText = transmitter.frequencyValue.toFixed(3);
  const fmDigits =
    transmitter.type === 'FM' ? String(Math.round(transmitter.frequencyValue * 10)) : '';
  const allKeys = `${joinedKeywords} ${frequencyText} ${fmDigits}`;
  return { transmitter, keywords, callSignKey, frequencyText, fmDigits, allKeys };
}

function compareByTypeAndPower(first: Transmitter, second: Transmitter): number {
  return (
    TRANSMITTER_TYPES.indexOf(first.type) - TRANSMITTER_TYPES.indexOf(second.type) ||
    (second.powerWatts ?? 0) - (first.powerWatts ?? 0)
  );
}

function createSiteEntry(site: IndexedSite, cache: ServiceKeysCache): SiteEntry {
  const texts = listSiteTexts(site);
  const stateKey = site.state?.toLowerCase() ?? '';
  const transmitterEntries = [...site.transmitters]
    .sort(compareByTypeAndPower)
    .map((transmitter) => createTransmitterEntry(transmitter, cache));
  const siteKeys = texts.map(({ key }) => key).join(' ');
  const transmitterKeys = transmitterEntries.map((entry) => entry.allKeys).join(' ');
  const allKeys = [siteKeys, stateKey, transmitterKeys].join(' ');
  return { site, texts, stateKey, transmitterEntries, siteKeys, allKeys };
}

function listNames({ name, licenceArea, transmitters }: IndexedSite): string[] {
  return [
    name,
    name.replace(LEADING_MOUNT, ''),
    ...(licenceArea?.split(', ') ?? []),
    ...transmitters.flatMap(({ stationName }) => stationName ?? []),
  ];
}

function listDistinctNames(sites: readonly IndexedSite[]): SearchName[] {
  const nameKeys = new Set([...new Set(sites.flatMap(listNames))].map(createSearchKey));
  return [...nameKeys].map((nameKey) => ({ nameKey }));
}

/** Caches each result, so a query filters the entries of an earlier one that starts the same way. */
function createEntryFinder(entries: SiteEntry[]): SearchIndex['findEntries'] {
  const cache = new Map<string, SiteEntry[]>();
  return function findEntries(keys): SiteEntry[] {
    const lastKey = keys.at(-1);
    if (lastKey === undefined) return entries;
    const cacheKey = keys.join(' ');
    const matchingEntries =
      cache.get(cacheKey) ??
      findEntries(keys.slice(0, -1)).filter((entry) => entry.allKeys.includes(lastKey));
    cache.set(cacheKey, matchingEntries);
    return matchingEntries;
  };
}

export function buildSearchIndex(sites: readonly IndexedSite[]): SearchIndex {
  const serviceKeysCache: ServiceKeysCache = new Map();
  const entryBySite = new Map(sites.map((site) => [site, createSiteEntry(site, serviceKeysCache)]));
  let names: SearchName[] | undefined;
  return {
    entryBySite,
    findEntries: createEntryFinder([...entryBySite.values()]),
    getNames: () => (names ??= listDistinctNames(sites)),
  };
}
