import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createFavourite,
  insertFavourite,
  replaceOfficialSites,
  replaceSites,
  type SiteData,
} from './site-data';
import type { Dataset } from '../../domain/dataset';
import {
  DatasetUpdateError,
  hasTooFewSites,
  isNewerDataset,
  isPostdated,
  type DatasetClient,
  type UpdateProgress,
  type UpdateResult,
} from '../../domain/dataset-update';
import type { Clock } from '../../domain/device';
import type { Favourite, Site, Transmitter } from '../../domain/site';
import { buildSiteIndex } from '../../domain/site-index';
import type { SiteRepository } from '../../domain/site-repository';

export interface SitesStoreDependencies {
  openSiteRepository: () => Promise<SiteRepository>;
  loadBundledDataset: () => Dataset;
  /** Null in a build without a dataset URL. */
  datasetClient: DatasetClient | null;
  clock: Clock;
}

/** The favourite and custom-site actions reject on a failed write, leaving the state unchanged. */
export interface SitesState extends SiteData {
  status: 'loading' | 'failed' | 'ready';
  /** Null unless `updateDataset` is running. */
  updateProgress: UpdateProgress | null;
  /** Never rejects: a failure sets `status` to `failed`, and another call retries. */
  loadSites: () => Promise<void>;
  addFavourite: (siteId: string) => Promise<void>;
  removeFavourite: (siteId: string) => Promise<void>;
  /** Returns a removed favourite to its previous position. */
  restoreFavourite: (favourite: Favourite) => Promise<void>;
  /** Creates or edits a custom site. Editing keeps its favourite. */
  saveCustomSite: (site: Site, transmitters: readonly Transmitter[]) => Promise<void>;
  deleteCustomSite: (siteId: string) => Promise<void>;
  deleteAllCustomSites: () => Promise<void>;
  /** Never rejects. Concurrent calls share one download and its result. */
  updateDataset: () => Promise<UpdateResult>;
  dismissRemovedFavourites: () => void;
}

export type SitesStore = StoreApi<SitesState>;

const INITIAL_PROGRESS: UpdateProgress = {
  phase: 'downloading',
  receivedBytes: 0,
  totalBytes: null,
};

export function createSitesStore(dependencies: SitesStoreDependencies): SitesStore {
  const { openSiteRepository, loadBundledDataset, datasetClient, clock } = dependencies;
  const mutex = new Mutex();
  let openRepository: SiteRepository | null = null;
  let pendingUpdate: Promise<UpdateResult> | null = null;

  /** Serialises each write with its state change, so the state follows the order of commits. */
  function runWithRepository<Result>(
    task: (repository: SiteRepository) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      openRepository ??= await openSiteRepository();
      return task(openRepository);
    });
  }

  return createStore<SitesState>()((set, get) => {
    async function applyDataset(repository: SiteRepository, dataset: Dataset): Promise<void> {
      await repository.replaceOfficialDataset(dataset);
      set(replaceOfficialSites(get(), dataset));
    }

    async function applyBundledDataset(repository: SiteRepository): Promise<void> {
      const { datasetMeta } = get();
      try {
        const dataset = loadBundledDataset();
        if (isNewerDataset(dataset.meta, datasetMeta)) await applyDataset(repository, dataset);
      } catch (error) {
        if (datasetMeta === null) throw error;
        console.warn(`Bundled dataset upgrade failed; keeping ${datasetMeta.version}`, error);
      }
    }

    async function saveFavourite(repository: SiteRepository, favourite: Favourite): Promise<void> {
      await repository.addFavourite(favourite);
      set({ favourites: insertFavourite(get().favourites, favourite) });
    }

    function reportProgress(change: Partial<UpdateProgress>): void {
      set({ updateProgress: { ...(get().updateProgress ?? INITIAL_PROGRESS), ...change } });
    }

    async function applyDownloadedDataset(
      repository: SiteRepository,
      dataset: Dataset,
    ): Promise<UpdateResult> {
      const { datasetMeta } = get();
      if (!isNewerDataset(dataset.meta, datasetMeta)) return { status: 'up-to-date' };
      if (isPostdated(dataset.meta, clock.getCurrentDate())) {
        return { status: 'failed', reason: 'invalid-dataset' };
      }
      if (hasTooFewSites(dataset.meta, datasetMeta)) {
        return { status: 'failed', reason: 'too-few-sites' };
      }
      reportProgress({ phase: 'saving' });
      await applyDataset(repository, dataset);
      return { status: 'updated', datasetMeta: dataset.meta };
    }

    async function runUpdate(client: DatasetClient): Promise<UpdateResult> {
      reportProgress(INITIAL_PROGRESS);
      try {
        // The download holds no lock, so favourites and custom sites stay writable during it.
        const dataset = await client.downloadDataset(reportProgress);
        return await runWithRepository((repository) => applyDownloadedDataset(repository, dataset));
      } catch (error) {
        const reason = error instanceof DatasetUpdateError ? error.reason : 'storage';
        return { status: 'failed', reason };
      }
    }

    return {
      status: 'loading',
      siteIndex: buildSiteIndex([], []),
      favourites: [],
      datasetMeta: null,
      updateProgress: null,
      removedFavouriteNames: [],

      loadSites: async () => {
        set({ status: 'loading' });
        try {
          await runWithRepository(async (repository) => {
            const { sites, transmitters, favourites, datasetMeta } =
              await repository.loadSiteData();
            set({ siteIndex: buildSiteIndex(sites, transmitters), favourites, datasetMeta });
            await applyBundledDataset(repository);
          });
          set({ status: 'ready' });
        } catch (error) {
          console.warn('Loading the site database failed', error);
          set({ status: 'failed' });
        }
      },

      addFavourite: (siteId) =>
        runWithRepository((repository) => {
          const favourite = createFavourite(get().favourites, siteId, clock.getCurrentDate());
          return saveFavourite(repository, favourite);
        }),

      removeFavourite: (siteId) =>
        runWithRepository(async (repository) => {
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

      updateDataset: async () => {
        if (datasetClient === null) return { status: 'not-configured' };
        pendingUpdate ??= runUpdate(datasetClient).finally(() => {
          pendingUpdate = null;
          set({ updateProgress: null });
        });
        return pendingUpdate;
      },

      dismissRemovedFavourites: () => set({ removedFavouriteNames: [] }),
    };
  });
}
