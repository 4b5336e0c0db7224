import {
  calculateSiteOffset,
  CO_LOCATION_RADIUS_KM,
  groupCoLocatedMasts,
  type SiteOffset,
} from './co-location';
import type { Coordinates } from './geodesy';
import type { Transmitter } from './site';
import { getTransmittersOfType, type IndexedSite, type SiteIndex } from './site-index';
import { listSites } from './site-list';
import { calculateSignalScoreDb, getSignalGrade, type SignalGrade } from './tv-signal';

const CO_LOCATION_ANGLE_DEG = 15;
const MAX_RANGE_KM = 150;
const MAX_RECOMMENDATION_COUNT = 3;
const MIN_BROADCASTER_COUNT = 3;
const FEW_BROADCASTERS_PENALTY_DB = 10;

interface TvCandidate extends SiteOffset {
  signalScoreDb: number;
  transmitters: Transmitter[];
}

/**
 * Co-located masts that one antenna receives together. `transmitters` covers all of `masts`; the
 * other fields describe the strongest.
 */
export interface TvRecommendation extends TvCandidate {
  masts: IndexedSite[];
  signalGrade: SignalGrade;
}

/** What an antenna pointed at one site receives. */
export interface TvReception {
  masts: IndexedSite[];
  transmitters: Transmitter[];
  /** `null` without a position, and for custom sites and in-band links. */
  signalGrade: SignalGrade | null;
}

/** An in-band link feeds a repeater with a narrow beam; it does not serve viewers. */
export function isInBandLink(transmitter: Transmitter): boolean {
  return transmitter.areaServed?.includes('IBL') ?? false;
}

/** "ABC" for "ABC12". */
export function getCallSignPrefix(transmitter: Transmitter): string | null {
  return transmitter.callSign?.replace(/(\D)\d+A?$/, '$1') ?? null;
}

function getBroadcastTransmitters(site: IndexedSite): Transmitter[] {
  return site.transmitters.filter(
    (transmitter) =>
      transmitter.type === 'DTV' &&
      transmitter.status !== 'cancelled' &&
      !isInBandLink(transmitter),
  );
}

function isBroadcastSite(site: IndexedSite): boolean {
  return site.source === 'official' && getBroadcastTransmitters(site).length > 0;
}

function findBroadcastSites(
  siteIndex: SiteIndex,
  origin: Coordinates,
  radiusKm: number,
): IndexedSite[] {
  return listSites(siteIndex, { origin, radiusKm, types: ['DTV'] }).sites.filter(isBroadcastSite);
}

/** Strongest first. */
function findCandidates(siteIndex: SiteIndex, origin: Coordinates): TvCandidate[] {
  return findBroadcastSites(siteIndex, origin, MAX_RANGE_KM)
    .map((site) => {
      const { distanceKm, bearingDeg } = calculateSiteOffset(origin, site);
      const transmitters = getBroadcastTransmitters(site);
      const signalScoreDb = calculateSignalScoreDb(transmitters, distanceKm);
      return { site, distanceKm, bearingDeg, signalScoreDb, transmitters };
    })
    .sort((first, second) => second.signalScoreDb - first.signalScoreDb);
}

function groupCandidates(candidates: readonly TvCandidate[]): TvRecommendation[] {
  return groupCoLocatedMasts(candidates, CO_LOCATION_ANGLE_DEG).map((group) => {
    const { site, distanceKm, bearingDeg, signalScoreDb } = group[0];
    return {
      site,
      distanceKm,
      bearingDeg,
      signalScoreDb,
      signalGrade: getSignalGrade(signalScoreDb),
      masts: group.map((mast) => mast.site),
      transmitters: group.flatMap((mast) => mast.transmitters),
    };
  });
}

function calculateRankingScoreDb({ signalScoreDb, transmitters }: TvRecommendation): number {
  const prefixes = new Set(transmitters.map(getCallSignPrefix).filter((prefix) => prefix !== null));
  return signalScoreDb - (prefixes.size < MIN_BROADCASTER_COUNT ? FEW_BROADCASTERS_PENALTY_DB : 0);
}

/** Up to three choices for TV at `origin`, best first. See docs/reception.md. */
export function recommendTvSites(siteIndex: SiteIndex, origin: Coordinates): TvRecommendation[] {
  return groupCandidates(findCandidates(siteIndex, origin))
    .filter((group) => group.signalGrade !== 'Unlikely')
    .map((group) => ({ group, rankingScoreDb: calculateRankingScoreDb(group) }))
    .sort((first, second) => second.rankingScoreDb - first.rankingScoreDb)
    .slice(0, MAX_RECOMMENDATION_COUNT)
    .map(({ group }) => group);
}

/** True when `recommendations` is empty or has only Weak choices. */
export function shouldAdviseSatelliteTv(recommendations: readonly TvRecommendation[]): boolean {
  return recommendations.every(({ signalGrade }) => signalGrade === 'Weak');
}

/** Whether `site` carries a network of `leader` on another frequency, as a separate repeater does. */
function repeatsNetworkOf(site: IndexedSite, leader: IndexedSite): boolean {
  return site.transmitters.some(
    ({ tvNetwork, frequencyValue }) =>
      tvNetwork !== null &&
      leader.transmitters.some(
        (other) => other.tvNetwork === tvNetwork && other.frequencyValue !== frequencyValue,
      ),
  );
}

/** The TV reception from `site` and its co-located masts, or `null` if `site` carries no TV. */
export function assessTvReception(
  siteIndex: SiteIndex,
  site: IndexedSite,
  origin: Coordinates | null,
): TvReception | null {
  if (!site.types.includes('DTV')) return null;
  if (!isBroadcastSite(site)) {
    return { masts: [site], transmitters: getTransmittersOfType(site, 'DTV'), signalGrade: null };
  }

  const candidates = origin ? findCandidates(siteIndex, origin) : [];
  const ownCandidate = candidates.find((candidate) => candidate.site === site);
  const group = groupCandidates(candidates).find(({ masts }) => masts.includes(site));
  if (group && ownCandidate) {
    const { signalScoreDb } = repeatsNetworkOf(site, group.site) ? ownCandidate : group;
    const { masts, transmitters } = group;
    return { masts, transmitters, signalGrade: getSignalGrade(signalScoreDb) };
  }

  // Beyond `MAX_RANGE_KM`, or without an origin, distance alone decides co-location.
  const masts = findBroadcastSites(siteIndex, site, CO_LOCATION_RADIUS_KM);
  const transmitters = masts.flatMap(getBroadcastTransmitters);
  return { masts, transmitters, signalGrade: origin ? 'Unlikely' : null };
}
