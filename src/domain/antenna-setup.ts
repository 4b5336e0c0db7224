import type { Polarisation, Transmitter } from './site';
import { isUnknownCommercialNetwork } from './tv-networks';
import { getCallSignPrefix } from './tv-recommendation';
import { calculatePowerScoreDb, getTvBand, type TvBand } from './tv-signal';

/** `both`: every channel is on separate horizontal and vertical beams, which cover different areas. */
export type Mounting = Polarisation | 'both' | 'unknown';

/** The transmitters that share one frequency. */
export interface Channel {
  strongestTransmitter: Transmitter;
  transmitters: Transmitter[];
}

export interface AntennaSetup {
  /** Each frequency once, lowest first. */
  channels: Channel[];
  /** The channels that decide `mounting` and `bands`. For TV, one for each main network. */
  mainChannels: Channel[];
  mounting: Mounting;
  /** Empty for radio. */
  bands: TvBand[];
  /** Services that an antenna with this `mounting` and these `bands` does not receive. */
  exceptions: Channel[];
  /** Copies of TV services in the opposite polarisation, which are beamed at another area. */
  alternativeChannels: Channel[];
}

/** A copy with less than this share of the main channels' power covers too little to suggest. */
const MIN_ALTERNATIVE_POWER_RATIO = 0.1;

function compareByPower(first: Transmitter, second: Transmitter): number {
  const getScoreDb = (transmitter: Transmitter): number =>
    calculatePowerScoreDb(transmitter) ?? Number.MIN_SAFE_INTEGER;
  return getScoreDb(second) - getScoreDb(first) || first.frequencyValue - second.frequencyValue;
}

function sortByFrequency(channels: readonly Channel[]): Channel[] {
  return [...channels].sort(
    (first, second) =>
      first.strongestTransmitter.frequencyValue - second.strongestTransmitter.frequencyValue,
  );
}

/** Strongest first. */
function groupByFrequency(transmitters: readonly Transmitter[]): Channel[] {
  const channels = new Map<number, Channel>();
  for (const transmitter of [...transmitters].sort(compareByPower)) {
    const channel = channels.get(transmitter.frequencyValue) ?? {
      strongestTransmitter: transmitter,
      transmitters: [],
    };
    channel.transmitters.push(transmitter);
    channels.set(transmitter.frequencyValue, channel);
  }
  return [...channels.values()];
}

function getServiceKey({ strongestTransmitter: transmitter }: Channel): string {
  if (transmitter.type !== 'DTV') return transmitter.id;
  return transmitter.tvNetwork ?? getCallSignPrefix(transmitter) ?? transmitter.id;
}

function keepFirstOfEachService(channels: readonly Channel[]): Channel[] {
  const serviceKeys = channels.map(getServiceKey);
  return channels.filter((channel, index) => serviceKeys.indexOf(getServiceKey(channel)) === index);
}

function isMainTvChannel({ strongestTransmitter: transmitter }: Channel): boolean {
  return (
    transmitter.type === 'DTV' &&
    (transmitter.tvNetwork !== null || isUnknownCommercialNetwork(transmitter))
  );
}

function isReceivedWith(channel: Channel, polarisation: Polarisation): boolean {
  return channel.transmitters.some(
    (transmitter) => transmitter.polarisation === polarisation || transmitter.polarisation === 'M',
  );
}

/** The mounting that receives the most of `channels`. */
export function chooseMounting(channels: readonly Channel[]): Mounting {
  const countReceived = (polarisation: Polarisation): number =>
    channels.filter((channel) => isReceivedWith(channel, polarisation)).length;
  const horizontalCount = countReceived('H');
  const verticalCount = countReceived('V');
  const knownCount = channels.filter(({ transmitters }) =>
    transmitters.some(({ polarisation }) => polarisation !== null),
  ).length;
  if (knownCount === 0) return 'unknown';
  if (countReceived('M') === knownCount) return 'M';
  if (Math.min(horizontalCount, verticalCount) === knownCount) return 'both';
  return horizontalCount >= verticalCount ? 'H' : 'V';
}

export function isCrossPolarised(channel: Channel, mounting: Mounting): boolean {
  const channelMounting = chooseMounting([channel]);
  return (
    (mounting === 'H' && channelMounting === 'V') || (mounting === 'V' && channelMounting === 'H')
  );
}

export function isOutsideBands(channel: Channel, bands: readonly TvBand[]): boolean {
  return bands.length > 0 && !bands.includes(getTvBand(channel.strongestTransmitter));
}

function listTvBands(channels: readonly Channel[]): TvBand[] {
  const presentBands = channels
    .map((channel) => channel.strongestTransmitter)
    .filter(({ type }) => type === 'DTV')
    .map(getTvBand);
  return (['VHF', 'UHF'] as const).filter((band) => presentBands.includes(band));
}

function getPowerWatts(channel: Channel): number {
  return channel.strongestTransmitter.powerWatts ?? 0;
}

/**
 * How to mount and tune one antenna for `transmitters`, which must all have the same type. A network
 * on `targetSiteId` is taken from there: a more powerful neighbour may be further from the user.
 */
export function createAntennaSetup(
  transmitters: readonly Transmitter[],
  targetSiteId?: string,
): AntennaSetup {
  const channelsByPower = groupByFrequency(transmitters);
  const channels = sortByFrequency(channelsByPower);
  const targetChannels = channelsByPower.filter((channel) =>
    channel.transmitters.some(({ siteId }) => siteId === targetSiteId),
  );
  const services = sortByFrequency(keepFirstOfEachService([...targetChannels, ...channelsByPower]));
  const mainTvChannels = services.filter(isMainTvChannel);
  const mainChannels = mainTvChannels.length > 0 ? mainTvChannels : services;
  const mounting = chooseMounting(mainChannels);
  const bands = listTvBands(mainChannels);
  const exceptions = services.filter(
    (channel) => isCrossPolarised(channel, mounting) || isOutsideBands(channel, bands),
  );
  const minPowerWatts = Math.max(...mainChannels.map(getPowerWatts)) * MIN_ALTERNATIVE_POWER_RATIO;
  const alternativeChannels = channels.filter(
    (channel) =>
      !services.includes(channel) &&
      isCrossPolarised(channel, mounting) &&
      getPowerWatts(channel) >= minPowerWatts,
  );
  return { channels, mainChannels, mounting, bands, exceptions, alternativeChannels };
}
