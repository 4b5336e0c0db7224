import type { Transmitter } from './site';

export type SignalGrade = 'Strong' | 'Fair' | 'Weak' | 'Unlikely';
export type TvBand = 'VHF' | 'UHF';

const MAX_VHF_FREQUENCY_MHZ = 300;
/** VHF reception needs less field strength than UHF. */
const VHF_ADVANTAGE_DB = 8;
const MIN_PATH_LENGTH_KM = 0.1;

export function getTvBand(transmitter: Transmitter): TvBand {
  return transmitter.frequencyValue < MAX_VHF_FREQUENCY_MHZ ? 'VHF' : 'UHF';
}

function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const lowerValue = sortedValues[Math.ceil(values.length / 2) - 1];
  const upperValue = sortedValues[Math.floor(values.length / 2)];
  if (lowerValue === undefined || upperValue === undefined) return null;
  return (lowerValue + upperValue) / 2;
}

/** The score of one transmitter at 1 km, or `null` if its power is unknown. */
export function calculatePowerScoreDb(transmitter: Transmitter): number | null {
  if (!transmitter.powerWatts) return null;
  const bandAdvantageDb = getTvBand(transmitter) === 'VHF' ? VHF_ADVANTAGE_DB : 0;
  return 10 * Math.log10(transmitter.powerWatts) + bandAdvantageDb;
}

/**
 * The median over `transmitters` of 10·log10(ERP) − 40·log10(distance), which is the plane-earth
 * path loss. It is −∞ when no transmitter has a known power.
 */
export function calculateSignalScoreDb(
  transmitters: readonly Transmitter[],
  distanceKm: number,
): number {
  const powerScoresDb = transmitters.map(calculatePowerScoreDb).filter((score) => score !== null);
  const pathLossDb = 40 * Math.log10(Math.max(distanceKm, MIN_PATH_LENGTH_KM));
  return (calculateMedian(powerScoresDb) ?? -Infinity) - pathLossDb;
}

export function getSignalGrade(signalScoreDb: number): SignalGrade {
  if (signalScoreDb >= -20) return 'Strong';
  if (signalScoreDb >= -30) return 'Fair';
  if (signalScoreDb >= -40) return 'Weak';
  return 'Unlikely';
}
