import type { Coordinates } from '@/domain/geo/geodesy';
import { ANTENNA_BEAM_ANGLE_DEG, groupCoLocatedMasts } from '@/domain/sites/co-location';
import type { Transmitter } from '@/domain/sites/site';
import type { SiteIndex } from '@/domain/sites/site-index';

import { compareEstimates, estimateSignal, type SignalEstimate } from './signal-estimate';
import { MAX_PATH_LENGTH_KM } from './signal-path';
import { isStandbyTransmitter } from './standby';
import type { Terrain } from './terrain';
import { MIN_ALTERNATIVE_SCORE_DB } from './tv-signal';

/** Radio has no grade. */
export type StationChoice = SignalEstimate;

/**
 * The best of a station's `transmitters` at any distance, then the alternatives that may be
 * receivable. Co-located masts are one choice, and a standby is chosen only if there is no other.
 */
export function listStationChoices(
  siteIndex: SiteIndex,
  transmitters: readonly Transmitter[],
  origin: Coordinates,
  terrain: Terrain | null,
): StationChoice[] {
  const isMain = ({ transmitter }: SignalEstimate): boolean =>
    !isStandbyTransmitter(siteIndex, transmitter);
  const estimates = transmitters
    .flatMap((transmitter) => {
      const site = siteIndex.siteById.get(transmitter.siteId);
      return site ? estimateSignal(site, transmitter, origin, terrain) : [];
    })
    .sort(compareEstimates);
  const bestEstimate = estimates.find(isMain) ?? estimates[0];
  if (!bestEstimate) return [];
  const alternatives = estimates
    .filter(({ signalScoreDb }) => signalScoreDb >= MIN_ALTERNATIVE_SCORE_DB)
    .filter((estimate) => estimate.site !== bestEstimate.site && isMain(estimate));
  return groupCoLocatedMasts([bestEstimate, ...alternatives], ANTENNA_BEAM_ANGLE_DEG).map(
    ([strongestEstimate]) => strongestEstimate,
  );
}

/** Beyond `MAX_PATH_LENGTH_KM`, only the ground wave of a powerful AM transmitter is receivable. */
export function isStationInRange({
  distanceKm,
  transmitter,
  signalScoreDb,
}: StationChoice): boolean {
  return (
    distanceKm <= MAX_PATH_LENGTH_KM ||
    (transmitter.type === 'AM' && signalScoreDb >= MIN_ALTERNATIVE_SCORE_DB)
  );
}
