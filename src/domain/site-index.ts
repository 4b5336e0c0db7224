import { createSearchKey } from './search-key';
import { TRANSMITTER_TYPES, type Site, type Transmitter, type TransmitterType } from './site';

/** A site with its transmitters and the values that queries would otherwise recompute. */
export interface IndexedSite extends Site {
  transmitters: Transmitter[];
  /** In primary order. */
  types: TransmitterType[];
  hasTemporaryLicence: boolean;
  /** Whether another site has the same `nameKey`. */
  isNameShared: boolean;
  /** The search key of `name`. */
  nameKey: string;
  /** The search keys of the names, area and call signs, joined by spaces, which no key contains. */
  searchKey: string;
}

export interface SiteIndex {
  /** Sorted by name. */
  sites: IndexedSite[];
  siteById: Map<string, IndexedSite>;
  /** The official sites that carry TV. */
  tvSites: IndexedSite[];
}

function groupBySiteId(transmitters: readonly Transmitter[]): Map<string, Transmitter[]> {
  const groups = new Map<string, Transmitter[]>();
  for (const transmitter of transmitters) {
    const group = groups.get(transmitter.siteId);
    if (group) group.push(transmitter);
    else groups.set(transmitter.siteId, [transmitter]);
  }
  return groups;
}

function indexSite(site: Site, transmitters: Transmitter[]): IndexedSite {
  const presentTypes = transmitters.map((transmitter) => transmitter.type);
  const nameKey = createSearchKey(site.name);
  const otherKeys = [
    site.officialName,
    site.licenceArea,
    ...transmitters.map(({ callSign }) => callSign),
  ]
    .filter((text) => text !== null)
    .map(createSearchKey);
  return {
    ...site,
    transmitters,
    types: TRANSMITTER_TYPES.filter((type) => presentTypes.includes(type)),
    hasTemporaryLicence: transmitters.some((transmitter) => transmitter.temporary),
    isNameShared: false,
    nameKey,
    searchKey: [nameKey, ...otherKeys].join(' '),
  };
}

function compareByName(first: IndexedSite, second: IndexedSite): number {
  if (first.nameKey !== second.nameKey) return first.nameKey < second.nameKey ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export function buildSiteIndex(
  sites: readonly Site[],
  transmitters: readonly Transmitter[],
): SiteIndex {
  const transmittersBySiteId = groupBySiteId(transmitters);
  const indexedSites = sites
    .map((site) => indexSite(site, transmittersBySiteId.get(site.id) ?? []))
    .sort(compareByName);
  indexedSites.forEach((site, index) => {
    site.isNameShared =
      site.nameKey === indexedSites[index - 1]?.nameKey ||
      site.nameKey === indexedSites[index + 1]?.nameKey;
  });
  return {
    sites: indexedSites,
    siteById: new Map(indexedSites.map((site) => [site.id, site])),
    tvSites: indexedSites.filter(
      (site) => site.source === 'official' && site.types.includes('DTV'),
    ),
  };
}
