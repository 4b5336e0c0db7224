import { useMemo } from 'react';

import { useSiteIndex } from './sites-provider';
import type { IndexedSite } from '../../domain/site-index';
import { assessTvReception, type TvReception } from '../../domain/tv-recommendation';
import { usePosition } from '../location/location-provider';

/** `null` if `site` carries no TV. */
export function useTvReception(site: IndexedSite): TvReception | null {
  const siteIndex = useSiteIndex();
  const position = usePosition();
  return useMemo(() => assessTvReception(siteIndex, site, position), [siteIndex, site, position]);
}
