import type { Coordinates } from '@/domain/geo/geodesy';
import {
  ANTENNA_BEAM_ANGLE_DEG,
  CO_LOCATION_RADIUS_KM,
  groupCoLocatedMasts,
} from '@/domain/sites/co-location';
import type { Transmitter } from '@/domain/sites/site';
import { getTransmittersOfType, type IndexedSite, type SiteIndex } from '@/domain/sites/site-index';
import { listSites } from '@/domain/sites/site-list';

import { compareEstimates, estimateSiteSignal, type SignalEstimate } from './signal-estimate';
import { MAX_PATH_LENGTH_KM, type SignalPath } from './signal-path';
import type { Terrain } from './terrain';
import { getCallSignPrefix } from './tv-networks';
import {
  getSignalGrade,
  isBroadcastService,
  MIN_ALTERNATIVE_SCORE_DB,
  type SignalGrade,
} from './tv-signal';

const MAX_RECOMMENDATION_COUNT = 3;
const MIN_BROADCASTER_COUNT = 3;
const FEW_BROADCASTERS_PENALTY_DB = 10;

/** What an antenna pointed at one site receives. `transmitters` covers all of `masts`. */
export interface TvReception {
  masts: IndexedSite[];
  transmitters: Transmitter[];
  /** `null` without an origin or terrain, and for custom sites and in-band links. */
  signalGrade: SignalGrade | null;
  signalPath: SignalPath | null;
}

/** Co-located masts. The fields of `SignalEstimate` describe the strongest. */
export interface TvRecommendation extends TvReception, SignalEstimate {}

/** Every TV signal at one origin. */
export interface TvSurvey {
  origin: Coordinates;
  terrain: Terrain | null;
  /** Every group of co-located masts within `MAX_PATH_LENGTH_KM`. */
  mastGroups: TvRecommendation[];
  /** The members of `mastGroups` that are offered, best first. */
  recommendations: TvRecommendation[];
}

function getBroadcastTransmitters(site: IndexedSite): Transmitter[] {
  return getTransmittersOfType(site, 'DTV').filter(isBroadcastService);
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

function gradeEstimate({ signalPath, signalScoreDb }: SignalEstimate): SignalGrade | null {
  return signalPath && getSignalGrade(signalScoreDb);
}

function calculateRankingScoreDb({ signalScoreDb, transmitters }: TvRecommendation): number {
  const prefixes = new Set(
    transmitters.flatMap(({ callSign }) => (callSign ? getCallSignPrefix(callSign) : [])),
  );
  return signalScoreDb - (prefixes.size < MIN_BROADCASTER_COUNT ? FEW_BROADCASTERS_PENALTY_DB : 0);
}

function selectRecommendations(mastGroups: readonly TvRecommendation[]): TvRecommendation[] {
  return mastGroups
    .filter(({ signalScoreDb }) => getSignalGrade(signalScoreDb) !== 'Unlikely')
    .map((group) => ({ group, rankingScoreDb: calculateRankingScoreDb(group) }))
    .sort((first, second) => second.rankingScoreDb - first.rankingScoreDb)
    .map(({ group }) => group)
    .filter(({ signalScoreDb }, index) => index === 0 || signalScoreDb >= MIN_ALTERNATIVE_SCORE_DB)
    .slice(0, MAX_RECOMMENDATION_COUNT);
}

export function surveyTvSites(
  siteIndex: SiteIndex,
  origin: Coordinates,
  terrain: Terrain | null,
): TvSurvey {
  const estimates = findBroadcastSites(siteIndex, origin, MAX_PATH_LENGTH_KM)
    .flatMap((site) => estimateSiteSignal(site, 'DTV', origin, terrain) ?? [])
    .sort(compareEstimates);
  const mastGroups = groupCoLocatedMasts(estimates, ANTENNA_BEAM_ANGLE_DEG).map((group) => {
    const masts = group.map(({ site }) => site);
    const transmitters = masts.flatMap(getBroadcastTransmitters);
    return { ...group[0], masts, transmitters, signalGrade: gradeEstimate(group[0]) };
  });
  return { origin, terrain, mastGroups, recommendations: selectRecommendations(mastGroups) };
}

/** Up to three choices for TV at `origin`, best first. See docs/reception.md. */
export function recommendTvSites(
  siteIndex: SiteIndex,
  origin: Coordinates,
  terrain: Terrain | null,
): TvRecommendation[] {
  return surveyTvSites(siteIndex, origin, terrain).recommendations;
}

/** Whether `site` carries a network of `otherSite` on another frequency, as a repeater does. */
function repeatsNetworkOf(site: IndexedSite, otherSite: IndexedSite): boolean {
  return site.transmitters.some(
    ({ tvNetwork, frequencyValue }) =>
      tvNetwork !== null &&
      otherSite.transmitters.some(
        (other) => other.tvNetwork === tvNetwork && other.frequencyValue !== frequencyValue,
      ),
  );
}

/** `null` if `site` carries no TV. `survey` is `null` without an origin. */
export function assessTvReception(
  siteIndex: SiteIndex,
  site: IndexedSite,
  survey: TvSurvey | null,
): TvReception | null {
  if (!site.types.includes('DTV')) return null;
  const estimate = survey && estimateSiteSignal(site, 'DTV', survey.origin, survey.terrain);
  const signalPath = estimate?.signalPath ?? null;
  if (!isBroadcastSite(site)) {
    const transmitters = getTransmittersOfType(site, 'DTV');
    return { masts: [site], transmitters, signalGrade: null, signalPath };
  }

  const group = survey?.mastGroups.find(({ masts }) => masts.some(({ id }) => id === site.id));
  if (group && estimate) {
    const signalGrade = gradeEstimate(repeatsNetworkOf(site, group.site) ? estimate : group);
    return { masts: group.masts, transmitters: group.transmitters, signalGrade, signalPath };
  }

  // Beyond `MAX_PATH_LENGTH_KM`, or without an origin, distance alone decides co-location.
  const masts = findBroadcastSites(siteIndex, site, CO_LOCATION_RADIUS_KM);
  const transmitters = masts.flatMap(getBroadcastTransmitters);
  return { masts, transmitters, signalGrade: survey?.terrain ? 'Unlikely' : null, signalPath };
}
