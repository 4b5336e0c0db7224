import { convertToUnitVector } from './geodesy';
import { createSearchKey } from './search-key';
import {
  TRANSMITTER_TYPES,
  TYPE_FILTERS,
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
  /** Whether another site has the same `nameKey`. */
  isNameShared: boolean;
  /** The search key of `name`. */
  nameKey: string;
}

/** A row index is a position in `sites`. Queries scan the compact arrays, not the site objects. */
export interface SiteIndex {
  /** Sorted by name. */
  sites: IndexedSite[];
  siteById: Map<string, IndexedSite>;
  allRowIndexes: readonly number[];
  /** Three components for each row. */
  unitVectors: Float64Array;
  /** For each row, the mask of every type filter that selects it. */
  typeFilterMasks: Uint8Array;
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

/** One bit for each of `typeFilters`, so that testing a site against them is one operation. */
export function createTypeFilterMask(typeFilters: readonly TypeFilter[]): number {
  return typeFilters.reduce((mask, type) => mask | (1 << TYPE_FILTERS.indexOf(type)), 0);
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
    isNameShared: false,
    nameKey: createSearchKey(site.name),
  };
}

/** Names that start with a digit, such as "10 km N of Keith", come last. */
function compareByName(first: IndexedSite, second: IndexedSite): number {
  const isFirstNumeric = first.nameKey < 'a';
  const isSecondNumeric = second.nameKey < 'a';
  if (isFirstNumeric !== isSecondNumeric) return isFirstNumeric ? 1 : -1;
  if (first.nameKey !== second.nameKey) return first.nameKey < second.nameKey ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export function getTransmittersOfType(site: IndexedSite, type: TransmitterType): Transmitter[] {
  return site.transmitters.filter((transmitter) => transmitter.type === type);
}

export function getSitesAtRows({ sites }: SiteIndex, rowIndexes: readonly number[]): IndexedSite[] {
  return rowIndexes.map((rowIndex) => sites[rowIndex] as IndexedSite);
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
    allRowIndexes: [...indexedSites.keys()],
    unitVectors: new Float64Array(indexedSites.flatMap(convertToUnitVector)),
    typeFilterMasks: Uint8Array.from(indexedSites, ({ types, hasTemporaryLicence }) =>
      createTypeFilterMask(hasTemporaryLicence ? [...types, 'TEMPORARY'] : types),
    ),
  };
}
