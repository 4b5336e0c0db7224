import { useMemo } from 'react';

import { useSiteIndex } from './sites-provider';
import type { Coordinates } from '../../domain/geodesy';
import { recommendTvSites, type TvRecommendation } from '../../domain/tv-recommendation';

/** Empty without an `origin`. */
export function useTvRecommendations(origin: Coordinates | null): TvRecommendation[] {
  const siteIndex = useSiteIndex();
  return useMemo(() => (origin ? recommendTvSites(siteIndex, origin) : []), [siteIndex, origin]);
}
