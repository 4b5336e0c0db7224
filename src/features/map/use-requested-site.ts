import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { IndexedSite } from '../../domain/site-index';
import { useSite } from '../sites/sites-provider';

/** Calls `onRequest` once for each navigation whose `siteId` names a site. */
export function useRequestedSite(onRequest: (site: IndexedSite) => void): void {
  const { siteId, requestedAt } = useLocalSearchParams<{ siteId?: string; requestedAt?: string }>();
  const site = useSite(siteId);
  const handleRequest = useEffectEvent(() => {
    if (site) onRequest(site);
  });
  useEffect(() => handleRequest(), [siteId, requestedAt]);
}
