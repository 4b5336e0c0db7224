import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SiteRepository } from '@/domain/ports/site-repository';
import type { Favourite, Site, Transmitter } from '@/domain/sites/site';
import { buildSiteIndex } from '@/domain/sites/site-index';

import {
  createDatasetUpdater,
  type UpdateActions,
  type UpdaterDependencies,
  type UpdaterState,
} from './dataset-updater';
import { createRepositoryAccess } from './repository-access';
import { createFavourite, findCurrentSite, insertFavourite, replaceSites } from './site-data';

export interface SitesStoreDependencies extends UpdaterDependencies {
  openSiteRepository: () => Promise<SiteRepository>;
}

/** The favourite and custom-site actions reject on a failed write, leaving the state unchanged. */
export interface SitesState extends UpdaterState, UpdateActions {
  status: 'loading' | 'failed' | 'ready';
  /** The cause of the latest `failed` status. */
  loadError: unknown;
  /** Never rejects: a failure sets `status` to `failed`, and another call retries. */
  loadSites: () => Promise<void>;
  /** Resolves to false if the site no longer exists. */
  addFavourite: (siteId: string) => Promise<boolean>;
  removeFavourite: (siteId: string) => Promise<void>;
  /** Like `addFavourite`, but at the previous position of the removed `favourite`. */
  restoreFavourite: (favourite: Favourite) => Promise<boolean>;
  /** Creates or edits a custom site. Editing keeps its favourite. */
  saveCustomSite: (site: Site, transmitters: readonly Transmitter[]) => Promise<void>;
  deleteCustomSite: (siteId: string) => Promise<void>;
  deleteAllCustomSites: () => Promise<void>;
  dismissFavouriteChanges: () => Promise<void>;
}

export type SitesStore = StoreApi<SitesState>;

export function createSitesStore(dependencies: SitesStoreDependencies): SitesStore {
  const { openSiteRepository, bundledDataset, clock, logError } = dependencies;
  const runWithRepository = createRepositoryAccess(openSiteRepository);

  return createStore<SitesState>()((set, get, store) => {
    const { upgradeStoredDataset, ...updateActions } = createDatasetUpdater(
      dependencies,
      store,
      runWithRepository,
    );

    /** An update can renumber or remove a site between the user's tap and its write. */
    function findCurrentSiteId(siteId: string): string | undefined {
      return findCurrentSite(get(), siteId)?.id;
    }

    /** It replaces no stored data, so the app starts before the write. Other writes queue behind it. */
    async function installFirstDataset(repository: SiteRepository): Promise<void> {
      const dataset = bundledDataset.loadDataset();
      const siteData = replaceSites(
        get(),
        ({ source }) => source === 'official',
        dataset.sites,
        dataset.transmitters,
      );
      set({ ...siteData, datasetMeta: dataset.meta, status: 'ready' });
      await repository.replaceOfficialDataset(dataset, get());
    }

    async function saveFavourite(
      repository: SiteRepository,
      favourite: Favourite,
    ): Promise<boolean> {
      const siteId = findCurrentSiteId(favourite.siteId);
      if (siteId === undefined) return false;
      const currentFavourite = { ...favourite, siteId };
      await repository.addFavourite(currentFavourite);
      set({ favourites: insertFavourite(get().favourites, currentFavourite) });
      return true;
    }

    return {
      status: 'loading',
      loadError: null,
      siteIndex: buildSiteIndex([], []),
      favourites: [],
      datasetMeta: null,
      updateProgress: null,
      favouriteChanges: [],
      removedSites: [],
      ...updateActions,

      loadSites: async () => {
        set({ status: 'loading' });
        try {
          await runWithRepository(async (repository) => {
            const { sites, transmitters, ...otherData } = await repository.loadSiteData();
            set({ ...otherData, siteIndex: buildSiteIndex(sites, transmitters) });
            if (otherData.datasetMeta === null) await installFirstDataset(repository);
            else await upgradeStoredDataset(repository);
          });
          set({ status: 'ready' });
        } catch (error) {
          logError('Loading the site database failed', error);
          set({ status: 'failed', loadError: error });
        }
      },

      addFavourite: (siteId) =>
        runWithRepository((repository) => {
          const favourite = createFavourite(get().favourites, siteId, clock.getCurrentDate());
          return saveFavourite(repository, favourite);
        }),

      removeFavourite: (requestedSiteId) =>
        runWithRepository(async (repository) => {
          const siteId = findCurrentSiteId(requestedSiteId);
          if (siteId === undefined) return;
          await repository.removeFavourite(siteId);
          set({ favourites: get().favourites.filter((favourite) => favourite.siteId !== siteId) });
        }),

      restoreFavourite: (favourite) =>
        runWithRepository((repository) => saveFavourite(repository, favourite)),

      saveCustomSite: (site, transmitters) =>
        runWithRepository(async (repository) => {
          await repository.saveCustomSite(site, transmitters);
          set(replaceSites(get(), ({ id }) => id === site.id, [site], transmitters));
        }),

      deleteCustomSite: (siteId) =>
        runWithRepository(async (repository) => {
          await repository.deleteCustomSite(siteId);
          set(replaceSites(get(), ({ id, source }) => id === siteId && source === 'custom'));
        }),

      deleteAllCustomSites: () =>
        runWithRepository(async (repository) => {
          await repository.deleteAllCustomSites();
          set(replaceSites(get(), ({ source }) => source === 'custom'));
        }),

      dismissFavouriteChanges: () =>
        runWithRepository(async (repository) => {
          await repository.deleteFavouriteChanges();
          set({ favouriteChanges: [] });
        }),
    };
  });
}
