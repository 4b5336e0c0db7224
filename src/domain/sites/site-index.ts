import { convertToUnitVector, type UnitVector } from '@/domain/geo/geodesy';
import { buildSearchIndex, type SearchIndex } from '@/domain/search/search-index';

import {
  TRANSMITTER_TYPES,
  type Site,
  type Transmitter,
  type TransmitterType,
  type TypeFilter,
} from './site';

/** A site with its transmitters and the values that queries would otherwise recompute. */
export interface IndexedSite extends Site {
  transmitters: Transmitter[];
  /** In primary order. */
  types: TransmitterType[];
  hasTemporaryLicence: boolean;
  /** `name` in lower case. */
  sortKey: string;
  unitVector: UnitVector;
}

export interface SiteIndex {
  /** Sorted by name. */
  sites: IndexedSite[];
  siteById: Map<string, IndexedSite>;
  transmittersByLicenceNumber: ReadonlyMap<string | null, Transmitter[]>;
  /** The first call builds the index, so that a launch does not. */
  getSearchIndex: () => SearchIndex;
}

function groupTransmitters(
  transmitters: readonly Transmitter[],
  field: 'siteId' | 'licenceNumber',
): Map<string | null, Transmitter[]> {
  const groups = new Map<string | null, Transmitter[]>();
  for (const transmitter of transmitters) {
    const group = groups.get(transmitter[field]);
    if (group) group.push(transmitter);
    else groups.set(transmitter[field], [transmitter]);
  }
  return groups;
}

function indexSite(site: Site, transmitters: Transmitter[]): IndexedSite {
  const presentTypes = transmitters.map((transmitter) => transmitter.type);
  // Naming each field gives every site one object shape; a spread makes later queries slower.
  return {
    id: site.id,
    source: site.source,
    name: site.name,
    officialName: site.officialName,
    latitude: site.latitude,
    longitude: site.longitude,
    licenceArea: site.licenceArea,
    state: site.state,
    createdAt: site.createdAt,
    updatedAt: site.updatedAt,
    transmitters,
    types: TRANSMITTER_TYPES.filter((type) => presentTypes.includes(type)),
    hasTemporaryLicence: transmitters.some((transmitter) => transmitter.temporary),
    sortKey: site.name.toLowerCase(),
    unitVector: convertToUnitVector(site),
  };
}

/** Names that start with a digit, such as "10 km N of Keith", come last. */
export function compareByName(first: IndexedSite, second: IndexedSite): number {
  const isFirstNumeric = first.sortKey < 'a';
  const isSecondNumeric = second.sortKey < 'a';
  if (isFirstNumeric !== isSecondNumeric) return isFirstNumeric ? 1 : -1;
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export function getTransmittersOfType(site: IndexedSite, type: TransmitterType): Transmitter[] {
  return site.transmitters.filter((transmitter) => transmitter.type === type);
}

/** `typeFilters` are combined with OR. An empty array selects every site. */
export function hasSelectedType(site: IndexedSite, typeFilters: readonly TypeFilter[]): boolean {
  return (
    typeFilters.length === 0 ||
    typeFilters.some((type) =>
      type === 'TEMPORARY' ? site.hasTemporaryLicence : site.types.includes(type),
    )
  );
}

export function buildSiteIndex(
  sites: readonly Site[],
  transmitters: readonly Transmitter[],
): SiteIndex {
  const transmittersBySiteId = groupTransmitters(transmitters, 'siteId');
  const indexedSites = sites
    .map((site) => indexSite(site, transmittersBySiteId.get(site.id) ?? []))
    .sort(compareByName);
  let searchIndex: SearchIndex | undefined;
  return {
    sites: indexedSites,
    siteById: new Map(indexedSites.map((site) => [site.id, site])),
    transmittersByLicenceNumber: groupTransmitters(transmitters, 'licenceNumber'),
    getSearchIndex: () => (searchIndex ??= buildSearchIndex(indexedSites)),
  };
}
