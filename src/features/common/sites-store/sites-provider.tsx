import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useRequiredContext } from '@/features/common/dependencies/use-required-context';

import { findCurrentSite } from './site-data';
import { createSitesStore, type SitesState, type SitesStore } from './sites-store';

const SitesContext = createContext<SitesStore | null>(null);

export function SitesProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const [store] = useState(() => createSitesStore(dependencies));
  useEffect(() => {
    const { loadSites, cancelUpdate } = store.getState();
    void loadSites();
    // After a remount, this store's update would overwrite the favourites of the next store.
    return cancelUpdate;
  }, [store]);
  return <SitesContext value={store}>{children}</SitesContext>;
}

export function useSitesStore<Slice>(selector: (state: SitesState) => Slice): Slice {
  return useStore(useRequiredContext(SitesContext, 'SitesProvider'), selector);
}

export function useSiteIndex(): SiteIndex {
  return useSitesStore((state) => state.siteIndex);
}

/** Follows a renumbered site to its successor. `undefined` once the site is deleted or delisted. */
export function useSite(siteId: string | undefined): IndexedSite | undefined {
  const siteIndex = useSiteIndex();
  const removedSites = useSitesStore((state) => state.removedSites);
  return siteId === undefined ? undefined : findCurrentSite({ siteIndex, removedSites }, siteId);
}
