import { useState } from 'react';

import { calculateDistanceKm, type Coordinates } from '@/domain/geo/geodesy';
import type { Origin } from '@/domain/geo/origin';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { useTvRecommendations } from '@/features/common/reception/use-tv-recommendations';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';

import { groupExploreSites, type ExploreSites } from './layout/explore-groups';

/** A smaller move is GPS noise, which would otherwise reorder the rows of a stationary user. */
const MIN_MOVE_KM = 0.015;

/** The sites that match the Explore filters, or `null` while the terrain loads. */
export function useExploreSites(origin: Origin): ExploreSites | null {
  const siteIndex = useSiteIndex();
  const [types] = usePreference('exploreTypes');
  const [radiusKm] = usePreference('exploreRadiusKm');
  const tvRecommendations = useTvRecommendations(origin);
  const [layoutPoint, setLayoutPoint] = useState<Coordinates>(origin);
  if (calculateDistanceKm(layoutPoint, origin) > MIN_MOVE_KM) setLayoutPoint(origin);
  if (tvRecommendations === null) return null;

  const { latitude, longitude } = layoutPoint;
  return groupExploreSites(siteIndex, {
    origin: { ...origin, latitude, longitude },
    types,
    radiusKm,
    tvRecommendations,
  });
}
