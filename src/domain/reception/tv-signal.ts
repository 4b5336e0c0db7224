import type { Transmitter } from '@/domain/sites/site';

export type SignalGrade = 'Strong' | 'Fair' | 'Weak' | 'Unlikely';
export type TvBand = 'VHF' | 'UHF';

const MAX_VHF_FREQUENCY_MHZ = 300;
/** VHF reception needs less field strength than UHF. */
const VHF_ADVANTAGE_DB = 8;

/** A choice after the first is offered from this score. */
export const MIN_ALTERNATIVE_SCORE_DB = -30;

/** An in-band link feeds a repeater with a narrow beam; it does not serve viewers. */
export function isInBandLink(transmitter: Transmitter): boolean {
  return transmitter.areaServed?.includes('IBL') ?? false;
}

/** An expired licence counts, since it may be a late renewal. */
export function isBroadcastService(transmitter: Transmitter): boolean {
  return transmitter.status !== 'cancelled' && !isInBandLink(transmitter);
}

export function getTvBand(transmitter: Transmitter): TvBand {
  return transmitter.frequencyValue < MAX_VHF_FREQUENCY_MHZ ? 'VHF' : 'UHF';
}

/** The score of one transmitter at 1 km, or `null` if its power is unknown. */
export function calculatePowerScoreDb(transmitter: Transmitter): number | null {
  if (!transmitter.powerWatts) return null;
  const bandAdvantageDb = getTvBand(transmitter) === 'VHF' ? VHF_ADVANTAGE_DB : 0;
  return 10 * Math.log10(transmitter.powerWatts) + bandAdvantageDb;
}

export function getSignalGrade(signalScoreDb: number): SignalGrade {
  if (signalScoreDb >= -5) return 'Strong';
  if (signalScoreDb >= -20) return 'Fair';
  if (signalScoreDb >= -45) return 'Weak';
  return 'Unlikely';
}
