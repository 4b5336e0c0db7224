import { createSearchKey } from './search-key';
import type { Transmitter } from './site';
import type { IndexedSite } from './site-index';

/** "702", "105.7", "105,7 MHz", "702 AM", "FM 105.7". The unit may be partly typed. */
const FREQUENCY_QUERY = /^(fm|am)?\s*(\d{2,4})(?:([.,])(\d{0,3}))?\s*(mh?z?|kh?z?|fm?|am?)?$/i;
const KILOHERTZ_UNIT = /^[ak]/i;

/** A site as searchable text. */
export interface SearchFields {
  /** The search keys of the names, area and call signs, joined by spaces, which no key contains. */
  keys: string;
  frequencies: string;
  /** Verbatim, for a query whose punctuation carries its meaning. */
  name: string;
}

/** Matches a site whose `field` contains `substring`. */
export interface SearchPattern {
  field: keyof SearchFields;
  substring: string;
}

/** "MHz:105.700", which contains the pattern of each step of typing it: ":105." and ":105.7". */
export function createFrequencyToken({ frequencyValue, frequencyUnit }: Transmitter): string {
  return `${frequencyUnit}:${frequencyValue.toFixed(3)}`;
}

export function createSearchFields(site: IndexedSite): SearchFields {
  const callSigns = site.transmitters.map(({ callSign }) => callSign);
  const texts = [site.name, site.officialName, site.licenceArea, ...callSigns];
  return {
    keys: texts.map((text) => createSearchKey(text ?? '')).join(' '),
    frequencies: site.transmitters.map(createFrequencyToken).join(' '),
    name: site.name,
  };
}

function parseUnit(unitText: string | undefined): Transmitter['frequencyUnit'] | '' {
  if (unitText === undefined) return '';
  return KILOHERTZ_UNIT.test(unitText) ? 'kHz' : 'MHz';
}

/** The readings of `query`. A site matches if any one of them does. */
export function parseSearchPatterns(query: string): SearchPattern[] {
  const text = query.trim();
  const key = createSearchKey(text);
  const keyPattern: SearchPattern = { field: 'keys', substring: key };
  const verbatimPattern: SearchPattern = { field: 'name', substring: text };
  if (key === '') return [verbatimPattern];
  // "mtlofty" has no word boundary after "mt", and "MTN" is a call sign.
  if (key.startsWith('mt'))
    return [keyPattern, { field: 'keys', substring: `mount${key.slice(2)}` }];

  const frequencyMatch = FREQUENCY_QUERY.exec(text);
  if (frequencyMatch === null) return [keyPattern];
  const [, prefix, integerDigits, decimalSeparator, fractionDigits = '', suffix] = frequencyMatch;
  const substring = `${parseUnit(suffix ?? prefix)}:${integerDigits}.${fractionDigits}`;
  // The key of "105.7" would match the street number 1057.
  return [{ field: 'frequencies', substring }, decimalSeparator ? verbatimPattern : keyPattern];
}
