import type { Coordinates } from '@/domain/geo/geodesy';
import type { Obstruction } from '@/domain/reception/signal-path';
import { findNetworkGaps, findSatelliteReason } from '@/domain/reception/tv-coverage';
import {
  hasCommercialNetwork,
  listMissingNetworks,
  listNetworks,
} from '@/domain/reception/tv-networks';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';
import type { SignalGrade } from '@/domain/reception/tv-signal';
import { describeShortArea } from '@/domain/sites/regulator-codes';
import type { Transmitter } from '@/domain/sites/site';
import { describeOffset } from '@/features/common/sites/site-labels';
import { formatList } from '@/features/common/text/format';

export const GRADE_ADVICE: Record<SignalGrade, string> = {
  Strong: 'A caravan antenna should do',
  Fair: 'Needs a good outdoor antenna; height and a booster help',
  Weak: 'Needs height, a high-gain antenna and a booster, and may still fail',
  Unlikely: 'Too far away, or too well blocked, for an antenna here',
};

const OBSTRUCTION_DESCRIPTIONS: Record<Obstruction, string> = {
  none: 'Clear path',
  hills: 'Hills block the direct path',
  horizon: 'Beyond the horizon',
};

const SATELLITE_ADVICE =
  'An antenna may not work here. VAST satellite TV carries the free-to-air channels.';
const SATELLITE_NETWORK_ADVICE = 'VAST satellite TV carries the rest.';

export function describeObstruction(obstruction: Obstruction): string {
  return OBSTRUCTION_DESCRIPTIONS[obstruction];
}

/** "ABC only." or "No ABC here.", or `null` if no network is missing. */
function describeMissingNetworks(transmitters: readonly Transmitter[]): string | null {
  const missingNetworks = listMissingNetworks(transmitters);
  if (missingNetworks.length === 0) return null;
  const networks = listNetworks(transmitters);
  return networks.length === 0 || hasCommercialNetwork(transmitters)
    ? `No ${formatList(missingNetworks, 'or')} here.`
    : `${formatList(networks)} only.`;
}

/** "Choice 2, 3.1 km north, has ABC." */
function describeNetworkGaps(
  recommendations: readonly TvRecommendation[],
  origin: Coordinates,
): string[] {
  return findNetworkGaps(recommendations).map(({ networks, source }) => {
    const choiceNumber = recommendations.indexOf(source) + 1;
    return `Choice ${choiceNumber}, ${describeOffset(origin, source.site)}, has ${formatList(networks)}.`;
  });
}

/** What to know before aiming at the first choice: its missing networks, then a poor signal. */
export function listTvAdvice(
  recommendations: readonly TvRecommendation[],
  origin: Coordinates,
): string[] {
  const [firstChoice] = recommendations;
  const satelliteReason = findSatelliteReason(recommendations, origin);
  const networkSentences = [
    firstChoice && describeMissingNetworks(firstChoice.transmitters),
    ...describeNetworkGaps(recommendations, origin),
    satelliteReason === 'no-commercial-network' && SATELLITE_NETWORK_ADVICE,
  ].filter(Boolean);
  const advice = networkSentences.length > 0 ? [networkSentences.join(' ')] : [];
  return satelliteReason === 'poor-signal' ? [...advice, SATELLITE_ADVICE] : advice;
}

/** "Melbourne". A site's own area would also list the areas of its radio services. */
export function getTvAreaName({ site, transmitters }: TvRecommendation): string | null {
  const areas = transmitters
    .filter(({ siteId }) => siteId === site.id)
    .flatMap(({ areaServed }) =>
      areaServed === null ? [] : describeShortArea(site.name, areaServed),
    );
  return areas.length > 0 ? formatList([...new Set(areas)]) : null;
}

/** "serves Melbourne" */
export function describeTvArea(recommendation: TvRecommendation): string | null {
  const areaName = getTvAreaName(recommendation);
  return areaName && `serves ${areaName}`;
}
