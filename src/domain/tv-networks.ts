import type { Transmitter } from './site';
import type { TvRecommendation } from './tv-recommendation';

const MAIN_NETWORKS = ['ABC', 'SBS', 'Seven', 'Nine', '10'];

/** Networks that the first choice lacks, and the best other choice that carries them. */
export interface NetworkGap {
  networks: string[];
  source: TvRecommendation;
}

/** The main networks on `transmitters`. One channel can carry two, as "Seven and 10". */
export function listNetworks(transmitters: readonly Transmitter[]): string[] {
  const networks = transmitters.flatMap(({ tvNetwork }) => tvNetwork?.split(' and ') ?? []);
  return MAIN_NETWORKS.filter((network) => networks.includes(network));
}

/** A commercial service, or its rebroadcast, that may be any of Seven, Nine and 10. */
export function isUnknownCommercialNetwork({ tvNetwork, licencePurpose }: Transmitter): boolean {
  return tvNetwork === null && /Commercial|Retransmission/.test(licencePurpose ?? '');
}

/** The networks that `transmitters` are known not to carry. */
function listAbsentNetworks(transmitters: readonly Transmitter[]): string[] {
  const presentNetworks = listNetworks(transmitters);
  const decidableNetworks = transmitters.some(isUnknownCommercialNetwork)
    ? ['ABC', 'SBS']
    : MAIN_NETWORKS;
  return decidableNetworks.filter((network) => !presentNetworks.includes(network));
}

export function findNetworkGaps(recommendations: readonly TvRecommendation[]): NetworkGap[] {
  const [firstChoice, ...otherChoices] = recommendations;
  let absentNetworks = listAbsentNetworks(firstChoice?.transmitters ?? []);
  const gaps: NetworkGap[] = [];
  for (const source of otherChoices) {
    const networks = listNetworks(source.transmitters).filter((network) =>
      absentNetworks.includes(network),
    );
    if (networks.length > 0) gaps.push({ networks, source });
    absentNetworks = absentNetworks.filter((network) => !networks.includes(network));
  }
  return gaps;
}
