import type { Favourite } from '../../domain/site';
import { showFavouriteError } from '../sites/favourite-button';
import { useSitesStore } from '../sites/sites-provider';
import { showToast } from '../ui/toast';

/** Offers Undo and resolves to true, or reports a failed write and resolves to false. */
type RemoveFavourite = (favourite: Favourite, siteName: string) => Promise<boolean>;

export function useRemoveFavourite(): RemoveFavourite {
  const removeFavourite = useSitesStore((state) => state.removeFavourite);
  const restoreFavourite = useSitesStore((state) => state.restoreFavourite);
  return async (favourite, siteName) => {
    try {
      await removeFavourite(favourite.siteId);
    } catch {
      showFavouriteError();
      return false;
    }
    showToast({
      tone: 'success',
      message: `Removed ${siteName} from favourites`,
      action: {
        label: 'Undo',
        onPress: () => restoreFavourite(favourite).catch(showFavouriteError),
      },
    });
    return true;
  };
}
