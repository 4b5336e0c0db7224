import { matchesTypeFilters, type Transmitter, type TypeFilter } from '@/domain/sites/site';
import { hasSelectedType, type IndexedSite } from '@/domain/sites/site-index';

import type { SiteEntry, SiteText, TransmitterEntry } from './search-index';
import { isGenericKeyword, type QueryReading, type SearchTerm } from './search-query';

export type SearchMatch =
  | { field: SiteText['field']; transmitter?: undefined }
  | { field: 'transmitter'; transmitter: Transmitter };

export interface SiteMatch {
  site: IndexedSite;
  /** Lower is better. */
  rank: number;
  reason: SearchMatch;
  /** Whether the query names a radio station, by its name, call sign, frequency or block. */
  isStation: boolean;
}

/** Whole words of a name or area, or a transmitter's keyword or exact frequency. */
export const EXACT_RANK = 0;
/** The start of a word in a name or area, or of a frequency; either end of a call sign. */
const PREFIX_RANK = 1;
/** Text in an address, or inside a word or call sign. */
const SUBSTRING_RANK = 2;
const NO_MATCH = Infinity;
/** Breaks a tie in favour of a site's own text: "lofty" is Mount Lofty before the station Lofty. */
const TRANSMITTER_RANK_OFFSET = 0.5;

/** How well one term matches the text of a site, apart from its transmitters. */
interface TextMatch {
  term: SearchTerm;
  rank: number;
  field: SiteText['field'];
}

/** Only a phrase matches inside a word: separate terms would do so by chance. */
function rankText(
  { field, key, wordBoundaries }: SiteText,
  termKey: string,
  isPhrase: boolean,
): number {
  let rank = NO_MATCH;
  for (
    let offset = key.indexOf(termKey);
    offset !== -1;
    offset = key.indexOf(termKey, offset + 1)
  ) {
    if (isPhrase) rank = Math.min(rank, SUBSTRING_RANK);
    if (!wordBoundaries.includes(offset)) continue;
    if (field === 'officialName') return SUBSTRING_RANK;
    if (wordBoundaries.includes(offset + termKey.length)) return EXACT_RANK;
    rank = PREFIX_RANK;
  }
  return rank;
}

function matchSiteText(entry: SiteEntry, term: SearchTerm, isPhrase: boolean): TextMatch {
  const isState = !isPhrase && term.key === entry.stateKey;
  let best: TextMatch = { term, rank: isState ? SUBSTRING_RANK : NO_MATCH, field: 'name' };
  if (term.isKeywordOnly || !entry.siteKeys.includes(term.key)) return best;
  for (const text of entry.texts) {
    const rank = rankText(text, term.key, isPhrase);
    if (rank < best.rank) best = { term, rank, field: text.field };
  }
  return best;
}

function rankTransmitter(entry: TransmitterEntry, { key, isKeywordOnly }: SearchTerm): number {
  if (!entry.allKeys.includes(key)) return NO_MATCH;
  if (entry.keywords.includes(key)) return EXACT_RANK;
  if (isKeywordOnly) return NO_MATCH;
  const { transmitter, frequencyText, callSignKey } = entry;
  if (frequencyText.startsWith(key) && key.length >= frequencyText.indexOf('.')) {
    // An FM frequency is complete only with its decimal: "96" may be the start of 96.1.
    const isComplete = transmitter.type !== 'FM' || key.includes('.');
    return isComplete && Number(key) === transmitter.frequencyValue ? EXACT_RANK : PREFIX_RANK;
  }
  if (callSignKey.startsWith(key) || callSignKey.endsWith(key)) return PREFIX_RANK;
  return callSignKey.includes(key) || entry.fmDigits === key ? SUBSTRING_RANK : NO_MATCH;
}

/** A term that is only a type, or that also names the site, identifies no station. */
function identifiesStation(textMatches: readonly TextMatch[], entry: TransmitterEntry): boolean {
  return (
    entry.transmitter.type !== 'DTV' &&
    textMatches.some(
      ({ term, rank }) =>
        rank !== EXACT_RANK &&
        !isGenericKeyword(term.key) &&
        rankTransmitter(entry, term) === EXACT_RANK,
    )
  );
}

