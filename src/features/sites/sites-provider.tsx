import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createSitesStore, type SitesState, type SitesStore } from './sites-store';
import type { IndexedSite, SiteIndex } from '../../domain/site-index';
import { useDependencies } from '../dependencies/dependencies-context';
import { useRequiredContext } from '../dependencies/use-required-context';

const SitesContext = createContext<SitesStore | null>(null);

export function SitesProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const [store] = useState(() => createSitesStore(dependencies));
  useEffect(() => {
    void store.getState().loadSites();
  }, [store]);
  return <SitesContext value={store}>{children}</SitesContext>;
}

export function useSitesStore<Slice>(selector: (state: SitesState) => Slice): Slice {
  return useStore(useRequiredContext(SitesContext, 'SitesProvider'), selector);
}

export function useSiteIndex(): SiteIndex {
  return useSitesStore((state) => state.siteIndex);
}

/** `undefined` once the user or a data update has removed the site. */
export function useSite(siteId: string | undefined): IndexedSite | undefined {
  const { siteById } = useSiteIndex();
  return siteId === undefined ? undefined : siteById.get(siteId);
}
