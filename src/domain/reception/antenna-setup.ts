import type { Polarisation, Transmitter } from '@/domain/sites/site';

import {
  getCallSignPrefix,
  isUnknownCommercialNetwork,
  listNetworks,
  TV_NETWORKS,
} from './tv-networks';
import { calculatePowerScoreDb, getTvBand, type TvBand } from './tv-signal';

/** `both`: every channel is on separate horizontal and vertical beams, which cover different areas. */
export type Mounting = Polarisation | 'both' | 'unknown';

/** The transmitters that share one frequency. */
export interface Channel {
  strongestTransmitter: Transmitter;
  transmitters: Transmitter[];
}

export interface AntennaSetup {
  /** Each frequency once: in the order of `TV_NETWORKS`, then lowest first. */
  channels: Channel[];
  /** The channels that decide `mounting` and `bands`. For TV, one for each main network. */
  mainChannels: Channel[];
  mounting: Mounting;
  /** Empty for radio. */
  bands: TvBand[];
  /** Services that an antenna with this `mounting` and these `bands` does not receive. */
  mismatchedChannels: Channel[];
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

function getNetworkRank({ strongestTransmitter }: Channel): number {
  const [network] = listNetworks([strongestTransmitter]);
  return network ? TV_NETWORKS.indexOf(network) : TV_NETWORKS.length;
}

export function sortChannels(channels: readonly Channel[]): Channel[] {
  return [...channels].sort(
    (first, second) =>
      getNetworkRank(first) - getNetworkRank(second) ||
      first.strongestTransmitter.frequencyValue - second.strongestTransmitter.frequencyValue,
  );
}

export function hasTransmitter(channel: Channel, transmitterId: string | undefined): boolean {
  return channel.transmitters.some(({ id }) => id === transmitterId);
}

/** The channel of `transmitterId`. A sole channel needs no selection. */
export function findSelectedChannel(
  channels: readonly Channel[],
  transmitterId: string | undefined,
): Channel | undefined {
  return channels.find(
    (channel) => channels.length === 1 || hasTransmitter(channel, transmitterId),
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
  const { tvNetwork, callSign, id } = transmitter;
  return tvNetwork ?? (callSign === null ? id : getCallSignPrefix(callSign));
}

function keepFirstOfEachService(channels: readonly Channel[]): Channel[] {
  const serviceKeys = channels.map(getServiceKey);
  return channels.filter((channel, index) => serviceKeys.indexOf(getServiceKey(channel)) === index);
}

/** A commercial service of unknown network counts only while it may be one that is missing. */
function listMainTvChannels(channels: readonly Channel[]): Channel[] {
  const networks = listNetworks(channels.map((channel) => channel.strongestTransmitter));
  const hasEveryNetwork = networks.length === TV_NETWORKS.length;
  return channels.filter(
    ({ strongestTransmitter: transmitter }) =>
      transmitter.type === 'DTV' &&
      (transmitter.tvNetwork !== null ||
        (!hasEveryNetwork && isUnknownCommercialNetwork(transmitter))),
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
  const channels = sortChannels(channelsByPower);
  const targetChannels = channelsByPower.filter((channel) =>
    channel.transmitters.some(({ siteId }) => siteId === targetSiteId),
  );
  const services = sortChannels(keepFirstOfEachService([...targetChannels, ...channelsByPower]));
  const mainTvChannels = listMainTvChannels(services);
  const mainChannels = mainTvChannels.length > 0 ? mainTvChannels : services;
  const mounting = chooseMounting(mainChannels);
  const bands = listTvBands(mainChannels);
  const mismatchedChannels = services.filter(
    (channel) => isCrossPolarised(channel, mounting) || isOutsideBands(channel, bands),
  );
  const minPowerWatts = Math.max(...mainChannels.map(getPowerWatts)) * MIN_ALTERNATIVE_POWER_RATIO;
  const alternativeChannels = channels.filter(
    (channel) =>
      !services.includes(channel) &&
      isCrossPolarised(channel, mounting) &&
      getPowerWatts(channel) >= minPowerWatts,
  );
  return { channels, mainChannels, mounting, bands, mismatchedChannels, alternativeChannels };
}
