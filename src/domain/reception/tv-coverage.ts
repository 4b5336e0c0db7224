import { isInAustralianTerritory } from '@/domain/geo/australia-bounds';
import type { Coordinates } from '@/domain/geo/geodesy';

import {
  hasCommercialNetwork,
  listMissingNetworks,
  listNetworks,
  type TvNetwork,
} from './tv-networks';
import type { TvRecommendation } from './tv-recommendation';
import { getSignalGrade } from './tv-signal';

/** Networks that the first choice lacks, and the best other choice that carries them. */
interface NetworkGap {
  networks: TvNetwork[];
  source: TvRecommendation;
}

type SatelliteReason = 'poor-signal' | 'no-commercial-network';

/** Only a choice that is Fair or better is a source. */
export function findNetworkGaps(recommendations: readonly TvRecommendation[]): NetworkGap[] {
  const [firstChoice, ...otherChoices] = recommendations;
  let missingNetworks = listMissingNetworks(firstChoice?.transmitters ?? []);
  const gaps: NetworkGap[] = [];
  for (const source of otherChoices) {
    if (source.signalGrade !== 'Strong' && source.signalGrade !== 'Fair') continue;
    const networks = listNetworks(source.transmitters).filter((network) =>
      missingNetworks.includes(network),
    );
    if (networks.length > 0) gaps.push({ networks, source });
    missingNetworks = missingNetworks.filter((network) => !networks.includes(network));
  }
  return gaps;
}

/** Why VAST satellite TV is advised at `origin`, or `null` if it is not. */
export function findSatelliteReason(
  recommendations: readonly TvRecommendation[],
  origin: Coordinates,
): SatelliteReason | null {
  if (!isInAustralianTerritory(origin)) return null;
  // Terrain only lowers a score, so this also holds for choices without a grade.
  if (recommendations.every(({ signalScoreDb }) => getSignalGrade(signalScoreDb) === 'Weak')) {
    return 'poor-signal';
  }
  const transmitters = recommendations.flatMap((choice) => choice.transmitters);
  return hasCommercialNetwork(transmitters) ? null : 'no-commercial-network';
}
