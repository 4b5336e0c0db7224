import type { Coordinates } from '@/domain/geo/geodesy';
import { calculateSiteOffset, type SiteOffset } from '@/domain/sites/co-location';
import type { Transmitter, TransmitterType } from '@/domain/sites/site';
import { getTransmittersOfType, type IndexedSite } from '@/domain/sites/site-index';

import { calculateDiffractionLossDb } from './diffraction';
import {
  createSmoothEarthPath,
  MAX_PATH_LENGTH_KM,
  traceSignalPath,
  type SignalPath,
} from './signal-path';
import type { Terrain } from './terrain';
import { calculatePowerScoreDb, isBroadcastService } from './tv-signal';

const MIN_PATH_LENGTH_KM = 0.1;

export interface SignalEstimate extends SiteOffset {
  /** The transmitter that is scored. */
  transmitter: Transmitter;
  /** −∞ if the power is unknown. */
  signalScoreDb: number;
  /** `null` for AM, beyond `MAX_PATH_LENGTH_KM`, and where the terrain is unknown. */
  signalPath: SignalPath | null;
}

/** The upper median by power, or `null` if no power is known. */
function findMedianTransmitter(transmitters: readonly Transmitter[]): Transmitter | null {
  const sortedTransmitters = transmitters
    .filter(({ powerWatts }) => powerWatts)
    .sort(
      (first, second) => (calculatePowerScoreDb(first) ?? 0) - (calculatePowerScoreDb(second) ?? 0),
    );
  return sortedTransmitters[Math.floor(sortedTransmitters.length / 2)] ?? null;
}

/** Scores `transmitter`, which is at `site`, for TV and radio alike. See docs/reception.md. */
export function estimateSignal(
  site: IndexedSite,
  transmitter: Transmitter,
  origin: Coordinates,
  terrain: Terrain | null,
): SignalEstimate {
  const { distanceKm, bearingDeg } = calculateSiteOffset(origin, site);
  let signalPath: SignalPath | null = null;
  let signalScoreDb =
    (calculatePowerScoreDb(transmitter) ?? -Infinity) -
    30 * Math.log10(Math.max(distanceKm, MIN_PATH_LENGTH_KM));

  // An AM ground wave follows the terrain.
  if (terrain && transmitter.type !== 'AM') {
    const isInRange = distanceKm <= MAX_PATH_LENGTH_KM;
    if (isInRange) signalPath = traceSignalPath(site, transmitter, origin, terrain);
    const path = isInRange ? signalPath : createSmoothEarthPath(site, transmitter, origin);
    if (path) signalScoreDb -= calculateDiffractionLossDb(path);
  }
  return { site, distanceKm, bearingDeg, transmitter, signalScoreDb, signalPath };
}

/** Scores `site` by its median transmitter of `type`, or returns `null` if it has none. */
export function estimateSiteSignal(
  site: IndexedSite,
  type: TransmitterType,
  origin: Coordinates,
  terrain: Terrain | null,
): SignalEstimate | null {
  const transmitters = getTransmittersOfType(site, type);
  const transmitter =
    findMedianTransmitter(transmitters.filter(isBroadcastService)) ?? transmitters[0];
  return transmitter ? estimateSignal(site, transmitter, origin, terrain) : null;
}

/** Strongest first, then nearest. */
export function compareEstimates(first: SignalEstimate, second: SignalEstimate): number {
  return first.signalScoreDb === second.signalScoreDb
    ? first.distanceKm - second.distanceKm
    : second.signalScoreDb - first.signalScoreDb;
}
