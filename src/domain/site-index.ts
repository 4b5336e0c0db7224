import { convertToUnitVector, type UnitVector } from './geodesy';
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
  /** The `createTypeFilterMask` of every type filter that selects this site. */
  typeFilterMask: number;
  /** Whether another site has the same `nameKey`. */
  isNameShared: boolean;
  /** The search key of `name`. */
  nameKey: string;
  unitVector: UnitVector;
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

/** One bit for each of `typeFilters`, so that testing a site against them is one operation. */
export function createTypeFilterMask(typeFilters: readonly TypeFilter[]): number {
  return typeFilters.reduce((mask, type) => mask | (1 << TYPE_FILTERS.indexOf(type)), 0);
}

function indexSite(site: Site, transmitters: Transmitter[]): IndexedSite {
  const presentTypes = transmitters.map((transmitter) => transmitter.type);
  const types = TRANSMITTER_TYPES.filter((type) => presentTypes.includes(type));
  const hasTemporaryLicence = transmitters.some((transmitter) => transmitter.temporary);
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
    types,
    hasTemporaryLicence,
    typeFilterMask: createTypeFilterMask(hasTemporaryLicence ? [...types, 'TEMPORARY'] : types),
    isNameShared: false,
    nameKey: createSearchKey(site.name),
    unitVector: convertToUnitVector(site),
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
