import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { IndexedSite } from '../../domain/site-index';
import { useSite } from '../sites/sites-provider';

type MapParams = { siteId?: string };

/** Passes on the site that `?siteId` names, then clears it so that the same link works again. */
export function useRequestedSite(onRequest: (site: IndexedSite) => void): void {
  const navigation = useNavigation<{ setParams: (params: MapParams) => void }>();
  const site = useSite(useLocalSearchParams<MapParams>().siteId);
  const handleRequest = useEffectEvent(onRequest);
  useEffect(() => {
    if (!site) return;
    handleRequest(site);
    navigation.setParams({ siteId: undefined });
  }, [site, navigation]);
}
