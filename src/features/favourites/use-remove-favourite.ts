import type { Favourite } from '../../domain/site';
import { showFavouriteError } from '../sites/favourite-button';
import { useSitesStore } from '../sites/sites-provider';
import { showToast } from '../ui/toast';

/** Returns a function that removes a favourite and offers Undo. It rejects on a failed write. */
export function useRemoveFavourite(): (favourite: Favourite, siteName: string) => Promise<void> {
  const removeFavourite = useSitesStore((state) => state.removeFavourite);
  const restoreFavourite = useSitesStore((state) => state.restoreFavourite);
  return async (favourite, siteName) => {
    await removeFavourite(favourite.siteId);
    showToast({
      tone: 'success',
      message: `Removed ${siteName} from favourites`,
      action: {
        label: 'Undo',
        onPress: () => restoreFavourite(favourite).catch(showFavouriteError),
      },
    });
  };
}
