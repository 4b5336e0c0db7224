import type { Dataset, DatasetMeta } from '@/domain/dataset/dataset';
import type { FavouriteData } from '@/domain/dataset/dataset-update';
import type { Favourite, Site, Transmitter } from '@/domain/sites/site';

/** Storage itself failed, as when the disk is full. A write that breaks a rule is another error. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

export interface StoredSiteData extends FavouriteData {
  sites: Site[];
  /** The transmitters of each site are in the order in which they were saved. */
  transmitters: Transmitter[];
  /** Null until the first `replaceOfficialDataset` commits. */
  datasetMeta: DatasetMeta | null;
}

/**
 * Every write is atomic: when it rejects, the stored data is unchanged. Calls must not overlap,
 * because a statement joins any transaction that is open on its connection.
 */
export interface SiteRepository {
  loadSiteData(): Promise<StoredSiteData>;
  /**
   * Keeps custom sites, and replaces the favourites and their changes in the same transaction.
   * Rejects if `dataset` uses the id of a custom site or transmitter.
   */
  replaceOfficialDataset(dataset: Dataset, favouriteData: FavouriteData): Promise<void>;
  /** Keeps an existing favourite of the same site. Rejects if the site does not exist. */
  addFavourite(favourite: Favourite): Promise<void>;
  removeFavourite(siteId: string): Promise<void>;
  deleteFavouriteChanges(): Promise<void>;
  /** Creates the site, or replaces it and its transmitters while keeping its favourite. */
  saveCustomSite(site: Site, transmitters: readonly Transmitter[]): Promise<void>;
  /** Also deletes the site's transmitters and favourite. Ignores an official `siteId`. */
  deleteCustomSite(siteId: string): Promise<void>;
  deleteAllCustomSites(): Promise<void>;
}
