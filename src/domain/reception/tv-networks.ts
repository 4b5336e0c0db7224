import type { Transmitter } from '@/domain/sites/site';

/** In display order. */
export const TV_NETWORKS = ['ABC', 'SBS', 'Seven', 'Nine', 'Ten'] as const;
export type TvNetwork = (typeof TV_NETWORKS)[number];

const NATIONAL_NETWORKS: readonly TvNetwork[] = ['ABC', 'SBS'];

/** "ABC" for the TV call sign "ABC12". */
export function getCallSignPrefix(callSign: string): string {
  return callSign.replace(/([^\d ]) ?\d+A?$/, '$1');
}

/** The dataset's "10" is "Ten" on screen, where a number reads as a channel. */
export function getNetworkName({ tvNetwork }: Transmitter): string | null {
  return tvNetwork?.replace('10', 'Ten') ?? null;
}

/** The networks on `transmitters`, in display order. One channel can carry "Seven and Ten". */
export function listNetworks(transmitters: readonly Transmitter[]): TvNetwork[] {
  const names = transmitters.flatMap((transmitter) => getNetworkName(transmitter)?.split(' and '));
  return TV_NETWORKS.filter((network) => names.includes(network));
}

/** A commercial service, or its rebroadcast, that may be any of Seven, Nine and Ten. */
export function isUnknownCommercialNetwork({ tvNetwork, licencePurpose }: Transmitter): boolean {
  return tvNetwork === null && /Commercial|Retransmission/.test(licencePurpose ?? '');
}

/** The networks that `transmitters` are known not to carry. */
export function listMissingNetworks(transmitters: readonly Transmitter[]): TvNetwork[] {
  const presentNetworks = listNetworks(transmitters);
  const decidableNetworks = transmitters.some(isUnknownCommercialNetwork)
    ? NATIONAL_NETWORKS
    : TV_NETWORKS;
  return decidableNetworks.filter((network) => !presentNetworks.includes(network));
}

export function hasCommercialNetwork(transmitters: readonly Transmitter[]): boolean {
  return (
    transmitters.some(isUnknownCommercialNetwork) ||
    listNetworks(transmitters).some((network) => !NATIONAL_NETWORKS.includes(network))
  );
}
