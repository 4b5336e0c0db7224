import { useMemo, useState } from 'react';

import { groupExploreSites, type SiteGroup } from '../../domain/explore-groups';
import { calculateDistanceKm, type Coordinates } from '../../domain/geodesy';
import { usePreference } from '../preferences/preferences-provider';
import { useSiteIndex } from '../sites/sites-provider';
import { useTvRecommendations } from '../sites/use-tv-recommendations';

/** A smaller move is GPS noise, which would otherwise shuffle the rows of a user standing still. */
const MIN_MOVE_KM = 0.015;

/** The sites that match the Explore filters, grouped into labels. */
export function useSiteGroups(position: Coordinates): SiteGroup[] {
  const siteIndex = useSiteIndex();
  const [types] = usePreference('exploreTypes');
  const [radiusKm] = usePreference('exploreRadiusKm');
  const [origin, setOrigin] = useState(position);
  if (calculateDistanceKm(origin, position) > MIN_MOVE_KM) setOrigin(position);
  const tvRecommendations = useTvRecommendations(origin);
  return useMemo(
    () => groupExploreSites(siteIndex, { origin, types, radiusKm, tvRecommendations }),
    [siteIndex, origin, types, radiusKm, tvRecommendations],
  );
}
