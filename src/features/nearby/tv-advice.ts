import { formatDirection, formatDistance, formatList } from '../../domain/format';
import { describeAreaServed } from '../../domain/regulator-codes';
import { findNetworkGaps, type NetworkGap } from '../../domain/tv-networks';
import { shouldAdviseSatelliteTv, type TvRecommendation } from '../../domain/tv-recommendation';

export const SATELLITE_ADVICE =
  'An antenna may not work here. VAST satellite TV carries the free-to-air channels.';

function describeNetworkGap({ networks, source }: NetworkGap): string {
  const verb = networks.length === 1 ? 'it comes' : 'they come';
  const offset = `${formatDistance(source.distanceKm)} ${formatDirection(source.bearingDeg)}`;
  return `No ${formatList(networks, 'or')} here: ${verb} from ${offset}`;
}

/** What the user should know before aiming at the first of `recommendations`. */
export function listTvAdvice(recommendations: readonly TvRecommendation[]): string[] {
  const advice = findNetworkGaps(recommendations).map(describeNetworkGap);
  return shouldAdviseSatelliteTv(recommendations) ? [...advice, SATELLITE_ADVICE] : advice;
}

/** "serves Melbourne". A site's own area would also list the areas of its radio services. */
export function describeTvArea({ site, transmitters }: TvRecommendation): string | null {
  const areas = transmitters
    .filter(({ siteId }) => siteId === site.id)
    .flatMap(({ areaServed }) => (areaServed === null ? [] : describeAreaServed(areaServed)));
  return areas.length > 0 ? `serves ${formatList([...new Set(areas)])}` : null;
}
