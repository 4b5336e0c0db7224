import { describeAreaServed } from './regulator-codes';
import { createSearchKey } from './search-key';
import type { Transmitter, TransmitterType } from './site';
import type { IndexedSite } from './site-index';

/** "702", "105.7", "105,7 MHz", "702 AM", "FM 105.7". The unit may be partly typed. */
const FREQUENCY_QUERY = /^(fm|am)?\s*(\d{2,4})(?:([.,])(\d{0,3}))?\s*(mh?z?|kh?z?|fm?|am?)?$/i;
const KILOHERTZ_UNIT = /^[ak]/i;
/** "RF 12", "UHF 35", "block 9A". Not "channel 7", which usually means the network. */
const CHANNEL_QUERY = /^(rf|[uv]hf|block)\s*(?:ch(?:annel)?)?\s*(\d{1,2}[a-d]?)$/i;
/** "Orange NSW", "Maryborough, Qld" */
const PLACE_AND_STATE_QUERY = /^(.*[a-z])[\s,]+(act|nsw|nt|qld|sa|tas|vic|wa)$/i;

/** A site as searchable text. */
export interface SearchFields {
  /** The search keys of the names, area and call signs, joined by spaces, which no key contains. */
  keys: string;
  /** The tuning token of each transmitter. */
  tuning: string;
  /** Verbatim, for a query whose punctuation carries its meaning. */
  name: string;
}

/** Matches a site whose `field` contains `substring`. */
export interface SearchPattern {
  field: keyof SearchFields;
  substring: string;
}

function createChannelToken(type: TransmitterType, channel: string): string {
  return `[${type}${channel.toUpperCase()}]`;
}

/**
 * "MHz:226.500[DTV12]", which contains the pattern of each step of typing the frequency: ":226."
 * and ":226.5".
 */
export function createTuningToken(transmitter: Transmitter): string {
  const { type, channel, frequencyValue, frequencyUnit } = transmitter;
  const channelToken = channel === null ? '' : createChannelToken(type, channel);
  return `${frequencyUnit}:${frequencyValue.toFixed(3)}${channelToken}`;
}

export function createSearchFields(site: IndexedSite): SearchFields {
  const callSigns = site.transmitters.map(({ callSign }) => callSign);
  const displayedArea = site.licenceArea && describeAreaServed(site.licenceArea);
  const texts = new Set([
    site.name,
    site.officialName,
    site.licenceArea,
    displayedArea,
    ...callSigns,
  ]);
  return {
    keys: [...texts].map((text) => createSearchKey(text ?? '')).join(' '),
    tuning: site.transmitters.map(createTuningToken).join(' '),
    name: site.name,
  };
}

function parseUnit(unitText: string | undefined): Transmitter['frequencyUnit'] | '' {
  if (unitText === undefined) return '';
  return KILOHERTZ_UNIT.test(unitText) ? 'kHz' : 'MHz';
}

function parseTextPatterns(text: string): SearchPattern[] {
  const key = createSearchKey(text);
  // "mtlofty" has no word boundary after "mt", and "MTN" is a call sign.
  const substrings = key.startsWith('mt') ? [key, `mount${key.slice(2)}`] : [key];
  return substrings.map((substring) => ({ field: 'keys', substring }));
}

function parseChannelPatterns(text: string): SearchPattern[] {
  const [, prefix, channel] = CHANNEL_QUERY.exec(text) ?? [];
  if (channel === undefined) return [];
  const type = prefix?.toLowerCase() === 'block' ? 'DAB' : 'DTV';
  return [{ field: 'tuning', substring: createChannelToken(type, channel) }];
}

/** The readings of `query`. A site matches if any one of them does. */
export function parseSearchPatterns(query: string): SearchPattern[] {
  const text = query.trim();
  const verbatimPattern: SearchPattern = { field: 'name', substring: text };
  if (createSearchKey(text) === '') return [verbatimPattern];

  const textPatterns = parseTextPatterns(text);
  const frequencyMatch = FREQUENCY_QUERY.exec(text);
  if (frequencyMatch === null) return [...textPatterns, ...parseChannelPatterns(text)];

  const [, prefix, integerDigits, decimalSeparator, fractionDigits = '', suffix] = frequencyMatch;
  const substring = `${parseUnit(suffix ?? prefix)}:${integerDigits}.${fractionDigits}`;
  // The key of "105.7" would match the street number 1057.
  return [{ field: 'tuning', substring }, ...(decimalSeparator ? [verbatimPattern] : textPatterns)];
}

export function parsePlaceAndState(query: string): { placeName: string; state: string } | null {
  const [, placeName, state] = PLACE_AND_STATE_QUERY.exec(query.trim()) ?? [];
  return placeName && state ? { placeName, state: state.toUpperCase() } : null;
}
