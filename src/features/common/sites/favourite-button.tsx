import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import type { Site } from '@/domain/sites/site';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useSitesStore } from '@/features/common/sites-store/sites-provider';
import { IconButton } from '@/features/common/ui/controls/icon-button';

import { showFavouriteError } from './favourite-error';

export function FavouriteButton({ site }: { site: Site }): ReactNode {
  const { logError } = useDependencies();
  const isFavourite = useSitesStore((state) =>
    state.favourites.some((favourite) => favourite.siteId === site.id),
  );
  const toggleFavourite = useSitesStore((state) =>
    isFavourite ? state.removeFavourite : state.addFavourite,
  );

  function reportFailure(error: unknown): void {
    logError(`Failed to toggle favourite ${site.id}`, error);
    showFavouriteError(error);
  }

  return (
    <IconButton
      icon={Star}
      size={22}
      color={isFavourite ? 'accent' : 'textSecondary'}
      isFilled={isFavourite}
      label={isFavourite ? `Remove ${site.name} from favourites` : `Add ${site.name} to favourites`}
      onPress={() => toggleFavourite(site.id).catch(reportFailure)}
    />
  );
}
