import type { Coordinates } from '@/domain/geo/geodesy';

/** In primary order: a site's first type colours its pin. */
export const TRANSMITTER_TYPES = ['DTV', 'DAB', 'FM', 'AM'] as const;
export type TransmitterType = (typeof TRANSMITTER_TYPES)[number];

/** In the order of chips and selectors. */
export const TYPE_OPTIONS = ['DTV', 'FM', 'AM', 'DAB'] as const;

/** `TEMPORARY` matches any temporary licence. */
export const TYPE_FILTERS = [...TYPE_OPTIONS, 'TEMPORARY'] as const;
export type TypeFilter = (typeof TYPE_FILTERS)[number];

/** Horizontal, vertical or mixed. */
export const POLARISATIONS = ['H', 'V', 'M'] as const;
export type Polarisation = (typeof POLARISATIONS)[number];

/** One mast. */
export interface Site extends Coordinates {
  /** `acma-<Site Id>` or `custom-<UUID>`. */
  id: string;
  source: 'official' | 'custom';
  /** The short name that locals use. It is not unique. */
  name: string;
  /** The regulator's full name; null for a custom site. */
  officialName: string | null;
  /** The distinct `areaServed` values of the site's transmitters, joined with ", ". */
  licenceArea: string | null;
  state: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface Transmitter {
  id: string;
  siteId: string;
  type: TransmitterType;
  temporary: boolean;
  callSign: string | null;
  frequencyValue: number;
  /** kHz for AM, otherwise MHz. */
  frequencyUnit: 'kHz' | 'MHz';
  /** The RF channel for TV, or the frequency block for digital radio. */
  channel: string | null;
  /** Transmitter power for AM, otherwise maximum effective radiated power (ERP). */
  powerWatts: number | null;
  antennaHeightM: number | null;
  pattern: 'omni' | 'directional' | null;
  azimuthDeg: number | null;
  polarisation: Polarisation | null;
  /** The regulator's licence area, such as "ADELAIDE RA1". */
  licenceArea: string | null;
  status: 'operating' | 'licensed' | 'cancelled' | 'expired' | null;
  licenceNumber: string | null;
  notes: string | null;
  /** The regulator's value, including codes such as "IBL". */
  areaServed: string | null;
  /** The regulator's value, including codes such as "HPON". */
  licencePurpose: string | null;
  /** "ABC", "SBS", "Seven", "Nine", "10" or "Seven and 10". */
  tvNetwork: string | null;
  /** The on-air name of a radio station. Absent when it is unknown. */
  stationName?: string;
  hoursOfOperation: string | null;
  /** YYYY-MM-DD. */
  startDate: string | null;
  /** YYYY-MM-DD, inclusive. */
  expiryDate: string | null;
}

/** `typeFilters` are combined with OR. An empty array selects every transmitter. */
export function matchesTypeFilters(
  transmitter: Transmitter,
  typeFilters: readonly TypeFilter[],
): boolean {
  return (
    typeFilters.length === 0 ||
    typeFilters.includes(transmitter.type) ||
    (transmitter.temporary && typeFilters.includes('TEMPORARY'))
  );
}

export interface Favourite {
  siteId: string;
  addedAt: string;
}
