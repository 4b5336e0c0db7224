import {
  matchesTypeFilters,
  type Transmitter,
  type TransmitterType,
  type TypeFilter,
} from './site';
import type { IndexedSite } from './site-index';

/** A site, and the service on it that the user selected. */
export interface SiteTarget {
  siteId: string;
  type?: TransmitterType;
  /** The transmitter that a search matched. */
  transmitterId?: string;
}

/** Targets `matchedTransmitter`, or else the first type of `site` that `typeFilters` select. */
export function createSiteTarget(
  site: IndexedSite,
  typeFilters: readonly TypeFilter[],
  matchedTransmitter?: Transmitter,
): SiteTarget {
  if (matchedTransmitter) {
    return { siteId: site.id, type: matchedTransmitter.type, transmitterId: matchedTransmitter.id };
  }
  const selectedTypes = site.transmitters
    .filter((transmitter) => matchesTypeFilters(transmitter, typeFilters))
    .map((transmitter) => transmitter.type);
  return { siteId: site.id, type: site.types.find((type) => selectedTypes.includes(type)) };
}
