import type { Dataset, DatasetMeta } from './dataset';
import type { Favourite, Site, Transmitter } from './site';

interface StoredSiteData {
  sites: Site[];
  /** The transmitters of each site are in the order in which they were saved. */
  transmitters: Transmitter[];
  /** Sorted by `addedAt`, oldest first. */
  favourites: Favourite[];
  /** Null until the first `replaceOfficialDataset` commits. */
  datasetMeta: DatasetMeta | null;
}

/** Every write is atomic: when it rejects, the stored data is unchanged. */
export interface SiteRepository {
  loadSiteData(): Promise<StoredSiteData>;
  /**
   * Keeps custom sites, and the favourites of every site that remains.
   * Rejects if `dataset` uses the id of a custom site or transmitter.
   */
  replaceOfficialDataset(dataset: Dataset): Promise<void>;
  /** Keeps an existing favourite of the same site. Rejects if the site does not exist. */
  addFavourite(favourite: Favourite): Promise<void>;
  removeFavourite(siteId: string): Promise<void>;
  /** Creates the site, or replaces it and its transmitters while keeping its favourite. */
  saveCustomSite(site: Site, transmitters: readonly Transmitter[]): Promise<void>;
  /** Also deletes the site's transmitters and favourite. Ignores an official `siteId`. */
  deleteCustomSite(siteId: string): Promise<void>;
  deleteAllCustomSites(): Promise<void>;
}