/** The field that a row must show to explain the match: the address, if any term needs it. */
function findWeakestField(textMatches: readonly TextMatch[]): SiteText['field'] {
  return textMatches.reduce((weakest, match) => (match.rank > weakest.rank ? match : weakest))
    .field;
}

/** Every one of `terms` must match the site, or the same transmitter of `types`. Their ranks add. */
function matchTerms(
  entry: SiteEntry,
  terms: SearchTerm[],
  types: readonly TypeFilter[],
): SiteMatch {
  const textMatches = terms.map((term) => matchSiteText(entry, term, terms.length === 1));
  let bestRank = textMatches.reduce((sum, { rank }) => sum + rank, 0);
  let bestEntry: TransmitterEntry | undefined;
  for (const candidate of entry.transmitterEntries) {
    if (bestRank === EXACT_RANK) break;
    if (!matchesTypeFilters(candidate.transmitter, types)) continue;
    const candidateRank = textMatches.reduce(
      (sum, { term, rank }) => sum + Math.min(rank, rankTransmitter(candidate, term)),
      0,
    );
    if (candidateRank >= bestRank) continue;
    bestRank = candidateRank;
    bestEntry = candidate;
  }
  return {
    site: entry.site,
    rank: bestRank,
    reason: bestEntry
      ? { field: 'transmitter', transmitter: bestEntry.transmitter }
      : { field: findWeakestField(textMatches) },
    isStation: bestEntry !== undefined && identifiesStation(textMatches, bestEntry),
  };
}

function rankReading({ terms, correctionRank }: QueryReading, { rank, reason }: SiteMatch): number {
  if (correctionRank !== undefined) return rank === EXACT_RANK ? correctionRank : NO_MATCH;
  // "mount w" ranks Mount William, a phrase, above Mount Dundas in Western Victoria.
  return rank * terms.length + (reason.transmitter ? TRANSMITTER_RANK_OFFSET : 0);
}

type EntryFilter = (entry: SiteEntry) => boolean;

/** A phrase matches anywhere in a site's text, so that text needs no ranking. */
function createPhraseFilter(phrase: SearchTerm, types: readonly TypeFilter[]): EntryFilter {
  function matchesTransmitter(candidate: TransmitterEntry): boolean {
    return (
      rankTransmitter(candidate, phrase) !== NO_MATCH &&
      matchesTypeFilters(candidate.transmitter, types)
    );
  }
  return (entry) =>
    entry.siteKeys.includes(phrase.key)
      ? hasSelectedType(entry.site, types)
      : entry.transmitterEntries.some(matchesTransmitter);
}

/** Accepts a site that matches `reading` and has a transmitter of `types`, quicker than ranking it. */
export function createEntryFilter(
  { terms, correctionRank }: QueryReading,
  types: readonly TypeFilter[],
): EntryFilter {
  const phrase = terms.length === 1 ? terms[0] : undefined;
  if (phrase && correctionRank === undefined) return createPhraseFilter(phrase, types);
  const maxRank = correctionRank === undefined ? SUBSTRING_RANK : EXACT_RANK;
  return (entry) => {
    const transmitterTerms = terms.filter(
      (term) => matchSiteText(entry, term, term === phrase).rank > maxRank,
    );
    if (transmitterTerms.length === 0) return hasSelectedType(entry.site, types);
    return entry.transmitterEntries.some(
      (candidate) =>
        transmitterTerms.every((term) => rankTransmitter(candidate, term) <= maxRank) &&
        matchesTypeFilters(candidate.transmitter, types),
    );
  };
}

/** The site's best match of `readings`, of which `createEntryFilter` must accept at least one. */
export function findBestMatch(
  entry: SiteEntry,
  readings: readonly QueryReading[],
  types: readonly TypeFilter[],
): SiteMatch {
  let bestMatch: SiteMatch | undefined;
  for (const reading of readings) {
    if (!reading.terms.every(({ key }) => entry.allKeys.includes(key))) continue;
    const match = matchTerms(entry, reading.terms, types);
    match.rank = rankReading(reading, match);
    if (match.rank < PREFIX_RANK) return match;
    if (!bestMatch || match.rank < bestMatch.rank) bestMatch = match;
  }
  if (!bestMatch) throw new Error(`Site ${entry.site.id} matches none of readings`);
  return bestMatch;
}
