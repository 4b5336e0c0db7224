import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type FlatList } from 'react-native';

import type { Origin } from '@/domain/geo/origin';
import type { OriginOption } from '@/domain/search/origin-search';
import type { SearchMatch } from '@/domain/search/site-match';
import type { TypeFilter } from '@/domain/sites/site';
import type { IndexedSite } from '@/domain/sites/site-index';
import { createSiteTarget } from '@/domain/sites/site-target';
import { useLocationActions } from '@/features/common/location/location-provider';
import { openSiteDetail } from '@/features/common/routes/routes';
import { FavouriteButton } from '@/features/common/sites/favourite-button';
import { SiteRow } from '@/features/common/sites/site-row';
import { CardSegment } from '@/features/common/ui/layout/card';
import { VirtualList } from '@/features/common/ui/layout/virtual-list';

import { NearbyEmptyState } from './nearby-empty-state';
import { NearbyHeader } from './nearby-header';
import { useNearbyList } from './use-nearby-list';

/** Fills the tallest phone below the smallest top card. */
const INITIAL_ROW_COUNT = 8;

/**
 * FlatList discards the measurement of a key that moves to another index. It then mixes measured
 * offsets with estimates that omit the header, and mounts every row if the end of its window falls
 * in the gap between them. Keys that are indexes never move when a GPS fix reorders the sites.
 */
function getRowKey(_site: IndexedSite, index: number): string {
  return String(index);
}

interface NearbyRowProps {
  site: IndexedSite;
  origin: Origin | null;
  typeFilters: readonly TypeFilter[];
  match: SearchMatch | undefined;
  isFirst: boolean;
  isLast: boolean;
}

function NearbyRow({
  site,
  origin,
  typeFilters,
  match,
  isFirst,
  isLast,
}: NearbyRowProps): ReactNode {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SiteRow
        // A reorder remounts the row, so a press that began on one site cannot end on another.
        key={site.id}
        site={site}
        origin={origin}
        typeFilters={typeFilters}
        match={match}
        accessory={<FavouriteButton site={site} />}
        onPress={() => openSiteDetail(createSiteTarget(site, typeFilters, match?.transmitter))}
      />
    </CardSegment>
  );
}

interface NearbyResultsProps {
  query: string;
  onClearSearch: () => void;
}

export function NearbyResults({ query, onClearSearch }: NearbyResultsProps): ReactNode {
  const list = useNearbyList(query);
  const { chooseOrigin } = useLocationActions();
  const listRef = useRef<FlatList<IndexedSite>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.filterKey]);

  function selectOrigin(option: OriginOption): void {
    Keyboard.dismiss();
    chooseOrigin(option);
    onClearSearch();
  }

  return (
    <VirtualList
      ref={listRef}
      data={list.sites}
      keyExtractor={getRowKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={<NearbyHeader list={list} onSelectOrigin={selectOrigin} />}
      ListEmptyComponent={<NearbyEmptyState list={list} />}
      renderItem={({ item: site, index }) => (
        <NearbyRow
          site={site}
          origin={list.filters.origin}
          typeFilters={list.filters.types}
          match={list.matchBySiteId.get(site.id)}
          isFirst={index === 0}
          isLast={index === list.sites.length - 1}
        />
      )}
    />
  );
}
