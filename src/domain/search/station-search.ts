import type { Transmitter } from '@/domain/sites/site';
import type { SiteIndex } from '@/domain/sites/site-index';
import { sortSites, type SiteListFilters } from '@/domain/sites/site-list';

import { findSiteMatches } from './site-search';

/**
 * The candidates of "Best for <station>": the radio transmitters that `query` names best, one for
 * each site, at any distance. There are none if a nearer site matches as well in another way, since
 * one word can be a station in one state and a town in another.
 */
export function listMatchingStationTransmitters(
  siteIndex: SiteIndex,
  { query = '', types = [], origin }: Partial<SiteListFilters>,
): Transmitter[] {
  if (query.trim() === '') return [];
  const { sites, rankSite } = findSiteMatches(siteIndex, query, types);
  const matches = sites.map(rankSite);
  const stationRank = matches.reduce(
    (bestRank, { rank, isStation }) => (isStation ? Math.min(bestRank, rank) : bestRank),
    Infinity,
  );
  if (stationRank === Infinity) return [];
  const bestMatches = matches.filter(({ rank }) => rank <= stationRank);
  const [firstSite] = sortSites(
    bestMatches.map(({ site }) => site),
    { origin },
  );
  const stationMatches = bestMatches.filter(({ isStation }) => isStation);
  if (!stationMatches.some(({ site }) => site === firstSite)) return [];
  return stationMatches.flatMap(({ reason }) => reason.transmitter ?? []);
}

function isSameStation(first: Transmitter, second: Transmitter): boolean {
  if (first.id === second.id) return true;
  const hasSameName =
    first.stationName !== undefined &&
    first.stationName.toLowerCase() === second.stationName?.toLowerCase();
  // Multiplexes of one category share a name, but each block carries other stations.
  if (first.type === 'DAB' || second.type === 'DAB')
    return hasSameName && first.channel === second.channel;
  return hasSameName || (first.callSign !== null && first.callSign === second.callSign);
}

/** `transmitter`, and every other one with its station name or call sign. */
export function listSameStationTransmitters(
  siteIndex: SiteIndex,
  transmitter: Transmitter,
): Transmitter[] {
  return siteIndex.sites.flatMap((site) =>
    site.transmitters.filter((candidate) => isSameStation(transmitter, candidate)),
  );
}
