import { calculateBearingDeg, calculateDistanceKm, type Coordinates } from '@/domain/geo/geodesy';
import { assessBearingQuality, MAX_PRECISE_ACCURACY_M, type Position } from '@/domain/geo/position';
import type { AntennaSetup, Mounting } from '@/domain/reception/antenna-setup';
import { getNetworkName } from '@/domain/reception/tv-networks';
import { describeAreaServed } from '@/domain/sites/regulator-codes';
import type { Polarisation, Transmitter } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import {
  formatBearing,
  formatCompassPoint,
  formatDirection,
  formatDistance,
  formatNumber,
  joinDetails,
} from '@/features/common/text/format';

import { TYPE_LABELS } from './type-labels';

export const BEST_FOR_TV_LABEL = 'Best for TV';

export const IN_BAND_LINK_WARNING =
  'This is a relay link to another transmitter, not a service for viewers.';

export const POLARISATION_LABELS: Record<Polarisation, string> = {
  H: 'Horizontal',
  V: 'Vertical',
  M: 'Mixed',
};

export const MOUNTING_LABELS: Record<Mounting, string> = {
  ...POLARISATION_LABELS,
  M: 'Mixed: either way works',
  both: 'Horizontal or vertical',
  unknown: 'Polarisation not listed',
};

/** "Horizontal · VHF" */
export function summariseSetup({ mounting, bands }: AntennaSetup): string {
  return joinDetails(MOUNTING_LABELS[mounting], bands.join(' + '));
}

/** The network, else the station name, else the call sign. */
export function findServiceName(transmitter: Transmitter): string | null {
  return getNetworkName(transmitter) ?? transmitter.stationName ?? transmitter.callSign;
}

/** The service's name, or its type when it has none. */
export function getTransmitterName(transmitter: Transmitter): string {
  return findServiceName(transmitter) ?? TYPE_LABELS[transmitter.type];
}

/** "RF 12" for TV, "Block 9A" for digital radio, otherwise `null`. */
export function formatChannel({ type, channel }: Transmitter): string | null {
  if (channel === null) return null;
  return type === 'DAB' ? `Block ${channel}` : `RF ${channel}`;
}

export function describeSiteArea(site: IndexedSite): string | null {
  return site.licenceArea === null ? null : describeAreaServed(site.licenceArea);
}

interface OffsetText {
  /** "21.7 km", or "About 22 km" from an approximate position. */
  distance: string;
  /** "359° N", or "roughly N" when the position error makes degrees meaningless. */
  bearing: string;
  /** "north", for sentences and screen readers. */
  direction: string;
  isBearingExact: boolean;
}

/** The distance and bearing to `destination`, with no more precision than `origin` has. */
export function formatOffset(origin: Coordinates | Position, destination: Coordinates): OffsetText {
  const distanceKm = calculateDistanceKm(origin, destination);
  const bearingDeg = calculateBearingDeg(origin, destination);
  const position = 'accuracyM' in origin ? origin : null;
  const distance =
    (position?.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M
      ? `About ${formatNumber(Math.max(1, Math.round(distanceKm)))} km`
      : formatDistance(distanceKm);
  const bearingQuality = position ? assessBearingQuality(position, distanceKm) : 'good';
  const bearing = {
    good: formatBearing(bearingDeg),
    approximate: `roughly ${formatCompassPoint(bearingDeg)}`,
    'too-close': 'close by',
  }[bearingQuality];
  const direction = bearingQuality === 'too-close' ? 'away' : formatDirection(bearingDeg);
  return { distance, bearing, direction, isBearingExact: bearingQuality === 'good' };
}

/** "21.7 km north", for sentences and screen readers. */
export function describeOffset(origin: Coordinates, destination: Coordinates): string {
  const { distance, direction } = formatOffset(origin, destination);
  return `${distance.toLowerCase()} ${direction}`;
}
