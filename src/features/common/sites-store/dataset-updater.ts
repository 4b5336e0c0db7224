import type { Dataset, DatasetMeta } from '@/domain/dataset/dataset';
import {
  DatasetUpdateError,
  type FavouriteChange,
  type UpdateFailureReason,
  type UpdateProgress,
  type UpdateResult,
} from '@/domain/dataset/dataset-update';
import {
  assertPlausibleDataset,
  hasStationNames,
  isNewerDataset,
} from '@/domain/dataset/edition-rules';
import type { BundledDataset } from '@/domain/ports/bundled-dataset';
import type { DatasetClient } from '@/domain/ports/dataset-client';
import type { Clock, LogError } from '@/domain/ports/device';
import { StorageError, type SiteRepository } from '@/domain/ports/site-repository';

import { reconcileFavourites } from './favourite-changes';
import type { RunWithRepository } from './repository-access';
import { replaceSites, type SiteData } from './site-data';

export interface UpdaterDependencies {
  bundledDataset: BundledDataset;
  /** Null in a build without a dataset URL. */
  datasetClient: DatasetClient | null;
  clock: Clock;
  logError: LogError;
}

export interface UpdaterState extends SiteData {
  /** Null unless `updateDataset` is running. */
  updateProgress: UpdateProgress | null;
}

interface UpdaterStore {
  getState: () => UpdaterState;
  setState: (changes: Partial<UpdaterState>) => void;
}

export interface UpdateActions {
  /** Never rejects. Concurrent calls share one download and its result. */
  updateDataset: () => Promise<UpdateResult>;
  /** Prevents a pending download from being installed. */
  cancelUpdate: () => void;
}

interface DatasetUpdater extends UpdateActions {
  /** Replaces the stored dataset with the bundled one if that is newer. Never rejects. */
  upgradeStoredDataset: (repository: SiteRepository) => Promise<void>;
}

function getFailureReason(error: unknown): UpdateFailureReason {
  if (error instanceof DatasetUpdateError) return error.reason;
  return error instanceof StorageError ? 'storage' : 'unexpected';
}

export function createDatasetUpdater(
  { bundledDataset, datasetClient, clock, logError }: UpdaterDependencies,
  { getState, setState }: UpdaterStore,
  runWithRepository: RunWithRepository,
): DatasetUpdater {
  let pendingUpdate: Promise<UpdateResult> | null = null;
  let isCancelled = false;

  function shouldInstallDataset(meta: DatasetMeta, loadDataset: () => Dataset): boolean {
    const { datasetMeta, siteIndex } = getState();
    if (isNewerDataset(meta, datasetMeta)) return true;
    // Release 1.0 stored a download without its station names, under the download's version.
    return (
      meta.version === datasetMeta?.version &&
      !siteIndex.sites.some(hasStationNames) &&
      hasStationNames(loadDataset())
    );
  }

  /** Resolves to the changes that `dataset` made to the favourites. */
  async function installDataset(
    repository: SiteRepository,
    dataset: Dataset,
  ): Promise<FavouriteChange[]> {
    const previous = getState();
    const { siteIndex } = replaceSites(
      previous,
      (site) => site.source === 'official',
      dataset.sites,
      dataset.transmitters,
    );
    const { favourites, favouriteChanges } = reconcileFavourites(
      previous.favourites,
      previous.siteIndex,
      siteIndex,
    );
    const favouriteData = {
      favourites,
      favouriteChanges: [...previous.favouriteChanges, ...favouriteChanges],
    };
    const removedSites = previous.siteIndex.sites.filter(({ id }) => !siteIndex.siteById.has(id));

    await repository.replaceOfficialDataset(dataset, favouriteData);
    setState({
      ...favouriteData,
      siteIndex,
      datasetMeta: dataset.meta,
      removedSites: [...removedSites, ...previous.removedSites],
    });
    return favouriteChanges;
  }

  async function upgradeStoredDataset(repository: SiteRepository): Promise<void> {
    if (!shouldInstallDataset(bundledDataset.meta, bundledDataset.loadDataset)) return;
    try {
      await installDataset(repository, bundledDataset.loadDataset());
    } catch (error) {
      logError(`Upgrade to bundled dataset ${bundledDataset.meta.version} failed`, error);
    }
  }

  async function installDownload(
    repository: SiteRepository,
    dataset: Dataset,
  ): Promise<UpdateResult> {
    if (isCancelled) throw new DatasetUpdateError('cancelled', 'cancelUpdate was called');
    if (!shouldInstallDataset(dataset.meta, () => dataset)) return { status: 'up-to-date' };
    assertPlausibleDataset(dataset, getState().siteIndex, clock.getCurrentDate());
    setState({ updateProgress: { phase: 'saving' } });
    const favouriteChanges = await installDataset(repository, dataset);
    return { status: 'updated', datasetMeta: dataset.meta, favouriteChanges };
  }

  async function runUpdate(): Promise<UpdateResult> {
    isCancelled = false;
    setState({ updateProgress: { phase: 'connecting' } });
    try {
      if (datasetClient === null) throw new Error('updateDataset needs a datasetClient');
      // The download holds no lock, so favourites and custom sites stay writable during it.
      const dataset = await datasetClient.downloadDataset((progress) =>
        setState({ updateProgress: { phase: 'downloading', ...progress } }),
      );
      return await runWithRepository((repository) => installDownload(repository, dataset));
    } catch (error) {
      logError('Dataset update failed', error);
      return { status: 'failed', reason: getFailureReason(error) };
    }
  }

  function updateDataset(): Promise<UpdateResult> {
    pendingUpdate ??= runUpdate().finally(() => {
      pendingUpdate = null;
      setState({ updateProgress: null });
    });
    return pendingUpdate;
  }

  function cancelUpdate(): void {
    isCancelled = true;
  }

  return { upgradeStoredDataset, updateDataset, cancelUpdate };
}
