import type { DatasetMeta } from '@/domain/dataset/dataset';
import type { FavouriteData } from '@/domain/dataset/dataset-update';
import { findSuccessorSite } from '@/domain/dataset/successor-site';
import type { Favourite, Site, Transmitter } from '@/domain/sites/site';
import { buildSiteIndex, type IndexedSite, type SiteIndex } from '@/domain/sites/site-index';

/** The in-memory copy of the stored data. */
export interface SiteData extends FavouriteData {
  /** Keeps its identity when only favourites change. */
  siteIndex: SiteIndex;
  datasetMeta: DatasetMeta | null;
  /** The sites that updates removed since launch, whose ids open screens can still hold. */
  removedSites: IndexedSite[];
}

/** The site with `siteId`, or its successor if an update renumbered it. */
export function findCurrentSite(
  { siteIndex, removedSites }: Pick<SiteData, 'siteIndex' | 'removedSites'>,
  siteId: string,
): IndexedSite | undefined {
  const site = siteIndex.siteById.get(siteId);
  if (site) return site;
  const removedSite = removedSites.find(({ id }) => id === siteId);
  return removedSite && (findSuccessorSite(siteIndex, removedSite) ?? undefined);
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
