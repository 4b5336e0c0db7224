import { useEffect, useState } from 'react';

import type { TypeFilter } from '@/domain/sites/site';
import type { SiteIndex } from '@/domain/sites/site-index';

import { buildClusterIndex, type ClusterIndex } from './markers/map-clusters';

/** Builds after the screen or a pressed chip is drawn. Until then: the previous index, or `null`. */
export function useClusterIndex(
  siteIndex: SiteIndex,
  typeFilters: readonly TypeFilter[],
): ClusterIndex | null {
  const [clusterIndex, setClusterIndex] = useState<ClusterIndex | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setClusterIndex(buildClusterIndex(siteIndex, typeFilters)));
    return () => clearTimeout(timeoutId);
  }, [siteIndex, typeFilters]);
  return clusterIndex;
}
