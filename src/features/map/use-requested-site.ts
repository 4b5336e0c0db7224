import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { TypeFilter } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { createSiteTarget, type SiteTarget } from '@/domain/sites/site-target';
import { useSite } from '@/features/common/sites-store/sites-provider';

type MapParams = Partial<Record<keyof SiteTarget | 'requestedAt', string>>;

/** Calls `onRequest` once for each `showSiteOnMap`. `typeFilters` applies if that names no type. */
export function useRequestedSite(
  typeFilters: readonly TypeFilter[],
  onRequest: (site: IndexedSite, target: SiteTarget) => void,
): void {
  const { siteId, type, transmitterId, requestedAt } = useLocalSearchParams<MapParams>();
  const site = useSite(siteId);
  const handleRequest = useEffectEvent(() => {
    if (site === undefined) return;
    const requestedTypes = site.types.filter((siteType) => siteType === type);
    const transmitter = site.transmitters.find(({ id }) => id === transmitterId);
    onRequest(site, createSiteTarget(site, type ? requestedTypes : typeFilters, transmitter));
  });
  useEffect(() => handleRequest(), [siteId, requestedAt]);
}
