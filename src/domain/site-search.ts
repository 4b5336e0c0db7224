import { createSearchKey } from './search-key';
import type { Transmitter, TransmitterType } from './site';
import type { IndexedSite, SiteIndex } from './site-index';

/** "702", "105.7", "105,7 MHz", "702 AM", "FM 105.7" */
const FREQUENCY_QUERY = /^(fm|am)?\s*(\d{2,4})(?:([.,])(\d{0,3}))?\s*(mh?z?|kh?z?|fm?|am?)?$/i;

interface ParsedQuery {
  /** Alternative search keys; any one may match. */
  keys: string[];
  /** Text to find verbatim in a name, for a query whose punctuation carries its meaning. */
  literalText: string | null;
  /** The typed digits are a prefix: "105" covers [105, 106) and "105.7" covers [105.7, 105.8). */
  frequencyRange: { min: number; max: number; unit: Transmitter['frequencyUnit'] | null } | null;
}

export type SearchMatch =
  | { field: 'name' | 'officialName' | 'licenceArea' }
  | { field: 'transmitter'; transmitter: Transmitter };

/** `unitText` is a unit or a band, and may be partly typed. */
function parseUnit(unitText: string | undefined): Transmitter['frequencyUnit'] | null {
  if (unitText === undefined) return null;
  return /^[ak]/i.test(unitText) ? 'kHz' : 'MHz';
}

function parseQuery(query: string): ParsedQuery {
  const text = query.trim();
  const key = createSearchKey(text);
  if (key === '') return { keys: [], literalText: text, frequencyRange: null };

  const frequencyMatch = FREQUENCY_QUERY.exec(text);
  if (frequencyMatch === null) {
    // "mtlofty" has no word boundary after "mt", and "MTN" is a call sign: try both readings.
    const keys = key.startsWith('mt') ? [key, `mount${key.slice(2)}`] : [key];
    return { keys, literalText: null, frequencyRange: null };
  }

  const [, prefix, integerDigits, decimalSeparator, fractionDigits = '', suffix] = frequencyMatch;
  const scale = 10 ** fractionDigits.length;
  const scaledValue = Number(integerDigits + fractionDigits);
  const frequencyRange = {
    min: scaledValue / scale,
    max: (scaledValue + 1) / scale,
    unit: parseUnit(suffix ?? prefix),
  };
  // The key of "105.7" would match the street number 1057.
  return decimalSeparator
    ? { keys: [], literalText: text, frequencyRange }
    : { keys: [key], literalText: null, frequencyRange };
}

function includesAnyKey(searchKey: string, keys: readonly string[]): boolean {
  for (const key of keys) {
    if (searchKey.includes(key)) return true;
  }
  return false;
}

function findByFrequency(
  site: IndexedSite,
  { frequencyRange }: ParsedQuery,
): Transmitter | undefined {
  if (frequencyRange === null) return undefined;
  const { min, max, unit } = frequencyRange;
  return site.transmitters.find(
    ({ frequencyValue, frequencyUnit }) =>
      frequencyValue >= min && frequencyValue < max && (unit === null || unit === frequencyUnit),
  );
}

function findByCallSign(site: IndexedSite, { keys }: ParsedQuery): Transmitter | undefined {
  return site.transmitters.find(({ callSign }) =>
    includesAnyKey(createSearchKey(callSign ?? ''), keys),
  );
}

/** The sites whose name, official name, area, call sign or frequency matches, in name order. */
export function searchSites(siteIndex: SiteIndex, query: string): IndexedSite[] {
  if (query.trim() === '') return siteIndex.sites;
  const parsedQuery = parseQuery(query);
  const { keys, literalText } = parsedQuery;
  return siteIndex.sites.filter(
    (site) =>
      includesAnyKey(site.searchKey, keys) ||
      (literalText !== null && site.name.includes(literalText)) ||
      findByFrequency(site, parsedQuery) !== undefined,
  );
}

/** Why `searchSites` returned `site` for `query`. */
export function findSearchMatch(site: IndexedSite, query: string): SearchMatch {
  const parsedQuery = parseQuery(query);
  const { keys } = parsedQuery;
  const frequencyMatch = findByFrequency(site, parsedQuery);
  if (frequencyMatch) return { field: 'transmitter', transmitter: frequencyMatch };

  const field = (['name', 'licenceArea', 'officialName'] as const).find((candidate) =>
    includesAnyKey(createSearchKey(site[candidate] ?? ''), keys),
  );
  if (field) return { field };

  const callSignMatch = findByCallSign(site, parsedQuery);
  return callSignMatch ? { field: 'transmitter', transmitter: callSignMatch } : { field: 'name' };
}

/** The type of the transmitter that matched `query`, if a call sign or frequency matched. */
export function findMatchedType(site: IndexedSite, query: string): TransmitterType | undefined {
  const match = findSearchMatch(site, query);
  return match.field === 'transmitter' ? match.transmitter.type : undefined;
}
