import type { Coordinates } from '@/domain/geo/geodesy';
import { assessTvReception, type TvReception } from '@/domain/reception/tv-recommendation';
import type { IndexedSite } from '@/domain/sites/site-index';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';

import { useTvSurvey } from './terrain-provider';

/** `null` if `site` carries no TV. It has no grade or path while the terrain loads. */
export function useTvReception(site: IndexedSite, origin: Coordinates | null): TvReception | null {
  const siteIndex = useSiteIndex();
  const survey = useTvSurvey(origin);
  return assessTvReception(siteIndex, site, survey);
}
