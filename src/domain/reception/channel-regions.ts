import { convertToTitleCase } from '@/domain/sites/place-name';
import type { Transmitter } from '@/domain/sites/site';

import {
  isCrossPolarised,
  isOutsideBands,
  sortChannels,
  type AntennaSetup,
  type Channel,
} from './antenna-setup';

export interface RegionChannels {
  /** `null` when the site has only one region's channels. */
  regionName: string | null;
  channels: Channel[];
}

/** "Northern NSW" for "NORTHERN NEW SOUTH WALES TV1". */
function getLicenceAreaName({ licenceArea }: Transmitter): string | null {
  if (licenceArea === null) return null;
  return convertToTitleCase(licenceArea.replace(/ TV\d+$/, '').replace('NEW SOUTH WALES', 'NSW'));
}

/** The channels that an antenna with `setup` receives, and whose network it receives twice. */
function listDuplicatedChannels({ channels, mounting, bands }: AntennaSetup): Channel[] {
  const receivedChannels = channels.filter(
    (channel) => !isCrossPolarised(channel, mounting) && !isOutsideBands(channel, bands),
  );
  const networks = receivedChannels.map((channel) => channel.strongestTransmitter.tvNetwork);
  return receivedChannels.filter(
    ({ strongestTransmitter: { tvNetwork } }) =>
      tvNetwork !== null && networks.indexOf(tvNetwork) !== networks.lastIndexOf(tvNetwork),
  );
}

/** The TV channels of `setup` by region. The first region also has the networks that all share. */
export function groupChannelsByRegion(setup: AntennaSetup): [RegionChannels, ...RegionChannels[]] {
  const duplicatedChannels = listDuplicatedChannels(setup);
  const transmitters = duplicatedChannels.map((channel) => channel.strongestTransmitter);
  // Where licence areas overlap, as on the Gold Coast, both sets have the same area served.
  const hasOneAreaServed = new Set(transmitters.map(({ areaServed }) => areaServed)).size === 1;
  const regionNames = transmitters.map(
    (transmitter) =>
      (hasOneAreaServed && getLicenceAreaName(transmitter)) || transmitter.areaServed,
  );
  const [firstRegion, ...otherRegions] = [...new Set(regionNames)].map((regionName) => ({
    regionName,
    channels: duplicatedChannels.filter((_, index) => regionNames[index] === regionName),
  }));
  if (!firstRegion || otherRegions.length === 0) {
    return [{ regionName: null, channels: setup.mainChannels }];
  }

  const sharedChannels = setup.mainChannels.filter(({ strongestTransmitter }) =>
    transmitters.every(({ tvNetwork }) => tvNetwork !== strongestTransmitter.tvNetwork),
  );
  const channels = sortChannels([...sharedChannels, ...firstRegion.channels]);
  return [{ ...firstRegion, channels }, ...otherRegions];
}
