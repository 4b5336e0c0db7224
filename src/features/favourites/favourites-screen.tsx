import { useScrollToTop } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { isChosenOrigin, type Origin } from '@/domain/geo/origin';
import { useOrigin } from '@/features/common/location/location-provider';
import { OriginNotice } from '@/features/common/location/origin-notice';
import { openNearby } from '@/features/common/routes/routes';
import { useSiteIndex, useSitesStore } from '@/features/common/sites-store/sites-provider';
import { EmptyState } from '@/features/common/ui/feedback/empty-state';
import { CardSegment } from '@/features/common/ui/layout/card';
import { TabHeader } from '@/features/common/ui/layout/headers';
import { Screen } from '@/features/common/ui/layout/screen';
import { VirtualList } from '@/features/common/ui/layout/virtual-list';
import { Text } from '@/features/common/ui/text';

import { FavouriteChangesNotice } from './favourite-changes-notice';
import { FavouriteRow } from './favourite-row';
import { useRemoveFavourite } from './use-remove-favourite';

/** The next row's star moves under the finger, where a double tap would remove it too. */
const STAR_THROTTLE_MS = 400;

function ListIntroduction({ origin }: { origin: Origin | null }): ReactNode {
  return (
    <>
      <OriginNotice origin={origin} />
      <Text variant="caption" color="textSecondary">
        Tap a site to {isChosenOrigin(origin) ? 'see its details' : 'point to it'}. Swipe left to
        remove.
      </Text>
    </>
  );
}

function NoFavourites(): ReactNode {
  return (
    <EmptyState
      icon={Star}
      title="No favourites yet"
      message="Star a site to keep it here."
      action={{ label: 'Find nearby sites', onPress: openNearby }}
    />
  );
}

export function FavouritesScreen(): ReactNode {
  const { siteById } = useSiteIndex();
  const origin = useOrigin();
  const favourites = useSitesStore((state) => state.favourites);
  const removeFavourite = useThrottledCallback(useRemoveFavourite(), STAR_THROTTLE_MS, {
    trailing: false,
  });
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  const rows = favourites.flatMap((favourite) => {
    const site = siteById.get(favourite.siteId);
    return site ? [{ favourite, site }] : [];
  });
  return (
    <Screen isTab>
      <TabHeader title="Favourites" />
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={({ site }) => site.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <FavouriteChangesNotice />
            {rows.length > 0 && <ListIntroduction origin={origin} />}
          </View>
        }
        ListEmptyComponent={NoFavourites}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <FavouriteRow
              {...item}
              origin={origin}
              onPressStar={() => removeFavourite(item.favourite, item.site.name)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a toast.
  content: { flexGrow: 1, paddingBottom: 80 },
  header: { gap: 16, paddingTop: 4, paddingBottom: 8 },
});
