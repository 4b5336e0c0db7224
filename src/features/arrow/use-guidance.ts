import { useEffect, useState } from 'react';

import { calculateBearingDeg, calculateDistanceKm } from '@/domain/geo/geodesy';
import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { assessBearingQuality } from '@/domain/geo/position';
import { MAX_PATH_LENGTH_KM } from '@/domain/reception/signal-path';
import type { TransmitterType } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useCompassStatus, type CompassStatus } from '@/features/common/heading/heading-provider';
import { useAimingProblem, type AimingProblem } from '@/features/common/heading/use-aiming-problem';
import { useAlignedSiteId } from '@/features/common/heading/use-turn';
import { useIsTerrainLoading } from '@/features/common/reception/terrain-provider';
import { useTvReception } from '@/features/common/reception/use-tv-reception';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';
import type { ColorToken } from '@/features/common/ui/theme';

import { listOtherTvChoices, type OtherTvChoice } from './other-tv-choices';
import { useSunBearings } from './use-sun-bearings';

type CompassMode = 'tracking' | 'starting-compass' | 'unusable-pose' | 'no-compass';
export type GuidanceMode = CompassMode | 'shadow' | 'too-close' | 'no-position';

/** The state that the normal and expanded modes both present. */
export interface Guidance {
  mode: GuidanceMode;
  /** 0 without an origin. */
  bearingDeg: number;
  problem: AimingProblem | null;
  isUnlikely: boolean;
  /** The recommended TV site, unless it is the target. */
  betterSite: IndexedSite | null;
  /** Whether the heading matches `bearingDeg`, however reliable either is. */
  isAligned: boolean;
  /** `isAligned`, with a reliable position, heading and target. */
  isOnTarget: boolean;
  otherChoices: OtherTvChoice[];
  alignedChoice: OtherTvChoice | null;
  sunBearingDeg: number | null;
  /** The heading of the dial in `shadow` mode, otherwise `null`. */
  fixedHeadingDeg: number | null;
  /** Enters or leaves `shadow` mode. `null` while that mode is unavailable. */
  toggleShadowMode: (() => void) | null;
}

export function hasArrow({ mode }: Guidance): boolean {
  return mode === 'tracking' || mode === 'shadow';
}

export function getArrowColor({ isOnTarget, problem, isUnlikely }: Guidance): ColorToken {
  if (isOnTarget) return 'success';
  return problem !== null || isUnlikely ? 'warning' : 'accent';
}

function getCompassMode({ availability, isPoseUsable }: CompassStatus): CompassMode {
  if (availability === 'waiting') return 'starting-compass';
  if (availability === 'unavailable') return 'no-compass';
  return isPoseUsable ? 'tracking' : 'unusable-pose';
}

/** The mode when `origin` gives no bearing to `site`, otherwise `null`. */
function findPositionMode(origin: Origin | null, site: IndexedSite): GuidanceMode | null {
  if (origin === null) return 'no-position';
  if (isChosenOrigin(origin)) return null;
  const bearingQuality = assessBearingQuality(origin, calculateDistanceKm(origin, site));
  return bearingQuality === 'too-close' ? 'too-close' : null;
}

function useReceptionGuidance(
  site: IndexedSite,
  type: TransmitterType,
  origin: Origin | null,
): Pick<Guidance, 'isUnlikely' | 'betterSite' | 'otherChoices'> {
  const tvOrigin = type === 'DTV' ? origin : null;
  const recommendations = useTvRecommendations(tvOrigin);
  const reception = useTvReception(site, tvOrigin);
  const bestSite = recommendations?.[0]?.site ?? null;
  // Distance alone decides where there is no grade. AM's ground wave carries beyond this range.
  const isOutOfRange =
    type !== 'AM' && origin !== null && calculateDistanceKm(origin, site) > MAX_PATH_LENGTH_KM;
  return {
    isUnlikely: isOutOfRange || reception?.signalGrade === 'Unlikely',
    betterSite: bestSite?.id === site.id ? null : bestSite,
    otherChoices: listOtherTvChoices(recommendations, site.id, origin),
  };
}

/** Also plays one haptic pulse each time `isOnTarget` becomes true. */
export function useGuidance(
  site: IndexedSite,
  type: TransmitterType,
  origin: Origin | null,
): Guidance {
  const { haptics } = useDependencies();
  const compassStatus = useCompassStatus();
  const isGradePending = useIsTerrainLoading() && type === 'DTV';
  const { isUnlikely, betterSite, otherChoices } = useReceptionGuidance(site, type, origin);
  const { sunBearingDeg, shadowBearingDeg } = useSunBearings(origin);
  const [isShadowMode, setIsShadowMode] = useState(false);

  const positionMode = findPositionMode(origin, site);
  const isShadowModeAvailable = positionMode === null && shadowBearingDeg !== null;
  if (isShadowMode && !isShadowModeAvailable) setIsShadowMode(false);
  const mode = positionMode ?? (isShadowMode ? 'shadow' : getCompassMode(compassStatus));
  const problem = useAimingProblem(origin, site, { isCompassUsed: !isShadowMode });

  const bearingDeg = origin ? calculateBearingDeg(origin, site) : 0;
  const alignedSiteId = useAlignedSiteId([
    ...(origin ? [{ siteId: site.id, bearingDeg }] : []),
    ...otherChoices.map((choice) => ({
      siteId: choice.recommendation.site.id,
      bearingDeg: choice.bearingDeg,
    })),
  ]);
  const isAligned = mode === 'tracking' && alignedSiteId === site.id;
  const isDirectionReliable =
    mode === 'tracking' && problem === null && !compassStatus.isAccuracyPending;
  const isOnTarget = isAligned && isDirectionReliable && !isUnlikely && !isGradePending;
  const alignedChoice = otherChoices.find(
    ({ recommendation }) => isDirectionReliable && recommendation.site.id === alignedSiteId,
  );

  useEffect(() => {
    if (isOnTarget) haptics.playOnTargetPulse();
  }, [haptics, isOnTarget]);

  function toggleShadowMode(): void {
    setIsShadowMode(!isShadowMode);
  }

  return {
    mode,
    bearingDeg,
    problem,
    isUnlikely,
    betterSite,
    isAligned,
    isOnTarget,
    otherChoices,
    alignedChoice: alignedChoice ?? null,
    sunBearingDeg,
    fixedHeadingDeg: isShadowMode ? shadowBearingDeg : null,
    toggleShadowMode: isShadowModeAvailable ? toggleShadowMode : null,
  };
}
