import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { calculateDistanceKm } from '@/domain/geo/geodesy';
import { useAimingOrigin } from '@/features/common/location/location-provider';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';

import { selectBestTvSite } from './use-arrow-target';

/** Within this distance the user is still at the same stop, and the antenna may already be aimed. */
const MIN_MOVE_DISTANCE_KM = 2;

/**
 * Replaces the target `siteId` with the current recommendation, once the user is 2 km from where
 * this component mounted. Remount it when `siteId` changes.
 */
export function RecommendationFollower({ siteId }: { siteId: string }): null {
  const origin = useAimingOrigin();
  const isFocused = useIsFocused();
  const bestSiteId = useTvRecommendations(origin)?.[0]?.site.id;
  const [initialOrigin, setInitialOrigin] = useState(origin);
  if (initialOrigin === null && origin !== null) setInitialOrigin(origin);
  const hasMoved =
    initialOrigin !== null &&
    origin !== null &&
    calculateDistanceKm(initialOrigin, origin) >= MIN_MOVE_DISTANCE_KM;

  useEffect(() => {
    if (isFocused && hasMoved && bestSiteId && bestSiteId !== siteId) selectBestTvSite(bestSiteId);
  }, [bestSiteId, hasMoved, isFocused, siteId]);

  return null;
}
