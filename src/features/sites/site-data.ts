import type { Dataset, DatasetMeta } from '../../domain/dataset';
import type { Favourite, Site, Transmitter } from '../../domain/site';
import { buildSiteIndex, type SiteIndex } from '../../domain/site-index';

/** The in-memory copy of the stored data. The functions here mirror the repository's writes. */
export interface SiteData {
  /** Keeps its identity when only favourites change. */
  siteIndex: SiteIndex;
  /** In the order added. */
  favourites: Favourite[];
  datasetMeta: DatasetMeta | null;
  /** The favourites that dataset updates removed, until the user dismisses the notice. */
  removedFavouriteNames: string[];
}

/** Replaces the sites that match `isReplaced` with `sites`, and drops orphaned favourites. */
export function replaceSites(
  siteData: SiteData,
  isReplaced: (site: Site) => boolean,
  sites: readonly Site[] = [],
  transmitters: readonly Transmitter[] = [],
): Pick<SiteData, 'siteIndex' | 'favourites'> {
  const retainedSites = siteData.siteIndex.sites.filter((site) => !isReplaced(site));
  const siteIndex = buildSiteIndex(
    [...retainedSites, ...sites],
    [...retainedSites.flatMap((site) => site.transmitters), ...transmitters],
  );
  const favourites = siteData.favourites.filter(({ siteId }) => siteIndex.siteById.has(siteId));
  return { siteIndex, favourites };
}

export function replaceOfficialSites(siteData: SiteData, dataset: Dataset): SiteData {
  const { siteIndex, favourites } = replaceSites(
    siteData,
    (site) => site.source === 'official',
    dataset.sites,
    dataset.transmitters,
  );
  const removedNames = siteData.favourites
    .filter(({ siteId }) => !siteIndex.siteById.has(siteId))
    .flatMap(({ siteId }) => siteData.siteIndex.siteById.get(siteId)?.name ?? []);
  return {
    siteIndex,
    favourites,
    datasetMeta: dataset.meta,
    removedFavouriteNames: [...siteData.removedFavouriteNames, ...removedNames],
  };
}

/** `addedAt` is the sort key, so it exceeds the last one even if the clock was set back. */
export function createFavourite(
  favourites: readonly Favourite[],
  siteId: string,
  currentDate: Date,
): Favourite {
  const lastFavourite = favourites.at(-1);
  const minimumTimeMs = lastFavourite ? Date.parse(lastFavourite.addedAt) + 1 : 0;
  const addedAt = new Date(Math.max(currentDate.getTime(), minimumTimeMs)).toISOString();
  return { siteId, addedAt };
}

/** Inserts `favourite` in `addedAt` order, unless its site is already a favourite. */
export function insertFavourite(favourites: Favourite[], favourite: Favourite): Favourite[] {
  if (favourites.some(({ siteId }) => siteId === favourite.siteId)) return favourites;
  return [
    ...favourites.filter(({ addedAt }) => addedAt < favourite.addedAt),
    favourite,
    ...favourites.filter(({ addedAt }) => addedAt >= favourite.addedAt),
  ];
}
