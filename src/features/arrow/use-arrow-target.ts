import { router, useLocalSearchParams } from 'expo-router';

import type { TransmitterType } from '@/domain/sites/site';
import { getTransmittersOfType, type IndexedSite } from '@/domain/sites/site-index';
import { listSites } from '@/domain/sites/site-list';
import { createSiteTarget, type SiteTarget } from '@/domain/sites/site-target';
import { useAimingOrigin } from '@/features/common/location/location-provider';
import { usePreference } from '@/features/common/preferences/preferences-provider';
import { useSite, useSiteIndex } from '@/features/common/sites-store/sites-provider';

export interface ArrowTarget {
  site: IndexedSite;
  type: TransmitterType;
  transmitterId?: string;
}

type ArrowParams = Partial<Record<'siteId' | 'type' | 'transmitterId' | 'source', string>>;

/** The route's target. It defaults to the nearest site and the type chips of Nearby. */
export function useArrowTarget(): ArrowTarget | null {
  const params = useLocalSearchParams<ArrowParams>();
  const siteIndex = useSiteIndex();
  const origin = useAimingOrigin();
  const [types] = usePreference('listTypes');

  function findNearestSiteId(): string | undefined {
    return origin ? listSites(siteIndex, { origin, types }).sites[0]?.id : undefined;
  }

  const site = useSite(params.siteId ?? findNearestSiteId());
  if (!site) return null;
  const type =
    site.types.find((siteType) => siteType === params.type) ??
    createSiteTarget(site, types).type ??
    site.types[0];
  if (!type) return null;
  // The route keeps its station while the type selector shows another type.
  const transmitter = getTransmittersOfType(site, type).find(
    ({ id }) => id === params.transmitterId,
  );
  return { site, type, transmitterId: transmitter?.id };
}

/** Whether the target is the TV recommendation, as opposed to a site that the user picked. */
export function useIsBestTvTarget(): boolean {
  const { source, type } = useLocalSearchParams<ArrowParams>();
  return source === 'best-tv' && type === 'DTV';
}

export function selectTarget({ siteId, type, transmitterId }: SiteTarget): void {
  router.setParams({ siteId, type, transmitterId, source: undefined });
}

export function selectBestTvSite(siteId: string): void {
  router.setParams({ siteId, type: 'DTV', transmitterId: undefined, source: 'best-tv' });
}

export function selectType(type: TransmitterType): void {
  router.setParams({ type });
}

export function selectStation(transmitterId: string): void {
  router.setParams({ transmitterId });
}
