import type { ReactNode } from 'react';

import { useSitesStore } from '../sites/sites-provider';
import { describeRemovedFavourites } from '../sites/update-messages';
import { Button } from '../ui/button';
import { ScrollContent } from '../ui/screen';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

/** Reports the favourites that a downloaded or newly bundled dataset no longer lists. */
export function RemovedFavouritesSheet(): ReactNode {
  const removedNames = useSitesStore((state) => state.removedFavouriteNames);
  const dismissRemovedFavourites = useSitesStore((state) => state.dismissRemovedFavourites);
  if (removedNames.length === 0) return null;
  return (
    <Sheet title="Your favourites changed" onClose={dismissRemovedFavourites}>
      <ScrollContent>
        <Text>{describeRemovedFavourites(removedNames)}</Text>
        <Button label="OK" onPress={dismissRemovedFavourites} />
      </ScrollContent>
    </Sheet>
  );
}
