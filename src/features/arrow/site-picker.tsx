import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listPickerItems, type PickerItem } from './site-picker-items';
import type { TransmitterType } from '../../domain/site';
import { findMatchedType } from '../../domain/site-search';
import { usePosition } from '../location/location-provider';
import { SiteRow } from '../sites/site-row';
import { NoSearchMatches, SiteSearchField } from '../sites/site-search-field';
import { useSiteIndex, useSitesStore } from '../sites/sites-provider';
import { TvChoiceRow } from '../sites/tv-choice-row';
import { CardSegment } from '../ui/card';
import { Section } from '../ui/section';
import { Sheet } from '../ui/sheet';
import { useSearchText } from '../ui/use-search-text';
import { VirtualList } from '../ui/virtual-list';

interface SitePickerProps {
  onSelect: (siteId: string, type: TransmitterType | undefined) => void;
  onClose: () => void;
}

export function SitePicker({ onSelect, onClose }: SitePickerProps): ReactNode {
  const siteIndex = useSiteIndex();
  const favourites = useSitesStore((state) => state.favourites);
  const origin = usePosition();
  const { searchText, query, setSearchText } = useSearchText();
  const items = useMemo(
    () => listPickerItems({ siteIndex, favourites, origin, query }),
    [siteIndex, favourites, origin, query],
  );

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    const { site, recommendation } = item;
    return (
      <View style={item.isFirst && styles.firstItem}>
        {item.isFirst && <Section title={item.sectionTitle} />}
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          {recommendation && origin ? (
            <TvChoiceRow
              recommendation={recommendation}
              origin={origin}
              onPress={() => onSelect(site.id, 'DTV')}
            />
          ) : (
            <SiteRow
              site={site}
              origin={origin}
              query={query}
              onPress={() => onSelect(site.id, findMatchedType(site, query))}
            />
          )}
        </CardSegment>
      </View>
    );
  }

  return (
    <Sheet title="Choose a site" isFullHeight onClose={onClose}>
      <SiteSearchField value={searchText} onChangeText={setSearchText} />
      <VirtualList
        // A new query starts at the top of the list.
        key={query}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => `${item.sectionTitle}/${item.site.id}`}
        ListEmptyComponent={<NoSearchMatches query={query} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  firstItem: { gap: 8, paddingTop: 12 },
});
