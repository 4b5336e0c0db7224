import type { Transmitter, TransmitterType } from './site';

type FrequencyUnit = Transmitter['frequencyUnit'];

/** Both limits are inclusive. */
interface Band {
  minimum: number;
  maximum: number;
}

const BANDS_KHZ: Record<TransmitterType, Band> = {
  AM: { minimum: 526, maximum: 1_710 },
  FM: { minimum: 87_500, maximum: 108_000 },
  DAB: { minimum: 174_000, maximum: 230_000 },
  DTV: { minimum: 174_000, maximum: 820_000 },
};

export const KHZ_PER_UNIT: Record<FrequencyUnit, number> = { kHz: 1, MHz: 1000 };

export function getFrequencyUnit(type: TransmitterType): FrequencyUnit {
  return type === 'AM' ? 'kHz' : 'MHz';
}

export function getBand(type: TransmitterType, unit: FrequencyUnit): Band {
  const { minimum, maximum } = BANDS_KHZ[type];
  return { minimum: minimum / KHZ_PER_UNIT[unit], maximum: maximum / KHZ_PER_UNIT[unit] };
}
