import {
  chooseMounting,
  isCrossPolarised,
  isOutsideBands,
  type AntennaSetup,
  type Channel,
  type Mounting,
} from '../../domain/antenna-setup';
import { formatFrequency, formatList } from '../../domain/format';
import type { TransmitterType } from '../../domain/site';
import { getTvBand } from '../../domain/tv-signal';
import {
  formatChannel,
  getTransmitterName,
  MOUNTING_LABELS,
  summariseSetup,
} from '../sites/site-labels';

const MOUNTING_INSTRUCTIONS: Record<Mounting, string> = {
  H: 'Mount with the rods lying flat',
  V: 'Mount with the rods standing upright',
  M: 'Mount the rods flat or upright',
  both: 'Try both: rods flat, then upright',
  unknown: 'Try both: rods flat, then upright',
};

export function describeMounting(
  type: TransmitterType,
  setup: AntennaSetup,
): { title: string; instruction: string } {
  // A ferrite rod pointed along the bearing nulls the station.
  if (type === 'AM') {
    return {
      title: 'AM radio',
      instruction: 'Turn the radio so its front or back faces the transmitter',
    };
  }
  return { title: summariseSetup(setup), instruction: MOUNTING_INSTRUCTIONS[setup.mounting] };
}

/** "ABC (RF 11) is horizontal", "MGV32 (RF 32) is on UHF" */
export function describeException(channel: Channel, { mounting, bands }: AntennaSetup): string {
  const transmitter = channel.strongestTransmitter;
  const differences = [
    isCrossPolarised(channel, mounting) && MOUNTING_LABELS[chooseMounting([channel])].toLowerCase(),
    isOutsideBands(channel, bands) && `on ${getTvBand(transmitter)}`,
  ].filter((difference) => difference !== false);
  const tuning = formatChannel(transmitter) ?? formatFrequency(transmitter);
  return `${getTransmitterName(transmitter)} (${tuning}) is ${formatList(differences)}`;
}

/** "No signal? Try horizontal, on RF 47 and 48" */
export function describeAlternative({ alternativeChannels }: AntennaSetup): string {
  const polarisation = MOUNTING_LABELS[chooseMounting(alternativeChannels)].toLowerCase();
  const channelNumbers = alternativeChannels.flatMap(
    ({ strongestTransmitter }) => strongestTransmitter.channel ?? [],
  );
  return `No signal? Try ${polarisation}, on RF ${formatList(channelNumbers)}`;
}
