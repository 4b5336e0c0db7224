import type { Favourite } from '@/domain/sites/site';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { showFavouriteError } from '@/features/common/sites/favourite-error';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { showToast } from '@/features/common/ui/feedback/toast';

/** Offers Undo and resolves to true, or reports a failed write and resolves to false. */
type RemoveFavourite = (favourite: Favourite, siteName: string) => Promise<boolean>;

export function useRemoveFavourite(): RemoveFavourite {
  const { logError } = useDependencies();
  const removeFavourite = useSitesStore((state) => state.removeFavourite);
  const restoreFavourite = useSitesStore((state) => state.restoreFavourite);

  return async (favourite, siteName) => {
    function reportFailure(error: unknown): void {
      logError(`Failed to write favourite ${favourite.siteId}`, error);
      showFavouriteError(error);
    }

    async function undoRemoval(): Promise<void> {
      const isRestored = await restoreFavourite(favourite);
      if (!isRestored) showToast({ tone: 'error', message: `${siteName} is no longer listed` });
    }

    try {
      await removeFavourite(favourite.siteId);
    } catch (error) {
      reportFailure(error);
      return false;
    }
    showToast({
      tone: 'success',
      message: `Removed ${siteName} from favourites`,
      action: { label: 'Undo', onPress: () => undoRemoval().catch(reportFailure) },
    });
    return true;
  };
}
