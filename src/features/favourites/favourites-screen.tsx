import { router, useScrollToTop } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useThrottledCallback } from 'use-debounce';

import { FavouriteRow } from './favourite-row';
import { useRemoveFavourite } from './use-remove-favourite';
import { LocationNotice } from '../location/location-notice';
import { useSiteIndex, useSitesStore } from '../sites/sites-provider';
import { CardSegment } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { TabHeader } from '../ui/headers';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { VirtualList } from '../ui/virtual-list';

/** The next row's star moves under the finger, where a double tap would remove it too. */
const STAR_THROTTLE_MS = 400;

function ListHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <LocationNotice />
      <Text variant="caption" color="textSecondary">
        Tap a site to point to it. Swipe left to remove.
      </Text>
    </View>
  );
}

function NoFavourites(): ReactNode {
  return (
    <EmptyState
      icon={Star}
      title="No favourites yet"
      message="Star a site to keep it here."
      action={{ label: 'Find nearby sites', onPress: () => router.navigate('/') }}
    />
  );
}

export function FavouritesScreen(): ReactNode {
  const { siteById } = useSiteIndex();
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
  const hasRows = rows.length > 0;
  return (
    <Screen isTab>
      <TabHeader title="Favourites" />
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={({ site }) => site.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={hasRows ? ListHeader : null}
        ListEmptyComponent={NoFavourites}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <FavouriteRow
              {...item}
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
