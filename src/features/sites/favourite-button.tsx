import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { useSitesStore } from './sites-provider';
import type { Site } from '../../domain/site';
import { IconButton } from '../ui/icon-button';
import { showToast } from '../ui/toast';

export function showFavouriteError(): void {
  showToast({
    tone: 'error',
    message: 'Couldn’t change your favourites. Check that your phone has free space.',
  });
}

export function FavouriteButton({ site }: { site: Site }): ReactNode {
  const isFavourite = useSitesStore((state) =>
    state.favourites.some((favourite) => favourite.siteId === site.id),
  );
  const toggleFavourite = useSitesStore((state) =>
    isFavourite ? state.removeFavourite : state.addFavourite,
  );
  return (
    <IconButton
      icon={Star}
      size={22}
      color={isFavourite ? 'accent' : 'textSecondary'}
      isFilled={isFavourite}
      label={isFavourite ? `Remove ${site.name} from favourites` : `Add ${site.name} to favourites`}
      onPress={() => toggleFavourite(site.id).catch(showFavouriteError)}
    />
  );
}
