import { useScrollToTop } from 'expo-router';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';

import { NearbyEmptyState } from './nearby-empty-state';
import { NearbyHeader } from './nearby-header';
import { useNearbyList } from './use-nearby-list';
import type { IndexedSite } from '../../domain/site-index';
import { findMatchedType } from '../../domain/site-search';
import { FavouriteButton } from '../sites/favourite-button';
import { openSiteDetail } from '../sites/site-routes';
import { SiteRow } from '../sites/site-row';
import { CardSegment } from '../ui/card';
import { VirtualList } from '../ui/virtual-list';

/** Memoised, so that a keystroke renders no row until the debounced `query` changes. */
export const NearbyResults = memo(function NearbyResults({ query }: { query: string }): ReactNode {
  const list = useNearbyList(query);
  const listRef = useRef<FlatList<IndexedSite>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.filterKey]);

  return (
    <VirtualList
      ref={listRef}
      data={list.sites}
      ListHeaderComponent={<NearbyHeader list={list} />}
      ListEmptyComponent={<NearbyEmptyState list={list} />}
      renderItem={({ item: site, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === list.sites.length - 1}>
          <SiteRow
            site={site}
            origin={list.filters.origin}
            query={query}
            accessory={<FavouriteButton site={site} />}
            onPress={() => openSiteDetail(site.id, findMatchedType(site, query))}
          />
        </CardSegment>
      )}
    />
  );
});
