import {
  chooseMounting,
  isCrossPolarised,
  isOutsideBands,
  type AntennaSetup,
  type Channel,
  type Mounting,
} from '@/domain/reception/antenna-setup';
import type { RegionChannels } from '@/domain/reception/channel-regions';
import { getTvBand } from '@/domain/reception/tv-signal';
import type { Transmitter, TransmitterType } from '@/domain/sites/site';
import {
  formatChannel,
  getTransmitterName,
  MOUNTING_LABELS,
  summariseSetup,
} from '@/features/common/sites/site-labels';
import { formatFrequency, formatList } from '@/features/common/text/format';

const MOUNTING_INSTRUCTIONS: Record<Mounting, string> = {
  H: 'Rods lying flat, short rods towards the transmitter',
  V: 'Rods standing upright, short rods towards the transmitter',
  M: 'Rods flat or upright, short rods towards the transmitter',
  both: 'Try rods flat, then upright, short rods towards the transmitter',
  unknown: 'Try rods flat, then upright, short rods towards the transmitter',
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

/** "ABC is horizontal", "MGV32 is on UHF" */
export function describeMismatch(channel: Channel, { mounting, bands }: AntennaSetup): string {
  const transmitter = channel.strongestTransmitter;
  const differences = [
    isCrossPolarised(channel, mounting) && MOUNTING_LABELS[chooseMounting([channel])].toLowerCase(),
    isOutsideBands(channel, bands) && `on ${getTvBand(transmitter)}`,
  ].filter((difference) => difference !== false);
  return `${getTransmitterName(transmitter)} is ${formatList(differences)}`;
}

/** "No signal? Try horizontal, on RF 47 and 48" */
export function describeAlternative({ alternativeChannels }: AntennaSetup): string {
  const polarisation = MOUNTING_LABELS[chooseMounting(alternativeChannels)].toLowerCase();
  const channelNumbers = alternativeChannels
    .flatMap(({ strongestTransmitter }) => strongestTransmitter.channel ?? [])
    .sort((first, second) => parseInt(first) - parseInt(second));
  return `No signal? Try ${polarisation}, on RF ${formatList(channelNumbers)}`;
}

/** "Northern NSW: Seven RF 46, Nine RF 47" */
export function describeRegion({ regionName, channels }: RegionChannels): string {
  const channelTexts = channels.map(
    ({ strongestTransmitter: transmitter }) =>
      `${getTransmitterName(transmitter)} ${formatTuning(transmitter)}`,
  );
  return `${regionName}: ${channelTexts.join(', ')}`;
}

/** What the user tunes to: "RF 12", "Block 9A" or "107.1 MHz". */
export function formatTuning(transmitter: Transmitter): string {
  return formatChannel(transmitter) ?? formatFrequency(transmitter);
}
