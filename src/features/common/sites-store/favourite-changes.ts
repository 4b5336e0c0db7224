import type { FavouriteChange, FavouriteData } from '@/domain/dataset/dataset-update';
import { findSuccessorSite } from '@/domain/dataset/successor-site';
import type { Favourite } from '@/domain/sites/site';
import type { IndexedSite, SiteIndex } from '@/domain/sites/site-index';
import { getSiteSubtitle } from '@/features/common/sites/site-subtitle';
import { formatCoordinates, formatCount, joinDetails } from '@/features/common/text/format';

/** The subtitle of the site's row, with more details if another site's row reads the same. */
function describeSiteUniquely(siteIndex: SiteIndex, site: IndexedSite): string {
  const subtitle = getSiteSubtitle(site);
  const isAmbiguous = siteIndex.sites.some(
    (other) => other !== site && other.name === site.name && getSiteSubtitle(other) === subtitle,
  );
  return isAmbiguous ? joinDetails(subtitle, site.officialName, formatCoordinates(site)) : subtitle;
}

/**
 * Carries `previousFavourites` over to the edition in `nextIndex`, and lists the removals and
 * renames. Favourites that end up on one site merge, at the earlier position.
 */
export function reconcileFavourites(
  previousFavourites: readonly Favourite[],
  previousIndex: SiteIndex,
  nextIndex: SiteIndex,
): FavouriteData {
  const favourites: Favourite[] = [];
  const favouriteChanges: FavouriteChange[] = [];
  for (const { siteId, addedAt } of previousFavourites) {
    // The favourites table has a foreign key to the sites table.
    const previousSite = previousIndex.siteById.get(siteId) as IndexedSite;
    const nextSite = nextIndex.siteById.get(siteId) ?? findSuccessorSite(nextIndex, previousSite);
    if (nextSite && !favourites.some((favourite) => favourite.siteId === nextSite.id)) {
      favourites.push({ siteId: nextSite.id, addedAt });
    }
    if (nextSite?.name !== previousSite.name) {
      favouriteChanges.push({
        previousName: previousSite.name,
        newName: nextSite?.name ?? null,
        siteDetails: describeSiteUniquely(previousIndex, previousSite),
      });
    }
  }
  return { favourites, favouriteChanges };
}

/** "removed 2 favourites and renamed 1". `changes` is not empty. */
export function summariseFavouriteChanges(changes: readonly FavouriteChange[]): string {
  const removedCount = changes.filter(({ newName }) => newName === null).length;
  const renamedCount = changes.length - removedCount;
  if (removedCount === 0) return `renamed ${formatCount(renamedCount, 'favourite')}`;
  const removals = `removed ${formatCount(removedCount, 'favourite')}`;
  return renamedCount === 0 ? removals : `${removals} and renamed ${renamedCount}`;
}
