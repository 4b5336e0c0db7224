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

interface Channel {
  name: string;
  centreKhz: number;
  widthKhz: number;
}

const TV_CHANNEL_WIDTH_KHZ = 7000;
const VHF_CHANNEL_NAMES = ['6', '7', '8', '9', '9A', '10', '11', '12'];
/** 28 to 69. Broadcasting has used only 28 to 51 since 2014. */
const UHF_CHANNEL_NAMES = Array.from({ length: 42 }, (_, index) => String(28 + index));

function createTvChannels(names: string[], firstCentreKhz: number): Channel[] {
  return names.map((name, index) => ({
    name,
    centreKhz: firstCentreKhz + index * TV_CHANNEL_WIDTH_KHZ,
    widthKhz: TV_CHANNEL_WIDTH_KHZ,
  }));
}

const DAB_BLOCK_SPACING_KHZ = 1712;
/** The centre of block A in each group of four, from EN 50248. */
const DAB_FIRST_CENTRES_KHZ = {
  5: 174_928,
  6: 181_936,
  7: 188_928,
  8: 195_936,
  9: 202_928,
  10: 209_936,
  11: 216_928,
  12: 223_936,
};

const CHANNELS: Record<TransmitterType, Channel[]> = {
  AM: [],
  FM: [],
  DAB: Object.entries(DAB_FIRST_CENTRES_KHZ).flatMap(([group, firstCentreKhz]) =>
    ['A', 'B', 'C', 'D'].map((letter, index) => ({
      name: group + letter,
      centreKhz: firstCentreKhz + index * DAB_BLOCK_SPACING_KHZ,
      widthKhz: DAB_BLOCK_SPACING_KHZ,
    })),
  ),
  DTV: [
    ...createTvChannels(VHF_CHANNEL_NAMES, 177_500),
    ...createTvChannels(UHF_CHANNEL_NAMES, 529_500),
  ],
};

/** The Australian RF channel ("28") or DAB+ block ("9A") that contains `frequencyValue` in MHz. */
export function findChannel(type: TransmitterType, frequencyValue: number): string | null {
  const frequencyKhz = frequencyValue * KHZ_PER_UNIT.MHz;
  const channel = CHANNELS[type].find(
    ({ centreKhz, widthKhz }) => Math.abs(frequencyKhz - centreKhz) < widthKhz / 2,
  );
  return channel?.name ?? null;
}

/** The centre frequency in MHz of the RF channel or DAB+ block `channelName`. */
export function findChannelFrequency(type: TransmitterType, channelName: string): number | null {
  const channel = CHANNELS[type].find(({ name }) => name === channelName);
  return channel ? channel.centreKhz / KHZ_PER_UNIT.MHz : null;
}
